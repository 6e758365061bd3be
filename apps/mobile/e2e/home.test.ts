import { buildEntry } from '@cbt/core/test/builders';
import { expect } from '@playwright/test';

import { openApp, test, waitForText } from './support/open-app';
import { createPhoneEmulator, phones, scaleText } from './support/phones';

for (const fontScale of [1, 2]) {
  test(`Home shows its three main actions unscrolled on a small phone at ${fontScale}× text`, async ({
    page,
  }) => {
    const emulatePhone = await createPhoneEmulator(page);
    await emulatePhone(phones.small);
    // The greeting for a returning user is the tallest.
    await openApp(page, { records: { entries: [buildEntry({ localDate: '2026-12-01' })] } });
    await waitForText(page, 'Welcome back');

    await scaleText(page, fontScale);

    for (const name of [/^Panic help/, 'Talk to AI', 'New journal entry'])
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  });
}

test('Home brings help into view after the lowest check-in on a small phone', async ({ page }) => {
  const emulatePhone = await createPhoneEmulator(page);
  await emulatePhone(phones.small);
  await openApp(page);

  await page.getByRole('radio', { name: 'Awful' }).click();

  const helpButton = page.getByRole('button', { name: 'Get help from a person now' });
  await expect(helpButton).toBeInViewport({ ratio: 1 });
});
