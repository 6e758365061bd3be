import { baseRecordSchema, timestampSchema } from '../common';

export const SAFETY_PLAN_ID = 'safety-plan';

export const crisisContactSchema = baseRecordSchema.merge({
  createdAt: timestampSchema,
  name: 'string',
  phoneNumber: 'string',
});
export type CrisisContact = typeof crisisContactSchema.infer;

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
