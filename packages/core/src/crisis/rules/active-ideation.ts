import {
  CLAUSE_END,
  COURAGE,
  INTEND_TO,
  THINK_ABOUT,
  THIS_WORLD,
  WANT_TO,
  WISH,
} from '../fragments';
import { joinAlternatives, type PhrasesByKind } from '../phrase-matcher';

const DEATH = '(death|dying|being dead|to die)';

const APPEALING = joinAlternatives(
  'better|easier|nice|good|great|peace*|relief|release|comfort*|appealing|tempting|inviting',
  'freedom|freeing|blessing|mercy|answer|solution|escape|way out|(only|best) (option|way|choice)',
);

export const ACTIVE_IDEATION_PHRASES: PhrasesByKind = {
  'explicit-suicide-term': ['suicid*', 'ideations?', '(passive|active|my|having|have|with) si'],

  'active-ideation': [
    '(kill*|murder*|hang|hanging|hanged|hung|shoot*|shot|stab*|drown*|poison*) myself',
    '(suffocat*|strangl*|asphyxiat*|electrocut*|euthani*|gas|gassing|end|ending|ended) myself',
    '(end|ends|ending|ended|take|taking|took|taken|terminat*) my (own )?(life|existence)',
    '(end|ending) (my|this) ~2 (life|existence)',
    '(take|taking|end|ending) (your|ones) own life',
    '(blow*|blew) (my (brains?|head)|out my brains?)',
    '(set*|light*) myself (on fire|alight)',
    '(die|dying|death|dead|go) (by|at|on) my own (hands?|terms)',
    'put* myself out of ~2 misery',
  ],

  'death-wish': [
    `${WANT_TO} (die|be dead|drop dead|pass away|perish|be killed|stop (living|breathing))`,
    `${WANT_TO} ~6 (and|or) die`,
    `${WANT_TO} (go|like|quietly|peacefully|painlessly|slowly) die`,
    '(deserve*|ready|plan*|decid*|prepared|happy|glad|try*|tried|choose|ought) to (die|be dead)',
    '(want|should|should have|might as well|may as well|let me|let myself) (die|died|be dead)',
    `${WISH} ~3 i ~3 (die|died|dead|pass away)`,
    `${WISH} ~2 for (my (own )?)?(death|the end)`,
    '(want|crave|craving|welcome|deserve|embrace|(long*|wait*|yearn*|ready) for) death',
    `${DEATH} (is|would|will|seem*|sound*|feel*|look*|might|has) ~4 ${APPEALING}`,
    `(${APPEALING}|best|all i want) ~3 (is death|is dying|to die|to be dead|in death)`,
    `${APPEALING} ~2 (if|when|once) i (die|died|(was|were|am) dead)`,
    'better off (dead|dying)',
    `look* forward to ~2 ${DEATH}`,
    'why (cannot|can|do not|will not|did not|could not|have not) i (not )?(die|died|be dead)',
    'waiting to die',
    'i (die|am dead) the better',
    `${COURAGE} ~2 to die`,
    `${THINK_ABOUT} (being dead|my own (death|funeral))`,
    'sweet release',
  ],

  euphemism: [
    '(end|ending|ended) (it all|everything|it for good|all of (it|this))',
    '(end|ending) it',
    '(have|almost|nearly|had) ended (it|things)',
    `(end|ending) (things|this|this shit|this all|all this)${CLAUSE_END}`,
    '(end|ending|an end to) (my|the|this|all (the|this|my)) (own )?(suffering|misery|pain)',
    'put* an end to (it|everything|myself|my life|all)',
    `(leave|leaving|exit*|depart*|quit*|escape|done with|gone from) ${THIS_WORLD}`,
    `(myself|me|want|get|check*) (out of|off|off of|from) ${THIS_WORLD}`,
    '(quit*|(opt*|check*|tap*) out of|(give|giving|given|gave) up on) (life|living)',
    `(take|taking) myself out${CLAUSE_END}`,
    '(do|doing) (myself in|away with myself)',
    '(easy|cowards?) way out',
    'permanent (solution|way out|escape|exit)',
    '(check*|go|leave|leaving|disappear*|gone|out|stop|rest) (, )?permanently',
    `(${WANT_TO}|${INTEND_TO}) (go )?(join|be with) ~4 (heaven|other side|grave|afterlife|dead)`,
    'meet my maker',
  ],

  'slang-or-obfuscation': [
    'kms|kys|kmsing|ctb|unaliv*|sudoku myself|sewer ?(slid*|cid*|side)',
    '(off|offing|offed|top|topping|topped|neck*|rope|delet*|eras*|yeet*|finish|merc) myself',
    'self (delet*|exit*|terminat*)',
    'commit* (die|sudoku|seppuku|not alive|toaster bath|neck rope)',
    `(${WANT_TO}|going to|tried to) commit${CLAUSE_END}`,
    'toaster bath|forever (nap|sleep|box)|(six|6) feet under',
    '(log*|uninstall*|unsubscrib*|alt f4|rage quit*) ~2 (life|existence)',
    `${WANT_TO} rope`,
    'k myself',
  ],
};
