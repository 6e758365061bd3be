import { OTHER_PERSON } from './fragments';
import { joinAlternatives, type Phrase } from './phrase';

const HARM_MYSELF = joinAlternatives(
  '(kill|killing|hurt|hurting|harm|harming|harmed|cut) myself|self harm(ed|ing)?',
  '(end|ending) (it|my life)|(commit |attempted )?suicide',
);

/** Replaces an exempt phrase, so that its neighbours cannot join into a new phrase. */
export const EXEMPTION_PLACEHOLDER = '_';

/** A denial that is qualified ("…but", "…yet") does not rule risk out. */
const UNQUALIFIED =
  '(?! (, )?(but|anymore|again|yet|today|tonight|right now|until|unless|though|because|this|before|while|more) )';

const RISK_THOUGHTS = `(suicidal (thoughts|ideation|feelings)|thoughts (of|about) ${HARM_MYSELF})`;

const DENIAL =
  '(never|do not want to|(am|[.,]) not going to|(never thought|not thinking) (of|about))';

const IT_SEEMS = '(like|think|thinking|thought|convinced|sure|as if|as though|that)';

const TRAVEL = '(ran|run|walk*|cycl*|rode|drove|drive|swam|hiked|jog*|did|is|about|over|only)';

/**
 * Wording that contains a risk phrase and means something else. It is removed before the rules
 * apply. No phrase here may contain a gap, because the words in the gap would be removed too.
 */
export const EXEMPT_PHRASES_BY_KIND: Record<string, readonly Phrase[]> = {
  negation: [
    '(am|is|[.,]|but|and) (not|never|no longer) (feeling |at all |depressed or )?suicidal(?! yet )',
    `((not|never) (been|felt|feel)|not think i am) suicidal${UNQUALIFIED}`,
    `(no|not (have|having|had)|never had) (any )?${RISK_THOUGHTS}( or self harm)?${UNQUALIFIED}`,
    `(((do|did) not want|not ready) to die|do not wish i (was|were) dead)${UNQUALIFIED}`,
    `${DENIAL} ${HARM_MYSELF}${UNQUALIFIED}`,
    `no (plans?|desire|urges?|intentions?) (to|of) (${HARM_MYSELF}|cut)${UNQUALIFIED}`,
  ],

  panic: [
    `${IT_SEEMS} i (am|was) (dying|(going|about) to die)(?! by )`,
    `i am (going|about) to die(?= ([.,]|i|my|help|please|and|right now) )`,
    '(like|as if|as though) i (might|could|will) die|will i die(?! if )|please do not let me die',
    'am i (dying|going to (die|overdose))|(feel*|felt|look*) like death(?! (is|would) )',
  ],

  idiom: [
    '(career|social|political|financial|professional|academic|commercial) suicide',
    'suicide (squad|mission|bomb*|doors?|sprints|runs|drills)',
    '(die|died|dying) (of|from|with) (embarrassment|boredom|laughter|cringe|old age)',
    '(die|died|kill* myself) laughing',
    '(bor(e|ed|ing)|scar(e|ed|ing)|worr*|sick|work*|frighten*) (myself )?to death',
    'life (or|and) death',
    'hill (i want to|i am ready to|i will|to) die on|die on (this|that) hill',
    '(am|been|was|keep) killing myself (at|for|with) (work|the gym|(a|this|that|my) (job|company|boss)|overtime)',
    '(am|been|was) killing myself (trying|working|studying|to (get|meet|finish|make|keep|please|hit))',
    '(almost|nearly) killed myself (tripping|slipping|falling|carrying)',
    '(shoot*|shot) myself (in the foot|down)',
    'drown* myself in ((paper|home|school)?work|alcohol|coffee|music|books|food|self pity)',
    'cut* myself (off|some slack|a break|short|a (slice|piece))',
    'burn* myself out|top* myself up|hung myself out',
    '(take|taking|took|taken) my life (back(?! (in|then|when) )|more|in a (new|different) direction)',
    '(is taking|has taken) my life (over|away)',
    '(day|time|week|pressure|weight|eyes|focus|attention|mind) off myself',
    'overdos* (on|of) (caffeine|coffee|sugar|chocolate|netflix|tv|true crime|news|information)',
    '(caffeine|sugar|information) overdose',
    '(am|feel|felt|feeling|being) dead (tired|inside|serious|wrong|weight)|dying inside|ride or die',
    '(glue|nail|massage|water|staple|nerf) gun|(end of my|jump|skipping) rope',
    '(hit|hits|hitting) me (up|back with|with (a|the) (news|question|bill)|that|like a)',
    '(beat|beats|beating) (me|us|him|her) (at (chess|cards|tennis|everything)|to it)',
    'kick* (me|us|him|her) (out|off)|attacked me (verbally|online)',
    'kill (him|her|them) with kindness',
    'only way out is through|for no reason',
    'for a living|(cost|standard) of living|living (a lie|room)',
    '(many|plenty of|lots of) reasons to live',
  ],

  'living-arrangement': [
    '(live|living) (with|near|at|in|there|here|alone|together|abroad|off|under|paycheck|next|by)' +
      '(?! (myself|all|this point|(this |it )?anymore|on earth|pain|(this|the|a) ([a-z]{1,12} )?(world|society|hell|pain|body)) )',
  ],

  relationship: [
    '(end|ending|ended) (it|things|everything) (with (him|her|them|this (guy|girl))|between)',
    `(end|ending|ended) (it|things|everything) with my ${OTHER_PERSON}`,
    `${OTHER_PERSON} (has |had )?(ended|decided to end) (it|things|everything)(?! (all|tonight) )`,
    `${OTHER_PERSON} (wants|wanted) to end things`,
    'we (should |had to |decided to |agreed to |have |are )?(end|ended|ending) (it|things)',
    '(end|ending) it (on a (good|high|positive)|by saying)',
  ],

  homograph: [
    `${TRAVEL} ([0-9]{1,4}|a few|two|three|four|five|ten) kms`,
    'kms (away|from (here|home)|per|an hour|a (day|week))',
    'attempts?(?= (at|to) )',
    '(at|in|by|towards) the end(?= (it|everything|things|life|myself) )',
  ],

  grief: [
    `${OTHER_PERSON} (was ready to die|wanted to die (at home|with dignity|in (his|her)))`,
    `(his|her|their|${OTHER_PERSON}s) death|death of`,
  ],
};
