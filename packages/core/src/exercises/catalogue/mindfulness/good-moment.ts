import type { Exercise } from '../../exercise';

export const goodMoment: Exercise = {
  id: 'mnd-good-moment',
  title: 'Keep a good moment',
  category: 'mindfulness',
  method: 'CBT',
  technique: 'Savouring',
  minutes: 3,
  premium: true,
  motif: 'fireflies',
  description:
    'Catch one small pleasant thing from the past day and stay with it for longer than it lasted.',
  whyItHelps:
    'Unpleasant moments get replayed for hours, while pleasant ones are over in seconds. Going back to one doesn’t cancel what’s hard. It gives the rest of your day a fair hearing.',
  steps: [
    {
      kind: 'timer',
      title: 'Look for a flicker',
      body: 'Look back over the past day for a few seconds that were all right. Hot water, a dog in a coat, a seat on the train. On a bad day, “less awful” qualifies.',
      seconds: 30,
    },
    {
      kind: 'input',
      title: 'Write it down',
      body: 'Where were you, and what happened?',
      answerId: 'moment',
      label: 'The moment',
      placeholder: 'Sun on my back at the bus stop',
    },
    {
      kind: 'timer',
      title: 'Go back in',
      body: 'Replay it at half speed. What could you hear? What was the light doing? Find the very best second, and pause there.',
      quotedAnswerId: 'moment',
      seconds: 45,
    },
    {
      kind: 'choice',
      title: 'Is any of it here now?',
      body: 'Sometimes the body joins in with a memory, and sometimes it doesn’t.',
      answerId: 'echo',
      label: 'What I felt, remembering',
      options: [
        'A bit of a smile',
        'Warmth',
        'Looser shoulders',
        'Sweet and sad together',
        'Not this time',
      ],
    },
    {
      kind: 'text',
      title: 'Catch the next one live',
      body: 'There will probably be another tomorrow, just as brief. If you spot it while it’s happening, stay for one extra breath.',
    },
  ],
};
