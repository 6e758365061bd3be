import { type } from 'arktype';

import { exerciseCategories } from './categories';
import { exerciseMotifs } from './motifs';

/** The duration of each phase in seconds. A phase of 0 seconds is skipped. */
const breathingPatternSchema = type({
  in: 'number.integer > 0',
  hold: 'number.integer >= 0',
  out: 'number.integer > 0',
  'holdAfterExhale?': 'number.integer > 0',
});
export type BreathingPattern = typeof breathingPatternSchema.infer;

const baseStepSchema = type({
  title: '0 < string <= 60',
  body: '0 < string <= 420',
  // The player shows that earlier answer above the body, or nothing if the user skipped it.
  // Keeping it out of the body is what stops read-aloud from speaking the user's text.
  'quotedAnswerId?': 'string',
});

const timedStepSchema = baseStepSchema.merge({ seconds: 'number.integer > 0' });

const answerStepSchema = baseStepSchema.merge({
  answerId: 'string > 0',
  // Names the answer in quotes, the summary and the session history.
  label: '0 < string <= 40',
});

const stepSchema = type.or(
  baseStepSchema.merge({ kind: "'text'" }),
  timedStepSchema.merge({ kind: "'timer'" }),
  timedStepSchema.merge({ kind: "'breathing'", pattern: breathingPatternSchema }),
  answerStepSchema.merge({ kind: "'input'", placeholder: 'string' }),
  answerStepSchema.merge({ kind: "'choice'", options: '2 <= string[] <= 8' }),
);
export type Step = typeof stepSchema.infer;
export type AnswerStep = typeof answerStepSchema.infer;

export const exerciseSchema = type({
  id: /^[a-z]+(-[a-z]+)+$/,
  title: '0 < string <= 32',
  category: type.enumerated(...exerciseCategories),
  method: "'CBT' | 'ACT'",
  technique: 'string > 0',
  minutes: '1 <= number.integer <= 10',
  premium: 'boolean',
  motif: type.enumerated(...exerciseMotifs),
  description: 'string > 0',
  whyItHelps: 'string > 0',
  steps: stepSchema.array().atLeastLength(5),
});
export type Exercise = typeof exerciseSchema.infer;
