import { buildEntitlement } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

const BUY_YEARLY = 'Buy yearly for $47.99';

defineScenes('paywall purchase', { url: '/paywall?reason=message' }, async (page, recordScene) => {
  await waitForText(page, BUY_YEARLY);
  await recordScene('paywall');
  await pressButton(page, BUY_YEARLY);
  await waitForText(page, 'Premium is yours');
  await recordScene('paywall-success');
});

defineScenes(
  'paywall without prices',
  {
    url: '/paywall?reason=exercise&exerciseId=anx-worst-best-likely',
    configureFakes: (fakes) => (fakes.subscriptionService.failure = 'unreachable'),
  },
  async (page, recordScene) => {
    await waitForText(page, 'Prices aren’t available');
    await recordScene('paywall-unavailable');
    await page.evaluate(() => (fakes.subscriptionService.delayMs = 600_000));
    await pressButton(page, 'Try again');
    await recordScene('paywall-loading');
    await page.evaluate(() => fakes.isOnline.setValue(false));
    await recordScene('paywall-offline');
  },
);

defineScenes('paywall requests', { url: '/paywall' }, async (page, recordScene) => {
  await pressButton(page, 'Restore');
  await waitForText(page, /nothing to restore/);
  await recordScene('paywall-nothing-to-restore');
  await page.evaluate(() => (fakes.subscriptionService.purchaseOutcome = 'refused'));
  await pressButton(page, BUY_YEARLY);
  await waitForText(page, /didn’t go through/);
  await recordScene('paywall-refused');
  await page.evaluate(() => (fakes.subscriptionService.delayMs = 600_000));
  await pressButton(page, BUY_YEARLY);
  await recordScene('paywall-buying');
});

for (const outcome of ['pending', 'unverified'] as const) {
  defineScenes(`paywall ${outcome}`, { url: '/paywall' }, async (page, recordScene) => {
    await waitForText(page, BUY_YEARLY);
    await page.evaluate((value) => (fakes.subscriptionService.purchaseOutcome = value), outcome);
    await pressButton(page, BUY_YEARLY);
    await waitForText(page, 'Check again');
    await recordScene(`paywall-${outcome}`);
  });
}

defineScenes(
  'subscription free',
  { url: '/subscription', settings: { aiCountToday: 1 } },
  async (page, recordScene) => {
    await waitForText(page, 'Free plan');
    await recordScene('subscription-free');
  },
);

defineScenes(
  'subscription premium',
  {
    url: '/subscription',
    records: { entitlements: [buildEntitlement({ checkedAt: '2026-12-20T00:00:00.000Z' })] },
    configureFakes: (fakes) => fakes.isOnline.setValue(false),
  },
  async (page, recordScene) => {
    await waitForText(page, 'Premium is paused');
    await recordScene('subscription-stale');
    await page.evaluate(() => fakes.isOnline.setValue(true));
    await waitForText(page, 'Premium, yearly');
    await recordScene('subscription-premium');
  },
);
