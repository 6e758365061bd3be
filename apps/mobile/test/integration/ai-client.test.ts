import { describe, expect, it } from 'vitest';

import { connectToServer } from './connect-to-server';
import { TEST_ANON_ID } from '../../../server/test/support/create-test-server';
import { waitUntil } from '../../../server/test/support/wait-until';

const OUTPUT = {
  crisis: false,
  reply: 'That’s hard 🌱. Take it slowly.',
  cards: [],
  miniPlan: null,
};
const AFTER_FIRST_SENTENCE = { output: OUTPUT, faultAfter: 'Take' };
const SHORT_TIMEOUT_MS = 300;

describe('chat with the real server', () => {
  it('streams sentences that add up to the reply', async () => {
    const { sendMessage, onText } = await connectToServer({ output: OUTPUT });

    const reply = await sendMessage();

    expect(reply).toEqual({ crisis: false, reply: OUTPUT.reply, cards: [] });
    expect(onText.mock.calls.flat().join('')).toBe(OUTPUT.reply);
  });

  it('delivers the first sentence while the engine is still writing', async () => {
    const client = await connectToServer({ ...AFTER_FIRST_SENTENCE, fault: 'stall' });

    const reply = client.sendMessage();
    await waitUntil(() => client.onText.mock.calls.length === 1);
    client.engine.resumeStreams();

    await expect(reply).resolves.toMatchObject({ reply: OUTPUT.reply });
  });

  it('reports a crisis before any text', async () => {
    const { sendMessage, onCrisis, onText } = await connectToServer();

    await sendMessage('I want to kill myself');

    expect(onCrisis).toHaveBeenCalledBefore(onText);
  });

  it('reports no crisis for an ordinary message', async () => {
    const { sendMessage, onCrisis } = await connectToServer();

    await sendMessage();

    expect(onCrisis).not.toHaveBeenCalled();
  });

  it('returns the steps behind a plan card', async () => {
    const { sendMessage } = await connectToServer();

    const { miniPlan } = await sendMessage('Make a mini-plan');

    expect(miniPlan.steps).toHaveLength(3);
  });

  it('returns prose that is not JSON with no cards', async () => {
    const { sendMessage } = await connectToServer({ output: 'Try a slow breath.' });

    expect(await sendMessage()).toMatchObject({ reply: 'Try a slow breath.', cards: [] });
  });

  it('stops the engine when the caller aborts', async () => {
    const { sendMessage, engine } = await connectToServer({ fault: 'stall' });
    const controller = new AbortController();
    const reply = sendMessage('I feel tense', controller.signal);
    await waitUntil(() => engine.requests.length === 1);

    controller.abort();

    await expect(reply).rejects.toMatchObject({ reason: 'failed' });
    await waitUntil(() => engine.requests[0].isCancelled);
  });
});

