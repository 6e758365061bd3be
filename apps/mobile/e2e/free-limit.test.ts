import { TEST_NOW } from '@cbt/core/test/builders';
import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { openApp, pressButton } from './support/open-app';
import { test } from './support/server-fixture';

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

function locateReplies(page: Page) {
  return page.getByRole('button', { name: 'Options for this reply' });
}

async function returnToAppAt(page: Page, time: Date) {
  await page.evaluate((timeMs) => {
    const { appStatus, clock } = globalThis.fakes;
    appStatus.setValue('background');
    clock.setTime(timeMs);
    appStatus.setValue('active');
  }, time.getTime());
}

test.describe('the free message limit (acceptance check 7)', () => {
  test.beforeEach(async ({ page, server }) => {
    await openApp(page, { url: '/ai', serverUrl: server.url, settings: { aiConsent: true } });
    await pressButton(page, 'New conversation');
    for (const messageCount of [1, 2, 3]) {
      await sendMessage(page, `Message ${messageCount}`);
      await expect(locateReplies(page)).toHaveCount(messageCount);
    }
  });

  test('a fourth message opens the Paywall', async ({ page }) => {
    await sendMessage(page, 'Message 4');

    await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
  });

  test('the server answers a fourth message after midnight', async ({ page, server }) => {
    const midnight = startOfDay(addDays(TEST_NOW, 1));
    server.clock.setTime(midnight);
    await returnToAppAt(page, midnight);

    await sendMessage(page, 'Message 4');

    await expect(locateReplies(page)).toHaveCount(4);
    const counters = server.database.selectFrom('usageCounters').select('usageCount');
    expect(await counters.orderBy('usageCount').execute()).toEqual([
      { usageCount: 1 },
      { usageCount: 3 },
    ]);
  });
});
