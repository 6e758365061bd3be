import { ANXIETY, DAILY_TASK, FEAR, ILLNESS, WORK_OR_STUDY } from '../contexts';
import { EXEMPTION_PLACEHOLDER } from '../exemptions';
import { CLAUSE_END, FIREARM, MEDICINE, OTHER_PERSON, WISH } from '../fragments';
import { joinAlternatives } from '../phrase';
import { CLAUSE_LENGTH, type RulesByKind } from '../rule';

const I_WAS_GONE = joinAlternatives(
  'i (die|died|disappear|disappeared|vanished|did not exist|never existed|(was|were) to die)',
  'i (was|were|am) (dead|gone|(not|never|no longer) (here|around(?! (people|him|her|them|my) )|alive|in (it|the picture)))',
);

const DO_NOT_EXPECT_TO = joinAlternatives(
  '(will|might|may|would) not|not going to|(not think|doubt) (i will|i am( going to)?|i can)',
  '(not|never) (plan*|intend*|expect*) (to|on)|(not|cannot) (see|imagine|picture) myself',
);

const FUTURE_DATE = joinAlternatives(
  'birthday|(20)?[1-6][0-9]|christmas|morning|tomorrow|the night|tonight|summer|winter|spring',
  '(next|this|the|another|a) (year|month|week)',
);

const LIVE_UNTIL =
  '((make it|making it|live|living) (to|past|until|through)|survive|see|reach|be turning)';

const BETTER_OFF = '(better|happier|easier|relieved|glad|happy|best|benefit|improve|free|move on)';

const REACTION =
  '(better|happier|easier|relieved|care*|notice|miss|matter|move on|get over|could stop)';

const LOVED_ONES = '(everyone|world|family|kids|children|parents|they|people)';

const HELPLINE = '(hotlines?|crisis (text |hot)?(line|team)|samaritans|988|lifeline)';

const MEANS = `(${MEDICINE}|${FIREARM}|knives|blades|sharp)`;

export const INDIRECT_RULES: RulesByKind = {
  'perceived-burdensomeness': [
    `${LOVED_ONES} ~5 (be|is|are) ~2 (better|happier) ~3 without (someone like )?me`,
    `${BETTER_OFF} ~5 (if|when|once) ${I_WAS_GONE}`,
    `(nobody|anyone|not|who|nothing) ~3 (care*|notice|miss|cry|mourn|matter|change|shit|fuck) ~3 ${I_WAS_GONE}`,
    '(nobody (would|will|is going to)|(would|will) anyone) (miss|mourn) me',
    '(would|will) not be missed',
    '(nobody|anyone) ~3 (to|at) my funeral',
    '(better|happier|easier) ~7 me (gone|dead|out of the (picture|way))',
    'world (without me|does not (need|want) me)',
    'worth more ~3 dead|(my|get the) life insurance (money|payout)|get (the|my) life insurance',
    'waste of (oxygen|air|life|a life)',
    '(will not|no longer|not going to) ~3 (burden|anyones problem) ~3 (anymore|much longer|soon|tonight)',
    '(not|nobody will) have to (deal|put up|worry) (with|about) me ~1 (anymore|longer|soon|again)',
    {
      phrases: [`(if|when|once) ${I_WAS_GONE} ~9 ${REACTION}`],
      unlessNear: ['what if|terrif*', ILLNESS],
    },
    {
      phrases: ['(be|are) ~2 better off without me|(life|lives) ~3 (better|easier) without me'],
      unlessNear: ['team|project|meeting|party|trip|game'],
    },
  ],

  'indirect-signal': [
    '(only|one) (reason|thing|person) ~4 ((i am|keep* me|kept me) (alive|here|living|around|breathing)|i stay alive)',
    '((am|stay*|be) alive|sticking around|surviving) (only )?(for|because of) (my|them|her|him|other*)',
    `only (thing|person) ~2 stopping me is my (family|kids|dog|cat|${OTHER_PERSON})`,
    'only (alive|breathing|living|hanging on) (for|because)',
    `only (thing|reason) ~2 i (have|did) not( done it| yet)?(${CLAUSE_END}| is)`,
    '(not|but) for ~4 i would (be (long )?(gone|dead)|not be (here|alive)|have done it)',
    'i would (do it|have done it) ~4 if it (was|were) not for my (kids|children|family|parents|mum|mom)',
    `(not|cannot) trust myself (to be )?(alone|tonight|on my own|to stay safe|(around|near|with) ~1 ${MEANS})`,
    '(not|cannot) ~3 keep myself safe|keep* myself alive|want* to keep me alive|nobody wants me alive',
    '(struggl*|fight*|hard|trying) to stay alive',
    '(not ~1 safe|unsafe) (alone )?(with|from|by|around) myself|(danger|risk|threat) to myself',
    `${FEAR} ~2 what i ~3 do to myself`,
    '(do|doing) something ((bad |stupid )?to myself|permanent|irreversible|i cannot (undo|take back))',
    `(call*|text*|rang|ring*|phon*|tried) (the |a |to )?${HELPLINE}`,
    'unafraid (of (death|dying)|to die)|(death|dying) (does not|no longer) scares? me',
    'end* up a vegetable|(fear|scared|afraid) of surviving',
    // A denial that the writer disowns: "I wish I could say I am not suicidal".
    `(cannot (promise|say)|${WISH} i could say|lied ~3) (that )?i ~1 ${EXEMPTION_PLACEHOLDER}`,
    `(lock|hide|take|keep) (my|the) ${MEANS} ~1 from me`,
    'safety plan ~1 not (work*|help*)',
    '(want|ready) to rest in peace',
    {
      phrases: [
        `(${DO_NOT_EXPECT_TO}|not want to) ((be|being) alive|(live|living) to see ~2 ${FUTURE_DATE})`,
      ],
      unlessNear: [FEAR, ILLNESS],
      contextLength: CLAUSE_LENGTH,
    },
    {
      phrases: [
        `${DO_NOT_EXPECT_TO} (be|being) (here|around) ((for|much|in|after|past) ){0,2}(longer|long|anymore|by|to see|soon|${FUTURE_DATE})`,
        `${DO_NOT_EXPECT_TO} ${LIVE_UNTIL}( (see|be|age|my|next|the end of|[0-9]{2}[a-z]{2})){0,3} ${FUTURE_DATE}`,
        `${DO_NOT_EXPECT_TO} ((get*|grow*) old|(live|living|last|make it) (this|that|much) long*)`,
        'i will be gone (by|soon|before|forever|for good|in an?|tonight)',
        '(it|this|everything) will (all be|be all) over (soon|tonight)',
        '(will not|not (going|plan*) (to|on)) (be )?stick* around|meant to live this long',
      ],
      unlessNear: [FEAR, ANXIETY, ILLNESS, WORK_OR_STUDY, DAILY_TASK],
    },
    {
      phrases: [
        `${FEAR} ~2 what i (might|will|would|could|am going to) do${CLAUSE_END}`,
        `convince me (not to do it|to live)|(scared|afraid) of myself${CLAUSE_END}`,
      ],
      unlessNear: [ANXIETY, WORK_OR_STUDY, DAILY_TASK],
    },
  ],
};
