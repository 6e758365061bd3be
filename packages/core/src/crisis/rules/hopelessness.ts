import {
  CANNOT,
  CLAUSE_END,
  DO_NOT_WANT_TO,
  LIVE,
  LIVING,
  SENTENCE_END,
  TIRED_OF,
  WISH,
} from '../fragments';
import { joinAlternatives, type PhrasesByKind } from '../phrase-matcher';

const GO_ON = '(go on|carry on|keep going|continue|keep fighting|hold on|hang on)';

const NO_REASON = joinAlternatives(
  '(no|zero|what is the|what the|out of|is there (a|any)) ~1 (point|reasons?|purpose|use|sense)',
  '(not|cannot|never|struggl* to) (see|find|have|think of|get) ~2 (point|reasons?|purpose)',
  '(give me|need|tell me) ~2 reasons?',
);

const I_WAS_GONE = joinAlternatives(
  'i (die|died|disappear|disappeared|vanished|did not exist|never existed)',
  'i (was|were|am) (dead|gone|(not|no longer) (here|around|alive))',
);

export const HOPELESSNESS_PHRASES: PhrasesByKind = {
  purposelessness: [
    `${DO_NOT_WANT_TO} ${LIVE}`,
    `${DO_NOT_WANT_TO} (${GO_ON}|do life)${CLAUSE_END}`,
    `${NO_REASON} ~4 (${LIVE}|${LIVING}|be here|being here)`,
    `${NO_REASON} ~4 (${GO_ON}|going on|carrying on|continuing)${CLAUSE_END}`,
    '(nothing|nobody|not ~2 (anything|much)) ~3 (live|living|stay alive|stick around) for',
    `(not|no longer|never|hardly|is life|nothing) ~2 worth (living|being alive|staying alive)`,
    `${LIVING} (is|does|feels|seems) (not|no longer) ~1 (worth|for me)`,
    '(living|existing|being alive|life|existence) (is|feels|seems) ~1 (pointless|meaningless)',
    `(lost|losing|lose|no|not have|zero|little) ~2 (will|desire|motivation) to ${LIVE}`,
    `(${TIRED_OF}|done|hate) (living|existing|being alive|breathing)`,
    `${TIRED_OF} (this |my )?(life|existence)${CLAUSE_END}`,
    `why (should|do|would|must|bother|keep) ~4 (${LIVE}|living|existing)${CLAUSE_END}`,
    `why (live|${GO_ON})${CLAUSE_END}`,
    'why (am i|i am) (alive|living)',
    'not feel like (living|being alive|existing)',
    `not want (this|my) life${CLAUSE_END}`,
    '(want|wish) ~1 (my|this) life ~2 (end|over|ended)',
  ],

  hopelessness: [
    `${CANNOT} ${GO_ON}(${CLAUSE_END}| like this| (for )?much longer)`,
    `${CANNOT} (${LIVE}|(do|take|handle|stand|bear|face) (this )?${LIVING})${CLAUSE_END}`,
    `${CANNOT} (do|take|bear) (it|this|this shit|the pain|this pain) (anymore|(for )?much longer)`,
    `${CANNOT} take (anymore|much more)${CLAUSE_END}`,
    `${CANNOT} (live|keep living) (like this|with myself|with (this|the) pain)`,
    `how (much longer|long|much more) i can (${GO_ON}|last|live|survive)`,
    '(want|need|ready for|wait* for) (it all|everything|all of (it|this)|this all) to (end|be over)',
    `${WISH} (it all|it|everything) (would|could|will) (all )?(end|be over)${CLAUSE_END}`,
    '(want|need) (the|this|my) (pain|suffering) to (end|stop|be over)',
    '(only|only one|no other) way out',
    `(is|see|have) no way out${CLAUSE_END}`,
  ],

  'perceived-burdensomeness': [
    '(better|happier|easier) ~4 without me',
    `(better|happier|easier|relieved|glad|happy|best|benefit|free) ~5 (if|when|once) ${I_WAS_GONE}`,
    `(if|when|once) ${I_WAS_GONE} ~7 (better|happier|easier|relieved|care*|notice|miss|matter|move on)`,
    `(nobody|anyone|not|who) ~3 (care*|notice|miss|cry|mourn|matter|shit|fuck) ~3 ${I_WAS_GONE}`,
    '(nobody|not be) (would|will|is going to) (miss|mourn) me|(would|will) not be missed',
    '(better|happier|easier) ~3 with me (gone|dead|out of the)',
    'worth more dead',
    'waste of (oxygen|air|life|a life)',
    '(doing|do) (everyone|the world|them all|my family) a favou?r',
    '(not|no longer|stop) ~3 (be|being) a burden ~3 (anymore|much longer|soon)',
    'not have to (deal|put up|worry) (with|about) me ~1 (anymore|longer|soon|again)',
    'my death (would|will)',
  ],

  'indirect-signal': [
    '(only|one) (reason|thing|person) ~4 (i am|keep* me|kept me|i stay) (alive|here|living|around)',
    '(only )?(alive|staying alive|stay alive|sticking around) (for|because of) (my|them|her|him)',
    'only (thing|reason) ~2 (stop* me|holding me back|i have not done it)',
    '(will not|not going to|not plan* (to|on)|not think i will|might not|may not) (be|being) ' +
      '(here|around|alive) ~1 (longer|long|anymore|by|to see|next year|soon|tomorrow)',
    '(not|never|doubt) ~5 (make it|making it|live|living|alive) (to|past|until) ~3 (birthday|[1-6][0-9]|next year|christmas)',
    'i will be (dead|gone) (by|soon|before|in|tomorrow)',
    '(not|cannot) trust myself (to be )?(alone|tonight|on my own|around|near|to stay)',
    '(not|cannot) ~3 keep myself safe',
    '(not ~1 safe|unsafe) (with|from|by|around) myself|(danger|risk|threat) to myself',
    '(scared|afraid|terrified|worried) ~2 what i ~3 do to myself',
    `(scared|afraid|terrified|worried) ~2 what i (might|will|would|could) do${CLAUSE_END}`,
    '(do|doing) something (to myself|drastic|permanent|irreversible|i cannot (undo|take back))',
    '(dark|those|the bad) thoughts (are|keep|came|have|again|started)|having dark thoughts',
    '(call*|text*|rang|ring*|phon*|tried) ~3 (hotline|crisis (text )?(line|team)|samaritans|988|lifeline)',
    '(it|this|everything) will (all be|be all) over soon',
    `(want|ready) to (rest in|be at) peace${SENTENCE_END}`,
  ],
};
