import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

defineScenes(
  'recovery screen',
  { configureFakes: (fakes) => (fakes.databaseFile.faults.open = 'fail') },
  async (page, recordScene) => {
    await waitForText(page, 'Your journal didn’t open');
    await recordScene('recovery');
    await pressButton(page, 'Start afresh');
    await recordScene('recovery-start-afresh');
  },
);
