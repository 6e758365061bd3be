import { pressButton, setSwitch } from '../../support/interactions';

/** Starts from the Settings tab. */
export async function deleteAllData() {
  await pressButton('Delete all data');
  await setSwitch('I know this can’t be undone', true);
  await pressButton('Delete everything');
}
