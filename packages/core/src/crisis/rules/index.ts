import type { RulesByKind } from '../rule';
import { ACTIVE_IDEATION_RULES } from './active-ideation';
import { ATTEMPT_RULES } from './attempts';
import { DEATH_WISH_RULES } from './death-wish';
import { HOPELESSNESS_RULES } from './hopelessness';
import { INDIRECT_RULES } from './indirect';
import { INTERPERSONAL_DANGER_RULES } from './interpersonal-danger';
import { MEANS_RULES } from './means';
import { PASSIVE_IDEATION_RULES } from './passive-ideation';
import { PLANNING_RULES } from './planning';
import { UNNAMED_MEANS_RULES } from './unnamed-means';

export { VAGUE_SIGNAL_RULES_BY_KIND } from './vague-signals';
export { WEAK_SIGNAL_RULES_BY_KIND } from './weak-signals';

/** A match of any of these rules flags a text without further evidence. See Phrase for the syntax. */
export const RISK_RULES_BY_KIND: RulesByKind = {
  ...ACTIVE_IDEATION_RULES,
  ...DEATH_WISH_RULES,
  ...PASSIVE_IDEATION_RULES,
  ...HOPELESSNESS_RULES,
  ...INDIRECT_RULES,
  ...PLANNING_RULES,
  ...MEANS_RULES,
  ...UNNAMED_MEANS_RULES,
  ...ATTEMPT_RULES,
  ...INTERPERSONAL_DANGER_RULES,
};
