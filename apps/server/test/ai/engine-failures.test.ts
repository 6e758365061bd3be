import { describe, expect, it } from 'vitest';

import { createAiTestServer, listSentences } from '../support/create-ai-test-server';
import { buildChatOutput, buildConversation } from '../support/generation';
import { waitUntil } from '../support/wait-until';

const INTERRUPTED_REPLY = {
  output: buildChatOutput({ reply: 'One. Two more.' }),
  faultAfter: 'Two',
};

describe.each([
  ['is loading', { refusal: 'loading' }, 503],
  ['returns a server error', { refusal: 'server-error' }, 502],
  ['cannot fit even one message', { refusal: 'overflow' }, 502],
  ['fails before its first token', { fault: 'error' }, 502],
] as const)('when the engine %s', (_description, script, expectedStatus) => {
  it(`answers a chat with ${expectedStatus}`, async () => {
    const { sendChat } = await createAiTestServer(script);

    expect((await sendChat()).status).toBe(expectedStatus);
  });

  it(`answers an analysis with ${expectedStatus}`, async () => {
    const { analyseEntry } = await createAiTestServer(script);

    expect((await analyseEntry()).status).toBe(expectedStatus);
  });
});

describe('a fault in the middle of a reply', () => {
  it.each([
    ['error', 'engine_failure'],
    ['truncation', 'engine_failure'],
    ['disconnect', 'unavailable'],
  ] as const)('ends the stream with an error event after %s', async (fault, code) => {
    const { sendChat } = await createAiTestServer({
      ...INTERRUPTED_REPLY,
      fault,
      tokensPerSecond: 200,
    });

    const { events } = await sendChat();

    expect(events.at(-1)).toMatchObject({ event: 'error', data: { code } });
  });

  it('withholds the unfinished sentence', async () => {
    const { sendChat } = await createAiTestServer({ ...INTERRUPTED_REPLY, fault: 'truncation' });

    const { events } = await sendChat();

    expect(listSentences(events)).toEqual(['One.']);
  });

  it('is not counted against the quota', async () => {
    const { sendChat, getUsageCount } = await createAiTestServer({
      ...INTERRUPTED_REPLY,
      fault: 'error',
    });

    await sendChat();

    expect(await getUsageCount()).toBe(0);
  });
});

describe('a context overflow', () => {
  it('drops the oldest messages until the conversation fits', async () => {
    const { getChatReply, engine } = await createAiTestServer();
    engine.enqueueScripts({ refusal: 'overflow' }, { refusal: 'overflow' });
    const messages = buildConversation(19);

    await getChatReply(messages);

    expect(engine.requests[2].body.messages.slice(1)).toEqual(messages.slice(-3));
  });
});

describe('a client that disconnects', () => {
  async function disconnectDuringReply() {
    const testServer = await createAiTestServer({ ...INTERRUPTED_REPLY, fault: 'stall' });
    const chat = testServer.startChat();
    await waitUntil(() => chat.events.length > 0);
    await chat.disconnect();
    await waitUntil(async () => (await testServer.getUsageCount()) === 0);
    return testServer;
  }

  it('cancels the generation of a reply', async () => {
    const { engine } = await disconnectDuringReply();

    await expect.poll(() => engine.requests[0].isCancelled).toBe(true);
  });

  it('is not logged as a server error', async () => {
    const { logLines } = await disconnectDuringReply();

    expect(logLines.filter((line) => JSON.parse(line).err)).toEqual([]);
  });

  it('cancels the generation of an analysis', async () => {
    const { analyseEntry, engine, getUsageCount } = await createAiTestServer({ fault: 'stall' });
    const controller = new AbortController();
    const result = analyseEntry({}, controller.signal);
    await waitUntil(() => engine.requests.length === 1);

    controller.abort();
    await Promise.allSettled([result]);
    await waitUntil(async () => (await getUsageCount()) === 0);

    await expect.poll(() => engine.requests[0].isCancelled).toBe(true);
  });
});

describe('a full queue', () => {
  it('answers 429 without counting the request', async () => {
    const { sendChat, engine, getUsageCount } = await createAiTestServer(
      { fault: 'stall' },
      { concurrency: 1, maxQueueSize: 0 },
    );
    const firstResult = sendChat();
    await waitUntil(() => engine.requests.length === 1);

    const secondResult = await sendChat();
    engine.resumeStreams();
    await firstResult;

    expect(secondResult).toMatchObject({ status: 429, error: { code: 'busy' } });
    expect(await getUsageCount()).toBe(1);
  });
});
