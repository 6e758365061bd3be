import { type } from 'arktype';

import { baseRecordSchema, formatCount, timestampSchema } from '../common';
import { findExercise, type Exercise } from '../exercises';

const proposedStepSchema = type({ text: 'string', 'exerciseId?': 'string' });

/** A plan as the AI guide proposes it, before the user saves it. */
export const proposedPlanSchema = type({ title: 'string', steps: proposedStepSchema.array() });
export type ProposedPlan = typeof proposedPlanSchema.infer;

/** The stored shape. A plan that is still being written may lack its title or its steps. */
export const miniPlanSchema = baseRecordSchema.merge({
  createdAt: timestampSchema,
  title: 'string',
  steps: proposedStepSchema.merge({ done: 'boolean' }).array(),
});
export type MiniPlan = typeof miniPlanSchema.infer;
export type MiniPlanStep = MiniPlan['steps'][number];

export function createMiniPlan(id: string, { title, steps }: ProposedPlan, now: Date): MiniPlan {
  return {
    id,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    title,
    steps: steps.map((step) => ({ ...step, done: false })),
  };
}

export function findStepExercise({ exerciseId }: { exerciseId?: string }): Exercise | undefined {
  return exerciseId === undefined ? undefined : findExercise(exerciseId);
}

export function removeUnknownExercises({ title, steps }: ProposedPlan): ProposedPlan {
  return {
    title,
    steps: steps.map((step) => (findStepExercise(step) ? step : { text: step.text })),
  };
}

export function countDoneSteps(plan: MiniPlan): number {
  return plan.steps.filter((step) => step.done).length;
}

export function isPlanFinished(plan: MiniPlan): boolean {
  return plan.steps.length > 0 && plan.steps.every((step) => step.done);
}

export function getPlanTitle(plan: MiniPlan): string {
  return plan.title || 'Untitled plan';
}

export function formatPlanProgress(plan: MiniPlan): string {
  if (plan.steps.length === 0) return 'No steps yet';
  if (isPlanFinished(plan)) return 'Every step done';
  const stepCountLabel = formatCount(plan.steps.length, 'step');
  const doneCount = countDoneSteps(plan);
  return doneCount === 0 ? stepCountLabel : `${doneCount} of ${stepCountLabel} done`;
}
