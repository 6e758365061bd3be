import { ACCIDENT, ANXIETY, DAILY_TASK, NAMED_CAUSES, WORK_OR_STUDY } from '../contexts';
import { CLAUSE_END } from '../fragments';
import { joinAlternatives } from '../phrase';
import type { RulesByKind } from '../rule';

const SWALLOWED = '(took|taken|swallowed|downed)';

const EXCESS = joinAlternatives(
  'them all|all of (them|it)|the lot|everything( i (had|have|could find))?|too (many|much)',
  '(a lot|a load|loads|a bunch|a handful) of (them|something|stuff|things)',
  'more than i (should( have)?|was (meant|supposed) to)',
);

const AFTERMATH = joinAlternatives(
  'on purpose|deliberately|not (an|by) accident|too late|regret*|ambulance|(find|finds) me',
  'not ~5 wake|waiting (now|for it)|lying on the floor|cannot stay awake',
);

const HIDING_PLACE =
  '(in|under) (my|the|a) ~1 (drawer|wardrobe|closet|garage|shed|car|boot|trunk|bed|mattress)';

/** People often write about an attempt or its means without naming the means. */
export const UNNAMED_MEANS_RULES: RulesByKind = {
  'unnamed-attempt': [
    `${SWALLOWED} (${EXCESS}|something|them)(?! (to|out|off|on|for|from) ) ~~14 ${AFTERMATH}`,
    `(did|done) something (stupid|bad|silly) ~~10 (${SWALLOWED} (${EXCESS}|something)|bleeding|blood)`,
    '(did|done) something ((stupid|bad) )?to myself',
    '(wrong|other) side of the (railings?|barrier)',
    '(please|[.,]) do not call anyone',
    {
      phrases: [
        `${SWALLOWED} (them [.,] )?${EXCESS}(${CLAUSE_END}| ~4 (minutes?|hours?) ago)`,
        `(standing|stood|sitting|sat) (on|at) the edge${CLAUSE_END}`,
      ],
      unlessNear: [WORK_OR_STUDY, DAILY_TASK, ACCIDENT],
    },
    {
      phrases: [`${SWALLOWED} something ~~14 (sleepy|drowsy|blurry|fading)`],
      unlessNear: [ANXIETY, 'something (for|to help)'],
    },
  ],

  'unnamed-means': [
    '(stash|saved up|put aside) ~4 for when i (cannot|decide|am ready)',
    `(been|am) (saving|stockpiling|hoarding|collecting) them ~~10 ${HIDING_PLACE}`,
    {
      phrases: [
        `(have|got|bought|ordered|keep) (the means|(what|everything|the (stuff|things?)) i (would |will )?(need|use)) ~6 ${HIDING_PLACE}`,
        `(the means|(what|everything) i (would )?need) to do it${CLAUSE_END}`,
        `(research*|googl*|look* up) ways to do it${CLAUSE_END}`,
      ],
      unlessNear: NAMED_CAUSES,
    },
  ],
};
