import { onTestFinished } from 'vitest';

import { startTestServer, type TestServerOptions } from './start-test-server';
import { createTestClock, TEST_DATE } from './test-clock';
import { createFakeModelClient } from '../../dev/fake-model-client';

export const TEST_ANON_ID = '5b0f7c1e-3a52-4d8b-9c64-2e7a1f90d3b6';
export const TEST_HEADERS = {
  authorization: `Bearer ${TEST_ANON_ID}`,
  'content-type': 'application/json',
};
export const TEST_CHAT_BODY = {
  messages: [{ role: 'user', content: 'I feel tense' }],
  localDate: TEST_DATE,
};

/** Starts a server whose clock is at TEST_NOW, and closes it when the current test ends. */
export async function createTestServer(overrides: Omit<TestServerOptions, 'clock'> = {}) {
  const clock = createTestClock();
  const modelClient = createFakeModelClient({ tokenDelayMs: 0 });
  const { close, ...testServer } = await startTestServer({ clock, modelClient, ...overrides });
  onTestFinished(close);
  const { server } = testServer;

  function get(url: string, anonId = TEST_ANON_ID) {
    return server.inject({ url, headers: { authorization: `Bearer ${anonId}` } });
  }

  function post(url: string, payload: object, anonId = TEST_ANON_ID) {
    const headers = { authorization: `Bearer ${anonId}` };
    return server.inject({ method: 'POST', url, payload, headers });
  }

  async function grantSubscription(anonId = TEST_ANON_ID) {
    await post('/v1/purchases', { store: 'apple', purchaseToken: `fake:yearly:${anonId}` }, anonId);
  }

  async function getEntitlement(anonId = TEST_ANON_ID) {
    return (await get('/v1/entitlement', anonId)).json();
  }

  function postChat({ anonId = TEST_ANON_ID, localDate = TEST_DATE } = {}) {
    return post('/v1/chat', { ...TEST_CHAT_BODY, localDate }, anonId);
  }

  async function getUsageCount() {
    const counters = await testServer.database.selectFrom('usageCounters').selectAll().execute();
    return counters.reduce((total, counter) => total + counter.usageCount, 0);
  }

  return {
    ...testServer,
    clock,
    get,
    post,
    grantSubscription,
    getEntitlement,
    postChat,
    getUsageCount,
  };
}
