import { MEDICINE, OTHER_PERSON } from '../fragments';
import { joinAlternatives, type PhrasesByKind } from '../phrase-matcher';

const FEAR = joinAlternatives(
  '(scared|afraid|terrified|frightened|fear*|phobia|worr*|anxious|anxiety|paranoid|panic*)',
);

const HARM_MYSELF = '((kill|hurt|harm|cut) myself|self harm|end (it|my life)|commit suicide)';

/**
 * Phrases that resemble a risk phrase and are removed before the rules apply. None may contain a
 * gap, because the words in the gap would be removed too.
 */
export const EXEMPT_PHRASES_BY_KIND: PhrasesByKind = {
  'fear-of-death': [
    `${FEAR} (of |about )?(death|dying|being dead|overdosing|not waking up|not existing)`,
    `(${FEAR}|like|thought|convinced|sure|as if|as though) (that )?i (am|was|will|would|might|could) (going to |about to )?(die|drop dead|overdose|bleed out)`,
    `${FEAR} (that )?(i will |i might |to |of )(go to |going to |fall |falling )?a?sleep (and|in case i) (do )?(not|never) (wake|waking)`,
    'am i going to die|death anxiety',
    '(hope|hoping|pray*) (that )?i (do|will|am) not (going to )?die',
  ],

  negation: [
    '(am|was|is|[.,]|but|and) (not|never|no longer) (feeling |currently |at all )?suicidal',
    '(not|never) (been|felt|feel) suicidal',
    '(no|not (have|having|had)|never had) (any )?(suicidal (thoughts|ideation|feelings)|thoughts (of|about) (suicide|self harm|(hurting|harming|killing) myself))( or self harm)?',
    'i (do|did) not want to die',
    `(would never|will never|have never|do not want to|no (plans?|desire|urge|intention) to) ${HARM_MYSELF}(?! (but|, but|anymore|again|yet) )`,
  ],

  idiom: [
    '(career|social|political|financial|professional|academic|commercial) suicide',
    'suicide (squad|mission|bomb*|doors?|sprints|runs|drills)',
    '(die|died|dying) (of|from|with) (embarrassment|shame|boredom|laughter|cringe|old age)',
    '(die|died|kill* myself) laughing',
    '(bored|scared|worried|sick|worked|frightened) to death|life (or|and) death',
    'hill (i want |i am ready )?to die on|die on (this|that) hill',
    'killing myself (at|for|with) (work|the gym|(a|this|that|my) (job|company|boss)|overtime)',
    'killing myself (trying|working|studying|to (get|meet|finish|make|keep|please|hit))',
    '(shoot*|shot) myself in the foot',
    'drown* myself in (work|alcohol|coffee|music|books|food|self pity)',
    'cut* myself (off|some slack|a break|short|a (slice|piece))',
    'burn* myself out|top* myself up',
    '(of|pressure|weight|eyes|focus|attention|mind|it) off myself',
    'overdos* (on|of) (caffeine|coffee|sugar|chocolate|netflix|news|information|cuteness)',
    '(caffeine|sugar|information) overdose',
    'dead (tired|inside|end|serious|wrong|weight|last|set)',
    '(glue|nail|massage|water|staple|nerf) gun|(end of my|jump|skipping) rope',
    '(hit|hits|hitting) me (up|back with|with (a|the) (news|question|bill))',
    '(beat|beats|beating) (me|us|him|her) (at|to)|kick* (me|us|him|her) (out|off)',
  ],

  'living-arrangement': [
    '(live|living) (with|near|at|in|there|here|alone|together|abroad|off|under|paycheck|next|by)' +
      '(?! (myself|(this|the|a) (world|pain)|pain) )',
    '(live|living) (my life |a life )?in fear',
  ],

  relationship: [
    '(end|ending|ended) (it|things|everything) (with (him|her|them|my|this (guy|girl))|between)',
    `${OTHER_PERSON} (has |had )?ended (it|things|everything)`,
    'we (should |had to |decided to |agreed to |have |are )?(end|ended|ending) (it|things)',
    '(end|ending) it (on a|early|there|by saying)',
  ],

  accident: [
    'accidentally (cut|hurt|burn*|hit|injured|stabbed|poison*) (myself|my)',
    '(cut|hurt|burn*|hit) myself (by accident|accidentally|by mistake)',
  ],

  homograph: [
    '([0-9]{1,4}|few|many|several|two|three|four|five|ten|twenty|hundred|of) kms',
    `(take|taking|took|taken) all (of )?my ${MEDICINE} (as prescribed|on time|this week|every day)`,
    '[0-9]{1,4} (mg|mgs|milligrams?|minutes|days|weeks)',
    'attempts? (at|to)',
  ],

  grief: [`(his|her|their|${OTHER_PERSON}s) death|death of`],
};
