import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createTestServer, TEST_HEADERS } from '../support/create-test-server';

const PROXY_ADDRESS = '192.0.2.1';

function getPlans(server: FastifyInstance, remoteAddress: string, forwardedFor?: string) {
  const headers = { ...TEST_HEADERS, ...(forwardedFor && { 'x-forwarded-for': forwardedFor }) };
  return server.inject({ url: '/v1/plans', remoteAddress, headers });
}

describe('the limit of requests a minute', () => {
  it('answers busy and says when to retry', async () => {
    const { get } = await createTestServer({ addressRequestsPerMinute: 1 });
    await get('/v1/plans');

    const response = await get('/v1/entitlement');

    expect(response.json().code).toBe('busy');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each([
    ['203.0.113.1', '203.0.113.2', 200],
    ['203.0.113.1', '::ffff:203.0.113.1', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
  ])(
    'once %s has reached it, answers %s with %i',
    async (firstAddress, secondAddress, expectedStatus) => {
      const { server } = await createTestServer({ addressRequestsPerMinute: 1 });
      await getPlans(server, firstAddress);

      const response = await getPlans(server, secondAddress);

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  it.each([
    ['ignores X-Forwarded-For without a trusted proxy', [], '203.0.113.2', 429],
    ['counts each client of a trusted proxy separately', ['192.0.2.0/24'], '203.0.113.2', 200],
    ['ignores an address that the client added', ['192.0.2.0/24'], '203.0.113.2, 203.0.113.1', 429],
  ])('%s', async (_description, trustedProxies, forwardedFor, expectedStatus) => {
    const { server } = await createTestServer({ addressRequestsPerMinute: 1, trustedProxies });
    await getPlans(server, PROXY_ADDRESS, '203.0.113.1');

    const response = await getPlans(server, PROXY_ADDRESS, forwardedFor);

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('warns once when a proxy is missing from TRUSTED_PROXIES', async () => {
    const { server, logLines } = await createTestServer();

    await getPlans(server, PROXY_ADDRESS, '203.0.113.1');
    await getPlans(server, PROXY_ADDRESS, '203.0.113.2');

    expect(logLines.filter((line) => line.includes('TRUSTED_PROXIES'))).toHaveLength(1);
  });

  it.each(['/health', '/ready'])('does not apply to %s', async (url) => {
    const { server, get } = await createTestServer({ addressRequestsPerMinute: 1 });
    await get('/v1/plans');

    expect((await server.inject(url)).statusCode).toBe(200);
  });
});

describe('the limit of AI requests an hour', () => {
  it('applies across the ids of one address', async () => {
    const { postChat } = await createTestServer({ addressAiRequestsPerHour: 1 });
    await postChat();

    expect((await postChat({ anonId: randomUUID() })).statusCode).toBe(429);
  });

  it('does not block a purchase', async () => {
    const { postChat, grantSubscription, getEntitlement } = await createTestServer({
      addressAiRequestsPerHour: 1,
    });
    await postChat();

    await grantSubscription();

    expect(await getEntitlement()).toMatchObject({ active: true });
  });
});
