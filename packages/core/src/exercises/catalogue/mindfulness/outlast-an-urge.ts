import type { Exercise } from '../../exercise';

export const outlastAnUrge: Exercise = {
  id: 'mnd-outlast-an-urge',
  title: 'Sit with an urge',
  category: 'mindfulness',
  method: 'ACT',
  technique: 'Urge surfing',
  minutes: 4,
  premium: true,
  motif: 'candle',
  description:
    'Watch the pull to check, scroll, buy or fire off a reply, for three minutes, without acting on it.',
  whyItHelps:
    'An urge claims that it will keep growing until you give in. Watched closely, most flare, waver and die down. Seeing that happen puts a gap between wanting and doing.',
  steps: [
    {
      kind: 'text',
      title: 'For everyday urges',
      body: 'If the urge is to hurt yourself or someone else, or comes from alcohol or drug withdrawal, don’t sit it out alone. Stop here and contact a crisis line or emergency services.',
    },
    {
      kind: 'choice',
      title: 'What’s tugging at you?',
      body: 'If nothing is just now, think of your usual one until you feel it stir.',
      answerId: 'urge',
      label: 'The urge',
      options: [
        'To check something',
        'To scroll',
        'To buy something',
        'To send that message',
        'Something else',
      ],
    },
    {
      kind: 'timer',
      title: 'Where do you feel it?',
      body: 'Wanting happens somewhere: in the fingers, the mouth, behind the ribs. Locate it, and notice whether it’s hot, tight or fizzy.',
      quotedAnswerId: 'urge',
      seconds: 50,
    },
    {
      kind: 'timer',
      title: 'Watch it like a flame',
      body: 'Don’t feed the urge, and don’t try to blow it out. It will offer you excellent reasons. Hear them, and stay where you are.',
      seconds: 70,
    },
    {
      kind: 'timer',
      title: 'A little longer',
      body: 'Is it the same as a minute ago? Look for brief moments when it isn’t there at all.',
      seconds: 60,
    },
    {
      kind: 'choice',
      title: 'Where is it now?',
      body: 'Whatever you do next, you’ve just had an urge for three minutes without obeying it.',
      answerId: 'outcome',
      label: 'The urge afterwards',
      options: ['Gone out', 'Lower', 'Coming and going', 'Just as strong'],
    },
  ],
};
