import { describe, expect, it } from 'vitest';

import { createTestServer, TEST_ANON_ID } from '../support/create-test-server';

describe('authentication', () => {
  it.each([
    ['no header', {}],
    ['another scheme', { authorization: `Basic ${TEST_ANON_ID}` }],
    ['a token that is not a UUID', { authorization: 'Bearer alice' }],
  ])('refuses a request with %s', async (_description, headers) => {
    const { server } = await createTestServer();

    const response = await server.inject({ url: '/v1/entitlement', headers });

    expect(response.statusCode).toBe(401);
    expect(response.json().code).toBe('unauthorised');
  });

  it('treats an id in upper case as the same id', async () => {
    const { get, grantSubscription } = await createTestServer();
    await grantSubscription(TEST_ANON_ID);

    const response = await get('/v1/entitlement', TEST_ANON_ID.toUpperCase());

    expect(response.json().active).toBe(true);
  });
});
