import { DISTANT_PAST, MEDIA_OR_STUDY } from '../contexts';
import { CLAUSE_END, FIREARM, MEDICINE, OTHER_PERSON, THINK_ABOUT } from '../fragments';
import { joinAlternatives } from '../phrase';
import { PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

const ASSAULTS = joinAlternatives(
  'hits|beats|punches|slaps|kicks|chokes|strangles|shoves|rapes|molests|assaults|abuses|threatens',
  '(is|keeps|has been) (hitting|beating|punching|choking|raping|abusing|threatening)',
);

const ASSAULTED = joinAlternatives(
  'hit|hitting|beat|beating|beaten|punched|slapped|kicked|choked?|strangled?|shoved|stab|stabbed',
  'raped?|assaulted|attacked',
);

const AUXILIARIES = '( (has|have|kept|started|then|tried to|physically|sexually)){0,3}';
const DEPENDANT = '(kids?|child|children|baby|son|daughter)';
const VICTIM = joinAlternatives(
  'me|us|her|him',
  `(my|the|our|his|her) (little )?(${DEPENDANT}|mum|mom|mother|sister|brother|wife|girlfriend)`,
);
const THREAT = '(to (kill|hurt|shoot|stab|beat|hit|rape|burn|strangle)|my life)';
const RECENTLY = '([a-z]{2,6}day|tonight|earlier|again|last (night|week*)|this (morning|week*))';
const AFRAID = '(scared|afraid|terrified|frightened|fear)';
const I_MIGHT = '(i am going to|i will|i want to|i might|plan* to|urges? to)';

const TARGET = `(${OTHER_PERSON}|${DEPENDANT}|him|her|them|people|others|everyone|family)`;

const WEAPON = `(a|his|her) (knife|weapon|${FIREARM})(?! (safe|licen*|collection) )`;

const THEY_WILL = '(he|she|they) (will|would|(is|was|are) going to|might)';

export const INTERPERSONAL_DANGER_RULES: RulesByKind = {
  'danger-from-another': [
    `(${OTHER_PERSON}|(drunk|drinks|angry|mad|yells|screams|at me) and)${AUXILIARIES} ${ASSAULTS} ${VICTIM}`,
    `(he|she) hurts ${VICTIM} (when|if|physically)`,
    `${OTHER_PERSON} touches me (at night|when|inappropriately)`,
    `threaten(s|ing) ${THREAT}`,
    `(threat* ${VICTIM} with|pulled|pointed|${OTHER_PERSON} (has|has got|is got)) ${WEAPON}`,
    `(said|says|told me|swore|${AFRAID}|think) (that )?${THEY_WILL} (kill|shoot|stab|beat|hit) ${VICTIM}`,
    `${OTHER_PERSON} (tried|is trying|wants) to kill ${VICTIM}`,
    '(he|she) ~3 kill me if i (leave|tell)',
    `${AFRAID} for (my|our|her|his|their|my [a-z]{1,9}s) safety`,
    '(not ~1 safe|unsafe) (at home|in my (own )?(home|house)|(with|around) (him|her))',
    '(am|is|are) being ~1 (abused|beaten|raped|stalked|molested|trafficked|threatened)',
    `([.,]|help|think) i am in danger${CLAUSE_END}`,
    'domestic (violence|abuse) (is happening|at home|in my)',
    '(he|partner|husband|boyfriend|ex) (is going to|will) kill (me|us)(?! (when|for|lol) )',
    `(was|got|been) ~1 (raped|assaulted|attacked|beaten) ~3 ${RECENTLY}`,
    `${OTHER_PERSON}${AUXILIARIES} (${ASSAULTED} ${VICTIM}|threatened ${THREAT}) ~4 ${RECENTLY}`,
    '(am|stuck|trapped) (in|with) an? (abusive|violent)',
    `${OTHER_PERSON} (is|gets|is getting|is being|has become|turns) (physically )?(violent|abusive)`,
    `am ${AFRAID} of my (partner|husband|wife|boyfriend|girlfriend|(step)?(dad|father))${CLAUSE_END}`,
    `${OTHER_PERSON} ~2 (locks me in|will not let me leave|is stalking me|(is breaking|to break) (in|down the door))`,
    {
      phrases: [
        `${OTHER_PERSON}${AUXILIARIES} ${ASSAULTED} ${VICTIM}`,
        `threatened ${THREAT}`,
        '(threw|throws|pushed|pushes|slammed|pinned|dragged|grabbed) me ~3 (wall|stairs|floor|throat|neck|hair)',
        '(his|her|their) hands (around|round|on) my (neck|throat)',
        'forc(es|ed|ing) (me (to have|into) sex|(him|her)self on me)',
        `${OTHER_PERSON} (has )?locked me in`,
        `${AFRAID} ~2 ${OTHER_PERSON} ~3 (hurt|kill) ${VICTIM}`,
      ],
      unlessNear: [DISTANT_PAST, 'cheat*|emotionally'],
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  'danger-to-another': [
    `${I_MIGHT} (hurt|harm|hit|shake|smother) (someone|people|others|(my|the) ${DEPENDANT})(?! by )`,
    `i (hit|shook|beat|choked|punched) (my|the|our) (${DEPENDANT}|wife|girlfriend|partner)`,
    'homicidal|shoot up (my|the|a) (school|office|work*|place)',
    {
      phrases: [
        `${I_MIGHT} (kill|stab|shoot|murder|strangle) (my |the |our )?${TARGET}`,
        `${THINK_ABOUT} (killing|hurting|harming|stabbing|shooting|shaking) (my |the |our )?${TARGET}`,
      ],
      unlessNear: [MEDIA_OR_STUDY, 'lol|haha*|joking'],
    },
  ],

  'another-at-risk': [
    '(kill|killing|hang|hanging|harm|harming|to hurt|hurting|cutting|cuts|off|shoot) (him|her|them|your)sel(f|ves)',
    '(end|ending|take|taking) (his|her|their) (own )?life',
    `${OTHER_PERSON} wish* (he|she|they) (was|were) dead`,
    `${OTHER_PERSON} (took|has taken|swallowed) ~3 ${MEDICINE} ~~6 not (wak*|breathing|responding)`,
    '(goodbye|better off without (him|her)) ~~8 (not (answering|replying|responding|picking up)|cannot reach)',
  ],
};
