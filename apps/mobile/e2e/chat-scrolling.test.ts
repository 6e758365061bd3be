import { expect } from '@playwright/test';

import { openApp, pressButton, test } from './support/open-app';

test('a reply that ends leaves a reader who has scrolled up where they are', async ({ page }) => {
  await openApp(page, {
    url: '/chat/new',
    settings: { aiConsent: true },
    configureFakes: (fakes) => {
      const reply = 'That is a lot to picture at once. '.repeat(40);
      fakes.aiClient.chat = (_messages, { onText }) =>
        new Promise((resolve) => {
          onText(reply);
          globalThis.finishReply = () => resolve({ reply, crisis: false, cards: [] });
        });
    },
  });
  await pressButton(page, 'Untangle a thought');
  const userMessage = page.getByLabel('You: Untangle a thought');
  await expect(page.getByLabel('The AI guide is writing')).toBeInViewport();
  await expect(userMessage).not.toBeInViewport();
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, -3000);
  await expect(userMessage).toBeInViewport();

  await page.evaluate(() => globalThis.finishReply());
  await page.getByRole('button', { name: 'Options for this reply' }).waitFor();

  await expect(userMessage).toBeInViewport();
});
