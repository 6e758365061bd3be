import { joinAlternatives } from './phrase';

// Grammar

/** Punctuation, or a word that starts a new clause in unpunctuated text. */
const CLAUSE_BOUNDARY = '([.,]|i|and|but|because|or|if|when|though|lol|lmao|please|thanks)';

/** Matches, without consuming anything, where a verb has no further object. */
export const CLAUSE_END = `(?= ${joinAlternatives(
  CLAUSE_BOUNDARY,
  'anymore|already|now|right now|soon|tonight|today|forever|for good|at all|anyways?|either',
  'at this point|(it|there|this|life|everything|what) is|nobody|nothing|everyone|(most|these) days|lately',
  'bad|badly|every (day|night)|everyday|all the time|my (life is|family|parents|friends)',
)} )`;

export const SENTENCE_END = '(?= [.] )';

/** Any one token but a negation. It stands before a verb, in place of a lookbehind. */
export const NOT_NEGATED = '(?!(not|never) )[^ ]{1,30}';

export const WANT_TO = joinAlternatives(
  '(want*|wish*|need|long|longing|yearn*|hope|hoping|pray*|beg|begging) to',
  '(would (like|love|prefer|(give|do) anything)|want is|desire|urges?|tempted|cannot wait) to',
  '(would )?rather',
);

export const INTEND_TO = joinAlternatives(
  '(going|about|ready|plan*|decid*|intend*|prepar*|time|determined|choose|chosen) to',
  'i will|i (should|might|may)|(might|may) as well',
);

export const THINK_ABOUT = joinAlternatives(
  '(think*|thoughts?|fantasi*|daydream*|idea|obsess*) ~3 (about|of)',
  'contemplat*|consider*|imagin*|pictur*|plan* on|feel* like|close to|verge of',
);

export const DO_NOT_WANT_TO = joinAlternatives(
  '(not|no longer|never) (want*|wish|deserve|care) to',
  'no (desire|wish|will) to',
);

export const WISH = '(wish*|hope|hoped|hopes|hoping|pray*|beg|begging|if only)';

export const CANNOT = '(cannot|can no longer|unable to|not (think|know if|know how|sure) i can)';

export const TIRED_OF = '(tired|sick|exhausted|done|fed up|had enough|finished) (of|with)';

export const COURAGE = '(courage|guts|balls|nerve|strength|brave|coward*|pussy|chicken*)';

// Subjects

export const LIVE = joinAlternatives(
  'live|exist|be (kept )?alive|stay alive|be on this (earth|planet)',
  '(keep|keep on|go on|carry on|continue) (living|existing)|continue to (live|exist)',
);

export const LIVING = '(living|existing|being alive|staying alive|life|existence)';

/** "To die" and the word before it, except for the "going to die" and "about to die" of panic. */
export const TO_DIE = '(?!going |about )[a-z]{1,12} to die';

export const GO_ON =
  '(go on|carry on|keep (on |myself )?going|continue on|keep fighting|hold on|hang on)';

export const THIS_WORLD = '((this ~1|the(?! world of )) (world|earth|planet)|this life|earth)';

export const MEDICINE = joinAlternatives(
  'pills|tablets|meds|medications?|medicine|painkillers|pain killers|antidepressants|sleepers',
  'paracetamol|tylenol|acetaminophen|ibuprofen|advil|aspirin|benadryl|insulin|prescriptions?',
  'xanax|benzos|valium|diazepam|klonopin|ambien|zopiclone|codeine|tramadol|oxy*|opiates|opioids',
  'fentanyl|morphine|sertraline|zoloft|prozac|lexapro|seroquel|quetiapine|lithium|propranolol',
);

export const FIREARM = '(guns?|shotgun|handgun|pistol|rifle|revolver|firearms?)';

export const VEHICLE = '(car|bus|truck|lorry|train|semi|tube|subway|traffic)';

export const OTHER_PERSON = joinAlternatives(
  'he|she|they|someone|partner|husband|wife|boyfriend|girlfriend|bf|gf|ex|fiancee?',
  '(step|grand)?(mum|mom|mother|dad|father|parents?|brother|sister|son|daughter)|grandma|grandpa',
  'uncle|aunt|cousin|niece|nephew|teen*|friend|(room|flat|house|class)?mate',
  'neighbou?r|colleague|coworker',
);
