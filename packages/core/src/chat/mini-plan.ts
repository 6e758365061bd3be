import { type } from 'arktype';

import { baseRecordSchema, timestampSchema } from '../common';

const proposedStepSchema = type({ text: 'string', 'exerciseId?': 'string' });

/** A plan as the AI guide proposes it, before the user saves it. */
export const proposedPlanSchema = type({ title: 'string', steps: proposedStepSchema.array() });
export type ProposedPlan = typeof proposedPlanSchema.infer;

export const miniPlanSchema = baseRecordSchema.merge({
  createdAt: timestampSchema,
  title: 'string',
  steps: proposedStepSchema.merge({ done: 'boolean' }).array(),
});
export type MiniPlan = typeof miniPlanSchema.infer;
