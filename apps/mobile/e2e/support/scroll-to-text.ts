import type { Page } from '@playwright/test';

/** Scrolls until `text` is near the top of the screen. */
export async function scrollToText(page: Page, text: string) {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });
}
