import { generateId, isBlank } from '../common';
import type { MiniPlan, MiniPlanStep } from './mini-plan';

export const MAX_PLAN_TITLE_LENGTH = 80;
export const MAX_PLAN_STEP_LENGTH = 300;
export const MAX_PLAN_STEP_COUNT = 12;

export interface PlanFormStep extends MiniPlanStep {
  /** Identifies the step while it is edited and moved. It is not stored. */
  key: string;
}

export interface PlanForm {
  title: string;
  steps: PlanFormStep[];
}

/** Maps `title`, or a step's key, to the message for that field. */
export type PlanFormErrors = Partial<Record<string, string>>;

export function createBlankPlanStep(): PlanFormStep {
  return { key: generateId(), text: '', done: false };
}

/** The form always has at least one step to type in. */
export function createPlanForm({ title, steps }: MiniPlan): PlanForm {
  if (steps.length === 0) return { title, steps: [createBlankPlanStep()] };
  return { title, steps: steps.map((step) => ({ ...step, key: generateId() })) };
}

/** Returns `plan` with the form's content, less its blank steps. */
export function applyPlanForm(plan: MiniPlan, { title, steps }: PlanForm, now: Date): MiniPlan {
  return {
    ...plan,
    updatedAt: now.toISOString(),
    title: title.trim(),
    steps: steps
      .filter((step) => !isBlank(step.text))
      .map(({ key, ...step }) => ({ ...step, text: step.text.trim() })),
  };
}

export function movePlanStep(
  steps: readonly PlanFormStep[],
  fromIndex: number,
  toIndex: number,
): PlanFormStep[] {
  const movedSteps = [...steps];
  movedSteps.splice(toIndex, 0, ...movedSteps.splice(fromIndex, 1));
  return movedSteps;
}

export function validatePlanForm({ title, steps }: PlanForm): PlanFormErrors {
  const errors: PlanFormErrors = {};
  if (isBlank(title)) errors.title = 'Give your plan a name.';
  if (title.length > MAX_PLAN_TITLE_LENGTH)
    errors.title = `Keep the name to ${MAX_PLAN_TITLE_LENGTH} characters or fewer.`;
  for (const { key, text } of steps) {
    if (text.length > MAX_PLAN_STEP_LENGTH)
      errors[key] = `Keep this step to ${MAX_PLAN_STEP_LENGTH} characters or fewer.`;
  }
  const [firstStep] = steps;
  if (firstStep && steps.every((step) => isBlank(step.text)))
    errors[firstStep.key] = 'Write at least one step.';
  return errors;
}
