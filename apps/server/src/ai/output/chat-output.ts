import {
  cardSchema,
  type ChatReply,
  type Exercise,
  type MessageCard,
  type ProposedPlan,
} from '@cbt/core';
import { type } from 'arktype';

import { ModelError } from '../model-client';
import { removeIdentityClaims } from './identity-claims';
import { parseEmbeddedObject } from './json-output';
import { selectKnownIds } from './known-ids';
import { MAX_PLAN_STEPS } from '../prompts/output-schemas';

const DEFAULT_PLAN_TITLE = 'A small plan';
// Output that opens as JSON, markup or a code fence, or holds the start of an object, is not prose.
const STRUCTURED_OUTPUT_PATTERN = /^\s*[{[<]|```|\{\s*(?:"|$)/;

// Only `reply` is required: invalid cards or an invalid plan do not cost the user the reply.
const chatOutputSchema = type({
  reply: 'string',
  'crisis?': 'unknown',
  'cards?': 'unknown',
  'miniPlan?': 'unknown',
});

const planOutputSchema = type({
  title: 'string',
  steps: type({ text: 'string', 'exerciseId?': 'unknown' }).array(),
});

/** Parses the complete output. `reply` is returned as written, for `ReplyText` to filter. */
export function parseChatOutput(output: string, exercises: readonly Exercise[]): ChatReply {
  if (!STRUCTURED_OUTPUT_PATTERN.test(output)) return { crisis: false, reply: output, cards: [] };

  const chatOutput = parseEmbeddedObject(output);
  if (!chatOutputSchema.allows(chatOutput)) {
    throw new ModelError('malformed_output', 'the model output has no reply string');
  }
  const crisis = chatOutput.crisis === true || chatOutput.crisis === 'true';
  const cards = parseExerciseCards(chatOutput.cards, exercises);
  const miniPlan = parsePlan(chatOutput.miniPlan, exercises);
  if (miniPlan) cards.push({ type: 'plan', ref: 'plan' });
  return { crisis, reply: chatOutput.reply, cards, ...(miniPlan && { miniPlan }) };
}

function parseExerciseCards(cards: unknown, exercises: readonly Exercise[]): MessageCard[] {
  if (!Array.isArray(cards)) return [];
  const exerciseIds = cards
    .filter((card) => cardSchema.allows(card))
    .filter((card) => card.type === 'exercise')
    .map((card) => card.ref);
  return selectKnownIds(exerciseIds, exercises).map((ref) => ({ type: 'exercise', ref }));
}

function parsePlan(plan: unknown, exercises: readonly Exercise[]): ProposedPlan | undefined {
  if (!planOutputSchema.allows(plan)) return undefined;
  const steps = plan.steps
    .map((step) => {
      const text = removeIdentityClaims(step.text);
      const exercise = exercises.find(({ id }) => id === step.exerciseId);
      return exercise ? { text, exerciseId: exercise.id } : { text };
    })
    .filter((step) => step.text !== '')
    .slice(0, MAX_PLAN_STEPS);
  if (steps.length === 0) return undefined;
  return { title: removeIdentityClaims(plan.title) || DEFAULT_PLAN_TITLE, steps };
}
