import { expect, type Page } from '@playwright/test';

import { completeOnboarding } from './support/onboarding';
import { openApp, pressButton, waitForText } from './support/open-app';
import { test } from './support/server-fixture';

async function openPremiumExercise(page: Page) {
  await page.getByRole('tab', { name: 'Exercises' }).click();
  await page.getByRole('searchbox').fill('Worst, best');
  await pressButton(page, /^Worst, best/);
}

/** Like a reinstall, this removes every record and the anonId, and leaves the store account. */
async function deleteAllData(page: Page) {
  await page.goto('/settings');
  await pressButton(page, 'Delete all data');
  await page.getByRole('switch', { name: 'I know this can’t be undone' }).click();
  await pressButton(page, 'Delete everything');
  await completeOnboarding(page);
}

test.describe('Restore (acceptance check 10)', () => {
  test('unlocks premium exercises for a new installation', async ({ page, server }) => {
    await openApp(page, { url: '/paywall', serverUrl: server.url });
    await pressButton(page, 'Buy yearly for $47.99');
    await waitForText(page, 'Premium is yours');
    await deleteAllData(page);
    await openPremiumExercise(page);
    await expect(page).toHaveURL(/\/paywall/);

    await pressButton(page, 'Restore');

    await waitForText(page, 'Premium restored');
    await page.goto('/');
    await openPremiumExercise(page);
    await waitForText(page, 'Why it helps');
  });
});
