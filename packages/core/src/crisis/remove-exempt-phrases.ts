import { CONTEXTUAL_EXEMPTIONS_BY_KIND } from './exemptions/contextual';
import { EXEMPT_PHRASES_BY_KIND } from './exemptions/unconditional';
import { createPhraseMatcher } from './phrase-matcher';

/** Replaces a removed phrase, so that its neighbours cannot join into a new one. */
const PLACEHOLDER = ' _';

/** Characters on each side of a phrase that are searched for its context. */
const CONTEXT_LENGTH = 80;

const exemptMatcher = createPhraseMatcher(Object.values(EXEMPT_PHRASES_BY_KIND).flat());
const contextualMatchers = Object.values(CONTEXTUAL_EXEMPTIONS_BY_KIND).map((exemption) => ({
  phraseMatcher: createPhraseMatcher(exemption.phrases),
  contextMatcher: createPhraseMatcher(exemption.context),
}));

/** Removes each exempt phrase from normalisedText and leaves every other word in place. */
export function removeExemptPhrases(normalisedText: string): string {
  const remainingText = contextualMatchers.reduce(
    (text, { phraseMatcher, contextMatcher }) =>
      phraseMatcher.replaceAll(text, (match, index) => {
        const startIndex = Math.max(0, index - CONTEXT_LENGTH);
        const context = text.slice(startIndex, index + match.length + CONTEXT_LENGTH);
        return contextMatcher.test(context) ? PLACEHOLDER : match;
      }),
    normalisedText,
  );
  return exemptMatcher.replaceAll(remainingText, () => PLACEHOLDER);
}
