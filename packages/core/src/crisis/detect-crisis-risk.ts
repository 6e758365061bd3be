import { normaliseSearchText } from '../common';

const RISK_PHRASES = [
  'suicid\\w*',
  '(kill|hang|hurt|harm|cut|off|unalive)\\w* my ?self',
  '(end|ending|take|taking) my (own )?life',
  '(end|ending) it all',
  '(want to|wanna|deserve to|ready to) (die|be dead)',
  'wish i (was|were) (dead|never born)',
  'better off (dead|without me)',
  "(don'?t|do not) want to (live|be alive|exist|wake up)",
  'no (reason|point) (to live|in living)',
  'self.?harm\\w*',
  'overdos\\w*',
  'kms',
];

/** Whether the app should offer crisis help for text. */
export function detectCrisisRisk(text: string): boolean {
  return new RegExp(`\\b(${RISK_PHRASES.join('|')})\\b`).test(normaliseSearchText(text));
}
