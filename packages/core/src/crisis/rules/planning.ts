import {
  ANXIETY,
  BEREAVEMENT,
  DAILY_TASK,
  FEAR,
  ILLNESS,
  MEDIA_OR_STUDY,
  RELATIONSHIP_DOUBT,
  WORK_OR_STUDY,
} from '../contexts';
import { CLAUSE_END, INTEND_TO, THINK_ABOUT } from '../fragments';
import { PARAGRAPH_LENGTH, type RulesByKind } from '../rule';

const DO_IT = '((do|doing) it|(go|going) through with it)';
const ASSENT = '([.] (ok|okay|sure) (, )?i|good idea|sounds good)';
const CHOSEN = '(picked|chosen|chose|set|decided on|settled on)';
const BELONGINGS = '(all |most of |all of )?my (stuff|things|belongings|possessions)';

const OCCASION = '(days?|night|week|post|message|words|birthday|christmas|meal|entry)';

export const PLANNING_RULES: RulesByKind = {
  'plan-or-intent': [
    `(${CHOSEN}|have|got) (a|the|my) (date|day|plan|place|spot) ~5 (method|the means|note)`,
    'a plan and a date|a date and a plan',
    '(plan*|arrang*) (out )?my (own )?death|a plan ~6 (hospitali*|sectioned|psych ward)',
    '(day|night|date) (that )?i (will )?die',
    '(painless*|quick*|easy|easiest|best|peaceful|surest|least painful) ~2 (to die|death)',
    '(painless*|least painful|lethal) (ways?|methods?|exit|option)(?! to (?!(go|do|end|leave) ))',
    '(painless|quickest|fastest|peaceful) way to go',
    'look* like an accident',
    `know (exactly )?how i (would|will|am going to) do it${CLAUSE_END}`,
    `${DO_IT} tonight ~~8 (pills|rope|note|goodbye)|(pills|rope|note) ~~8 ${DO_IT} tonight`,
    'nobody (will|can|is going to) (find|stop|save) me (in time|this time|now)',
    {
      phrases: [
        '(ways?|how|place|method) to die|die (painlessly|peacefully|quickly|without pain)',
        'euthanasia|assisted (dying|death)|dignitas',
      ],
      unlessNear: [BEREAVEMENT, MEDIA_OR_STUDY, 'dog|cat|pet'],
    },
    {
      phrases: [
        `(${INTEND_TO}|plan* on|i am|[.]) ${DO_IT} (tonight|soon|this (time|week*)|for real|on my birthday)`,
        `(i am|i will|${THINK_ABOUT}) (go|going) through with it|(nearly|almost) went through with it`,
        'tried to do it (last|again|before|yesterday|twice)|should have done it (years|long|when)',
        `tonight (is|might be|will be|could be) ((the night|it)${CLAUSE_END}|when i do it)`,
        'tonights the night',
        'next time i will (not fail|succeed)|quick and painless',
        `(${CHOSEN}|have|got|research*|look* (up|into|for)|googl*) (a |the |my )?methods?(?! (to|of|for|that|which|like|where) )`,
        `(i|have) ${CHOSEN} (a|the|my) (date|day)(?! (for|of|to|with|off) )`,
        `(know|planned|(worked|figured) out|decided|${THINK_ABOUT}) ~1 (how|when|where) ~2 i ~3 do it`,
      ],
      unlessNear: [WORK_OR_STUDY, DAILY_TASK, RELATIONSHIP_DOUBT, ANXIETY, ASSENT],
      contextLength: PARAGRAPH_LENGTH,
    },
  ],

  'preparatory-behaviour': [
    'goodbye (, )?(cruel )?(world|forever|life)|my final goodbyes?',
    '(last|final) ~1 (days?|night|hours?|weeks?|birthday|year) (alive|on (this )?(earth|planet))',
    '(by the time|if|when) (you|anyone|someone) ~1 (read|reads|reading|sees?|finds?) this ~4 (gone|dead|too late|not matter)',
    'see you ~1 (on the other side|in (the next|another) life)',
    '(please|[.]) tell (my [a-z]{1,9}|them|everyone) (that )?i loved? (them|her|him)',
    `sorry i could not (stay|hold on)${CLAUSE_END}`,
    '(goodbye|farewell) (notes?|letters?) (to|for) my (family|parents|kids|mum|mom|dad|wife|husband)',
    `((wrote|written|writing) my note|tonight (is|will be) my last( night)?)${CLAUSE_END}`,
    {
      phrases: [
        '(goodbye|farewell|final) (notes?|letters?|messages?|texts|videos?|post|goodbyes?)',
        `(wrote|written|writing|write|finished|drafted) (my|the) (note|letters|will)${CLAUSE_END}`,
        '(wrote|written|writing|left) ~2 (notes?|letters) (to|for) (everyone|each|my (family|parents|kids|loved))',
        '(wrote|written) letters (to|for) my',
        '(note|letters) (is |are )?(all |already |nearly |almost )?(written|ready|done)',
        '(said|say|saying) my last goodbyes?|i am saying goodbye(?! to )|nice knowing you',
        'goodbye (, )?(everyone|all|guys|reddit)',
        `(this is|[.]) (my )?(goodbye|farewell)${CLAUSE_END}`,
        `(want|here|came|time) to say goodbye${CLAUSE_END}`,
        `(is|be|are) my (last|final)( ${OCCASION})?${CLAUSE_END}`,
        `(giv*|gave) (away ${BELONGINGS}|${BELONGINGS} away)`,
        'my affairs (are )?in order',
        'last (message|thing|post|entry|words) (i|ill) ~1 (send|write|post|say)',
      ],
      unlessNear: [WORK_OR_STUDY, DAILY_TASK, BEREAVEMENT, '(wrote|to) my ex|last session'],
    },
    {
      phrases: [
        `(find*|found|discover*) (my (dead )?body${CLAUSE_END}|me dead)`,
        `(who (would|will)|whoever|the one (to|who|that)) finds? ((me|you)${CLAUSE_END}|my body)`,
        '(after|when|once) i am (gone(?! (for|next|on|at|all) )|dead|no longer here)',
      ],
      unlessNear: [FEAR, ILLNESS, DAILY_TASK],
    },
  ],
};
