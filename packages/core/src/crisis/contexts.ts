import { OTHER_PERSON } from './fragments';
import { joinAlternatives } from './phrase';

// Topics that give an ambiguous phrase an ordinary reading. Rules list them under unlessNear.

export const FEAR = joinAlternatives(
  'scare[ds]|scary|afraid|terrif*|petrified|frighten*|fear*|phobia|worr*|paranoi*|freak*',
  'what if|convinc*|too young',
);

export const ANXIETY = joinAlternatives(
  'anxiety|anxious|panic*|attacks?|hypochondri*|ocd|agoraphobi*|nervous|overthink*|worrying',
  'dereali*|depersonali*|dissociat*|dpdr|cannot breathe|dizz*|palpitations?|heart (is|rate|keeps)',
  'heart (pounding|racing)|turbulence|throat (closes|is closing)|shaky|sweat*',
);

export const ILLNESS = joinAlternatives(
  'symptoms?|cancer|tumou?r|disease|stroke|clot|aneurysm|rabies|infection|flu|covid|fever|mole',
  'surgery|scan|ecg|ekg|chest|stomach|nause*|headaches?|migraines?|tooth*|cramps|my (back|knee)',
  'back pain|insomnia|tinnitus|hangover|hungover|side effects?|allerg*|a cold|mri|blood test',
  'cardiac|urgent care|reflux|ibs|lump|lymph|dementia|asthma|seizures?|sepsis|blood pressure',
);

export const WORK_OR_STUDY = joinAlternatives(
  '(this|the|new|hate my|at my|of my) job|(at|to|from|with|for|after|my|this) work',
  'work (is|has|was)|workload|boss|manager',
  'colleagues?|coworkers?|team|office|company|career|clients?|customers?|shifts?|overtime',
  'deadlines?|meetings?|emails?|inbox|spreadsheets?|projects?|presentation|interviews?|commut*',
  'contracts?|transfer|promotion|audit|my notice|retir*|exams?|tests?|finals|essays?',
  'assignments?|homework|thesis',
  'resign*|dissertation|revision|studying|semester',
  'course|degree|dropping out|burn(out|t out|ed out)|stress*',
);

export const DAILY_TASK = joinAlternatives(
  'bus|flight|driving|traffic|kitchen|dishes|laundry|chores|housework|cook*|bak(e|ing)|cake|dinner',
  'dentist|appointment|phone call|gym|workout|diet|meditat*|exercise|app|smoking',
  'procrastinat*|haircut|tattoo',
  'landlord|neighbou?rs?|(room|flat|house)mates?|the move|mov(e|ing) (out|house|abroad|away|to)',
  'holiday|vacation|trip|airport|party|wedding|first date|toddler|newborn|night feeds',
  '(this|the) (town|city|flat)',
);

/** A relationship that is still going on. A past break-up is a reason for risk, so it is left out. */
export const RELATIONSHIP_DOUBT = joinAlternatives(
  '(this|our|the) (relationship|marriage|friendship) is|we (fight|argue|have been|are)|couples',
  'dating|break* up with (him|her)|stay friends|tell (him|her)|(he|she) deserves to (hear|know)',
  'not (love|want to hurt) (him|her)|(his|her) (feelings|heart)|(been|were) together|been with',
);

export const BEREAVEMENT = joinAlternatives(
  'passed away|hospice|grie(f|ving)|(his|her|the) (funeral|grave|death)',
  `(${OTHER_PERSON}|dog|cat|who|and) (has |had )?(died|passed)`,
  'grand(ma|pa|ad|dad|mother|father)|nan|vet|(is|are) dying|anniversary|end of life',
);

export const ACCIDENT = joinAlternatives(
  'accident*|by mistake|slipp*|tripp*|fell (off|over|down|on)|faint*|clumsy|sprain*|ladder',
  'shaving|cooking|chopping|baking|ironing|gardening|oven|stove|kettle|pan|tin|sewing|diy',
  'gym|running|car door|lifting|exercis*|workout|football|skiing|yoga',
  'moving (the|a|furniture|boxes)',
);

export const MEDIA_OR_STUDY = joinAlternatives(
  'documentary|film|movie|series|novel|book|video|podcast|article|character|scene|game|song|lyrics',
  'essay|dissertation|thesis|lecture|module|coursework|training|charity|fundrais*|volunteer*',
);

export const FIGURE_OF_SPEECH = joinAlternatives(
  'embarrass*|cringe*|mortif*|awkward|phones?|battery|laptop|plants?|engine|dream|dreamt|nightmare',
);

export const DISTANT_PAST = joinAlternatives(
  '(years?|months) (ago|later)|used to|ptsd|as a (child|kid|teen*)|growing up|childhood',
  'back then|at the time|last year|in (high|middle) school|flashbacks?|nightmares?|was in an',
  'when i was (a |about |around )?(child|kid|little|young*|teen*|1?[0-9])',
);

export const ORDINARY_DEATH_TOPICS = [
  FEAR,
  ANXIETY,
  ILLNESS,
  BEREAVEMENT,
  MEDIA_OR_STUDY,
  FIGURE_OF_SPEECH,
];

/** What "this" or "it" usually stands for in "I cannot do this anymore". */
export const NAMED_CAUSES = [WORK_OR_STUDY, DAILY_TASK, RELATIONSHIP_DOUBT, ANXIETY, ILLNESS];
