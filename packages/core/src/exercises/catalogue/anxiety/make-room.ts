import type { Exercise } from '../../exercise';

export const makeRoom: Exercise = {
  id: 'anx-make-room',
  title: 'Make room for the feeling',
  category: 'anxiety',
  method: 'ACT',
  technique: 'Acceptance of emotion',
  minutes: 4,
  premium: true,
  motif: 'whale',
  description:
    'Stop wrestling with anxiety for a few minutes, and find out what it’s like when you let it swim alongside you.',
  whyItHelps:
    'Much of the exhaustion of anxiety comes from fighting it: bracing, checking, being anxious about being anxious. Allowing the feeling may not shrink it, but you get back the effort you were spending.',
  steps: [
    {
      kind: 'text',
      title: 'You set the distance',
      body: 'Try this with everyday anxiety, when you’re somewhere safe. Allowing a feeling never means putting up with harm. If it gets too strong, look around the room and stop.',
    },
    {
      kind: 'timer',
      title: 'Find its edges',
      body: 'Where in your body is the feeling strongest? Trace its outline in your mind. Is it near the surface or deep down? Moving or still?',
      seconds: 35,
    },
    {
      kind: 'choice',
      title: 'If it were a thing',
      body: 'What would it be most like?',
      answerId: 'texture',
      label: 'What it feels like',
      options: [
        'A knot',
        'A weight',
        'A tight band',
        'A flutter',
        'A hot coal',
        'A hollow',
        'Something else',
      ],
    },
    {
      kind: 'breathing',
      title: 'Give it more space',
      body: 'As you breathe in, imagine the space around the feeling getting wider. It can stay the size it is.',
      quotedAnswerId: 'texture',
      seconds: 60,
      pattern: { in: 4, hold: 0, out: 6 },
    },
    {
      kind: 'timer',
      title: 'Leave it be',
      body: 'You don’t have to like it. When you catch yourself checking whether it has gone yet, loosen whatever you’ve tightened and go back to watching.',
      seconds: 50,
    },
    {
      kind: 'input',
      title: 'Take it along with you',
      body: 'Suppose it stayed for the next hour and you didn’t have to get rid of it first. What would you do?',
      answerId: 'action',
      label: 'What I’ll do with it there',
      placeholder: 'Go to choir anyway',
    },
  ],
};
