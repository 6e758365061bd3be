import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createTestServer } from '../support/create-test-server';
import { TEST_DATE } from '../support/test-clock';

/** Generates records in which any field is occasionally an arbitrary JSON value. */
function createRecordArbitrary(fields: Record<string, fc.Arbitrary<unknown>>) {
  const entries = Object.entries(fields).map(([key, arbitrary]) => [
    key,
    fc.oneof({ arbitrary, weight: 8 }, fc.jsonValue()),
  ]);
  return fc.record<object>(Object.fromEntries(entries));
}

const text = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.constantFrom('\0', '\ud83d')),
});
const localDate = fc.constant(TEST_DATE);
const purchaseToken = fc.oneof(fc.constant('fake:yearly:1'), text);
const message = createRecordArbitrary({
  role: fc.constantFrom('user', 'assistant'),
  content: text,
});
const emotion = createRecordArbitrary({ name: text, before: fc.nat(110) });
const entry = createRecordArbitrary({
  situation: text,
  automaticThoughts: text,
  emotions: fc.array(emotion, { maxLength: 2 }),
});

describe('a generated request body', () => {
  it.each([
    ['/v1/chat', 200, { messages: fc.array(message, { maxLength: 4 }), localDate }],
    ['/v1/analyses', 200, { entry, localDate }],
    ['/v1/reports', 204, { reason: fc.constant('harmful'), reply: text }],
    ['/v1/purchases', 200, { store: fc.constant('google'), purchaseToken }],
  ])('for %s gets %i or 400, and no other status', async (path, successStatus, fields) => {
    const { post } = await createTestServer();

    const statuses = new Set();
    for (const body of fc.sample(createRecordArbitrary(fields), 100)) {
      statuses.add((await post(path, body, randomUUID())).statusCode);
    }

    expect(statuses).toEqual(new Set([successStatus, 400]));
  });
});
