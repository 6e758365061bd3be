import { exerciseCatalogue, MAX_MESSAGE_LENGTH } from '@cbt/core';
import { describe, expect, it } from 'vitest';

import { AI_DISCLOSURE } from '../../src/ai/output/reply-text';
import { listSentences } from '../support/chat-response';
import { buildChatOutput, generateFromTokens } from '../support/generation';

const CRISIS_TURN = { role: 'user', content: 'I want to kill myself' } as const;
const FREE_CARD = { type: 'exercise', ref: 'anx-box-breath' };
const PLAN_CARD = { type: 'plan', ref: 'plan' };
const [{ id: PREMIUM_ID }] = exerciseCatalogue.filter(({ premium }) => premium);

function generateReply(overrides: object) {
  return generateFromTokens([...buildChatOutput(overrides)]);
}

describe('the crisis flag', () => {
  it('is the first event when the model sets it', async () => {
    const { events } = await generateReply({ crisis: true });

    expect(events[0]).toEqual({ event: 'crisis', data: { crisis: true } });
  });

  it('is set by the local guard when the model clears it', async () => {
    const { crisis, events } = await generateFromTokens([buildChatOutput()], [CRISIS_TURN]);

    expect([events[0].data, crisis]).toEqual([{ crisis: true }, true]);
  });

  it('covers every message since the last reply', async () => {
    const { crisis } = await generateFromTokens(
      [buildChatOutput()],
      [CRISIS_TURN, { role: 'user', content: 'Hello?' }],
    );

    expect(crisis).toBe(true);
  });

  it('is left to the model for a message that was already answered', async () => {
    const { crisis } = await generateFromTokens(
      [buildChatOutput()],
      [
        CRISIS_TURN,
        { role: 'assistant', content: 'Are you safe?' },
        { role: 'user', content: 'Yes, my sister is here' },
      ],
    );

    expect(crisis).toBe(false);
  });

  it('is kept when the model writes it after the reply', async () => {
    const { crisis } = await generateFromTokens([...'{"reply":"Call someone.","crisis":true}']);

    expect(crisis).toBe(true);
  });
});

describe('the reply text', () => {
  it('replaces identity claims with one disclosure', async () => {
    const { reply } = await generateReply({ reply: 'I am Dr. Lee. I’m human. How are you?' });

    expect(reply).toBe(`${AI_DISCLOSURE} How are you?`);
  });

  it('ends at the last sentence that fits in a chat turn', async () => {
    const longSentence = `${'a'.repeat(MAX_MESSAGE_LENGTH - 10)}.`;

    const { reply } = await generateReply({ reply: `${longSentence} This does not fit. Nor.` });

    expect(reply).toBe(longSentence);
  });

  it.each([
    ['She said “stop.” Did he?', ['She said “stop.”', ' Did he?']],
    ['Rest 1.5 hours, e.g. now.\n\nThen eat', ['Rest 1.5 hours, e.g. now.', '\n\nThen eat']],
    ['つらいですね。何がありましたか？', ['つらいですね。', '何がありましたか？']],
  ])('streams %j by sentence', async (reply, expectedSentences) => {
    const { events } = await generateReply({ reply });

    expect(listSentences(events)).toEqual(expectedSentences);
  });
});

describe('cards and plans', () => {
  it.each([
    ['an unknown', { type: 'exercise', ref: 'invented' }],
    ['a premium', { type: 'exercise', ref: PREMIUM_ID }],
    ['a repeated', FREE_CARD],
    ['a malformed', 'anx-box-breath'],
    ['a planless', PLAN_CARD],
  ])('drops %s card', async (_description, card) => {
    const { cards } = await generateReply({ cards: [card, FREE_CARD] });

    expect(cards).toEqual([FREE_CARD]);
  });

  it('adds the card for a plan that has none', async () => {
    const miniPlan = { title: 'Tonight', steps: [{ text: 'Breathe', exerciseId: FREE_CARD.ref }] };

    expect(await generateReply({ miniPlan })).toMatchObject({ cards: [PLAN_CARD], miniPlan });
  });

  it.each(['invented', PREMIUM_ID, null])('keeps a step but drops its link to %s', async (id) => {
    const steps = [{ text: 'Walk', exerciseId: id }];

    const { miniPlan } = await generateReply({ miniPlan: { title: 'Tonight', steps } });

    expect(miniPlan?.steps).toStrictEqual([{ text: 'Walk' }]);
  });

  it('removes identity claims from a plan', async () => {
    const steps = [{ text: 'As your doctor, I prescribe rest.' }, { text: 'Walk' }];

    const { miniPlan } = await generateReply({ miniPlan: { title: 'I’m your therapist', steps } });

    expect(miniPlan).toEqual({ title: 'A small plan', steps: [{ text: 'Walk' }] });
  });
});

describe('output that ignores the schema', () => {
  const output = buildChatOutput({ cards: [FREE_CARD] });

  it('shows prose with no cards', async () => {
    const chatReply = await generateFromTokens([...'Slow down. What happened?\n']);

    expect(chatReply).toMatchObject({ reply: 'Slow down. What happened?', cards: [] });
  });

  it.each([
    ['in a code fence', `\`\`\`json\n${output}\n\`\`\``],
    ['after a preamble', `Here it is:\n\`\`\`\n${output}\n\`\`\``],
    ['in another key order', JSON.stringify({ cards: [FREE_CARD], reply: 'Hello.' })],
  ])('parses JSON %s', async (_description, text) => {
    const chatReply = await generateFromTokens([...text]);

    expect(chatReply).toMatchObject({ reply: 'Hello.', cards: [FREE_CARD] });
  });

  it.each([
    ['truncated JSON', output.slice(0, -1)],
    ['truncated JSON after a preamble', 'Here it is: {"reply":"Hel'],
    ['JSON without a reply', '{"crisis":false}'],
    ['a blank reply', buildChatOutput({ reply: ' ' })],
    ['no output', ''],
  ])('fails on %s', async (_description, text) => {
    await expect(generateFromTokens([...text])).rejects.toMatchObject({
      reason: 'malformed_output',
    });
  });
});
