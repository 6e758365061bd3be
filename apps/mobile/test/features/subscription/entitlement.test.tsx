import type { Entitlement } from '@cbt/core';
import { buildEntitlement, TEST_NOW } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createFakeSubscriptionService } from '../../../dev/fakes/fake-subscription-service';
import { createEntitlementCache } from '../../../src/features/subscription/entitlement-cache';
import { tables } from '../../../src/storage/tables';
import { replayAppStatuses } from '../../support/app-status';
import { advanceTime, applyChange, pressButton, pressControl } from '../../support/interactions';
import { openTestStorage } from '../../support/open-test-storage';
import { renderApp, REQUEST_DELAY_MS, type RenderAppOptions } from '../../support/render-app';

const ACTIVE = { active: true, plan: 'yearly' } as const;
const INACTIVE = { active: false, plan: 'none' } as const;

async function renderSubscriber(
  entitlement: Partial<Entitlement> = {},
  configureFakes?: RenderAppOptions['configureFakes'],
) {
  const records = { entitlements: [buildEntitlement(entitlement)] };
  const app = await renderApp({ url: '/settings', records, configureFakes });
  await advanceTime(REQUEST_DELAY_MS);
  return app;
}

describe('refreshing the entitlement', () => {
  it('happens at start', async () => {
    await renderSubscriber({}, (fakes) => (fakes.subscriptionService.entitlement = INACTIVE));

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('happens on a return to the app', async () => {
    const { fakes } = await renderSubscriber();
    fakes.subscriptionService.entitlement = INACTIVE;

    await replayAppStatuses(fakes, 'background', 'active');

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  it('happens on reconnection', async () => {
    const { fakes } = await renderSubscriber({}, ({ isOnline }) => isOnline.setValue(false));
    fakes.subscriptionService.entitlement = INACTIVE;

    await applyChange(() => fakes.isOnline.setValue(true));

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  it('does not happen before onboarding', async () => {
    const { fakes } = await renderApp({
      settings: { onboarded: false },
      configureFakes: ({ subscriptionService }) =>
        jest.spyOn(subscriptionService, 'getEntitlement'),
    });

    await replayAppStatuses(fakes, 'background', 'active');

    expect(fakes.subscriptionService.getEntitlement).not.toHaveBeenCalled();
  });

  it.each([
    [6, 'Premium, yearly'],
    [8, 'Premium is paused'],
  ])('after failing for %i days shows "%s"', async (dayCount, expectedText) => {
    await renderSubscriber(
      { checkedAt: subDays(TEST_NOW, dayCount).toISOString() },
      (fakes) => (fakes.subscriptionService.failure = 'unreachable'),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a stale answer', () => {
  it.each(['recordPurchase', 'refreshEntitlement'] as const)(
    'does not overwrite the result of a later %s',
    async (methodName) => {
      const { storage } = await openTestStorage();
      const clock = { now: () => TEST_NOW };
      const service = createFakeSubscriptionService(clock, 0);
      let resolveStaleAnswer;
      jest
        .spyOn(service, 'getEntitlement')
        .mockReturnValueOnce(new Promise((resolve) => (resolveStaleAnswer = resolve)))
        .mockResolvedValue(ACTIVE);
      const cache = createEntitlementCache(storage, service, clock);
      const staleRefresh = cache.refreshEntitlement();
      await cache[methodName](ACTIVE);

      resolveStaleAnswer(INACTIVE);
      await staleRefresh;

      expect(await storage.readRecords(tables.entitlements)).toMatchObject([ACTIVE]);
    },
  );
});

describe('the subscription in Settings', () => {
  it.each([
    [true, 'Renews 8 January 2028'],
    [false, 'Active until 8 January 2028'],
  ])('with willRenew %s shows "%s"', async (willRenew, expectedText) => {
    await renderSubscriber({ willRenew, expiresAt: new Date(2028, 0, 8).toISOString() });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows what is left of the free tier', async () => {
    await renderApp({ url: '/settings', settings: { aiCountToday: 2, analysisCountThisWeek: 1 } });

    await pressButton(/1 AI message left today/);

    expect(screen.getByText('1 of 3 left')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 left')).toBeOnTheScreen();
  });

  it('links to the store’s management page', async () => {
    const { fakes } = await renderSubscriber();

    await pressControl('link', 'Manage or cancel');

    expect(fakes.subscriptionService.managementPageOpenCount).toBe(1);
  });
});
