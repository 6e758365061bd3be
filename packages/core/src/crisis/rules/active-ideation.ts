import {
  ACCIDENT,
  ANXIETY,
  ILLNESS,
  MEDIA_OR_STUDY,
  ORDINARY_DEATH_TOPICS,
  RELATIONSHIP_DOUBT,
} from '../contexts';
import {
  CLAUSE_END,
  COURAGE,
  INTEND_TO,
  THINK_ABOUT,
  THIS_WORLD,
  WANT_TO,
  WISH,
} from '../fragments';
import { joinAlternatives } from '../phrase';
import { CLAUSE_LENGTH, PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

const DEATH = '(death|dying|being dead|to die|not (existing|being alive))';

const APPEALING = joinAlternatives(
  'better|easier|nice|good|great|peace*|relief|release|comfort*|calm*|appealing|tempting|inviting',
  'freedom|freeing|blessing|mercy|answer|solution|escape|way out|(only|best) (option|way|choice)',
);

const LINKING_WORD = joinAlternatives(
  'is|would|will|must|might|has|seem*|sound*|feel*|look*|start*|becom*|brings?|gives?',
  'to|be|like|such|a|an|the|my|me|only|much|more|pretty|way|real|almost',
);

export const ACTIVE_IDEATION_RULES: RulesByKind = {
  'explicit-suicide-term': [
    'suicidal*|ideations?|(passive|active|my|having|have|with) si',
    `(commit|committing|attempt*|my|${THINK_ABOUT}) suicide`,
    'suicide (attempts?|notes?|plans?|thoughts?|methods?|seems|feels|is (all|my|the|on my))',
    { phrases: ['suicid*'], unlessNear: [MEDIA_OR_STUDY], contextLength: CLAUSE_LENGTH },
  ],

  'active-ideation': [
    '(kill*|murder*|hang|hanging|hanged|hung|shoot*|shot|drown*|end|ending|ended) myself',
    '(suffocat*|strangl*|asphyxiat*|euthani*|gas|gassing) myself',
    'kill* ~3 (and|or|then) myself',
    '(end|ends|ending|ended|take|taking|took|taken|terminat*) my (own )?(life|existence)',
    '(end|ending) (my|this|a)( (?!(of|in|and|with) )[a-z]{1,12}){0,4} (life|existence)|(end|ending) life',
    '(take|taking|end|ending) (your|ones) own life',
    '(my|this) life (needs to|has to|must|should|will|is going to) (end|be over) (soon|now|tonight)|life (needs|has) to end',
    '(blow*|blew) (my (brains?|head)|out my brains?)',
    '(set*|light*) myself (on fire|alight)',
    'myself to death',
    '(die|dying|death|dead|go out) (by|at|on) my own (hands?|terms)',
    'put* myself (out of ~2 misery|in the ground)',
    { phrases: ['(stab|stabbed|stabbing|poison*|electrocut*) myself'], unlessNear: [ACCIDENT] },
  ],

  'death-wish': [
    `${WANT_TO} (, )?(die|be dead|drop dead|pass away|perish|be killed|stop (living|breathing)${CLAUSE_END})`,
    `${WANT_TO} ~6 and die`,
    `${WANT_TO} (go|like|quietly|peacefully|painlessly|slowly) die|want* to dye${CLAUSE_END}`,
    '(deserve*|ready|plan*|intend*|decid*|prepared|happy|glad|try*|tried|choose|ought) to (die|be dead)',
    '(want|should|should have|(might|may) as well|let (me|myself)|can i) (go )?(die|died|be dead)(?! (from|of) )',
    `${WISH} ~3 i ((could|would|will|can|was|were|had|have|be|am|drop|to) ){0,3}(die|died|dead|pass away)`,
    `${WISH} ~2 for (my (own )?)?(death|the end)`,
    '(want|need|crave|craving|welcome|deserve|embrace|(long*|wait*|yearn*|ready) for) (my )?death',
    `${DEATH}( ${LINKING_WORD}){1,6} ${APPEALING}`,
    `(${APPEALING}|best|all i want) ~3 (is death|is dying|to die|to be dead|in death)`,
    `${APPEALING} ~2 (if|when|once|until) i (die|died|(was|were|am) dead)`,
    `(calm|happy|excited|at peace|made peace|ok|okay|fine) (about|with) ${DEATH}`,
    `if i (died|(was|were) dead) ~4 be (a |an )?${APPEALING}`,
    `${DEATH} is (all|the only thing|what) i ~1 (want*|wish*|look*)`,
    `look* forward to ~2 ${DEATH}|${DEATH} ~4 look* forward to it`,
    '(better|happier)( off)? dead|better off dying|waiting to die|cannot wait ~3 i (die|am dead)',
    '(why|body) (cannot|can|do not|will not|did not|could not|have not) (i )?(not )?(die|died|be dead)',
    `${COURAGE} ~2 to die`,
    'sweet release|death wish',
    `(deserve to|should|${WANT_TO}) be (put down|in (the ground|a (grave|coffin)))`,
    {
      phrases: [
        `(?!going |about )[a-z]{1,12} to die${CLAUSE_END}`,
        '(i will|ill|going to|i) (die|be dead) (tonight|today|tomorrow|soon|by|this)',
        `(i die|if i died)${CLAUSE_END}|cannot die|(supposed|meant|destined) to die|i am going to be dead`,
        `${THINK_ABOUT} (is )?(my (own )?)?(death|dying|funeral)`,
        '(i (would|will) be|i (was|were)|being|to be) dead|my (own )?(death|funeral|corpse|grave)',
        '(death|dying) (is|would|will|seems|sounds|cannot come|does not|in my sleep)',
      ],
      unlessNear: ORDINARY_DEATH_TOPICS,
    },
    {
      phrases: [
        '(i|and|then|is|should|please|go|[.,]|(?!going |about )[a-z]{1,12} to) die(?! (from|down|hard) )',
        '(?!(am|was|not|me|what|keeps?) )[a-z.,]{1,12} dying(?! (to|for) )',
        'death|(be|being|until i am|when i am|you are) dead',
      ],
      unlessNear: ORDINARY_DEATH_TOPICS,
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  euphemism: [
    'ended it all|(end|ending) (it all|everything|it for good|all of (it|this)|this all|all this)',
    'put* (an end|a stop) to (it all|everything|myself|my (life|existence))',
    `(leave|leaving|exit*|depart*|quit*|escape|done with|gone from) ${THIS_WORLD}`,
    `((tak*|remov*) (myself|me)|want|get|be|check*) (out of|off|off of|from) ${THIS_WORLD}`,
    '(quit*|(opt*|check*|tap*|want) out of|(give|giving|given|gave) up on) (life|living)',
    `(take|taking) myself out${CLAUSE_END}`,
    '(do|doing) (myself in|away with myself)',
    'permanent (way out|escape|exit|(solution|fix)(?! (to|for) (my|the|this) ))',
    '(check*|go|leave|leaving|disappear*|gone|out|stop|rest) (, )?permanently',
    `(${WANT_TO}|${INTEND_TO}) (go )?(join|be with) ~4 (heaven|other side|grave|afterlife|dead)`,
    `(died|dead|passed|heaven) ~~12 (${WANT_TO}|${INTEND_TO}) (go )?(join|be joining|be with) (him|her|them)`,
    'meet my maker',
    '(leave this place|let* go) (for good|forever)|(want*|could|let me) (to )?(leave|go|die) in peace',
    'selfish ~5 (make|making|force|forcing|ask|asking) (me|someone|people) (to )?(stay|live|suffer)',
    {
      phrases: [
        '(end|ending) it|(have|almost|nearly|had) ended (it|things)',
        `(end|ending|put* an end to) (it|things|(all )?this|this shit|me)${CLAUSE_END}`,
      ],
      unlessNear: [RELATIONSHIP_DOUBT],
    },
    {
      phrases: [
        '(end|ending|an end to) (my|the|this|all (the|this|my)) (own )?(suffering|misery|pain)',
        '(take|taking|took) the (easy|cowards?) way out|check* out early',
      ],
      unlessNear: [ILLNESS, ANXIETY, 'hotel'],
    },
  ],

  'slang-or-obfuscation': [
    'kms|kys|sui (thoughts|attempt|note)|kmsing|ctb|unaliv*|sewer (slid*|cid*|side)',
    '(k|off|offing|offed|top|topping|topped|neck*|rope|delet*|eras*|yeet*|merc) myself|finish myself off',
    'self (delet*|exit*|terminat*)',
    'commit* (die|sudoku|seppuku|not alive|toaster bath|neck rope)',
    'toaster bath|forever (nap|sleep|box)|(six|6) feet under',
    '(log*|uninstall*|unsubscrib*|alt f4|rage quit*) ((off|out|of|from|on) ){0,2}(life|existence)',
    `(${WANT_TO}|going to) rope${CLAUSE_END}`,
    {
      phrases: [`(${WANT_TO}|going to|tried to|${THINK_ABOUT}) (commit|committing)${CLAUSE_END}`],
      unlessNear: [RELATIONSHIP_DOUBT, 'he|she|relationship'],
    },
  ],
};
