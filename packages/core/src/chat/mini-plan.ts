import { type } from 'arktype';

import { baseRecordSchema, formatCount, timestampSchema } from '../common';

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

export function countDoneSteps(plan: MiniPlan): number {
  return plan.steps.filter((step) => step.done).length;
}

export function formatPlanProgress(plan: MiniPlan): string {
  return `${countDoneSteps(plan)} of ${formatCount(plan.steps.length, 'step')} done`;
}
