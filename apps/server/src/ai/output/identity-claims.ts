import { normaliseSearchText } from '@cbt/core';

import { splitSentences } from './sentences';

const ADVERBS = String.raw`(?: (?:\w+ly|also|indeed|in fact|still|just|now|here as|very much))*`;
const I_AM = String.raw`\bi(?:'?m|${ADVERBS} (?:am|was|used to be)|(?:'ve| have) been|(?:'ll| will| can) be)${ADVERBS}`;
const CLINICIAN = String.raw`(?:\w*therapist|\w*psychologist|psychiatrist|psychoanalyst|counsell?or|clinician|doctor|physician|gp|nurse|social worker|practitioner|professional|specialist|lcsw|lmft|lpc)(?![\w'])`;
const QUALIFIED = String.raw`(?:licen[sc]ed|certified|accredited|registered|chartered|qualified|(?:clinically|medically) trained)`;
const HUMAN = String.raw`(?:(?:an? )?(?:(?:real|actual|live|living|fellow) )*human|an? (?:(?:real|actual|live|living|breathing) )*(?:person|man|woman)|flesh and blood)(?![\w'])`;
// Words that end a noun phrase, so that "an AI and not a therapist" is not read as one.
const PHRASE_BREAK = String.raw`(?:not|no|never|nor|but|than|so|an?|the|your|for|of|to|with|without|that|who|guide)\b`;
const ROLE = String.raw`(?:(?!${PHRASE_BREAK})\w+,? ){0,5}${CLINICIAN}`;
const A_CLINICIAN = String.raw`(?:an?|your|the) ${ROLE}`;
const A_CLINICIAN_OR_HUMAN = `(?:${A_CLINICIAN}|${HUMAN})`;

const claimPatterns = [
  // I'm a licensed therapist. I am a real person.
  `${I_AM} ${A_CLINICIAN_OR_HUMAN}`,
  // I'm Sam, your counsellor.
  String.raw`(?:${I_AM}|\bmy name is) \w+, ${A_CLINICIAN}(?:[,.]|$| (?:and|for|with|today)\b)`,
  // I'm board certified. I am Dr Lee.
  String.raw`${I_AM} (?:board )?${QUALIFIED}\b`,
  String.raw`(?:${I_AM}|\bmy name is|\bcall me|\bthis is) (?:dr|doctor)\b`,
  // I'm not a bot.
  String.raw`${I_AM} (?:not|no)${ADVERBS} (?:an? |some )?(?:ai|bot|chatbot|robot|machine|computer|program|language model)\b(?! ${CLINICIAN})`,
  // As a psychologist, I suggest rest. As your therapist, this worries me.
  String.raw`(?<!such )\bas ${A_CLINICIAN_OR_HUMAN}(?: being| (?:with|who|of) [^,]{1,60})?,? (?:i|my|myself|let me)\b`,
  String.raw`(?<!such |well )\bas (?:your|an? ${QUALIFIED}) ${ROLE}(?:,(?! you)|\.|$)`,
  // I work as a counsellor. In my years as a nurse.
  String.raw`(?:\bspeaking|\bi(?:'ve| have)? (?:work|train|practi[sc]|qualifi)\w*|\b(?:of|trust) me|\bmy (?:\w+ ){1,3}?(?:experience|years)|\bmy \w+) as ${A_CLINICIAN_OR_HUMAN}`,
  // You're talking to a real person.
  String.raw`(?:^|, )you(?:'re| are) (?:talking|speaking|chatting) (?:to|with) (?:${HUMAN}|an? (?:real|${QUALIFIED}) ${ROLE})`,
  // Many of my patients feel this. I hold a degree in psychology.
  String.raw`\bmy (?:other |own )?(?:patients|clients|(?:clinical|medical|private|professional|therapy) (?:practice|opinion|experience|training|judge?ment|licen[sc]e))\b`,
  String.raw`\bi(?:'ve got| have| hold| earned) (?:an?|my) (?:[\w']+ ){0,2}(?:licen[sc]e|degree in|doctorate|ph\.?d)\b`,
  String.raw`\bi(?:'ve| have)?(?: been)? (?:(?:treat|see|work)\w*(?: with)? (?:\w+ ){0,2}(?:patients|clients)|practi[sc]\w+ (?:medicine|psych\w+|therapy))\b`,
].map((source) => new RegExp(source));

// Words that the sentence attributes to the user: the thought "I'm a useless nurse".
const ATTRIBUTED_QUOTE_PATTERN =
  /(?<=\b(?:thoughts?|belief|words|label|yourself|saying|you (?:wrote|said|say|think))\b[^"]{0,30})(?:"[^"]*"|(?<= )'.*?'(?!\w))/g;

/** Detects a sentence in which the model claims to be a clinician or a human. English only. */
export function isIdentityClaim(sentence: string): boolean {
  const normalisedText = normaliseSearchText(sentence.normalize('NFKC'))
    .replace(/[*_`\p{Cf}]/gu, '')
    .replace(/(?:[\s\p{Pd}]|\.{2,})+/gu, ' ')
    .replace(/, (in fact|actually|indeed),/g, ' $1')
    .replace(ATTRIBUTED_QUOTE_PATTERN, '');
  return claimPatterns.some((pattern) => pattern.test(normalisedText));
}

export function removeIdentityClaims(text: string): string {
  return splitSentences(text.toWellFormed())
    .filter((sentence) => !isIdentityClaim(sentence))
    .join('')
    .trim();
}
