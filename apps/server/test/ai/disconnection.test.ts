import { describe, expect, it } from 'vitest';

import { listSentences } from '../support/chat-response';
import { createAiTestServer } from '../support/create-ai-test-server';
import { buildChatOutput } from '../support/generation';
import { POLL_OPTIONS, waitUntil } from '../support/wait-until';

const REPLY = 'One. Two more.';

/** Stalls the engine after `faultAfter`, and disconnects once `receivedText` has arrived. */
async function disconnectFromChat(faultAfter: string, receivedText: string) {
  const output = buildChatOutput({ reply: REPLY });
  const testServer = await createAiTestServer({}, { concurrency: 1 });
  testServer.engine.enqueueScripts({ output, fault: 'stall', faultAfter });
  const chat = testServer.startChat();
  await waitUntil(() => listSentences(chat.events).join('') === receivedText);
  await chat.disconnect();
  await waitUntil(() => testServer.logLines.join('').includes('stream closed prematurely'));
  return testServer;
}

describe('a client that disconnects in the middle of a reply', () => {
  const disconnectInMiddle = () => disconnectFromChat('Two', 'One.');

  it('cancels the generation', async () => {
    const { engine } = await disconnectInMiddle();

    await expect.poll(() => engine.requests[0].isCancelled, POLL_OPTIONS).toBe(true);
  });

  it('is not counted against its quota', async () => {
    const { getUsageCount } = await disconnectInMiddle();

    await expect.poll(getUsageCount, POLL_OPTIONS).toBe(0);
  });

  it('is counted against the free budget', async () => {
    const { database, sendChat } = await disconnectInMiddle();

    await sendChat();

    const counters = await database.selectFrom('freeTrafficCounters').selectAll().execute();
    expect(counters).toMatchObject([{ usageCount: 2 }]);
  });

  it('is not logged as a server error', async () => {
    const { logLines, sendChat } = await disconnectInMiddle();

    await sendChat();

    expect(logLines.filter((line) => JSON.parse(line).err)).toEqual([]);
  });
});

describe('a client that disconnects between the last sentence and done', () => {
  const disconnectAfterText = () => disconnectFromChat('"cards"', REPLY);

  it('is counted against its quota', async () => {
    const { engine, sendChat, getUsageCount } = await disconnectAfterText();

    engine.resumeStreams();
    // The queue has one slot, so this request ends after the first.
    await sendChat();

    expect(await getUsageCount()).toBe(2);
  });

  it('is not counted if the engine then fails', async () => {
    const { engine, getUsageCount } = await disconnectAfterText();

    engine.closeConnections();

    await expect.poll(getUsageCount, POLL_OPTIONS).toBe(0);
  });
});

describe('a client that disconnects during an analysis', () => {
  async function disconnectFromAnalysis() {
    const testServer = await createAiTestServer({ fault: 'stall' });
    const controller = new AbortController();
    const result = testServer.analyseEntry({}, controller.signal);
    await waitUntil(() => testServer.engine.requests.length === 1);
    controller.abort();
    await Promise.allSettled([result]);
    return testServer;
  }

  it('cancels the generation', async () => {
    const { engine } = await disconnectFromAnalysis();

    await expect.poll(() => engine.requests[0].isCancelled, POLL_OPTIONS).toBe(true);
  });

  it('gets its unit back before the server has closed', async () => {
    const { server, getUsageCount } = await disconnectFromAnalysis();

    server.server.closeAllConnections();
    await server.close();

    expect(await getUsageCount()).toBe(0);
  });
});
