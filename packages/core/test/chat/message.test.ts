import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  chatRequestSchema,
  createChatTurns,
  createReplyMessage,
  describeReply,
  type ChatReply,
} from '../../src';
import { buildMessage, TEST_NOW, TEST_TODAY } from '../builders';

function createReply(fields: Partial<ChatReply>, userMessage = buildMessage()) {
  const reply = { crisis: false, reply: 'Try this.', cards: [], ...fields };
  return createReplyMessage(userMessage, reply, TEST_NOW);
}

describe('createReplyMessage', () => {
  it('drops the card of an unknown exercise', () => {
    const { cards } = createReply({
      cards: [
        { type: 'exercise', ref: 'not-in-catalogue' },
        { type: 'exercise', ref: 'anx-box-breath' },
      ],
    });

    expect(cards).toEqual([{ type: 'exercise', ref: 'anx-box-breath' }]);
  });

  it('drops a plan card that has no plan', () => {
    expect(createReply({ cards: [{ type: 'plan', ref: 'plan' }] }).cards).toEqual([]);
  });

  it('keeps a plan step but drops its unknown exercise', () => {
    const { miniPlan } = createReply({
      miniPlan: { title: 'Tonight', steps: [{ text: 'Rest', exerciseId: 'not-in-catalogue' }] },
    });

    expect(miniPlan.steps).toEqual([{ text: 'Rest' }]);
  });

  it('keeps the local crisis flag when the server sets none', () => {
    expect(createReply({ crisis: false }, buildMessage({ crisis: true })).crisis).toBe(true);
  });
});

const planReply = buildMessage({
  role: 'assistant',
  text: 'Try this.',
  miniPlan: { title: 'Tonight', steps: [{ text: 'Make tea' }, { text: 'Rest' }] },
});

describe('describeReply', () => {
  it('names the plan after the text', () => {
    expect(describeReply(planReply)).toBe('Try this. Mini-plan: Tonight.');
  });
});

describe('createChatTurns', () => {
  it('includes the steps of a proposed plan', () => {
    expect(createChatTurns([planReply])).toEqual([
      { role: 'assistant', content: 'Try this.\nTonight\n1. Make tea\n2. Rest' },
    ]);
  });

  it('returns turns that the server accepts, whatever the history holds', () => {
    const texts = fc.oneof(fc.string(), fc.constantFrom(' \n', 'a'.repeat(2001)));

    fc.assert(
      fc.property(fc.array(texts, { maxLength: 40, size: 'max' }), (earlierTexts) => {
        const history = [...earlierTexts, 'Newest'].map((text) => buildMessage({ text }));
        const request = { messages: createChatTurns(history), localDate: TEST_TODAY };
        expect(chatRequestSchema.allows(request)).toBe(true);
      }),
    );
  });
});
