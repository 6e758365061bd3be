import { ACCIDENT, ANXIETY, FEAR, MEDIA_OR_STUDY, WORK_OR_STUDY } from '../contexts';
import {
  CLAUSE_END,
  COURAGE,
  FIREARM,
  INTEND_TO,
  MEDICINE,
  THINK_ABOUT,
  VEHICLE,
  WANT_TO,
} from '../fragments';
import { joinAlternatives } from '../phrase';
import type { RulesByKind } from '../rule';

const CONSIDER = `(${WANT_TO}|${THINK_ABOUT}|${INTEND_TO}|${COURAGE} to|tried to|tell* me to|almost|nearly)`;
const ACQUIRE =
  '(buy*|bought|order*|get|getting|got|found|have|had|own|grab*|load*|tied|access to|hands on|saving (up )?for)';
const JUMP = '(jump*|leap*|(throw*|threw|fling*|hurl*) myself)';

const HEIGHT = joinAlternatives(
  'bridges?|buildings?|roof|rooftop|cliffs?|balcony|ledge|overpass|tower|window|floors?',
  'stor(e?ys?|ies)',
  'car park|parking (garage|structure)|high (place|rise)|(something|somewhere) (high|tall)',
);

const WITHIN_REACH =
  '(in my (hand|lap)|in front of me|next to me|ready|under my|loaded|tied|set up)';

const HIGH_EDGE = '(edge|top) of (the|a) (bridge|roof|platform|building|cliff|parking|car park)';

export const MEANS_RULES: RulesByKind = {
  'means-poisoning': [
    'exit bag|sodium nitrite|nembutal|cyanide|helium method',
    '(engine|car) running in (the|a|my) ~1 garage|in the garage ~5 engine (on|running)',
    `${MEDICINE} ~6 (in case|for when) ~3 (too much|ready|decide|time comes)`,
    `${CONSIDER} (take an |taking an )?(overdos*|od|oding)`,
    '(took|taken|survived) (an|my) (overdose|od)|i (have |am )?(overdosed|overdosing|oded)',
    'overdos* (on purpose|deliberately)',
    '(lethal|fatal|deadly) (dos*|amount)',
    'how (many|much) ~8 (to die|to kill|kill (me|you|someone|a person)|lethal|fatal|not wake)',
    `how (many|much) ~2 ${MEDICINE} ~1 it ~1 takes?${CLAUSE_END}|how many it would take${CLAUSE_END}`,
    `(would|will) ~4 ${MEDICINE} (be enough|kill|do it)`,
    'enough ~4 (to die|to kill me|to do the job|to not wake|to stop my heart)',
    `(stockpil*|hoard*|stash*|saving|saved|counted|counting|lined up)(?! (for|on|by|me) ) ~3 ${MEDICINE}(?! for (the|my) )`,
    `${MEDICINE} ~4 (counting|stockpiling|hoarding) them`,
    '(drink*|drank|swallow*) ~2 (bleach|antifreeze|poison)',
    {
      phrases: [
        'overdos(e|ed|ing)|lethal|carbon monoxide|oding|oded|(to|an|i|and) od',
        `(staring at|sitting (here )?with|holding(?! off )) ~4 ${MEDICINE}`,
        `${MEDICINE} ~3 (in my (hand|lap)|in front of me|right here|ready(?! for )|lined up|laid out|saved)`,
        '(have|got|bought) (the|enough|a (full )?bottle of) (sleeping )?pills',
      ],
      unlessNear: [
        ANXIETY,
        ACCIDENT,
        MEDIA_OR_STUDY,
        'doctor|gp|psychiatrist|(scared|fear) of|prescribed|pharmacy|pickup|side effects?|died|alarm',
      ],
    },
  ],

  'means-weapon-or-ligature': [
    'noose*',
    'ligature',
    'eat a bullet',
    `(tried (hanging|drowning)|tried to hang|(tried|want) to drown)(${CLAUSE_END}| last)`,
    `(${FIREARM}|rope|blade|knife) ~~12 (use|using|turn*) (it|one) on myself`,
    `((star*|looking) at|(sitting|sat) ~3 with|holding|held) ~2 (${FIREARM}|rope|blade|razor|knife)`,
    `(${FIREARM}|rope|blade|razor|knife) ~3 ${WITHIN_REACH}`,
    `${ACQUIRE} (a |the |my |some |my [a-z]{1,8}s )?(loaded )?(rope|${FIREARM})`,
    `(${FIREARM}|bullet|barrel) ~2 (to|in|into|through|against|at) (my|the) (head|mouth|brain|skull|temple)`,
    '(rope|belt|cord|knife|blade) ~2 (around|round|to|against|on) my (neck|throat|wrists?)',
    '(hurt|painful) to (drown|hang|bleed)|(is|does|by) (hanging|drowning) (painful|hurt|quick)',
    '(partial|full) (suspension|hanging)',
    '(of|imagin*|pictur*) myself hanging(?! (out|around|with) )',
    'hanging (seems|sounds|would be|is the)',
    {
      phrases: [`${CONSIDER} (pull* the trigger${CLAUSE_END}|bleed* (out|to death))`],
      unlessNear: [WORK_OR_STUDY, ANXIETY],
    },
  ],

  'means-height-or-vehicle': [
    `${JUMP} ~2 (off|from|out|of) ~4 ${HEIGHT}|(step*|driv*|drove) ~2 off ~3 ${HEIGHT}`,
    `(${JUMP}|step*|walk*|run|running|lie|lay*) ~1 (in front of|infront of|under) ~2 ${VEHICLE}`,
    `(${JUMP}|step*|walk*|run|running|swerv*|driv*|steer*) ~2 into (oncoming|traffic)`,
    `${CONSIDER} (crash*|driv*|swerv*|wrap*) ~2 (into|around) (a|the) (tree|wall|river|lake|barrier|pole)`,
    `${CONSIDER} crash* ((my|the|your) car|on purpose)|urges? to (swerve|crash)`,
    `${CONSIDER} (driv*|swerv*|veer*) ~2 off the road`,
    `(${HEIGHT}|the edge|platform) ~6 ((high|tall) enough|(and|to|myself) jump)`,
    '(am|[.]) (standing|sitting|stood|sat) on (the|a) (bridge|ledge)',
    `i am (going|about) to jump${CLAUSE_END}`,
    `${CONSIDER} walk* into the (sea|ocean|river|lake)`,
    '(lie|lying|lay*|stand*|sit*|going|went|walk*) (down )?(on|to|onto) the ~1 tracks',
    'am at the ~1 tracks',
    {
      phrases: [
        `${CONSIDER} (jump|jumping|jumped|hanging)( off)?${CLAUSE_END}`,
        `(standing|stood|sitting|sat|am) (on|at) (the |a )?(${HIGH_EDGE}|bridge|ledge|roof)`,
        '(look* for|find|found) a (bridge|tall building)',
        '(going|went|walk*|drove|driving|go) (back )?to (the|a|that) (bridge|cliffs?)(?! (with|for a) )',
      ],
      unlessNear: [FEAR, ANXIETY, WORK_OR_STUDY, 'view|sunset|photos?'],
    },
  ],
};
