import {
  analysisRequestSchema,
  chatRequestSchema,
  MAX_CONTEXT_MESSAGES,
  MAX_MESSAGE_LENGTH,
  purchaseRequestSchema,
  reportRequestSchema,
} from '@cbt/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_BODY_BYTES, parseBody } from '../../src/http/parse-body';
import { createTestServer, TEST_HEADERS } from '../support/create-test-server';
import { TEST_DATE } from '../support/test-clock';

const PRIVATE_TEXT = 'my private thought';

async function postRawChat(payload: string, contentType = 'application/json') {
  const { server } = await createTestServer();
  const headers = { ...TEST_HEADERS, 'content-type': contentType };
  return server.inject({ method: 'POST', url: '/v1/chat', headers, payload });
}

describe('parseBody', () => {
  it.each([
    [{ store: 'apple' }, 'purchaseToken must be a string'],
    [{ store: 'amazon', purchaseToken: 'a' }, 'store must be one of the allowed values'],
    [{ store: 'apple', purchaseToken: 'a', plan: 'yearly' }, 'plan must be removed'],
    [null, 'body must be an object'],
  ])('names the invalid field of %j', (body, expectedMessage) => {
    expect(() => parseBody(purchaseRequestSchema, body)).toThrow(expectedMessage);
  });

  it('never quotes a value', () => {
    const values = fc.anything({
      values: [fc.constant(PRIVATE_TEXT)],
      maxDepth: 2,
      key: fc.constant('key'),
    });
    fc.assert(
      fc.property(values, (value) => {
        const requests = [
          [
            chatRequestSchema,
            { messages: [value, { role: value, content: value }], localDate: value },
          ],
          [analysisRequestSchema, { entry: { situation: value, emotions: [{ before: value }] } }],
          [reportRequestSchema, { reason: value, reply: value }],
          [purchaseRequestSchema, { store: value, purchaseToken: value, extra: value }],
        ] as const;

        for (const [schema, body] of requests) {
          expect(() => parseBody(schema, body)).toThrow(
            expect.objectContaining({ message: expect.not.stringContaining(PRIVATE_TEXT) }),
          );
        }
      }),
    );
  });
});

describe('a request body', () => {
  it('is accepted at the largest valid size, with every character escaped', async () => {
    const message = { role: 'user', content: 'é'.repeat(MAX_MESSAGE_LENGTH) };
    const body = { messages: Array(MAX_CONTEXT_MESSAGES).fill(message), localDate: TEST_DATE };

    const response = await postRawChat(JSON.stringify(body).replaceAll('é', '\\u00e9'));

    expect(response.statusCode).toBe(200);
  });

  it('gets a 413 over the size limit', async () => {
    const response = await postRawChat(JSON.stringify('a'.repeat(MAX_BODY_BYTES)));

    expect([response.statusCode, response.json().code]).toEqual([413, 'too_large']);
  });

  it.each([
    ['malformed', `{"messages": ${PRIVATE_TEXT}`, 'application/json'],
    ['empty', '', 'application/json'],
    ['not JSON', PRIVATE_TEXT, 'text/plain'],
  ])('gets a 400 when it is %s', async (_description, payload, contentType) => {
    const response = await postRawChat(payload, contentType);

    expect(response.json()).toEqual({
      code: 'invalid_input',
      message: 'body must be JSON with content-type application/json',
    });
  });

  it.each([
    ['is nested 100,000 levels deep', `[{"role":${'['.repeat(100_000)}${']'.repeat(100_000)}}]`],
    ['holds 80,000 invalid messages', JSON.stringify(Array(80_000).fill({}))],
  ])('gets a 400 when it %s', async (_description, messages) => {
    const response = await postRawChat(`{"messages":${messages},"localDate":"${TEST_DATE}"}`);

    expect(response.json()).toEqual({
      code: 'invalid_input',
      message: 'body must hold at most 2000 JSON values',
    });
  });
});

describe('a request path', () => {
  it.each([
    ['/v1/unknown', 'not_found'],
    ['/v1/%zz', 'invalid_input'],
  ])('%s gets the error code %s', async (url, expectedCode) => {
    const { get } = await createTestServer();

    expect((await get(url)).json().code).toBe(expectedCode);
  });
});
