import { describe, expect, it } from 'vitest';

import { TEST_ENTRY } from '../support/create-ai-test-server';
import { createTestServer, TEST_CHAT_BODY, TEST_HEADERS } from '../support/create-test-server';
import { TEST_DATE } from '../support/test-clock';

describe('cache-control', () => {
  it.each([
    ['an analysis', 'POST', '/v1/analyses', { entry: TEST_ENTRY, localDate: TEST_DATE }],
    ['a chat reply', 'POST', '/v1/chat', TEST_CHAT_BODY],
    ['a purchase', 'POST', '/v1/purchases', { store: 'apple', purchaseToken: 'fake:yearly:1' }],
    ['an entitlement', 'GET', '/v1/entitlement', undefined],
    ['an error', 'POST', '/v1/chat', {}],
  ] as const)('forbids storing %s', async (_description, method, url, payload) => {
    const { server } = await createTestServer();

    const response = await server.inject({ method, url, payload, headers: TEST_HEADERS });

    expect(response.headers['cache-control']).toContain('no-store');
  });
});
