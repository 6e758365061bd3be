import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';
import { sampleSessions } from '../support/sample-sessions';

defineScenes(
  'history of sessions',
  { url: '/history', records: { sessions: sampleSessions } },
  async (page, recordScene) => {
    await waitForText(page, 'Intensity 9 before');
    await recordScene('history-list');
    await pressButton(page, /Intensity 9/);
    await recordScene('history-panic-session');
    await pressButton(page, 'Back');
    await pressButton(page, /self-conscious/);
    await recordScene('history-unrated-session');
    await pressButton(page, 'Back');
    await pressButton(page, /Mood 3/);
    await recordScene('history-session');
    await pressButton(page, 'Delete session');
    await recordScene('history-delete-dialog');
  },
);

defineScenes('history without sessions', { url: '/history' }, async (page, recordScene) => {
  await waitForText(page, 'Your sessions will gather here');
  await recordScene('history-empty');
  await page.evaluate(() => (globalThis.fakes.databaseFile.faults.read = 'fail'));
  await page.getByRole('tab', { name: 'In progress' }).click();
  await waitForText(page, 'This didn’t load');
  await recordScene('history-error');
  await page.evaluate(() => (globalThis.fakes.databaseFile.faults.read = 'hang'));
  await page.getByRole('tab', { name: 'Finished' }).click();
  await recordScene('history-loading');
});

defineScenes('history unknown id', { url: '/session/unknown' }, async (page, recordScene) => {
  await waitForText(page, 'This session isn’t here');
  await recordScene('history-missing');
});
