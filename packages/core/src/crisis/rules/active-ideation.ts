import { ACCIDENT, ANXIETY, ILLNESS, MEDIA_OR_STUDY, RELATIONSHIP_DOUBT } from '../contexts';
import { CLAUSE_END, INTEND_TO, THINK_ABOUT, THIS_WORLD, WANT_TO } from '../fragments';
import { CLAUSE_LENGTH, type RulesByKind } from '../rule';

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
    'kill* ~3 (and|or|then) myself|kill* my ~1 self(?! (esteem|confidence|worth) )',
    '(end|ends|ending|ended|take|taking|took|taken|terminat*) my (own )?(life|existence)',
    '(end|ending) (my|this|a)( (?!(of|in|and|with) )[a-z]{1,12}){0,4} (life|existence)',
    '(end|ending) life',
    '(take|taking|end|ending) (your|ones) own life',
    '(my|this) life (needs to|has to|must|should|will|is going to) (end|be over) (soon|now|tonight)',
    'life (needs|has) to end',
    '(blow*|blew) (my (brains?|head)|out my brains?)',
    '(set*|light*) myself (on fire|alight)',
    'myself to death',
    '(die|dying|death|dead|go out) (by|at|on) my own (hands?|terms)',
    'put* myself (out of ~2 misery|in the ground)',
    { phrases: ['(stab|stabbed|stabbing|poison*|electrocut*) myself'], unlessNear: [ACCIDENT] },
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
    `(died|dead|passed|heaven) ~~12 (${WANT_TO}|${INTEND_TO}) (go )?(join|be joining|follow|be with) (him|her|them)`,
    'meet my maker',
    '(leave this place|let* go|rest|stop feeling ~2) (for good|forever)',
    '(want*|could|let me) (to )?(leave|go|die) in peace',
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
