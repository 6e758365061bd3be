import type { Exercise } from '../../exercise';

export const findYourNorth: Exercise = {
  id: 'mot-find-your-north',
  title: 'Find your north',
  category: 'motivation',
  method: 'ACT',
  technique: 'Values clarification',
  minutes: 3,
  premium: false,
  motif: 'compass',
  description:
    'Use one good memory to work out what you care about, and find a way to act on it before the day is over.',
  whyItHelps:
    '“I ought to” is tiring fuel. A value is a way of behaving that you’d choose even if nobody was watching, and unlike a goal, you can live by it today with very little energy.',
  steps: [
    {
      kind: 'timer',
      title: 'A time you felt like yourself',
      body: 'Look for a moment when you liked how you were being. It can be tiny: fixing a bike, making someone laugh, sticking up for a colleague. Long ago is fine.',
      seconds: 40,
    },
    {
      kind: 'input',
      title: 'What were you doing?',
      body: 'Describe your own part in it, rather than how it turned out.',
      answerId: 'memory',
      label: 'A time I felt like myself',
      placeholder: 'Teaching my nephew to make pancakes',
    },
    {
      kind: 'choice',
      title: 'What quality were you bringing?',
      body: 'Several may fit. Go for the one you’d still want if you never got any credit for it.',
      quotedAnswerId: 'memory',
      answerId: 'value',
      label: 'What I value',
      options: [
        'Kindness',
        'Curiosity',
        'Courage',
        'Playfulness',
        'Creativity',
        'Fairness',
        'Reliability',
        'Closeness',
      ],
    },
    {
      kind: 'choice',
      title: 'Where do you miss it?',
      body: 'Which part of your life would feel more like yours with a bit of that quality in it?',
      quotedAnswerId: 'value',
      answerId: 'area',
      label: 'Where I want more of it',
      options: [
        'Work or study',
        'Family or partner',
        'Friendships',
        'My free time',
        'How I treat myself',
      ],
    },
    {
      kind: 'input',
      title: 'Point one action that way',
      body: 'If someone filmed you living by this for two minutes today, what would they see?',
      quotedAnswerId: 'value',
      answerId: 'action',
      label: 'How I’ll act on it',
      placeholder: 'Me sending Jo a ridiculous voice note',
    },
    {
      kind: 'text',
      title: 'Check it against the real thing',
      body: 'After you’ve done it, see whether you felt a little more like yourself. If it felt like homework, you may have picked what you think you ought to value. Come back and try a different word.',
    },
  ],
};
