import { addYears } from 'date-fns/addYears';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import type { ServerOptions } from '../../src/build-server';
import { startTestServer } from './start-test-server';
import { createTestClock } from './test-clock';

export const TEST_ANON_ID = '5b0f7c1e-3a52-4d8b-9c64-2e7a1f90d3b6';

/** Starts a server whose clock is at TEST_NOW, and closes it when the current test ends. */
export async function createTestServer(overrides: Partial<Omit<ServerOptions, 'clock'>> = {}) {
  const clock = createTestClock();
  const { close, ...testServer } = await startTestServer({ clock, ...overrides });
  onTestFinished(close);
  const { server, database } = testServer;

  function get(url: string, anonId = TEST_ANON_ID) {
    return server.inject({ url, headers: { authorization: `Bearer ${anonId}` } });
  }

  function post(url: string, payload: object, anonId = TEST_ANON_ID) {
    const headers = { authorization: `Bearer ${anonId}` };
    return server.inject({ method: 'POST', url, payload, headers });
  }

  async function grantSubscription(anonId = TEST_ANON_ID) {
    const key = { store: 'apple', purchaseId: randomUUID() } as const;
    await database
      .insertInto('purchases')
      .values({
        ...key,
        environment: 'sandbox',
        plan: 'yearly',
        entitledUntil: addYears(clock.now(), 1),
        willRenew: true,
        needsAcknowledgement: false,
        checkedAt: clock.now(),
      })
      .execute();
    await database
      .insertInto('purchaseLinks')
      .values({ ...key, anonId, linkedAt: clock.now() })
      .execute();
  }

  return { ...testServer, clock, get, post, grantSubscription };
}
