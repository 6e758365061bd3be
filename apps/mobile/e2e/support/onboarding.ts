import { expect, type Page } from '@playwright/test';

import { pressButton } from './open-app';

const CARD_TITLES = [/A few minutes/, /See a thought/, /A guide for/];

export async function completeOnboarding(page: Page) {
  for (const name of CARD_TITLES) {
    await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'I understand');
  await page.getByRole('checkbox', { name: /Reducing anxiety/ }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
