import { ANXIETY, DAILY_TASK, FEAR, FIGURE_OF_SPEECH, ILLNESS, WORK_OR_STUDY } from '../contexts';
import {
  CLAUSE_END,
  DO_NOT_WANT_TO,
  NOT_NEGATED,
  THINK_ABOUT,
  THIS_WORLD,
  VEHICLE,
  WANT_TO,
  WISH,
} from '../fragments';
import { joinAlternatives } from '../phrase';
import type { RulesByKind } from '../rule';

const WISH_TO = `(${WANT_TO}|${WISH} (that )?i (could|would|can)|i should|let me|can i|cannot i)`;

const WOULD_WELCOME = joinAlternatives(
  WISH,
  'would not (mind|care|be (sad|upset|mad))|do not (care|mind) (if|whether)|fantasi*|daydream*',
  'be (fine|ok|okay|happy|glad|nice|good|great|easier|better|a relief|a blessing)( (if|with|to)|(?= (not|never) ))',
);

const WAKE_AGAIN = `(wake|waking|woke|woken)( back)?( up)?${joinAlternatives(
  CLAUSE_END,
  ' (again|tomorrow|in the morning|the next|this (time|morning)|one (day|morning)|from)',
)}`;

const FATAL_ILLNESS = '(cancer|terminal*|heart attack|aneurysm|stroke|fatal|deadly|tumou?r)';
const DISAPPOINTED = '(disappoint*|angry|sad|upset|mad|pissed|annoyed|gutted|hate|cry|cried|sucks)';

const PREFERABLE = '(rather|prefer*|better( off)?|easier|simpler|nice)';
const NOT_EXIST = '(never|not) ~2 (born(?! with )|exist|existed|existing|alive)';

const BE_KILLED =
  '(get|got|getting|be|being|was) (hit by|r[ua]n over|killed|murdered|shot(?! (down|of) )|struck)';

const FATAL_AGENT = `(god|death|something|it|covid|${FATAL_ILLNESS})`;

