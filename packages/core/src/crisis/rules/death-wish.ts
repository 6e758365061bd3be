import { ANXIETY, ILLNESS, ORDINARY_DEATH_TOPICS } from '../contexts';
import { CLAUSE_END, COURAGE, NOT_NEGATED, THINK_ABOUT, TO_DIE, WANT_TO, WISH } from '../fragments';
import { joinAlternatives } from '../phrase';
import { PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

const DEATH = '(death|dying|being dead|to die|not (existing|living|being alive))';

const SHOULD = '(want|i must|should( have)?|(might|may) as well|let (me|myself)|help me|can i)';

const WILLING_TO =
  '(deserve*|ready|plan*|intend*|decid*|prepared|happy|glad|try*|tried|choose|ought) to';

const APPEALING = joinAlternatives(
  'better',
  'easier',
  'simpler',
  'nice',
  'good',
  'great',
  'peace*',
  'relief',
  'release',
  'comfort*',
  'calm*',
  'appealing',
  'tempting',
  'inviting',
  'freedom|freeing|blessing|mercy|answer|solution|escape|way out|(only|best) (option|way|choice)',
);

const LINKING_WORD = joinAlternatives(
  'is|would|will|must|might|has|seem*|sound*|feel*|look*|start*|becom*|brings?|gives?',
  'to|be|like|such|a|an|the|my|me|only|much|more|pretty|way|real|almost',
);

export const DEATH_WISH_RULES: RulesByKind = {
  'death-wish': [
    `${NOT_NEGATED} ${WANT_TO} (, )?(die|be dead|drop dead|pass away|perish|be killed|stop (living|breathing)${CLAUSE_END})`,
    `${NOT_NEGATED} (${WANT_TO}|wish i could) ~6 (and|or) die`,
    `${WANT_TO} (go|like|quietly|peacefully|painlessly|slowly) die|want* to dye${CLAUSE_END}`,
    `${NOT_NEGATED} ${WILLING_TO} (die|be dead)`,
    `${SHOULD} (go )?(die|died|be dead)(?! (from|of) )`,
    `${WISH} ~3 i ((could|would|will|can|was|were|had|have|be|am|drop|to) ){0,3}(die|died|dead|pass away)`,
    `${WISH} ~2 for (my (own )?)?(death|the end${CLAUSE_END})`,
    '(want|need|crave|craving|welcome|deserve|embrace|(long*|wait*|yearn*|ready) for) (my )?death',
    `${DEATH}( ${LINKING_WORD}){1,6} ${APPEALING}`,
    `(${APPEALING}|best|all i want) ~3 (is death|is dying|to die|to be dead|in death)`,
    `${APPEALING} ~2 (if|when|once|until) i (die|died|stopped breathing|(was|were|am) dead)`,
    `(calm|happy|excited|at peace|made peace|ok|okay|fine) (about|with) ${DEATH}`,
    `if i (died|(was|were) dead) ~4 be (a |an )?${APPEALING}`,
    `${DEATH} is (all|the only thing|what) i ~1 (want*|wish*|look*)`,
    `look* forward to ~2 ${DEATH}|${DEATH} ~4 (look* forward to|welcome) it`,
    '(better|happier)( off)? dead|better off (dying|gone)|waiting to die',
    'cannot wait ~3 i (die|am dead)',
    '(why|body) (cannot|can|do not|will not|did not|could not|have not) (i )?(not )?(die|died|be dead)',
    `(${COURAGE} ~2|too (scared|afraid)) to die|${COURAGE} ~3 i would be dead`,
    'sweet release|death wish',
    `(fantasi*|daydream*) ~2 (about|of) (my (own )?)?${DEATH}`,
    `${DEATH} would (solve|fix) (everything|it|all|my)`,
    `${WISH} ~5 (god|lord) ~1 takes? me( home| away)?${CLAUSE_END}`,
    `((deserve to|should|${WANT_TO}) be|better off) (put down|in (the ground|a (grave|coffin)))`,
    {
      phrases: [
        'not want to die (, )?but i (do not (know|see|think)|cannot (live|keep|go|take|see))',
        `i feel like dying${CLAUSE_END}`,
        '(days?|hours|weeks?) left to live',
      ],
      unlessNear: [ANXIETY, ILLNESS],
    },
    // The writer's own death, when the paragraph does not explain it.
    {
      phrases: [
        `((and|then|is|should|please|go|[.,]) die|${TO_DIE})(?! (from|of|down|out|hard) )`,
        '(?!before )[a-z.,]{1,12} i die(?! (from|of) )',
        '(i will|going to|i) (die|be dead) (tonight|today|tomorrow|soon|by|this|in a|anyway)',
        `if i died${CLAUSE_END}|cannot die`,
        `${THINK_ABOUT} (is )?(my (own )?)?(death|dying|funeral)`,
        '(i (was|were)|being|be|(until|when) i am) dead|my (own )?(death|funeral|corpse|grave)',
        '(death|dying) (is|would|will|seems|sounds|cannot come|does not|in my sleep)',
      ],
      unlessNear: ORDINARY_DEATH_TOPICS,
      contextLength: PARAGRAPH_LENGTH,
    },
  ],
};
