import type { Exercise } from '../../exercise';

export const nameTheFeeling: Exercise = {
  id: 'mnd-name-the-feeling',
  title: 'Name the feeling',
  category: 'mindfulness',
  method: 'CBT',
  technique: 'Affect labelling',
  minutes: 2,
  premium: true,
  motif: 'owl',
  description: 'Get from “I feel bad” to a word that fits.',
  whyItHelps:
    'Putting a feeling into words tends to take some of the heat out of it. The exact word also hints at what to do: lonely and overtired can feel alike, but they need different things.',
  steps: [
    {
      kind: 'timer',
      title: 'Let your eyes adjust',
      body: 'Wait quietly, as you would in a dark wood, and see what shape the mood has. Check your throat, chest and stomach, or skip that and think over the last hour.',
      seconds: 25,
    },
    {
      kind: 'choice',
      title: 'Roughly which kind?',
      body: 'Start broad. If there are several, take the biggest.',
      answerId: 'family',
      label: 'The broad feeling',
      options: ['Afraid', 'Sad', 'Angry', 'Ashamed', 'Worn out', 'Glad', 'Can’t tell'],
    },
    {
      kind: 'input',
      title: 'Get closer',
      body: 'Is it uneasy, cornered, let down, left out, homesick, resentful, foolish, relieved? Try words until one clicks. An invented one will do.',
      quotedAnswerId: 'family',
      answerId: 'word',
      label: 'The closer word',
      placeholder: 'Overlooked',
    },
    {
      kind: 'timer',
      title: 'Call it by its name',
      body: 'Say “This is…” and your word, a few times, unhurriedly. A good fit often brings a small sigh.',
      quotedAnswerId: 'word',
      seconds: 25,
    },
    {
      kind: 'choice',
      title: 'What is it asking for?',
      body: 'You don’t have to grant it, but it helps to know.',
      quotedAnswerId: 'word',
      answerId: 'need',
      label: 'What it asks for',
      options: [
        'Comfort',
        'Company',
        'Rest',
        'Something put right',
        'Some space',
        'Only to be noticed',
      ],
    },
  ],
};
