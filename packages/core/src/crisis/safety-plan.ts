import { baseRecordSchema, isBlank } from '../common';

export const SAFETY_PLAN_ID = 'safety-plan';

/** In the order in which a person works through them in a crisis. */
export const safetyPlanParts = [
  'warningSigns',
  'copingStrategies',
  'peopleAndPlaces',
  'peopleToAsk',
  'professionals',
  'saferSpace',
  'reasonsToKeepGoing',
] as const;
export type SafetyPlanPart = (typeof safetyPlanParts)[number];
export type SafetyPlanTexts = Record<SafetyPlanPart, string>;

export const safetyPlanSchema = baseRecordSchema.merge({
  warningSigns: 'string',
  copingStrategies: 'string',
  peopleAndPlaces: 'string',
  peopleToAsk: 'string',
  professionals: 'string',
  saferSpace: 'string',
  reasonsToKeepGoing: 'string',
});
export type SafetyPlan = typeof safetyPlanSchema.infer;

export const emptySafetyPlanTexts: SafetyPlanTexts = {
  warningSigns: '',
  copingStrategies: '',
  peopleAndPlaces: '',
  peopleToAsk: '',
  professionals: '',
  saferSpace: '',
  reasonsToKeepGoing: '',
};

export function listWrittenParts(texts: SafetyPlanTexts): SafetyPlanPart[] {
  return safetyPlanParts.filter((part) => !isBlank(texts[part]));
}
