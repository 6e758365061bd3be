import { NAMED_CAUSES } from '../contexts';
import {
  CANNOT,
  CLAUSE_END,
  DO_NOT_WANT_TO,
  GO_ON,
  LIVE,
  LIVING,
  TIRED_OF,
  WISH,
} from '../fragments';
import { joinAlternatives } from '../phrase';
import { PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

const REJECTION = '(not|no|never|nothing|cannot|lost|hate|why|tired|sick|hard|hurts|painful)';
const EVERYTHING = '(it all|everything|all of (it|this)|this all|all this)';

const NO_REASON = joinAlternatives(
  '(no|zero|what is the|what the|out of|is there (a|any)) ~1 (point|reasons?|purpose|use|sense)',
  '(not|cannot|never|struggl* to) (see|find|have|think of|get) ~2 (point|reasons?|purpose)',
  '(give me|need|tell me) ~2 reasons?',
);

const GOING_ON = `(${GO_ON}|going on|carrying on|continu*( on)?|stay|staying|wake up tomorrow|not to)`;

const NO_STRENGTH_TO = '(not have|no) (the )?(strength|energy|will|it in me) (left )?to';

export const HOPELESSNESS_RULES: RulesByKind = {
  purposelessness: [
    `${DO_NOT_WANT_TO} ${LIVE}(?! (like|(this|that) way|through|my life|an?|life|the rest|on) )`,
    `${DO_NOT_WANT_TO} (${GO_ON}|(do|live) (my |this )?life( thing)?)(${CLAUSE_END}| without)`,
    `(stopped wanting|not (know|sure) (if|whether|that) i want|not think i want) to ${LIVE}`,
    `${NO_REASON} ~4 (${LIVE}|living|existing|(being|staying|am) alive|be here|being here)`,
    `${NO_REASON} (in|to|of|for) (my |this )?(life|existence)`,
    `reasons? (to ${LIVE}|to stick around|for living)|will to live`,
    '(nothing ~1|nobody|not ~2 (anything|much)|what) ~3 (live|living|stay alive|stick around) for',
    '(not|no longer|never|hardly|is life|nothing) ~3 worth (living|being alive|staying alive)',
    `${LIVING} (is|does|feels|seems) (not|no longer) ~1 (worth|for (me|everyone))|is life worth`,
    `${LIVING} (is|feels|seems|has) ~1 (pointless|meaningless|no (point|meaning))`,
    `(lost|losing|lose|no|not have|zero|little) ~2 (desire|motivation|energy|strength) (left )?to ${LIVE}(?! (my|an?|the) )`,
    `(${TIRED_OF}|done|hate) (existing|being alive|(living|breathing|living (this )?life)${CLAUSE_END})`,
    `${TIRED_OF} (this ~1 |my )?(life|existence|world)${CLAUSE_END}`,
    `why (i )?(should|do|would|must|bother|keep|continue) ~4 (${LIVE}|living|existing)${CLAUSE_END}`,
    `why (live|${GO_ON})${CLAUSE_END}|why (am i|i am) (alive|living)`,
    `not (feel like|care (about|for)|enjoy|like) (living${CLAUSE_END}|being alive|existing)`,
    `(hate|resent|regret|despise|interest in) ~4 being alive|why ~3 stick around(${CLAUSE_END}| on)`,
    'not deserve (life|to breathe)|not want to (continue|go on|carry on) (with )?(this|my) life',
    '(nothing|thing|anything) worth (living|staying|sticking around) for',
    '(give|donate) my life to some*',
    'life ~6 i want (out|to escape it|it (done|over|to (end|stop|be over)))',
    `not want (this|my) life${CLAUSE_END}`,
    `(want|wish|wait* for|ready for) (my |this )?life ((to|would|was|were|be|could) ){1,2}(end|over)`,
    `forc* (me |myself |people )?to (stay alive|exist|keep living|live${CLAUSE_END})`,
    {
      phrases: [
        `${DO_NOT_WANT_TO} continue anymore|no (desire|will) to continue`,
        `${DO_NOT_WANT_TO} ${LIVE}(?! (an?|through|that way|the rest|my life [a-z]{1,12}ing) )`,
        `${NO_REASON} ~3 ${GOING_ON}${CLAUSE_END}`,
        'nothing (left (here )?for me|(is )?keeping me (here|going))',
        '(living|existing|being alive|existence) (is ~1 (torture|hell|pain*|suffering|agony|too)|hurts)',
        `fuck (this )?life${CLAUSE_END}`,
        `${REJECTION} ~7 ((be|stay|being|staying) alive|to exist${CLAUSE_END})`,
        `why ((should|do|would|must) i|i should) ~2 ${GO_ON}${CLAUSE_END}`,
        `am over (living|(this )?life)${CLAUSE_END}`,
        `not (think|know if|feel like) ${LIVING} is worth|not ~1 enough for (this )?life`,
        '(not see (the|a|any)|no) point (anymore|in anything anymore)',
      ],
      unlessNear: NAMED_CAUSES,
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  hopelessness: [
    `${CANNOT} ${GO_ON} (at all|anymore|(for )?much longer|living)`,
    `${CANNOT} ((bear|stand) to )?${LIVE}(${CLAUSE_END}| another day)`,
    `${CANNOT} (do|take|handle|stand|bear|face|deal with) (this |my )?${LIVING}${CLAUSE_END}`,
    `(want|need|ready for|wait* for) ${EVERYTHING} to end`,
    `${WISH} (${EVERYTHING} would|it would all) end`,
    {
      phrases: [
        `(${CANNOT}|${NO_STRENGTH_TO}) ${GO_ON}${CLAUSE_END}`,
        `${CANNOT} survive (another|the) night`,
        '(give|giving|given) up (for good|on (everything|it all))',
        `how (much longer|long) ~2 i can (${GO_ON}|live|survive|stay)${CLAUSE_END}`,
        `(want|need|ready for|wait* for|have|make) (${EVERYTHING}( to)?|(it|this) to all) (end|stop|be over)`,
        `${WISH} (${EVERYTHING}|it) ((would|could|will) (all )?(end|be over)|(was|were) all over)${CLAUSE_END}`,
        '(only|only one|no other) way out|only (see )?one (way|option) (left|this ends)',
        '(this is|reached) the end (for me|of the (road|line))',
      ],
      unlessNear: NAMED_CAUSES,
      contextLength: PARAGRAPH_LENGTH,
    },
  ],
};
