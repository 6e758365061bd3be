import type { Exercise } from '../../exercise';

export const slowSteps: Exercise = {
  id: 'mnd-slow-steps',
  title: 'Walk like a heron',
  category: 'mindfulness',
  method: 'ACT',
  technique: 'Mindful walking',
  minutes: 3,
  premium: true,
  motif: 'heron',
  description:
    'Mindfulness for when you’re too restless to sit. All you need is a few metres of clear floor.',
  whyItHelps:
    'Movement gives your attention something bigger to hold than the breath. It also lets you practise being where you are during something you normally do only to get somewhere else.',
  steps: [
    {
      kind: 'text',
      title: 'Find a short path',
      body: 'A hallway is ideal. Read each page standing still, then look up to walk. If you’re unsteady or walking isn’t for you, stop and sit, and slowly lift and place each hand instead.',
    },
    {
      kind: 'timer',
      title: 'Stand still first',
      body: 'Feel the tiny corrections your ankles make to keep you upright. Lean a little to the left, then the right.',
      seconds: 25,
    },
    {
      kind: 'timer',
      title: 'Lift, carry, place',
      body: 'Walk at half your usual speed, near a wall if you like. Follow one foot as it peels off the floor, swings through and lands.',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Take the corner',
      body: 'At each end, halt completely before you turn. See if you can catch the wish to move just before you do.',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'Back up to speed',
      body: 'Return to your normal pace, keeping some attention in your soles.',
      seconds: 35,
    },
    {
      kind: 'choice',
      title: 'Choose a stretch to keep',
      body: 'Which few steps of your day could you take like this, at a speed nobody would notice?',
      answerId: 'route',
      label: 'My everyday stretch',
      options: ['Bed to bathroom', 'The stairs', 'Out to the street', 'Desk to kitchen'],
    },
  ],
};
