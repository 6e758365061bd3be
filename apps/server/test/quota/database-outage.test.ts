import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { ModelError } from '../../src/ai/model-client';
import { decrementUsageCounter, incrementUsageCounter } from '../../src/quota/counters';
import { createQuotaService } from '../../src/quota/quota-service';
import { createSubscriptionService } from '../../src/subscriptions/subscription-service';
import { createTestServer, TEST_ANON_ID } from '../support/create-test-server';
import { startDatabaseProxy } from '../support/database-proxy';
import { TEST_DATE } from '../support/test-clock';
import { POLL_OPTIONS } from '../support/wait-until';

describe('a request that fails during a database outage', () => {
  async function failChatDuringOutage() {
    const { databaseUrl, getUsageCount } = await createTestServer();
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.close);
    const modelClient = {
      streamCompletion() {
        proxy.startOutage();
        throw new ModelError('failed', 'the engine failed');
      },
    };
    const { server, postChat } = await createTestServer({ databaseUrl: proxy.url, modelClient });
    await postChat();
    return { server, proxy, getUsageCount };
  }

  it('gets its unit back when the outage ends', async () => {
    const { proxy, getUsageCount } = await failChatDuringOutage();

    proxy.endOutage();

    await expect.poll(getUsageCount, POLL_OPTIONS).toBe(0);
  });

  it('gets its unit back before its instance has closed', async () => {
    const { server, proxy, getUsageCount } = await failChatDuringOutage();

    const closing = server.close();
    proxy.endOutage();
    await closing;

    expect(await getUsageCount()).toBe(0);
  });
});

describe('reserveQuota', () => {
  it('returns a unit whose statement committed but reported a failure', async () => {
    const { server, database, clock, getUsageCount } = await createTestServer();
    const options = { database, clock, logger: server.log, freeRequestsPerHour: 1 };
    const quotaService = createQuotaService({
      ...options,
      subscriptionService: createSubscriptionService({ ...options, purchaseVerifiers: {} }),
      database: database.withPlugin({
        transformQuery: ({ node }) => node,
        transformResult: vi
          .fn(async ({ result }) => result)
          .mockRejectedValueOnce(new Error('Connection terminated')),
      }),
    });

    await Promise.allSettled([
      quotaService.reserveQuota({ anonId: TEST_ANON_ID, kind: 'message', localDate: TEST_DATE }),
    ]);

    expect(await getUsageCount()).toBe(0);
  });
});

describe('decrementUsageCounter', () => {
  function buildUnit() {
    const reservationId = randomUUID();
    return {
      reservationId,
      ownerId: TEST_ANON_ID,
      kind: 'message',
      periodStart: TEST_DATE,
    } as const;
  }

  it('returns a unit once when it is repeated', async () => {
    const { database, postChat, getUsageCount } = await createTestServer();
    const unit = buildUnit();
    await postChat();
    await incrementUsageCounter(database, unit, 3);

    await decrementUsageCounter(database, unit);
    await decrementUsageCounter(database, unit);

    expect(await getUsageCount()).toBe(1);
  });

  it('ignores a unit that was never counted', async () => {
    const { database, postChat, getUsageCount } = await createTestServer();
    await postChat();

    await decrementUsageCounter(database, buildUnit());

    expect(await getUsageCount()).toBe(1);
  });
});
