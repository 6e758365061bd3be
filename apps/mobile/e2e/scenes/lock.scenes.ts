import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

defineScenes(
  'lock screen',
  {
    settings: { appLock: true },
    configureFakes: (fakes) =>
      (fakes.authenticator.authenticateUser = () => new Promise(() => undefined)),
  },
  async (page, recordScene) => {
    await waitForText(page, 'Your journal is locked');
    await recordScene('lock');
    await page.evaluate(() => {
      fakes.authenticator.authenticateUser = () => Promise.resolve('failed');
    });
    await pressButton(page, 'Unlock');
    await waitForText(page, /That didn’t unlock it/);
    await recordScene('lock-failed');
  },
);
