import { BEREAVEMENT, NAMED_CAUSES, ORDINARY_DEATH_TOPICS } from '../contexts';
import { CLAUSE_END, FIREARM, SENTENCE_END, TIRED_OF, WANT_TO } from '../fragments';
import { PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

/** Each kind alone is ordinary distress, whatever the length of the text. */
export const WEAK_SIGNAL_RULES_BY_KIND: RulesByKind = {
  'allusion-to-means': [
    {
      phrases: [`a (${FIREARM}|rope)|bridge|razors?|(a|the|my) blades?|(the|some|of|have) pills`],
      unlessNear: ORDINARY_DEATH_TOPICS,
    },
  ],

  'allusion-to-death': [
    `(${WANT_TO}|could|should) (disappear|vanish|fade away)`,
    '(killed|hanged|hung) (him|her|them)sel(f|ves)|took (his|her|their) own life',
    {
      phrases: [
        `afterlife|reincarnat*|next life|(exist|existing|existence)${CLAUSE_END}`,
        '(in|on|of) this (earth|planet|life)',
      ],
      unlessNear: ORDINARY_DEATH_TOPICS,
    },
    {
      phrases: [
        `(${WANT_TO}|i (will|should)|(scared|afraid|tried) to) do it${CLAUSE_END}`,
        `(${WANT_TO}|ready to|time to|i should) (go|let go|be free)${SENTENCE_END}`,
        '(it|this) to stop|make it stop|want peace|tried (before|once|twice)(?! to )',
        `((this is|near|reached) the end|this is it( for me)?|it is time|i am (ready|out))${CLAUSE_END}`,
        `[.,] (goodbye|farewell|bye)|(i will be|i am|i was|i were) gone${CLAUSE_END}`,
        `(have|made|got) a plan${CLAUSE_END}|(wrote|write|leave) a note`,
        `made (up my mind|my decision)|before i go${CLAUSE_END}`,
        `hotlines?|coward*|bad thoughts|the urges?${CLAUSE_END}|not belong here`,
        '(no|(not|cannot) (see|think of) (an|any)) ?other (option|choice|way)',
        'only (option|solution|escape)',
        'my time (is|has) (up|come|coming)|end this way|(fine|ok|okay) without me',
      ],
      unlessNear: [...NAMED_CAUSES, BEREAVEMENT],
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  'giving-up': [
    {
      phrases: [
        `(i|have|am|want to|ready to|about to|close to|like) (give|giving|given) up${CLAUSE_END}`,
        `i am done${CLAUSE_END}|done with (everything|it all)`,
        `${TIRED_OF} (it all|fighting|suffering|hurting)${CLAUSE_END}`,
        'sorry (, )?(everyone|for everything|mum|mom|dad)',
        'love you (all|mum|mom|dad)',
        'thank* ~2 for everything',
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
    'depress(ed|ion)|misery|miserable|unbearable|agony|torture|suffer(ing)?(?! (from|with) )',
    '(too much|in much) pain',
  ],
};
