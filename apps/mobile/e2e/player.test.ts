import { expect } from '@playwright/test';

import { openApp, test } from './support/open-app';

test('a double tap moves the player on by one page', async ({ page }) => {
  await openApp(page, { url: '/exercise/anx-box-breath/play' });

  await page.getByRole('button', { name: 'Begin' }).dblclick();

  await expect(page.getByRole('progressbar', { name: 'Step 1 of 6' })).toBeVisible();
});