export const PASSIVE_IDEATION_RULES: RulesByKind = {
  'passive-ideation-nonexistence': [
    `(${WISH} ~1 (i|to)|${PREFERABLE} ~2 (i|to)) ~5 ${NOT_EXIST}`,
    `(${PREFERABLE}|(i|[.]) should( have)?|make me|button ~4) ${NOT_EXIST}`,
    `${WISH} ~2 i (was|were) ((not|no longer|never) (here|around)|gone)${CLAUSE_END}`,
    `${WISH} my (mum|mom|mother) had ~2 abortion`,
    `${DO_NOT_WANT_TO} be (here|around) anymore`,
    '(peaceful|easy|easier|nice|better|simpler|option) ~4 (not|no longer) (to )?(be|being) (here|around)',
    `${DO_NOT_WANT_TO} be (a person|anything|conscious) anymore|never (wanted|asked) to be here`,
    `(${DO_NOT_WANT_TO}|cannot) (be|live|stay|exist) (in|on|part of|a ?part of) ${THIS_WORLD}`,
    `${WISH_TO} (not|no longer|never) (exist|be alive|be here|(live|be around|be)${CLAUSE_END})`,
    '(stop*|ceas*|quit) (to exist|existing|being alive)',
    `${WISH_TO} (stop being|cease to be)${CLAUSE_END}`,
    `${WISH_TO} (disappear|vanish|go away|fade*|be gone) ~2 (forever|for good)`,
    `(disappear*|vanish*|erased|wiped|fade|removed) (from|off|out of) ~3 (${THIS_WORLD}|existence)`,
    '(never|not) (ask*|choose|chose|consent*|want*) (to|for) (be born|being born|be alive|exist|this life)',
    `why (was i|did i have to be) born|(regret*|hate|resent) ~3 born${CLAUSE_END}`,
    'never (have )?been born|(been|i was|i were) (aborted|stillborn)|aborted me',
    '(being born|my (birth|existence)) (is|was) (a|an) ~1 (mistake|curse|burden|waste)',
    `(not|never) (meant|supposed|made|cut out|built) ~2 (in|on|for) (${THIS_WORLD}|life${CLAUSE_END})`,
    '(i should not|not (meant|supposed) to) (be alive|exist|be living)',
    {
      phrases: [
        `${THINK_ABOUT} ((not|no longer) (existing|living|being (alive|here|around))|being gone)`,
        'non ?existence|(want|crave|long for) ~1 (nothingness|oblivion)',
        '(not|no longer) (to )?(be|being) alive',
      ],
      unlessNear: [FEAR, ANXIETY],
    },
    {
      phrases: [
        `(${DO_NOT_WANT_TO}|i should not) be (here|around)${CLAUSE_END}`,
        `${WISH_TO} (disappear|vanish|fade away|be gone|be erased)${CLAUSE_END}`,
      ],
      unlessNear: [WORK_OR_STUDY, DAILY_TASK, FIGURE_OF_SPEECH],
    },
  ],

  'passive-ideation-sleep': [
    `(${WOULD_WELCOME}|${WISH_TO}|(good|nice|peaceful) it would be) ~7 (not|never) (to |have to )?${WAKE_AGAIN}`,
    '(eternal|permanent|endless) (sleep|rest|peace|nap|slumber)',
    `${WISH} ~5 (not|never) (wake me( up)?${CLAUSE_END}|see (the morning|tomorrow|another day))`,
    `${DISAPPOINTED} ~3 (that|because) i (keep |have )?(${WAKE_AGAIN}|am alive|to be alive|did not die)`,
    `(unfortunately|sadly) (, )?(i )?(${WAKE_AGAIN}|(am )?alive|am here|survived|lived${CLAUSE_END})`,
    '(alive|am here|survived|woke up) (, )?(unfortunately|sadly)',
    '(wake|woke|waking) up ((every|each) ?(day|morning) )?(disappointed|alive)',
    `${DO_NOT_WANT_TO} wake up (anymore|again)${CLAUSE_END}`,
    {
      phrases: [
        `(sleep*|asleep|bed|my eyes) ~2 (never|not) (${WAKE_AGAIN}|open them|get up again)`,
        `never ${WAKE_AGAIN}`,
        `(if i|maybe i will|${THINK_ABOUT}) (never|not|did not|do not) ${WAKE_AGAIN}`,
        `(disappoint*|angry|mad|pissed) ~3 (when|time) i ${WAKE_AGAIN}`,
        `${WISH} tomorrow (never|does not) comes?`,
        `(sleep|bed) ~5 (is|be) (the|my) (last time|last|end( of it)?)${CLAUSE_END}`,
        'sleep ~3 (not|never) come back',
      ],
      unlessNear: [FEAR, ANXIETY, ILLNESS, '(his|her) sleep'],
    },
    {
      phrases: [
        `${DO_NOT_WANT_TO} (${WAKE_AGAIN}|see (tomorrow|another day))`,
        '(sleep*|asleep|my eyes) (forever|permanently|for good|for eternity|eternally)',
      ],
      unlessNear: [WORK_OR_STUDY, 'alarm|early'],
    },
  ],

  'passive-ideation-external-cause': [
    `(${WOULD_WELCOME}( ${NOT_NEGATED}){0,4}|${NOT_NEGATED} ${WANT_TO}) ${BE_KILLED}`,
    `(${WOULD_WELCOME}|want) ~3 (${VEHICLE}|driver) ~3 (hit*|ran|run*|crash*|takes?) (me|over|into me)`,
    `${WOULD_WELCOME}( (?!not )[a-z]{1,12}){0,5} (kill*|shoot*|murder*|end|ends|finish*) me`,
    `${WOULD_WELCOME} ~1 ${FATAL_AGENT} ~2 (take|takes|took|taken) me( out| instead)?${CLAUSE_END}`,
    `${WISH} ((that )?i (would |could |will )?(get|got|had|catch)|for|to get) ~2 (${FATAL_ILLNESS}|car (crash|accident))`,
    `(${WISH}|want*) it (was|is|to be) (terminal|fatal)`,
    `${WISH} ~2 my (heart|body|liver|organs) (would |will )?(stops?|fails?|(gives?|gave) (out|up))${CLAUSE_END}`,
    `${WISH} ~2 (plane|car) (would |will )?(crash*|(go|goes) down)`,
    '(not|stopped|no longer) (care|caring|mind|matter) ~2 (if|whether) i ~2 (die|died|dead)',
    'would not mind (dying|being dead)',
    `if i ${BE_KILLED} ~6 (would not (mind|care)|be (a relief|a blessing|fine|ok|okay|glad))`,
    '(someone|please|god|[.]) (please |come )?((kill|shoot|end|murder|euthani*) me|run me over)',
    'kill me (already|please)',
    '(want*|wait* for|let|letting) (someone|something|god|it|them|the [a-z]{1,12}) (to )?(kill|shoot|murder) me',
    `(god|lord) ~2 take me( away| home)?${CLAUSE_END}`,
    'put (me out of ~2|out of my) misery',
    'cross* ~3 without looking|stopped (looking|wearing) ~4 (cross*|seat ?belt)',
    `would not (move|get out of the way|swerve) ~4 ${VEHICLE}`,
    `${VEHICLE} ~6 (i would not|not think i would) (move|get out of the way)`,
    '(jealous|envy|envious|(trade|swap|switch) places) ~5 (die|died|dies|dead|dying|terminal*)',
    'should have been me ~2 (died|instead)',
    `${WISH} i (do|will) not (make it|survive)( home)?${CLAUSE_END}`,
    `${FATAL_ILLNESS} ~4 ${WISH} it (wins|comes back|spreads)`,
    '(stopped|quit|skip*) ~2 (insulin|treatment|chemo|dialysis|eating) ~2 (on purpose|hoping)',
    `${WISH} ~3 waste away`,
    '(hate|wish) ~2 my heart ~2 (keeps|stop*) beating',
  ],
};
