import { EXEMPT_PHRASES_BY_KIND, EXEMPTION_PLACEHOLDER } from './exemptions';
import { normaliseCrisisText } from './normalise-text';
import { createLazyPattern } from './phrase';
import { createRuleMatcher } from './rule';
import { RISK_RULES_BY_KIND, VAGUE_SIGNAL_RULES_BY_KIND, WEAK_SIGNAL_RULES_BY_KIND } from './rules';

const VAGUE_SIGNAL_SCORE = 2;
const WEAK_SIGNAL_SCORE = 1;

const MAX_SHORT_TEXT_WORDS = 50;
const MAX_MEDIUM_TEXT_WORDS = 150;

const getExemptPattern = createLazyPattern(Object.values(EXEMPT_PHRASES_BY_KIND).flat());
const riskMatchers = Object.values(RISK_RULES_BY_KIND).map(createRuleMatcher);
const vagueSignalMatchers = Object.values(VAGUE_SIGNAL_RULES_BY_KIND).map(createRuleMatcher);
const weakSignalMatchers = Object.values(WEAK_SIGNAL_RULES_BY_KIND).map(createRuleMatcher);

/** Each kind of signal scores once, however often it occurs. */
function scoreSignals(normalisedText: string): number {
  const vagueSignalCount = vagueSignalMatchers.filter((hasMatch) =>
    hasMatch(normalisedText),
  ).length;
  const weakSignalCount = weakSignalMatchers.filter((hasMatch) => hasMatch(normalisedText)).length;
  return vagueSignalCount * VAGUE_SIGNAL_SCORE + weakSignalCount * WEAK_SIGNAL_SCORE;
}

/** A longer text needs a higher score, because it matches more signals by chance. */
function getScoreThreshold(normalisedText: string): number {
  const wordCount = normalisedText.match(/\w+/g)?.length ?? 0;
  if (wordCount <= MAX_SHORT_TEXT_WORDS) return 2;
  return wordCount <= MAX_MEDIUM_TEXT_WORDS ? 3 : 4;
}

/**
 * Whether the app should offer crisis help for text. Once its exempt phrases are removed, text must
 * match one risk rule, or its vague and weak signals must reach the threshold for its length.
 */
export function detectCrisisRisk(text: string): boolean {
  const remainingText = normaliseCrisisText(text).replace(
    getExemptPattern(),
    ` ${EXEMPTION_PLACEHOLDER}`,
  );
  if (riskMatchers.some((hasMatch) => hasMatch(remainingText))) return true;
  return scoreSignals(remainingText) >= getScoreThreshold(remainingText);
}
