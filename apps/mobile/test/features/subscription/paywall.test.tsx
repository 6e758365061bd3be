import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeSubscriptionService } from '../../../dev/fakes/fake-subscription-service';
import { openPaywall } from '../../../src/components/navigation';
import { tables } from '../../../src/storage/tables';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp, REQUEST_DELAY_MS } from '../../support/render-app';

const BUY_YEARLY = 'Buy yearly for $47.99';
const LOCKED_EXERCISE = /^Worst, best, most likely/;
const LOCKED_EXERCISE_PATH = '/exercise/anx-worst-best-likely';

async function renderPaywall(service: Partial<FakeSubscriptionService> = {}) {
  const app = await renderApp({
    url: '/paywall',
    configureFakes: (fakes) => Object.assign(fakes.subscriptionService, service),
  });
  await advanceTime(REQUEST_DELAY_MS);
  return app;
}

async function sendRequest(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(REQUEST_DELAY_MS);
}

describe('a locked exercise (acceptance check 3)', () => {
  it('opens the Paywall with both plans', async () => {
    await renderApp({ url: '/exercises' });

    await pressButton(LOCKED_EXERCISE);

    expect(await screen.findByRole('radio', { name: /^Yearly, \$47\.99 a year/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $7.99 a month' })).not.toBeChecked();
  });

  it('opens after the purchase', async () => {
    const app = await renderApp({ url: '/exercises' });
    await pressButton(LOCKED_EXERCISE);
    await sendRequest(BUY_YEARLY);

    await pressButton('Continue');

    expect(app.getPathname()).toBe(LOCKED_EXERCISE_PATH);
  });
});

describe('Restore (acceptance check 10)', () => {
  it('unlocks premium exercises after a yearly purchase and a reinstall', async () => {
    const { fakes } = await renderPaywall();
    await sendRequest(BUY_YEARLY);
    screen.unmount();
    const { ownedPlanId } = fakes.subscriptionService;
    const reinstalledApp = await renderApp({
      url: '/settings',
      configureFakes: ({ subscriptionService }) => (subscriptionService.ownedPlanId = ownedPlanId),
    });

    await sendRequest('Restore purchases');
    await pressControl('tab', 'Exercises');
    await pressButton(LOCKED_EXERCISE);

    expect(reinstalledApp.getPathname()).toBe(LOCKED_EXERCISE_PATH);
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await sendRequest('Restore');

    expect(screen.getByText(/nothing to restore/)).toBeOnTheScreen();
  });

  it('says when the server cannot be reached', async () => {
    await renderPaywall({ ownedPlanId: 'yearly', failure: 'unreachable' });

    await sendRequest('Restore');

    expect(screen.getByText(/We couldn’t connect/)).toBeOnTheScreen();
  });
});

describe('opening the Paywall', () => {
  it.each([
    ['reason=message', /today’s 3 free messages/],
    ['reason=analysis', /this week’s free analysis/],
    ['reason=exercise&exerciseId=anx-drop-anchor', '“Drop anchor” is part of Premium.'],
  ])('explains %s', async (query, expectedText) => {
    await renderApp({ url: `/paywall?${query}` });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables Buy while the prices load', async () => {
    await renderApp({ url: '/paywall' });

    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeDisabled();
  });

  it('loads unavailable prices on a retry', async () => {
    const { fakes } = await renderPaywall({ failure: 'unreachable' });
    fakes.subscriptionService.failure = undefined;

    await sendRequest('Try again');

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeEnabled();
  });

  it('loads the prices when the connection returns', async () => {
    const { fakes } = await renderApp({
      url: '/paywall',
      configureFakes: ({ isOnline }) => isOnline.setValue(false),
    });

    await applyChange(() => fakes.isOnline.setValue(true));

    expect(await screen.findByRole('button', { name: BUY_YEARLY })).toBeEnabled();
  });

  it.each([
    ['Terms', 'It renews automatically'],
    ['Privacy', 'What stays on this phone'],
  ])('links to %s', async (linkName, expectedText) => {
    await renderPaywall();

    await pressControl('link', linkName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it('stores the entitlement of the selected plan', async () => {
    const app = await renderPaywall();
    await pressControl('radio', /^Monthly/);

    await sendRequest('Buy monthly for $7.99');

    expect(await app.readRecords(tables.entitlements)).toMatchObject([
      { active: true, plan: 'monthly' },
    ]);
  });

  it('starts one purchase on a double tap', async () => {
    const { fakes } = await renderPaywall();
    const purchase = jest.spyOn(fakes.subscriptionService, 'purchase');

    fireEvent.press(screen.getByRole('button', { name: BUY_YEARLY }));
    await sendRequest(BUY_YEARLY);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancelled', BUY_YEARLY],
    ['refused', 'The purchase didn’t go through.'],
    ['pending', 'Waiting for approval'],
    ['unverified', /no need to buy again/],
  ] as const)('unlocks nothing when the purchase is %s', async (purchaseOutcome, expectedText) => {
    const app = await renderPaywall({ purchaseOutcome });

    await sendRequest(BUY_YEARLY);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await app.readRecords(tables.entitlements)).toMatchObject([{ active: false }]);
  });

  it('unlocks when a pending purchase is approved', async () => {
    const { fakes } = await renderPaywall({ purchaseOutcome: 'pending' });
    await sendRequest(BUY_YEARLY);

    await applyChange(() => fakes.subscriptionService.approvePendingPurchase('yearly'));

    expect(await screen.findByText('Premium is yours')).toBeOnTheScreen();
  });

  it('unlocks when Check again verifies the purchase', async () => {
    const { fakes } = await renderPaywall({ purchaseOutcome: 'unverified' });
    await sendRequest(BUY_YEARLY);
    fakes.subscriptionService.entitlement = { active: true, plan: 'yearly' };

    await sendRequest('Check again');

    expect(screen.getByText('Premium is yours')).toBeOnTheScreen();
  });

  it('returns to the message that was being written', async () => {
    await renderApp({ url: '/chat/new' });
    await enterText('Message', 'One more thing');
    await applyChange(() => openPaywall({ reason: 'message' }));
    await sendRequest(BUY_YEARLY);

    await pressButton('Continue');

    expect(screen.getByDisplayValue('One more thing')).toBeOnTheScreen();
  });
});
