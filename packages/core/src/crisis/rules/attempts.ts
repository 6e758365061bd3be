import { ACCIDENT, DAILY_TASK, MEDIA_OR_STUDY, WORK_OR_STUDY } from '../contexts';
import {
  CLAUSE_END,
  INTEND_TO,
  MEDICINE,
  NOT_NEGATED,
  THINK_ABOUT,
  WANT_TO,
  WISH,
} from '../fragments';
import { joinAlternatives } from '../phrase';
import { CLAUSE_LENGTH, type RulesByKind } from '../rule';

const SWALLOW = '(take|taking|took|taken|swallow*|down|downed|downing|popped|chug*)';

const EXCESSIVE_AMOUNT = joinAlternatives(
  'too many|a bunch|a load|loads|a ton|handfuls?|fistful|bottles?|box|boxes|packets?|packs?',
  '[0-9]{4,5}( ?mg)?|ten|twelve|fifteen|twenty|thirty|forty|fifty|sixty|dozen|hundred',
);

const NOT_A_PILL_COUNT = '(?! (mgs?|minutes|days|weeks|(of )?(different|kinds|sorts|types)) )';

const COUNT = '([0-9]{1,2}x?|one|two|three|four|five|six|several|multiple|many|a few|a couple)';
const ORDINAL = '(last|first|second|third|recent|next|latest|[1-9](st|nd|rd|th))';

const INJURE = '(cut|cutting|hurt|hurting|burn*|injur*|punch*|hit|hitting|slap*|stab|stabbing)';
const BODY_PART = '(wrists?|arms?|forearms?|thighs?|legs?|skin|throat|veins?|neck|stomach|hips?)';
const DELIBERATELY =
  '(on purpose|deliberately|to (punish|feel|cope)|(until|till) (i|it|they) ble*)';

const IN_THE_PAST = joinAlternatives(
  'again|before|once|twice|last|in|at|on|back|a (year|month|week)|yesterday',
  `${COUNT} (of )?(times|days|weeks|months|years)|[0-9]x|recently|this (year|month|week)`,
);

const WITHOUT_OBJECT = joinAlternatives(
  CLAUSE_END,
  ' (is|again|last|every (day|night)|since|for|in (months|years)|to (feel|cope))',
);

export const ATTEMPT_RULES: RulesByKind = {
  'attempt-in-progress': [
    `(${SWALLOW}|ate) ~2 ${EXCESSIVE_AMOUNT}${NOT_A_PILL_COUNT}( of)?( my| the)? ~2 ${MEDICINE}`,
    `(${WANT_TO}|${INTEND_TO}|${THINK_ABOUT}|i could) ${SWALLOW} (all|every) ~4 ${MEDICINE}`,
    `${SWALLOW} (the|a|an|my) (whole|entire|full) (bottle|pack|packet|box|lot|strip)(?! of )`,
    `(${MEDICINE}|bottle) ~~12 ${SWALLOW} (them all|all of them|the lot|too many|every (last |single )?one)`,
    '(please|[.,]) do not (call ~1 ambulance|send anyone)|not want to be (found|saved)',
    '(i|to) cut (pretty )?(deep*|badly)|cut too deep',
    '(drank|drunk|vodka|whiske?y) ~4 (took|swallowed) (some |the )?pills',
    '(took|taken|swallowed) (everything|whatever) ~3 (cabinet|bottle|i could find)',
    {
      phrases: [
        `(took|taken|swallowed|downed) ~2 (all|every|a lot|[1-9][0-9]|[1-9]00)${NOT_A_PILL_COUNT} ~4 ${MEDICINE}`,
      ],
      unlessNear: ['as prescribed|on time|every day|daily|dose|helps|helped|remembered'],
      contextLength: CLAUSE_LENGTH,
    },
  ],

  'prior-attempt': [
    `(i|have|had|almost|nearly|already|recently|never|and|since|[.]) attempted(${CLAUSE_END}| ${IN_THE_PAST})`,
    '(surviv*|hospital* (after|for)) (an|my|the) ~1 attempt|attempts? on my (own )?life',
    `${WISH} (the ${MEDICINE}|my attempt) (had |would have )?worked`,
    `(${WISH} i (had|did) not|regret*|(angry|sad|sorry) ~1 i|should not have) surviv*`,
    `${WISH} ~2 (not|never) (found|saved|revived|stopped) me`,
    '(angry|mad|hate|resent) ~5 (saved|saving) (me|my life)',
    'stomach pumped|pumped my stomach',
    `tried (before|once|twice|${COUNT} times) ~4 i am (here|alive)`,
    '(icu|hospital|ward) ~9 (it did not work|it had worked|i survived)',
    'survived (the|my) (jump|hanging)',
    `((since|after) my (last |failed )?attempt|my attempt failed)${CLAUSE_END}`,
    {
      phrases: [
        `(to|will|might|about|of|from|after|since) (attempt|attempting)(${CLAUSE_END}| again| last)`,
        `my (${ORDINAL} )?attempt|(failed|previous|past) attempts?`,
        `(an|another|${ORDINAL}|(had|after|made|of|survived|[.,]) ${COUNT}) attempts?(${CLAUSE_END}| (last|this|in|was|failed))`,
        'middle of an attempt',
      ],
      unlessNear: [WORK_OR_STUDY, DAILY_TASK, 'managed|passed'],
    },
  ],

  'self-harm': [
    'self (harm(ed|i*)|injur*|mutilat*)|(i|to|my) self harm',
    '(to|i|my|of|from|started|relapsed (on|with|into)) sh|shd|shing',
    'sh (urges?|scars?|again|relapse|free)',
    '(harm|harmed|harming|mutilat*) myself',
    `(${WANT_TO}|${THINK_ABOUT}|been|started|deserve to) ${INJURE} myself`,
    `(${INJURE}|bit|bite|biting|scratch*|starv*|chok*) (myself|my ${BODY_PART}) ~8 ${DELIBERATELY}`,
    `(cut|cutting) myself again|(cut|burn*) my ${BODY_PART} again`,
    `(slit*|slash*|carv*) (up |open |into )?my (own )?${BODY_PART}`,
    `(${WANT_TO}|${THINK_ABOUT}|start*|stop*|back to|used to|[.]|i|i am|not) (cut|cutting)${WITHOUT_OBJECT}`,
    `been cutting(${CLAUSE_END}| (again|since|for))|cutting (helps|is the only|makes me feel)`,
    'relaps* ~~8 (cuts?(?! (back|down|out|off) )|cutting|blades?|razors?|scars)',
    'relaps* ~~8 (blood(?! (pressure|sugar|tests?) )|bleeding|my (arms?|wrists?|thighs?))',
    '(fresh|new|hide|hiding|cover*) (my |the )?cuts|blades? ~4 sharpener',
    '(scars|cuts) (all over|on) my (wrists?|arms|thighs?)',
    '(bang*|smash*|slam*|hit*) my head ~4 (until|on purpose|when i (get|am))',
    '(make|making|made|watch*|see) myself bleed',
    `${NOT_NEGATED} ${WANT_TO} (bleed|see (the )?blood|feel (physical |some )?pain)`,
    { phrases: ['self harm'], unlessNear: [MEDIA_OR_STUDY], contextLength: CLAUSE_LENGTH },
    {
      phrases: [`${INJURE} myself`, `(cut|cutting|slic*) (up |open |into )?my (own )?${BODY_PART}`],
      unlessNear: [ACCIDENT],
    },
  ],
};
