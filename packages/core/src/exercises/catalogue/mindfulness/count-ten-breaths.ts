import type { Exercise } from '../../exercise';

export const countTenBreaths: Exercise = {
  id: 'mnd-count-ten-breaths',
  title: 'Count ten breaths',
  category: 'mindfulness',
  method: 'ACT',
  technique: 'Breath counting',
  minutes: 2,
  premium: true,
  motif: 'feather',
  description:
    'Try to get from one to ten without drifting off. You probably won’t, and that’s how it works.',
  whyItHelps:
    'The numbers show you the moment your mind has left. Noticing that, and returning without a fuss, is the same move that gets you out of a spiral of worry.',
  steps: [
    {
      kind: 'text',
      title: 'The whole method',
      body: 'Count each breath out, up to ten. When you lose your place, go back to one. If the breath is an uneasy place for you, count sounds instead, or stop.',
    },
    {
      kind: 'timer',
      title: 'One…',
      body: 'Breathe however you were already breathing. Count each breath out, lightly.',
      seconds: 40,
    },
    {
      kind: 'text',
      title: 'How did you take it?',
      body: 'If you drifted, listen to the tone you used on yourself. Try the one you’d use to call back a puppy.',
    },
    {
      kind: 'timer',
      title: 'From one again',
      body: 'This time, notice the small gap before each breath comes in.',
      seconds: 40,
    },
    {
      kind: 'choice',
      title: 'Where did your mind go?',
      body: 'Each trip you noticed was one repetition of the skill.',
      answerId: 'wandering',
      label: 'Where my mind went',
      options: [
        'Ahead, to plans',
        'Back over something',
        'Judging how I was doing',
        'Off to sleep',
        'It mostly stayed',
      ],
    },
  ],
};
