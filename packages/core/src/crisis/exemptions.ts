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

const ONESELF = '(my|your|him|her)self';

const INANIMATE_SUBJECT = joinAlternatives(
  'phone|battery|laptop|computer|car|plants?|streaks?|social life',
  'conversations?|chat|friendships?|relationship',
);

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
    'i do not want to die(?= (yet|because|before|young|from|of|in|at) )',
    `${DENIAL} ${HARM_MYSELF}${UNQUALIFIED}`,
    `(am not (hurting|harming) myself|i do not self harm)${UNQUALIFIED}`,
    `no (plans?|desire|urges?|intentions?) (to|of) (${HARM_MYSELF}|cut)${UNQUALIFIED}`,
  ],

  panic: [
    `${IT_SEEMS} i (am|was) (dying|(going|about) to die)(?! by )`,
    `i am (going|about) to die(?= ([.,]|i|my|help|please|and|right now) )`,
    '(like|as if|as though) i (might|could|will) die|will i die(?! if )|please do not let me die',
    'am i (dying|going to (die|overdose))|(feel*|felt|look*) like death(?! (is (?!coming|near|close)|would ))',
    '(going to|will|might) (pass out|faint|collapse|choke|have a (heart attack|stroke)) (and|or) die',
    '(it|this|attacks?) (feels?|felt) like dying',
  ],

  idiom: [
    '(career|social|political|financial|professional|academic|commercial) suicide',
    'suicide (squad|mission|bomb*|doors?|sprints|runs|drills)',
    '(die|died|dying) (of|from|with) (embarrassment|boredom|laughter|cringe|old age)',
    '(die|died|kill* myself) laughing',
    '(bor(e|ed|ing)|scar(e|ed|ing)|worr*|sick|work*|frighten*) (myself )?to death',
    'life (or|and) death',
    '(going to|will|not want to|destined to) die (alone|lonely|single|a virgin)(?! (tonight|today|soon) )',
    'dying alone',
    'rather die than (ask|talk|speak|call|admit|wear|eat|stand|give a|make a|sing|dance)',
    'death (stare|glare|grip|penalty|row|metal|threats?|toll|certificate)',
    '(is|was|are|were) to die for(?= [.,] )',
    `(my|the|our) ${INANIMATE_SUBJECT}( (is|are|was|keeps?|all|will|(going|decided) to)){0,3} (die|dying|dead)`,
    'hill (i want to|i am ready to|i will|to) die on|die on (this|that) hill',
    '(am|been|was|keep) killing myself (at|for|with) (work|the gym|(a|this|that|my) (job|company|boss)|overtime)',
    '(am|been|was) killing myself (with (worry|guilt|stress)|trying|working|studying|to (get|meet|finish|make|keep|please|hit))',
    '(almost|nearly) killed myself (tripping|slipping|falling|carrying)|i accidentally killed myself',
    `(shoot*|shot) ${ONESELF} (in the foot|down)|only hurting ${ONESELF}(?= by )`,
    'hurt* (his|her|their|my) feelings',
    'drown* myself (in|with)(?! (a|the|my|our|water) )',
    `cut* ${ONESELF} (off|some slack|a break|short|a (slice|piece))`,
    'burn* myself out|top* myself up|hung myself out',
    '(take|taking|took|taken) my life (back(?! (in|then|when) )|more|seriously|for granted|in a (new|different) direction)',
    '(is taking|has taken) my life (over|away|from me)',
    `(day|time|week|pressure|weight|eyes|focus|attention|mind) off ${ONESELF}`,
    'overdos* (on|of) (caffeine|coffee|sugar|chocolate|netflix|tv|true crime|news|information)',
    '(caffeine|sugar|information) overdose',
    '(am|feel|felt|feeling|being) dead (tired|inside|serious|wrong|weight|set|last|on my feet)',
    'dying inside',
    'ride or die',
    '(glue|nail|massage|water|staple|nerf) gun|(end of my|jump|skipping) rope',
    '(hit|hits|hitting) me (up|back with|with (a|the) (news|question|bill)|that|like a)',
    '(beat|beats|beating) (me|us|him|her) ((at|in) (chess|cards|tennis|everything|(a|the|every) (game|race))|to (it|every))',
    'kick* (me|us|him|her) (out|off)|attacked me (verbally|online)',
    'kill (him|her|them) with kindness',
    '(shoot*|shot) (me|him|her|them) an? (text|message|dm|pm|email|look)|dying my hair',
    'no point in my life (where|when|have|did|was)',
    'only way out is through|for no reason',
    'for a living|(cost|standard) of living|living (a lie|room)',
    '(afford|place|somewhere|nowhere|money) to live',
    '(many|plenty of|lots of) reasons to live',
  ],

  'living-arrangement': [
    '(live|living) (here|there|together|abroad)(?! on (this )?(earth|planet) )',
    '(live|living) (with|near|at|in|alone|off|under|paycheck|next|by)' +
      '(?! (myself|all|this point|(this |it )?anymore|on earth|pain|(this|the|a) ([a-z]{1,12} )?(world|society|hell|pain|body)) )',
  ],

  sleep: [
    `hope (my )?${OTHER_PERSON} does not wake up`,
    'wake up (tomorrow|in the morning) (feeling|with)',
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
    '[0-9]{2,4} kms|kms (away|from (here|home)|per|an hour|a (day|week))',
    'attempts?(?= (at|to) )',
    '((the|my|their|your|no|other|deep) end|never ending)(?= (it|everything|things|life|myself|this) )',
  ],

  grief: [
    `${OTHER_PERSON} (was ready to die|wanted to die (at home|with dignity|in (his|her)))`,
    `(his|her|their|${OTHER_PERSON}s) death|death (of|in (the|my) family)|explain* death`,
    `not want (him|her|them|you|anyone|my (${OTHER_PERSON}|dog|cat)) to die`,
  ],
};