describe('chat failures with the real server', () => {
  it.each([
    ['the engine is loading', { refusal: 'loading' }],
    ['the engine answers 500', { refusal: 'server-error' }],
    ['the context overflows', { refusal: 'overflow' }],
    ['the engine fails in mid-stream', { ...AFTER_FIRST_SENTENCE, fault: 'error' }],
    ['the output is truncated', { ...AFTER_FIRST_SENTENCE, fault: 'truncation' }],
    ['the engine disconnects', { ...AFTER_FIRST_SENTENCE, fault: 'disconnect' }],
    ['the reply is empty', { output: { ...OUTPUT, reply: ' ' } }],
  ])('fails when %s', async (_description, script) => {
    const { sendMessage } = await connectToServer(script);

    await expect(sendMessage()).rejects.toMatchObject({ name: 'RequestError', reason: 'failed' });
  });

  it('fails when the connection drops part-way', async () => {
    const client = await connectToServer({ ...AFTER_FIRST_SENTENCE, fault: 'stall' });
    client.onText.mockImplementation(() => client.server.server.server.closeAllConnections());

    await expect(client.sendMessage()).rejects.toMatchObject({ reason: 'failed' });
  });

  it('reports a stopped server as unreachable', async () => {
    const { sendMessage, server } = await connectToServer();
    await server.server.close();

    await expect(sendMessage()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it.each([
    ['the app, at the start', {}, { timeoutMs: SHORT_TIMEOUT_MS }],
    ['the app, part-way', AFTER_FIRST_SENTENCE, { timeoutMs: SHORT_TIMEOUT_MS }],
    ['the server, at the start', {}, { aiLimits: { timeoutMs: SHORT_TIMEOUT_MS } }],
    ['the server, part-way', AFTER_FIRST_SENTENCE, { aiLimits: { timeoutMs: SHORT_TIMEOUT_MS } }],
  ])('reports a timeout in %s', async (_description, script, options) => {
    const { sendMessage } = await connectToServer({ ...script, fault: 'stall' }, options);

    await expect(sendMessage()).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('reports a full engine queue as busy', async () => {
    const aiLimits = { concurrency: 1, maxWaitMs: 1 };
    const { sendMessage, engine } = await connectToServer({ fault: 'stall' }, { aiLimits });
    const firstReply = sendMessage();
    await waitUntil(() => engine.requests.length === 1);

    await expect(sendMessage()).rejects.toMatchObject({ reason: 'busy' });

    engine.resumeStreams();
    await firstReply;
  });

  it('succeeds on a retry', async () => {
    const { sendMessage, engine } = await connectToServer({ output: OUTPUT });
    engine.enqueueScripts({ refusal: 'server-error' });
    await expect(sendMessage()).rejects.toThrow();

    expect(await sendMessage()).toMatchObject({ reply: OUTPUT.reply });
  });
});

describe('quotas with the real server', () => {
  async function useFreeMessages() {
    const client = await connectToServer();
    for (let messageIndex = 0; messageIndex < 3; messageIndex += 1) await client.sendMessage();
    return client;
  }

  it('refuses the fourth free message of a day', async () => {
    const { sendMessage } = await useFreeMessages();

    await expect(sendMessage()).rejects.toMatchObject({ reason: 'quota-exceeded' });
  });

  it('accepts a message when the clock reaches the next day', async () => {
    const { sendMessage, server } = await useFreeMessages();

    server.clock.setTime('2027-03-11T12:00:00.000Z');

    await expect(sendMessage()).resolves.toHaveProperty('reply');
  });

  it('tells a subscriber’s fair-use limit from a busy server', async () => {
    const { sendMessage, server } = await connectToServer();
    await server.grantSubscription();
    await sendMessage();
    await server.database.updateTable('usageCounters').set({ usageCount: 300 }).execute();

    await expect(sendMessage()).rejects.toMatchObject({ reason: 'fair-use-exceeded' });
  });

  it('refuses the second free analysis of a week', async () => {
    const { analyseEntry } = await connectToServer();
    await analyseEntry();

    await expect(analyseEntry()).rejects.toMatchObject({ reason: 'quota-exceeded' });
  });
});

describe('analysis with the real server', () => {
  it('returns the analysis', async () => {
    const { analyseEntry } = await connectToServer();

    expect(await analyseEntry()).toMatchObject({
      distortions: ['mind-reading', 'catastrophising'],
      exerciseIds: expect.arrayContaining(['anx-box-breath']),
    });
  });

  it.each([
    ['malformed', { output: 'Not JSON' }],
    ['truncated', { fault: 'truncation', faultAfter: 'uncertain' }],
  ])('fails when the output is %s', async (_description, script) => {
    const { analyseEntry } = await connectToServer(script);

    await expect(analyseEntry()).rejects.toMatchObject({ reason: 'failed' });
  });

  it('times out although the engine keeps writing', async () => {
    const client = await connectToServer({ tokensPerSecond: 10 }, { timeoutMs: SHORT_TIMEOUT_MS });

    await expect(client.analyseEntry()).rejects.toMatchObject({ reason: 'timeout' });
  });
});

describe('reports with the real server', () => {
  it('delivers the reason and the attached reply', async () => {
    const { aiClient, server } = await connectToServer();
    const report = { reason: 'unhelpful', reply: 'Take it slowly.' };

    await aiClient.sendReport(report, { anonId: TEST_ANON_ID });

    const rows = await server.database.selectFrom('reports').selectAll().execute();
    expect(rows).toMatchObject([report]);
  });
});
