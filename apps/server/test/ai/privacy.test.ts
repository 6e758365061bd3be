import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createAiTestServer } from '../support/create-ai-test-server';
import { buildAnalysisOutput } from '../support/generation';

const MARKER = 'zqxmarker';

/** Sends the marker through both routes, for a success and for each kind of failure. */
async function sendMarkedRequests() {
  const testServer = await createAiTestServer();
  const { engine, sendChat, analyseEntry } = testServer;
  await testServer.grantSubscription();
  for (const script of [
    { output: buildAnalysisOutput({ reply: MARKER, breakdown: MARKER }) },
    { output: `{"reply":${MARKER}}` },
    { output: `{"reply":"\\${MARKER}"}` },
    { output: { reply: [MARKER], insights: MARKER } },
    { refusal: 'server-error' },
    { refusal: 'overflow' },
    { fault: 'error' },
  ] as const) {
    engine.enqueueScripts(script, script);
    await sendChat(MARKER);
    await analyseEntry({ situation: MARKER, emotions: [{ name: MARKER, before: 50 }] });
  }
  await sendChat(MARKER.repeat(1000));
  await analyseEntry({ emotions: MARKER });
  return testServer;
}

describe('text from the user or the model', () => {
  it('is in no log line', async () => {
    const { logLines } = await sendMarkedRequests();

    expect(logLines.join('')).toContain('engine_failure');
    expect(logLines.join('')).not.toContain(MARKER);
  });

  it('is in no table', async () => {
    const { database } = await sendMarkedRequests();

    const { rows } = await sql`SELECT schema_to_xml('public', true, false, '')`.execute(database);

    expect(JSON.stringify(rows)).toContain('<usage_count>');
    expect(JSON.stringify(rows)).not.toContain(MARKER);
  });
});
