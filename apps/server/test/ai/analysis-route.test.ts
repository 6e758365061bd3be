import { describe, expect, it } from 'vitest';

import { createAiTestServer } from '../support/create-ai-test-server';
import { buildAnalysisOutput } from '../support/generation';

describe('POST /v1/analyses', () => {
  it('returns every section of the analysis', async () => {
    const output = buildAnalysisOutput();
    const { analyseEntry } = await createAiTestServer({ output });

    expect(await analyseEntry()).toEqual({ status: 200, body: JSON.parse(output) });
  });

  it.each([
    ['entry.situation', { situation: ' ' }],
    ['entry.automaticThoughts', { automaticThoughts: undefined }],
    ['entry.evidenceFor', { evidenceFor: 'a'.repeat(4001) }],
    ['entry.emotions[0].before', { emotions: [{ name: 'sad', before: 101 }] }],
    ['entry.id', { id: 'entry-1' }],
  ])('refuses an invalid %s and names it', async (field, overrides) => {
    const { analyseEntry } = await createAiTestServer();

    const { status, body } = await analyseEntry(overrides);

    expect(status).toBe(400);
    expect(body.message).toContain(field);
  });

  it('refuses the second analysis of a free user in one week', async () => {
    const { analyseEntry } = await createAiTestServer();
    await analyseEntry();

    expect((await analyseEntry()).status).toBe(402);
  });

  it('does not count a malformed analysis against the quota', async () => {
    const { analyseEntry, engine } = await createAiTestServer();
    engine.enqueueScripts({ output: 'This is prose.' });

    const statuses = [(await analyseEntry()).status, (await analyseEntry()).status];

    expect(statuses).toEqual([502, 200]);
  });

  it('answers engine_timeout when the engine stalls', async () => {
    const { analyseEntry } = await createAiTestServer({ fault: 'stall' }, { timeoutMs: 50 });

    expect(await analyseEntry()).toMatchObject({ status: 503, body: { code: 'engine_timeout' } });
  });
});
