import { normaliseCrisisText } from './normalise-text';
import { createPhraseMatcher } from './phrase-matcher';
import { removeExemptPhrases } from './remove-exempt-phrases';
import { AMBIGUOUS_PHRASES, DESPAIR_PHRASES, RISK_PHRASES_BY_KIND } from './rules';

const riskMatcher = createPhraseMatcher(Object.values(RISK_PHRASES_BY_KIND).flat());
const ambiguousMatcher = createPhraseMatcher(AMBIGUOUS_PHRASES);
const despairMatcher = createPhraseMatcher(DESPAIR_PHRASES);

/**
 * Whether the app should offer crisis help for text. After exempt phrases are removed, text must
 * contain a risk phrase, or both an ambiguous phrase and a despair phrase.
 */
export function detectCrisisRisk(text: string): boolean {
  const remainingText = removeExemptPhrases(normaliseCrisisText(text));
  return (
    riskMatcher.test(remainingText) ||
    (ambiguousMatcher.test(remainingText) && despairMatcher.test(remainingText))
  );
}
