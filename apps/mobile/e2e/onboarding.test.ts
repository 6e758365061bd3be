import { expect } from '@playwright/test';

import { openApp, pressButton, test } from './support/open-app';
import { phones, scaleText } from './support/phones';

const newUser = { settings: { onboarded: false } };

test('onboarding can be finished with 200% text on a 320-point screen', async ({ page }) => {
  await page.setViewportSize(phones.small.viewport);
  await openApp(page, newUser);

  for (const name of ['Continue', 'Continue', 'Continue', 'I understand', 'Continue']) {
    const button = page.getByRole('button', { name });
    await button.waitFor();
    await scaleText(page, 2);
    await expect(button).toBeInViewport({ ratio: 1 });
    await button.click();
  }

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('onboarding returns from the safety notice to the last card', async ({ page }) => {
  await openApp(page, newUser);

  for (const name of ['Continue', 'Continue', 'Continue', 'Back']) await pressButton(page, name);

  await expect(page.getByRole('heading', { name: /A guide for/ })).toBeInViewport({ ratio: 1 });
});

test('onboarding follows a sideways scroll of the cards', async ({ page }) => {
  await openApp(page, newUser);
  await page.getByRole('heading', { name: /A few minutes/ }).hover();

  await page.mouse.wheel(phones.regular.viewport.width, 0);

  await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
});
