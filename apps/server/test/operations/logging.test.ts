import { describe, expect, it } from 'vitest';

import {
  createTestServer,
  TEST_ANON_ID,
  TEST_CHAT_BODY,
  TEST_HEADERS,
} from '../support/create-test-server';

const PRIVATE_TEXT = 'my-private-thought';
const CLIENT_ADDRESS = '203.0.113.7';

describe('the log', () => {
  it('records the route and status of a request as JSON', async () => {
    const { get, logLines } = await createTestServer();

    await get('/v1/plans');

    expect(logLines.slice(-2).map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'GET', route: '/v1/plans' } },
      { res: { statusCode: 200 } },
    ]);
  });

  it.each([
    [
      'a chat',
      '/v1/chat',
      { ...TEST_CHAT_BODY, messages: [{ role: 'user', content: PRIVATE_TEXT }] },
    ],
    [
      'a purchase',
      '/v1/purchases',
      { store: 'apple', purchaseToken: `fake:yearly:${PRIVATE_TEXT}` },
    ],
    ['an unknown field', '/v1/reports', { reason: 'other', [PRIVATE_TEXT]: true }],
    ['malformed JSON', '/v1/chat', `{${PRIVATE_TEXT}`],
    ['a query string', `/v1/reports?${PRIVATE_TEXT}`, { reason: 'other' }],
    ['an unknown path', `/${PRIVATE_TEXT}`, {}],
    ['a malformed path', `/${PRIVATE_TEXT}%zz`, {}],
  ])('holds no text, id or address after %s', async (_description, url, payload) => {
    const { server, logLines } = await createTestServer();

    await server.inject({
      method: 'POST',
      url,
      payload,
      headers: TEST_HEADERS,
      remoteAddress: CLIENT_ADDRESS,
    });

    expect(logLines.join('')).toContain('incoming request');
    expect(logLines.join('')).not.toMatch(
      new RegExp(`${PRIVATE_TEXT}|${TEST_ANON_ID}|${CLIENT_ADDRESS}`),
    );
  });
});

describe('the log of an unexpected error', () => {
  async function logUnexpectedError() {
    const modelClient = {
      streamCompletion() {
        throw new RangeError(`first line\n    at ${PRIVATE_TEXT}`, {
          cause: new Error(PRIVATE_TEXT),
        });
      },
    };
    const { postChat, logLines } = await createTestServer({ modelClient });
    await postChat();
    return logLines.join('');
  }

  it('holds its type and stack', async () => {
    expect(await logUnexpectedError()).toMatch(/"type":"RangeError".*streamCompletion/);
  });

  it('omits its message and that of its cause', async () => {
    expect(await logUnexpectedError()).not.toContain(PRIVATE_TEXT);
  });
});
