import {
  CLAUSE_END,
  DO_NOT_WANT_TO,
  THINK_ABOUT,
  THIS_WORLD,
  VEHICLE,
  WANT_TO,
  WISH,
} from '../fragments';
import { joinAlternatives, type PhrasesByKind } from '../phrase-matcher';

const WOULD_WELCOME = joinAlternatives(
  WISH,
  WANT_TO,
  'would not (mind|care|be (sad|upset|mad))|do not (care|mind) (if|whether)',
  'be (fine|ok|okay|happy|glad|nice|great|easier|better|a relief|a blessing) (if|with|to)',
);

const FATAL_ILLNESS = '(cancer|terminal*|heart attack|aneurysm|stroke|fatal|deadly|tumou?r)';

export const PASSIVE_IDEATION_PHRASES: PhrasesByKind = {
  'passive-ideation-nonexistence': [
    `(${WISH}|rather|better|should) ~5 (never|not) ~2 (born|exist|existed|existing|alive)`,
    `${WISH} ~2 i (was|were) (not (here|around)|gone|aborted)${CLAUSE_END}`,
    `${DO_NOT_WANT_TO} be (here|around)${CLAUSE_END}`,
    `${DO_NOT_WANT_TO} (be|live|stay|exist) (in|on|part of|a part of) ${THIS_WORLD}`,
    `(${WANT_TO}|${WISH} i could) (not|no longer|never) (exist|be alive|live|be here|be around)`,
    '(stop*|ceas*|quit) (to exist|existing|being alive)',
    `(${WANT_TO}|${WISH} i could) (disappear|vanish|go away|fade*) ~2 (forever|for good|existence)`,
    `(disappear*|vanish*|erased|wiped) (from|off) ~3 (${THIS_WORLD}|existence)`,
    `${WANT_TO} be gone${CLAUSE_END}`,
    `${THINK_ABOUT} (not|no longer) (existing|living|being (alive|here|around))`,
    '(never|not) (ask*|cho*se|consent*|want*) (to|for) (be born|being born|be alive|exist|this life)',
    'why (was i|did i have to be) born',
    '(regret*|hate|resent) ~3 born',
    '(been|was) (aborted|stillborn)|aborted me',
    'non ?existence|not existing (sounds|seems|would|is)',
    `not (belong|meant|made|cut out|built|fit) ~2 (in|on|for) ${THIS_WORLD}`,
    '(should not|not (meant|supposed) to) (be alive|exist|be living)',
  ],

  'passive-ideation-sleep': [
    `${WOULD_WELCOME} ~7 (not|never) (to |have to )?(wake|waking|woke|woken)( back)?( up)?${joinAlternatives(
      CLAUSE_END,
      ' (again|tomorrow|in the morning|the next|this (time|morning)|one (day|morning))',
    )}`,
    `${DO_NOT_WANT_TO} wake( up)?(${CLAUSE_END}| again| tomorrow)`,
    '(sleep*|asleep|my eyes) ~2 (never|not) (wake|waking|open them)',
    '(sleep*|asleep|my eyes) (forever|permanently|for good|for eternity|eternally)',
    '(eternal|permanent|endless) (sleep|rest|peace|nap|slumber)',
    '(disappoint*|angry|sad|upset|mad|pissed|annoyed|gutted|hate|cry) ~3 (that|because) i (woke|wake)( up)?' +
      `(${CLAUSE_END}| again| alive| this morning)`,
    '(unfortunately|sadly) (, )?i (woke|am alive|am here|survived|lived)',
    '(wake|woke|waking) up (disappointed|alive)',
  ],

  'passive-ideation-external-cause': [
    `${WOULD_WELCOME} ~4 (get|got|getting|be|being|was) (hit by|run over|killed|murdered|shot|struck)`,
    `${WOULD_WELCOME} ~3 ${VEHICLE} ~3 (hit*|ran|run*|crash*|takes?) (me|over|into me)`,
    `${WOULD_WELCOME} ~5 (kill*|shoot*|murder*|end|ends|finish*) me`,
    `${WOULD_WELCOME} ~5 (take|takes|took) me( out)?${CLAUSE_END}`,
    `(${WISH} (that )?i (would |could |will )?(get|got|had|catch)|${WISH} for|${WANT_TO} get) ~2 ${FATAL_ILLNESS}`,
    `${WISH} ~2 (my heart|my body|the plane) ~1 (stops?|stopped|(gives?|gave) out|crash*)${CLAUSE_END}`,
    'not (care|mind|matter) ~2 (if|whether) i ~2 (die|died|dead)',
    'would not mind (dying|being dead)',
    '(someone|please|god|[.]) (please |come )?(kill|shoot|end|murder|euthani*) me',
    'want* (someone|something|god|it|them) to (kill|shoot|murder) me',
    `(god|lord) ~2 take me( away| home)?${CLAUSE_END}`,
    'put me out of ~2 misery',
    'cross* ~3 without looking|stopped (looking|wearing) ~4 (cross*|seat ?belt)',
  ],
};
