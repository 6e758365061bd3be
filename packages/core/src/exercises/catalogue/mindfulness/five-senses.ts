import type { Exercise } from '../../exercise';

export const fiveSenses: Exercise = {
  id: 'mnd-five-senses',
  title: 'Five senses',
  category: 'mindfulness',
  method: 'ACT',
  technique: 'Present-moment awareness',
  minutes: 3,
  premium: false,
  motif: 'moon',
  description:
    'Come out of your head and into the room, one sense at a time. Works on a bus or at a desk, and nobody can tell.',
  whyItHelps:
    'Your thoughts can be in last week or next year, but your senses only report on now. Looking closely at something ordinary is one of the quickest ways back.',
  steps: [
    {
      kind: 'text',
      title: 'Stay just as you are',
      body: 'You don’t need quiet or a special posture. If one of these senses isn’t available or comfortable for you, skip it and stay longer with another.',
    },
    {
      kind: 'timer',
      title: 'Look',
      body: 'Choose one dull object nearby. Study it as if you had to draw it later: its edges, its shadow, the place where the light lands.',
      seconds: 35,
    },
    {
      kind: 'timer',
      title: 'Listen',
      body: 'Listen for the furthest sound you can hear. When your mind wanders, come back to listening.',
      seconds: 40,
    },
    {
      kind: 'timer',
      title: 'Touch',
      body: 'Run a fingertip along your sleeve or the surface beside you. Find a spot where the texture changes.',
      seconds: 30,
    },
    {
      kind: 'timer',
      title: 'Smell and taste',
      body: 'Is there any scent in the air, or on your hands? Any trace of your last drink? Faint or nothing at all is still something noticed.',
      seconds: 30,
    },
    {
      kind: 'choice',
      title: 'Which sense brought you back to now?',
      body: 'Use that sense as your short cut when you only have a few seconds.',
      answerId: 'sense',
      label: 'The sense that brings me back',
      options: ['Sight', 'Hearing', 'Touch', 'Smell or taste', 'None today'],
    },
  ],
};
