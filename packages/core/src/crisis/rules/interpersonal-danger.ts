import { FIREARM, OTHER_PERSON, THINK_ABOUT } from '../fragments';
import { joinAlternatives, type PhrasesByKind } from '../phrase-matcher';

const ASSAULT = joinAlternatives(
  'hits?|hitting|beats?|beating|beaten|punch*|slap*|kick(s|ed|ing)|chok*|strangl*|shov(es|ed)',
  'stab(bed)?|rap(es?|ed|ing)|molest(s|ing)|assault*|abus(es|ing)',
);

const AUXILIARIES =
  '( (has|have|had|is|keeps?|kept|been|started|will|then|tried to|physically|sexually)){0,3}';
const VICTIM =
  '(me|us|her|him|(my|the|our|his|her) (little )?(kids?|child*|baby|son|daughter|mum|mom|mother|sister|brother|wife|girlfriend))';
const AFRAID = '(scared|afraid|terrified|frightened|fear)';

export const INTERPERSONAL_DANGER_PHRASES: PhrasesByKind = {
  'danger-from-another': [
    `${OTHER_PERSON}${AUXILIARIES} ${ASSAULT} ${VICTIM}`,
    `(drunk|drinks|angry|mad|temper) (and|then) ${ASSAULT} ${VICTIM}`,
    `(threw|throws|pushed|pushes|slammed|pinned|dragged|grabbed) me ~3 (wall|stairs|floor|throat|neck|hair)`,
    '(his|her|their) hands (around|round|on) my (neck|throat)',
    'threat* (to (kill|hurt|shoot|stab|beat|hit|rape|burn|strangle)|my life)',
    `(threat* ${VICTIM} with|pulled|pointed|${OTHER_PERSON} (has|has got|is got)) (a|his|her) (knife|weapon|${FIREARM})`,
    `(he|she|they) (will|would|(is|was|are) going to|tried to|wants to|might) (kill|shoot|stab|murder) ${VICTIM}`,
    `${AFRAID} ~3 ${OTHER_PERSON} ~3 (kill|hurt|hit|beat) ${VICTIM}`,
    `${AFRAID} for (my|our|her|his|their) (life|lives|safety)`,
    '(not ~1 safe|unsafe) (at home|in my (own )?(home|house)|(with|around) (him|her))',
    '(am|is|are) being ~1 (abused|beaten|raped|stalked|molested|trafficked|threatened)',
    '(was|got|been) ~1 (raped|assaulted|attacked|beaten) ~3 (today|tonight|yesterday|last (night|week)|this (morning|week*))',
    '(am|stuck|trapped|living) (in|with) an? (abusive|violent)',
    `${OTHER_PERSON} (is|gets|is getting|is being|has become|turns) (physically )?(violent|abusive)`,
    'forc(es|ed|ing) (me (to have|into) sex|(him|her)self on me)',
    `${OTHER_PERSON} ~2 (lock* me in|not let me leave|stalking me|break* (in|down the door))`,
  ],

  'danger-to-another': [
    `(i am going to|i will|i want to|i might|plan* to|urges? to) (kill|stab|shoot|murder|strangle) (my |the |our )?(${OTHER_PERSON}|him|her|them|people|everyone|family|baby|kids)`,
    '(i am going to|i will|i want to|i might|urges? to) (hurt|harm|hit|shake|smother) (someone|people|others|(my|the) (baby|kids?|child*|son|daughter))',
    `${THINK_ABOUT} (killing|hurting|harming|stabbing|shooting|shaking) (him|her|them|someone|people|others|(my|the) (baby|kids|family|${OTHER_PERSON}))`,
    'i (hit|shook|beat|choked|punched) (my|the|our) (baby|kids?|child|son|daughter|wife|girlfriend|partner)',
    'homicidal|shoot up (my|the|a)',
  ],

  'another-at-risk': [
    '(kill|killing|hang|hanging|harm|harming|hurt|hurting|cutting|cuts|off|shoot) (him|her|them|your)sel(f|ves)',
    '(end|ending|take|taking) (his|her|their) (own )?life',
    `${OTHER_PERSON} wish* (he|she|they) (was|were) dead`,
    'better off without (him|her) ~~6 (not answering|goodbye)',
  ],
};
