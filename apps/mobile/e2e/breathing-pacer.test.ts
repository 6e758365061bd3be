import { expect, type Page } from '@playwright/test';

import { openApp, test, waitForText } from './support/open-app';

async function measureOrbWidth(page: Page) {
  const { width } = await page.locator('svg:visible', { has: page.locator('defs') }).boundingBox();
  return width;
}

test('the orb grows and shrinks with the breath', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  await openApp(page, { url: '/panic' });

  await expect.poll(() => measureOrbWidth(page)).toBeGreaterThan(320);
  await expect.poll(() => measureOrbWidth(page)).toBeLessThan(250);
});

test('the orb keeps its size with Reduce Motion', async ({ page }) => {
  await openApp(page, { url: '/panic' });
  await waitForText(page, 'Breathe in');
  const initialWidth = await measureOrbWidth(page);

  await waitForText(page, 'Breathe out');

  expect(await measureOrbWidth(page)).toBe(initialWidth);
});
