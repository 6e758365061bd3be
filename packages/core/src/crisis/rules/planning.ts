import {
  CLAUSE_END,
  COURAGE,
  FIREARM,
  HEIGHT,
  INTEND_TO,
  MEDICINE,
  SENTENCE_END,
  THINK_ABOUT,
  VEHICLE,
  WANT_TO,
} from '../fragments';
import type { PhrasesByKind } from '../phrase-matcher';

const DO_IT = '((do|doing) it|(go|going) through with it)';
const ACQUIRE = '(buy*|bought|order*|get|getting|got|found|have|had|own|holding|grab*|load*)';
const JUMP = '(jump*|leap*|(throw*|threw|fling*|hurl*) myself)';

export const PLANNING_PHRASES: PhrasesByKind = {
  'plan-or-intent': [
    `(${INTEND_TO}|i am) ${DO_IT} (tonight|soon|this time|for real|on my birthday)`,
    `(i am (going|ready|about) to|decided to|i might|close to) ${DO_IT}( today| tomorrow| now)?${SENTENCE_END}`,
    `${COURAGE} ~3 to ${DO_IT}(${CLAUSE_END}| myself)`,
    `(tonight is|tonights) (the night|it)${CLAUSE_END}`,
    '(picked|chosen|chose|set|have|got|decided on) (a|the|my) (date|day|plan|place|spot) ~5 (method|means|note)',
    '(picked|chosen|chose|have|got|decided on|research*|look* (up|into|for)|googl*) (a |the |my )?methods?' +
      CLAUSE_END,
    `(know|planned|(worked|figured) out|decided|${THINK_ABOUT}) ~1 (how|when|where) ~2 i ~3 do it${CLAUSE_END}`,
    '(plan*|arrang*) (out )?my (own )?(death|funeral)',
    '(day|night) (that )?i die',
    '(painless*|quick*|easy|easiest|best|peaceful|surest|least painful) ~2 (to die|death)',
    '(painless*|least painful|lethal|foolproof) (ways?|methods?|exit|option)',
    '(ways?|how|place|method) to die|die (painlessly|peacefully|quickly|without pain)',
    'euthanasia|assisted (dying|death)|dignitas',
  ],

  'means-reference': [
    'noose*|ligature|exit bag|sodium nitrite|nembutal|cyanide',
    'overdos*|oding|(to|an|i|and|of) (od|oded)',
    '(lethal|fatal|deadly) (dos*|amount)',
    `how (many|much) ~8 (to die|to kill|kill (me|you|someone|a person)|lethal|fatal|not wake)`,
    `enough ~4 (to die|to kill me|to do the job|to not wake|to stop my heart)`,
    `(stockpil*|hoard*|stash*|saving|saved|collecting|counted|counting|lined up) ~3 ${MEDICINE}`,
    `(staring at|sitting (here )?with|holding) ~4 (${MEDICINE}|${FIREARM}|rope|blade|razor)`,
    `(${MEDICINE}|${FIREARM}|rope|blade|razor|knife) ~3 (in my (hand|lap)|in front of me|ready|lined up|laid out)`,
    `${ACQUIRE} (a|the|my|some) (rope|${FIREARM})`,
    `(${FIREARM}|bullet|barrel) ~2 (to|in|into|through|against|at) my (head|mouth|brain|skull|temple)`,
    '(rope|belt|cord|knife|blade) ~2 (around|round|to|against|on) my (neck|throat|wrists?)',
    `pull* the trigger${CLAUSE_END}|eat a bullet`,
    `(${JUMP}|step*|driv*|drove) ~2 (off|from|out|of) ~4 ${HEIGHT}`,
    `(${JUMP}|step*|walk*|run|running|lie|lay*) ~1 (in front of|infront of|under) ~2 ${VEHICLE}`,
    `(${JUMP}|step*|walk*|run|running|swerv*|driv*|steer*) ~2 into (oncoming|traffic)`,
    `(${WANT_TO}|${THINK_ABOUT}) (crash*|driv*|swerv*|wrap*) ~2 (into|around) (a|the) (tree|wall|river|lake|barrier|pole)`,
    `(${WANT_TO}|${THINK_ABOUT}) crash* (my|the) car`,
    `(${WANT_TO}|${THINK_ABOUT}|${INTEND_TO}|${COURAGE} to) (jump|jumping|hang|hanging)( off)?${CLAUSE_END}`,
    `${HEIGHT} ~6 ((high|tall) enough|(and|to) jump)`,
    '(standing|stood|sitting|sat|am) (on|at) (the|a) (edge of (the|a) (bridge|roof|platform)|bridge|ledge)',
    '(lie|lying|lay*|stand*|sit*) (down )?on the ~1 tracks',
    '(drink*|drank|swallow*) ~2 (bleach|antifreeze|poison)',
    'bleed* (out|to death)',
  ],

  'preparatory-behaviour': [
    '(goodbye|farewell|final) (notes?|letters?|messages?|videos?|post|goodbyes?)',
    `(wrote|written|writing|write|finished|drafted) (my|the) (note|letters)${CLAUSE_END}`,
    '(wrote|written|writing|left) ~2 (notes?|letters) (to|for) (everyone|each|my (family|parents|kids|loved))',
    '(note|letters) (is|are) ~1 (written|ready|done)',
    '(said|say|saying) my (last )?goodbyes?',
    'goodbye (, )?(cruel )?(world|everyone|all|forever|guys|life)',
    `(this is|[.]) (my )?(goodbye|farewell)${CLAUSE_END}`,
    `(want*|here|came|time) to say goodbye${CLAUSE_END}`,
    'my (last|final) ~1 (days?|night|hours?|weeks?|birthday|year) (alive|on (this )?(earth|planet))',
    `(is|be|are) my (last|final)( (days?|night|post|message|words|birthday|christmas|meal|entry))?${CLAUSE_END}`,
    '(giv*|gave) away (all |most of |all of )?my (stuff|things|belongings|possessions)',
    '(giv*|gave) (all |most of |all of )?my (stuff|things|belongings|possessions) away',
    'my affairs (are )?in order',
    '(by the time|if|when) (you|anyone|someone) ~1 (read|reads|reading|finds?) this ~4 (gone|dead|sorry)',
    '(find*|found|discover*) my (dead )?(body|corpse)|find* me dead',
    '(after|when|once) i am (gone|dead)',
    '(made|at) peace with (dying|death)',
    'see you ~1 (on the other side|in (the next|another) life)',
  ],
};
