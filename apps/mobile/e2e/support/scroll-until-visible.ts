import { expect, type Page } from '@playwright/test';

/** Scrolls in steps of `deltaY`, through as many pages as it takes. */
export async function scrollUntilVisible(page: Page, text: string, deltaY: number) {
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 90_000 });
}
