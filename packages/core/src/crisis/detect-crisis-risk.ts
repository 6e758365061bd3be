import { EXEMPT_PHRASES_BY_KIND, EXEMPTION_PLACEHOLDER } from './exemptions';
import { normaliseCrisisText } from './normalise-text';
import { createLazyPattern } from './phrase';
import { createRuleMatcher } from './rule';
import { RISK_RULES_BY_KIND, WEAK_SIGNAL_RULES_BY_KIND } from './rules';

const MIN_WEAK_SIGNAL_KINDS = 2;

const getExemptPattern = createLazyPattern(Object.values(EXEMPT_PHRASES_BY_KIND).flat());
const riskMatchers = Object.values(RISK_RULES_BY_KIND).map(createRuleMatcher);
const weakSignalMatchers = Object.values(WEAK_SIGNAL_RULES_BY_KIND).map(createRuleMatcher);

/**
 * Whether the app should offer crisis help for text. Once its exempt phrases are removed, text must
 * match one risk rule, or weak signals of MIN_WEAK_SIGNAL_KINDS kinds.
 */
export function detectCrisisRisk(text: string): boolean {
  const remainingText = normaliseCrisisText(text).replace(
    getExemptPattern(),
    ` ${EXEMPTION_PLACEHOLDER}`,
  );
  if (riskMatchers.some((hasMatch) => hasMatch(remainingText))) return true;
  const weakSignalCount = weakSignalMatchers.filter((hasMatch) => hasMatch(remainingText)).length;
  return weakSignalCount >= MIN_WEAK_SIGNAL_KINDS;
}
