import { buildEntitlement } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

defineScenes(
  'settings of a subscriber',
  {
    url: '/settings',
    settings: {
      focusAreas: ['anxiety', 'stress'],
      reminderTime: '20:30',
      aiConsent: true,
      lastBackupAt: '2026-12-20T12:00:00.000Z',
    },
    records: { entitlements: [buildEntitlement()] },
    configureFakes: (fakes) => (fakes.reminders.permission = 'granted'),
  },
  async (page, recordScene) => {
    await waitForText(page, '20:30');
    await recordScene('settings');
    await pressButton(page, /^Focus areas/);
    await recordScene('settings-focus-areas');
    await pressButton(page, 'Back');
    await pressButton(page, /^Daily reminder/);
    await recordScene('settings-reminder');
    await pressButton(page, 'Back');
    await pressButton(page, /^Appearance/);
    await recordScene('settings-appearance');
    await pressButton(page, 'Close');
    await page.getByText(/^A self-help app/).scrollIntoViewIfNeeded();
    await recordScene('settings-end');
    await pressButton(page, 'Delete all data');
    await recordScene('settings-delete-all');
  },
);

defineScenes(
  'settings without permissions',
  {
    url: '/settings',
    settings: { focusAreas: ['motivation', 'mindfulness', 'anxiety'] },
    configureFakes: (fakes) => {
      fakes.reminders.permission = 'denied';
      fakes.authenticator.availability = 'not-enrolled';
    },
  },
  async (page, recordScene) => {
    await waitForText(page, /Notifications are off/);
    await recordScene('settings-unavailable');
    await pressButton(page, /^Daily reminder/);
    await recordScene('settings-reminder-denied');
  },
);

defineScenes(
  'settings with a failed reminder',
  {
    url: '/reminder',
    configureFakes: (fakes) =>
      (fakes.reminders.scheduleReminder = () => Promise.reject(new Error('Injected fault'))),
  },
  async (page, recordScene) => {
    await page.getByRole('switch').click();
    await waitForText(page, 'The reminder wasn’t updated');
    await recordScene('settings-reminder-failed');
  },
);

for (const pageName of ['privacy', 'terms', 'disclaimer']) {
  defineScenes(`settings ${pageName}`, { url: `/${pageName}` }, async (page, recordScene) => {
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await recordScene(`settings-${pageName}`);
  });
}
