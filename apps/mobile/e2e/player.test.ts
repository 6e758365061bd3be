import { expect } from '@playwright/test';

import { openApp, test } from './support/open-app';

test('a double tap moves the player on by one page', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { url: '/exercise/anx-box-breath/play' });
  const beginButton = page.getByRole('button', { name: 'Begin' });
  await beginButton.click({ trial: true });
  // With the clock paused, a slow machine cannot separate the two taps.
  await page.clock.pauseAt(Date.now() + 60_000);

  await beginButton.dblclick();

  await expect(page.getByRole('progressbar', { name: 'Step 1 of 6' })).toBeVisible();
});
