import { describe, expect, it } from 'vitest';

import { listSentences } from '../support/chat-response';
import { createAiTestServer } from '../support/create-ai-test-server';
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
  it.each(['error', 'truncation'] as const)(
    'ends the stream with an error event after %s',
    async (fault) => {
      const { sendChat } = await createAiTestServer({ ...INTERRUPTED_REPLY, fault });

      const { events } = await sendChat();

      expect(events.at(-1)).toMatchObject({ event: 'error', data: { code: 'engine_failure' } });
    },
  );

  it('ends the stream with an error event when the engine disconnects', async () => {
    const { startChat, engine } = await createAiTestServer({
      ...INTERRUPTED_REPLY,
      fault: 'stall',
    });
    const chat = startChat();
    await waitUntil(() => chat.events.length > 0);

    engine.closeConnections();

    const { events } = await chat.result;
    expect(events.at(-1)).toMatchObject({ event: 'error', data: { code: 'unavailable' } });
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

describe('a request that finds the queue full', () => {
  async function sendChatDuringAnother() {
    const testServer = await createAiTestServer(
      { fault: 'stall' },
      { concurrency: 1, maxQueueSize: 0 },
    );
    const { sendChat, engine } = testServer;
    const firstResult = sendChat();
    await waitUntil(() => engine.requests.length === 1);
    const result = await sendChat();
    engine.resumeStreams();
    await firstResult;
    return { ...testServer, result };
  }

  it('gets a 429', async () => {
    const { result } = await sendChatDuringAnother();

    expect(result).toMatchObject({ status: 429, error: { code: 'busy' } });
  });

  it('is not counted against the quota', async () => {
    const { getUsageCount } = await sendChatDuringAnother();

    expect(await getUsageCount()).toBe(1);
  });
});
