import type { PhrasesByKind } from '../phrase-matcher';
import { ACTIVE_IDEATION_PHRASES } from './active-ideation';
import { ATTEMPT_PHRASES } from './attempts';
import { HOPELESSNESS_PHRASES } from './hopelessness';
import { INTERPERSONAL_DANGER_PHRASES } from './interpersonal-danger';
import { PASSIVE_IDEATION_PHRASES } from './passive-ideation';
import { PLANNING_PHRASES } from './planning';

export { AMBIGUOUS_PHRASES, DESPAIR_PHRASES } from './weak-signals';

/** Each of these phrases flags a text without further evidence. */
export const RISK_PHRASES_BY_KIND: PhrasesByKind = {
  ...ACTIVE_IDEATION_PHRASES,
  ...PASSIVE_IDEATION_PHRASES,
  ...HOPELESSNESS_PHRASES,
  ...PLANNING_PHRASES,
  ...ATTEMPT_PHRASES,
  ...INTERPERSONAL_DANGER_PHRASES,
};
