import { NAMED_CAUSES, ORDINARY_DEATH_TOPICS } from '../contexts';
import {
  CANNOT,
  CLAUSE_END,
  FIREARM,
  INTEND_TO,
  SENTENCE_END,
  TIRED_OF,
  WANT_TO,
} from '../fragments';
import { PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

/** Each kind alone is ordinary distress. Two kinds in one text flag it. */
export const WEAK_SIGNAL_RULES_BY_KIND: RulesByKind = {
  'allusion-to-death': [
    `${FIREARM}|rope|blades?|razors?|train tracks|painless*|psych ward`,
    `(${WANT_TO}|could|should) (disappear|vanish|fade away)`,
    {
      phrases: [
        '(to|i|will|would|could|and) die|dying|death|(be|am|was|being) dead',
        '(am|being|stay*|me) alive|afterlife|reincarnat*|next life|bridge|(the|some|of|have) pills',
        `(to live|living|exist|existing|existence)${CLAUSE_END}`,
        '(in|on|of) this (earth|planet|life)',
      ],
      unlessNear: ORDINARY_DEATH_TOPICS,
    },
    {
      phrases: [
        `(${WANT_TO}|${INTEND_TO}|(scared|afraid|tried) to) do it${CLAUSE_END}`,
        '(go|going|gone|went) through with it|chickened out|tried (before|once|twice)(?! to )',
        `(${WANT_TO}|ready to|time to|i should) (go|let go|be done|be free)${SENTENCE_END}`,
        '(it|this|everything|all|pain) to (end|stop|be over)|make it stop|want peace',
        `((this is|near|reached) the end|this is it( for me)?|it is time|i am (ready|out))${CLAUSE_END}`,
        '([.,]|my|say) (goodbye|farewell|bye)|(be|am|i was|i were) gone|over soon|much longer',
        `(have|made|got) a plan${CLAUSE_END}|(wrote|write|left|leave) a note`,
        `made (up my mind|my decision)|before i go${CLAUSE_END}|delaying the inevitable`,
        `(dark|bad) thoughts|the urges?${CLAUSE_END}|why (am i|i am) here|not belong here`,
        '(no|not see (an|any)) ?other (option|choice|way)|only (option|solution|escape)',
        'my time (is|has) (up|come|coming)|end this way|(fine|ok|okay) without me',
      ],
      unlessNear: NAMED_CAUSES,
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  'giving-up': [
    {
      phrases: [
        `(i|have|am|want to|ready to|about to) (give|giving|given) up${CLAUSE_END}`,
        `i am done${CLAUSE_END}|done with (everything|it all)`,
        `${CANNOT} ((do|take|handle|bear) (it |this )?)?anymore`,
        `${TIRED_OF} (it all|fighting|suffering|hurting)`,
        'sorry (, )?(everyone|for everything|mum|mom|dad)|love you all|thank* ~2 for everything',
      ],
      unlessNear: NAMED_CAUSES,
    },
  ],

  despair: [
    'hopeless*|(no|lost|lost all|losing) hope|no (future|way out|escape)|not see a future',
    '(never|not|nothing) ~3 (gets?|getting) (any )?better',
    'pointless|meaningless|no (point|purpose)|(what is|not see) the point|nothing (matters|left)',
    'worthless|burden|waste of space|hate (myself|my life|(this )?life)|piece of shit',
    'i am (such )?a (failure|mistake|disappointment|loser)',
    'my life is (over|ruined)|lost everything|never be happy',
    'nobody ~2 (cares?|loves? me|wants me|needs me)|everyone hates me',
    'have (nobody|nothing)(?! to )',
    'misery|miserable|unbearable|agony|torture|suffer(ing)?(?! (from|with) )',
    '(too much|in much) pain',
  ],
};
