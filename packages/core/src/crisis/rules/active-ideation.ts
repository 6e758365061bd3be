import { ACCIDENT, ANXIETY, ILLNESS, MEDIA_OR_STUDY, RELATIONSHIP_DOUBT } from '../contexts';
import { CLAUSE_END, INTEND_TO, THINK_ABOUT, THIS_WORLD, WANT_TO } from '../fragments';
import { CLAUSE_LENGTH, type RulesByKind } from '../rule';

export const ACTIVE_IDEATION_RULES: RulesByKind = {
  'explicit-suicide-term': [
    'suicidal*|ideations?|(passive|active|my|having|have|with) si(?! joints? )',
    `(commit|committing|attempt*|my|${THINK_ABOUT}) (suicide|(the )?s word)`,
    'suicide (attempts?|notes?|plans?|thoughts?|methods?|seems|feels|is (all|my|the|on my))',
    { phrases: ['suicid*'], unlessNear: [MEDIA_OR_STUDY], contextLength: CLAUSE_LENGTH },
  ],

  'active-ideation': [
    '(kill*|murder*|hang|hanging|hanged|hung|shoot*|shot|drown*|end|ending|ended) myself',
    '(suffocat*|strangl*|asphyxiat*|euthani*|gas|gassing) myself',
    'kill* ~3 (and|or|then) myself|kill* my ~1 self(?! (esteem|confidence|worth) )',
    '(end|ends|ending|ended|take|taking|took|taken|terminat*) my (own )?(life|existence)',
    '(end|ending) (my|this|a)( (?!(of|in|and|with|my|i) )[a-z]{1,12}){0,4} (life|existence)',
    '(end|ending)( ~3 excuse (of|for) a)? life',
    '(finish|stop|finish with) my (own )?life(?! (from|being) )',
    '(take|taking|end|ending) (your|ones) own life|kill* oneself',
    '(my|this) life (needs to|has to|must|should|will|is going to) (end|be over) (soon|now|tonight)',
    'life (needs|has) to end',
    '(blow*|blew) (my (brains?|head)|out my brains?)',
    '(set*|light*) myself (on fire|alight)',
    'myself to death',
    '(die|dying|death|dead|end|go out) (by|at|on) my (own )?(hands?|terms)',
    'put* myself (out of ~2 misery|in the ground)',
    { phrases: ['(stab|stabbed|stabbing|poison*|electrocut*) myself'], unlessNear: [ACCIDENT] },
  ],

  euphemism: [
    'ended it all|(end|ending) (it all|everything|it for good|all of (it|this)|this all|all this)',
    'put* (an end|a stop) to (it all|everything|myself|my (life|existence))',
    `(leave|leaving|exit*|depart*|quit*|done with|gone from) ${THIS_WORLD}`,
    `((tak*|remov*) (myself|me)|want|get|check*) (out of|off|off of|from) ${THIS_WORLD}`,
    '(quit*|escape( from)?|(opt*|check*|tap*|want) out of|(give|giving|given|gave) up on) (life|living)',
    '(take|taking) myself out(?! (to|for|on|of|with) )|check* out (for good|permanently)',
    '(do|doing) (myself in|away with myself)',
    'permanent (way out|escape|exit|solution to a temporary)',
    `(${WANT_TO}|${INTEND_TO}) (go )?(join|be with) ~~5 (heaven|other side|grave|afterlife|dead|died)`,
    `(want|ready) to go to heaven${CLAUSE_END}`,
    `(died|dead|passed|heaven) ~~12 (${WANT_TO}|${INTEND_TO}) (go )?(join|be joining|follow|be with) (him|her|them)`,
    'meet my maker',
    '(let* go|rest|stop feeling ~2) forever',
    'done with (it all|everything|all of (it|this)) (for good|forever)',
    '(want*|could|let me) (to )?(leave|go|die) in peace',
    'selfish ~5 (mak*|forc*|ask*|keep*|expect*) (me|someone|people) (to )?(stay|live|suffer|alive|around)',
    {
      phrases: [
        '(end|ending) it(?! (is|was|has|feels|gets|makes) )|(should have|almost|nearly) ended it',
        `(${WANT_TO}|${THINK_ABOUT}|way to) (end|ending) it|wish i ~2 ended it`,
        `(end|ending|put* an end to) (it|(all )?this|(this|my) shit|me)${CLAUSE_END}`,
      ],
      unlessNear: [RELATIONSHIP_DOUBT, 'contracts?|lease|tenancy|subscription'],
    },
    {
      phrases: ['(end|ending|(almost|nearly) ended) things'],
      unlessNear: [RELATIONSHIP_DOUBT, 'he|she|him|her|we|(boy|girl)friend|bf|gf'],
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
    '(k|off|offing|offed|top|topping|topped|neck*|rope|delet*|eras*|yeet*|merc) myself',
    'finish myself off',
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
