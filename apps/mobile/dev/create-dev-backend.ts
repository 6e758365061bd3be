import type { FakeServices } from './fakes/create-fake-services';
import { createFakeStore } from './fakes/fake-store';
import { persistFakePurchase } from './fakes/persist-fake-purchase';
import { createHttpServices } from '../src/adapters/http/create-http-services';
import type { BackendServices } from '../src/services/services';

/** Purchases are kept in `localStorage`, which outlives Delete all as a store account does. */
export function createDevBackend(fakes: FakeServices, serverUrl?: string): BackendServices {
  const { aiClient, subscriptionService, clock } = fakes;
  if (serverUrl)
    return createHttpServices({ serverUrl, fetch, clock, store: createFakeStore(localStorage) });
  persistFakePurchase(subscriptionService, localStorage);
  return { aiClient, subscriptionService };
}
