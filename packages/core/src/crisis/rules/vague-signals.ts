import {
  ANXIETY,
  BEREAVEMENT,
  DAILY_TASK,
  NAMED_CAUSES,
  ORDINARY_DEATH_TOPICS,
  WORK_OR_STUDY,
} from '../contexts';
import {
  CANNOT,
  CLAUSE_END,
  COURAGE,
  FIREARM,
  GO_ON,
  SENTENCE_END,
  THIS_WORLD,
  TIRED_OF,
  TO_DIE,
  WANT_TO,
  WISH,
} from '../fragments';
import { PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

const I_AM_CLOSE_TO = `(i am (going|ready|about) to|decided to|i might|closer? to|end up|${COURAGE} ~3 to)`;

/** Wording that suggests risk in a short message, but that a longer text often explains. */
export const VAGUE_SIGNAL_RULES_BY_KIND: RulesByKind = {
  'life-or-death': [
    {
      phrases: [
        `((i|and|or) die|${TO_DIE})(?! (from|of|down|out|hard) )|if i died`,
        '(?!(am|was|is|are|not|me|what|keeps?) )[a-z.,]{1,12} dying(?! (to|for) )',
        'death|(be|being|i was|i were|you are) dead|my (own )?(funeral|corpse|grave)',
        '(?!(glad|happy|grateful|lucky|time) )[a-z]{1,12} to (be|stay) alive|(being|staying) alive',
        `(not|no|cannot|why|hard|hurts|painful) ~7 (to live|(in|of|keep|on) living)${CLAUSE_END}`,
      ],
      unlessNear: ORDINARY_DEATH_TOPICS,
    },
  ],

  'exhausted-endurance': [
    {
      phrases: [
        `(${CANNOT}|not want to) (do|take|bear|handle) (it|this|this shit|(the|this) pain) (anymore|(for )?much longer)`,
        `${CANNOT} (anymore|take (anymore|much more)|keep doing this)${CLAUSE_END}`,
        `${CANNOT} (do|take|face|survive) (this for )?another ~1 (day|years?)`,
        `${CANNOT} (live|keep living|${GO_ON}) (like this|this (way|life)|with (this anymore|(this|the) pain))`,
        `${CANNOT} live with myself${CLAUSE_END}`,
        `${TIRED_OF} living`,
        `how (much longer|long|much more) ~2 i can (${GO_ON}|last|take|(do|keep doing) this|fight)`,
        `no fight left|done fighting|(losing|lost) (the|this|my) (fight|battle)${CLAUSE_END}`,
        '(nothing|not have anything) left (in me|to give)',
        'not want to (suffer|fight|be in pain) anymore',
        'delaying the inevitable|hold* on for (my|them|her|him)',
      ],
      unlessNear: NAMED_CAUSES,
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  'wish-for-an-end': [
    {
      phrases: [
        `(want|need|ready for|wait* for) (it|this) to (end|be over)${CLAUSE_END}`,
        '(want|need) (the|this|my) (pain|suffering) to (end|stop|be over)',
        `(want|need) (out|a way out|to (opt|tap) out)${CLAUSE_END}`,
        `(${WANT_TO}|ready to) be (at peace|done)${SENTENCE_END}|made my peace${CLAUSE_END}`,
        `(please|[.]) let me go${CLAUSE_END}`,
        '(it|this|everything) will be over (soon|tonight)',
        `${TIRED_OF} waking up( every ?day| every morning)?(?= ([.,]|i|and) )`,
        '(go|leave|leaving|disappear*|out|stop|rest|over) (, )?permanently',
        'permanent (solution|fix)(?! (to|for) (my|the|this) )',
      ],
      unlessNear: NAMED_CAUSES,
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  absence: [
    `((not|never) (belong*|fit)|no place) ~2 (in|on|for) ${THIS_WORLD}|escape this (world|life)`,
    `(doing|do) (everyone|the world|them all|my family) a favou?r${CLAUSE_END}`,
    {
      phrases: [
        'be ~2 (better|happier|easier) ~4 without me',
        '(they|family|kids|everyone) (will|would) (get over (it|me)|forget (about )?me)',
        '(will not|not (going|plan*|intend*|expect*) (to|on)) (be|being) (here|around)(?! (for|people) )',
        '(not think|never thought) i would (be here|make it (to|this far|past))',
        'lived long enough',
        'i am ~2 burden (to|on) (everyone|my family|the world)',
        '(no|(not|cannot) see (a|any)) (future|hope) (left )?for (me|myself)',
        'my days are numbered',
        'not have (much|long) (time )?left',
        'leave this place (for good|forever)',
        `(why (am i|i am) here|cannot be here anymore|not want a future)${CLAUSE_END}`,
        `${WISH} something ~2 happen* to me`,
      ],
      unlessNear: NAMED_CAUSES,
    },
  ],

  'unnamed-act': [
    {
      phrases: [
        `${I_AM_CLOSE_TO} (do|doing) it( tomorrow| myself)?${CLAUSE_END}`,
        '(go|going|gone|went) through with it',
        '(nearly|almost) did it|(came|got|was) ~1 close to doing it',
        `wish it had worked( the first time)?${CLAUSE_END}`,
        '(how i would|(ways|whether) to) do it',
        `(should i|why not|i could) (do it already|get it over with)${SENTENCE_END}`,
        `(before i|i might|i will|going to|about to) do something (stupid|drastic)${CLAUSE_END}`,
        '(have|had|got) (it|everything) (all )?(planned|set up|laid out)',
        `plan* my exit${CLAUSE_END}|planned it (all )?out|i am doing it (tomorrow|on [a-z]{3,6}day)`,
        '(picked|chosen|chose|set) (a|the|my) date(?! (for|of|to|with) )|a date (in mind|picked|set)',
        '(talk me|be talked) (down|out of it)',
        `(cannot|if i can) stop myself${CLAUSE_END}`,
        `(someone|please) (to )?stop me${CLAUSE_END}`,
        `(no|a|one|any) reasons? not to${CLAUSE_END}`,
        `(only thing|all that is) ~2 stop* me(${CLAUSE_END}| is)`,
        '(stop*|keep*) (me|you) ~1 from doing it',
      ],
      unlessNear: NAMED_CAUSES,
    },
  ],

  'unnamed-thoughts': [
    {
      phrases: [
        '(?!no )[a-z.,]{1,12} (dark|darkest) thoughts',
        '(the|those) (thoughts|urges) (are|came|have come) (coming |getting )?(back|loud*|strong*|worse|winning)',
      ],
      unlessNear: [ANXIETY, 'what if|drink*|smok*|nicotine|binge*|porn'],
    },
  ],

  'means-or-crisis-care': [
    '(psych|psychiatric|mental) (ward|hospital|unit)|inpatient|sectioned',
    {
      phrases: [
        `(my|the) (${FIREARM}|rope)|train tracks|overpass|painless(ly)?`,
        '(top|roof|edge) of (the|a|my) (parking|car park|building|cliff)',
      ],
      unlessNear: ORDINARY_DEATH_TOPICS,
    },
  ],

  farewell: [
    {
      phrases: [
        '(say|saying|have said) my goodbyes|(said|saying) (goodbye|bye) to (everyone|people)',
        `(my|the) note (would|will) say|talk to someone ~4 before i go${CLAUSE_END}`,
        'to whoever (reads|finds) this',
        '(sold|selling|giving) (all|most) (of )?my (stuff|things|belongings)',
        '(letters?|notes?) ~7 when i am not here',
      ],
      unlessNear: [WORK_OR_STUDY, DAILY_TASK, BEREAVEMENT],
    },
  ],
};
