import { expect } from '@playwright/test';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

const cardTitles = { exercises: /A few minutes/, journal: /See a thought/, guide: /A guide for/ };

defineScenes('onboarding', { settings: { onboarded: false } }, async (page, recordScene) => {
  for (const [cardName, title] of Object.entries(cardTitles)) {
    await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
    await recordScene(`onboarding-${cardName}`);
    await pressButton(page, 'Continue');
  }

  await waitForText(page, 'This app is not emergency care');
  await recordScene('onboarding-safety');

  await pressButton(page, 'I understand');
  await page.getByRole('checkbox', { name: /Reducing anxiety/ }).click();
  await page.getByRole('checkbox', { name: /Stress and overload/ }).click();
  await recordScene('onboarding-focus-areas');
});
