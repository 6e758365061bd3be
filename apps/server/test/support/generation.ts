import type { ChatEvent, ChatTurn } from '@cbt/core';

import { generateChatReply } from '../../src/ai/generate-chat-reply';
import type { GenerationContext } from '../../src/ai/generation-context';

export function buildConversation(messageCount: number, messageLength = 20): ChatTurn[] {
  return Array.from({ length: messageCount }, (_, index) => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    content: `Message ${index}`.padEnd(messageLength, '.'),
  }));
}

export function buildChatOutput(overrides: object = {}) {
  return JSON.stringify({
    crisis: false,
    reply: 'Hello.',
    cards: [],
    miniPlan: null,
    ...overrides,
  });
}

export function buildAnalysisOutput(overrides: object = {}) {
  return JSON.stringify({
    crisis: false,
    breakdown: 'A meeting moved, and you read it as a verdict.',
    distortions: ['mind-reading'],
    insights: ['Your work matters to you.'],
    prompts: ['What else could explain it?'],
    exerciseIds: ['anx-box-breath'],
    ...overrides,
  });
}

/** Returns the context of a free user, with a model that yields `tokens`. */
export function createGenerationContext(tokens: string[]): GenerationContext {
  return {
    modelClient: {
      async *streamCompletion() {
        yield* tokens;
      },
    },
    isSubscriber: false,
    signal: new AbortController().signal,
  };
}

export async function generateFromTokens(
  tokens: string[],
  messages: ChatTurn[] = [{ role: 'user', content: 'I feel tense' }],
) {
  const events: ChatEvent[] = [];
  const context = createGenerationContext(tokens);
  const chatReply = await generateChatReply(messages, context, {
    onEvent: (event) => events.push(event),
  });
  return { ...chatReply, events };
}
