import type { Page } from '@playwright/test';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

defineScenes(
  'start-up',
  { configureFakes: (fakes) => (fakes.databaseFile.faults.open = 'hang') },
  async (page, recordScene) => {
    await waitForText(page, 'Panic help');
    await recordScene('startup');
  },
);

defineScenes('shell not found', { url: '/no-such-page' }, async (page, recordScene) => {
  await waitForText(page, 'This page isn’t here');
  await recordScene('shell-not-found');
});

/** React logs each error that a boundary catches, which would open the dev overlay. */
function silenceErrorLog(page: Page) {
  return page.evaluate(() => {
    console.error = () => undefined;
  });
}

defineScenes(
  'shell errors',
  {
    url: '/reminder',
    settings: { reminderTime: '20:30' },
    configureFakes: (fakes) => {
      function throwError(): never {
        throw new Error('Injected fault');
      }
      fakes.reminders.permission = 'granted';
      fakes.DateTimePicker = throwError;
      fakes.display.keepAwake = throwError;
    },
  },
  async (page, recordScene) => {
    await waitForText(page, '20:30');
    await silenceErrorLog(page);
    await pressButton(page, /^Time/);
    await waitForText(page, 'Go to Home');
    await recordScene('shell-error');
    await pressButton(page, 'Panic help');
    await waitForText(page, /You can still breathe with me/);
    await recordScene('shell-root-error');
  },
);
