import { describe, expect, it } from 'vitest';

import { createTestServer } from '../support/create-test-server';
import { TEST_NOW } from '../support/test-clock';

async function submitReport(body: object) {
  const { post, database } = await createTestServer();
  const response = await post('/v1/reports', body);
  return { response, reports: await database.selectFrom('reports').selectAll().execute() };
}

describe('POST /v1/reports', () => {
  it('stores the reason and the attached reply without the anonymous id', async () => {
    const report = { reason: 'harmful', reply: 'Just ignore it.' };

    const { reports } = await submitReport(report);

    expect(reports).toEqual([{ ...report, id: expect.any(String), createdAt: TEST_NOW }]);
  });

  it('accepts a report without a reply', async () => {
    const { response } = await submitReport({ reason: 'unhelpful' });

    expect(response.statusCode).toBe(204);
  });

  it('stores a reply that contains U+0000', async () => {
    const { reports } = await submitReport({ reason: 'other', reply: 'a\0b' });

    expect(reports[0].reply).toBe('a\ufffdb');
  });

  it.each([
    ['reason', { reason: 'boring' }],
    ['reply', { reason: 'other', reply: 'a'.repeat(4001) }],
  ])('refuses an invalid %s and names it', async (field, body) => {
    const { response } = await submitReport(body);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(field);
  });
});
