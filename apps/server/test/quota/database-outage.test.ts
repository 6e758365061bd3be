import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ModelError } from '../../src/ai/model-client';
import { decrementUsageCounter, incrementUsageCounter } from '../../src/quota/counters';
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
