import { exerciseCatalogue, type AnalysisResult } from '@cbt/core';
import { setTimeout } from 'node:timers/promises';

import type { CompletionRequest, ModelClient } from '../src/ai/model-client';

const BREATHING_EXERCISE_ID = 'anx-box-breath';
const TOKEN_LENGTH = 8;

/** Streams fixed JSON in place of a model. */
export function createFakeModelClient({ tokenDelayMs = 10 } = {}): ModelClient {
  return {
    async *streamCompletion(request, signal) {
      const output = createFakeOutput(request);
      for (let index = 0; index < output.length; index += TOKEN_LENGTH) {
        if (tokenDelayMs > 0) await setTimeout(tokenDelayMs);
        signal.throwIfAborted();
        yield output.slice(index, index + TOKEN_LENGTH);
      }
    },
  };
}

export function createFakeOutput(request: Pick<CompletionRequest, 'outputName' | 'turns'>): string {
  if (request.outputName === 'analysis') return JSON.stringify(createAnalysisOutput());
  return JSON.stringify(createChatOutput(request.turns.at(-1)?.content ?? ''));
}

function createAnalysisOutput(): AnalysisResult {
  const otherFreeIds = exerciseCatalogue
    .filter((exercise) => !exercise.premium && exercise.id !== BREATHING_EXERCISE_ID)
    .map((exercise) => exercise.id);
  return {
    crisis: false,
    breakdown:
      'Something uncertain happened, and your mind filled the gap with the hardest explanation. ' +
      'The feelings that followed make sense if that explanation is true. So far, it is a guess.',
    distortions: ['mind-reading', 'catastrophising'],
    insights: [
      'What happened and what you took it to mean arrived together, so they felt like one fact.',
      'This probably stings because it touches something you care about.',
    ],
    prompts: [
      'What else could explain what happened?',
      'What would you say to a friend who had this thought?',
    ],
    exerciseIds: [BREATHING_EXERCISE_ID, ...otherFreeIds.slice(0, 1)],
  };
}

function createChatOutput(lastMessage: string): object {
  if (/plan/i.test(lastMessage)) {
    return {
      crisis: false,
      reply:
        'Let’s keep it small enough to do on a tired day. Here are three steps for this evening. ' +
        'Change any that don’t fit.',
      cards: [{ type: 'plan', ref: 'plan' }],
      miniPlan: {
        title: 'A calmer evening',
        steps: [
          { text: 'Take three minutes to breathe', exerciseId: BREATHING_EXERCISE_ID },
          { text: 'Write down the one thing that matters tomorrow', exerciseId: null },
          { text: 'Message someone you feel at ease with', exerciseId: null },
        ],
      },
    };
  }
  if (/practice/i.test(lastMessage)) {
    return {
      crisis: false,
      reply:
        'Let’s slow your breathing first. A steady count gives a busy mind one plain job. ' +
        'Try this, then tell me what you notice.',
      cards: [{ type: 'exercise', ref: BREATHING_EXERCISE_ID }],
      miniPlan: null,
    };
  }
  return {
    crisis: false,
    reply:
      'That sounds like a lot to carry. We can take it one piece at a time. ' +
      'What goes through your mind when it feels heaviest?',
    cards: [],
    miniPlan: null,
  };
}
