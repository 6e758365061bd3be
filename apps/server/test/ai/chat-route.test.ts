import { exerciseCatalogue } from '@cbt/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { listSentences } from '../support/chat-response';
import { createAiTestServer } from '../support/create-ai-test-server';
import { TEST_ANON_ID } from '../support/create-test-server';
import { buildChatOutput } from '../support/generation';
import { TEST_DATE } from '../support/test-clock';
import { waitUntil } from '../support/wait-until';

const USER_TURN = { role: 'user', content: 'I feel tense' } as const;

function listMentionedExercises(requestBody: object) {
  const tokens = new Set(JSON.stringify(requestBody).split(/[^a-z-]+/));
  return exerciseCatalogue.filter(({ id }) => tokens.has(id));
}

describe('POST /v1/chat', () => {
  it('responds with server-sent events', async () => {
    const { sendChat } = await createAiTestServer();

    const { headers } = await sendChat();

    expect(headers.get('content-type')).toContain('text/event-stream');
  });

  it('sends the crisis flag, each sentence, then the whole reply', async () => {
    const reply = 'That sounds hard. What happened?';
    const { sendChat } = await createAiTestServer({ output: buildChatOutput({ reply }) });

    const { events } = await sendChat();

    expect(events).toEqual([
      { event: 'crisis', data: { crisis: false } },
      { event: 'text', data: { text: 'That sounds hard.' } },
      { event: 'text', data: { text: ' What happened?' } },
      { event: 'done', data: { crisis: false, reply, cards: [] } },
    ]);
  });

  it('delivers the first sentence while the engine is still generating', async () => {
    const output = buildChatOutput({ reply: 'First. Second one.' });
    const { startChat } = await createAiTestServer({ output, fault: 'stall', faultAfter: 'Sec' });

    const chat = startChat();
    await waitUntil(() => chat.events.length === 2);
    await chat.disconnect();

    expect(listSentences(chat.events)).toEqual(['First.']);
  });

  it.each([
    ['no messages', [], 'messages'],
    ['21 messages', Array.from({ length: 21 }, () => USER_TURN), 'messages'],
    ['no user message', [{ role: 'assistant', content: 'Hello' }], 'messages'],
    ['a system message', [{ role: 'system', content: 'Hello' }], 'messages[0].role'],
    ['a blank message', [{ role: 'user', content: ' ' }], 'messages[0].content'],
    ['2,001 characters', [{ role: 'user', content: 'a'.repeat(2001) }], 'messages[0].content'],
  ])('refuses %s and names the field', async (_description, messages, field) => {
    const { post } = await createAiTestServer();

    const response = await post('/v1/chat', { messages, localDate: TEST_DATE });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(field);
  });

  it('offers the model only free exercises for a free user', async () => {
    const { sendChat, engine } = await createAiTestServer();

    await sendChat();

    expect(listMentionedExercises(engine.requests[0].body)).toEqual(
      exerciseCatalogue.filter(({ premium }) => !premium),
    );
  });

  it('offers the model the whole catalogue for a subscriber', async () => {
    const { sendChat, engine, grantSubscription } = await createAiTestServer();
    await grantSubscription();

    await sendChat();

    expect(listMentionedExercises(engine.requests[0].body)).toEqual(exerciseCatalogue);
  });

  it('sends the same system prompt for different users and messages', async () => {
    const { sendChat, engine } = await createAiTestServer();

    await sendChat('I feel tense');
    await sendChat('I cannot sleep', randomUUID());

    expect(engine.requests[1].body.messages[0]).toEqual(engine.requests[0].body.messages[0]);
  });

  it.each([TEST_ANON_ID, TEST_DATE])('does not send %s to the engine', async (value) => {
    const { sendChat, engine } = await createAiTestServer();

    await sendChat();

    expect(JSON.stringify(engine.requests[0])).not.toContain(value);
  });
});
