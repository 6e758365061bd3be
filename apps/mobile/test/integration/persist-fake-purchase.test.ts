import { describe, expect, it } from 'vitest';

import { createMemoryStorage } from './connect-to-server';
import { createFakeSubscriptionService } from '../../dev/fakes/fake-subscription-service';
import { persistFakePurchase } from '../../dev/fakes/persist-fake-purchase';

function createService(storage) {
  const service = createFakeSubscriptionService({ now: () => new Date() }, 0);
  persistFakePurchase(service, storage);
  return service;
}

async function purchaseAndReload() {
  const storage = createMemoryStorage();
  await createService(storage).purchase('first-id', 'yearly');
  return createService(storage);
}

describe('persistFakePurchase', () => {
  it('keeps a purchase across a reload', async () => {
    const service = await purchaseAndReload();

    expect(await service.getEntitlement('first-id')).toMatchObject({ active: true });
  });

  it('does not grant the purchase to a new anonId', async () => {
    const service = await purchaseAndReload();

    expect(await service.getEntitlement('second-id')).toMatchObject({ active: false });
  });

  it('lets a new anonId restore the purchase', async () => {
    const service = await purchaseAndReload();

    await service.restore('second-id');

    expect(await service.getEntitlement('second-id')).toMatchObject({ plan: 'yearly' });
  });
});
