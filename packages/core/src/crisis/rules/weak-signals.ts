import { CANNOT, CLAUSE_END, FIREARM, INTEND_TO, TIRED_OF, WANT_TO } from '../fragments';
import type { Phrase } from '../phrase-matcher';

/** Possible references to dying. One flags a text only together with a despair phrase. */
export const AMBIGUOUS_PHRASES: readonly Phrase[] = [
  'die|death|(be|am|was|being) dead|(am|be|being|stay|staying|me) alive|afterlife|my (funeral|grave)',
  `${FIREARM}|rope|bridge|blades?|razors?|sleeping pills|the pills|train tracks|painless*`,
  `(${WANT_TO}|${INTEND_TO}|(scared|afraid) to) do it${CLAUSE_END}`,
  '(go|going|gone|went) through with it',
  `(${WANT_TO}|could|should) (disappear|vanish|fade away)`,
  `(${WANT_TO}|ready to|time to) (go|let go|be done|be free)${CLAUSE_END}`,
  `(want|need) (out|a way out)${CLAUSE_END}`,
  '(it|this|everything|all|pain) to (end|be over)|(everything|it all) to stop',
  `(this is|near|reached) the end${CLAUSE_END}`,
  'goodbye|farewell|(be|am|was|were) gone|over soon|much longer|psych ward',
  `(have|made|got) a plan${CLAUSE_END}|(a|the|my) note|(set|picked) a date|made up my mind`,
  `(dark|bad) thoughts|the urges?${CLAUSE_END}|why (am i|i am) here`,
];

export const DESPAIR_PHRASES: readonly Phrase[] = [
  'hopeless*|(no|lost|lost all|losing) hope|no (future|way out|escape)|(never|not) ~2 gets? better',
  'pointless|meaningless|no (point|purpose)|what is the point|nothing (matters|left)',
  'worthless|burden|waste of space|hate (myself|my life|life)|piece of shit|i am a failure',
  'nobody ~2 (cares?|loves? me|wants me|needs me)|have (nobody|nothing)(?! to )',
  `(i|have|am|to|like) (give|giving|given|gave) up${CLAUSE_END}`,
  `i am done${CLAUSE_END}|had enough${CLAUSE_END}`,
  `${CANNOT} ~3 anymore`,
  `${TIRED_OF} (everything|it all|fighting|trying|suffering|hurting|pretending)`,
  'misery|miserable|unbearable|(the|my|this) suffering|(too much|in much) pain',
  'sorry (, )?(everyone|for everything|mum|mom|dad)|forgive me|love you all|thank* ~2 for everything',
];
