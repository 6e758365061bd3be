import type { Exercise } from '../../exercise';

export const breathingSpace: Exercise = {
  id: 'mnd-breathing-space',
  title: 'Breathing space',
  category: 'mindfulness',
  method: 'CBT',
  technique: 'Three-step breathing space',
  minutes: 3,
  premium: false,
  motif: 'bell',
  description:
    'A pause shaped like an hourglass: take in everything, narrow to the breath, then widen out again. Good between one thing and the next.',
  whyItHelps:
    'On autopilot, the mood from one part of the day leaks into the next. This pause, from mindfulness-based cognitive therapy, lets you see what state you’re in before it makes your decisions.',
  steps: [
    {
      kind: 'text',
      title: 'Mark the pause',
      body: 'Shift your position on purpose, so your body knows something has changed. If watching your breath makes you uneasy, use the soles of your feet instead, or stop.',
    },
    {
      kind: 'timer',
      title: 'Wide: what’s here?',
      body: 'What thoughts are going through your mind? What mood are you in? What is your body doing? Note each one, and leave it as it is.',
      seconds: 50,
    },
    {
      kind: 'choice',
      title: 'In a word',
      body: 'Which comes nearest to what you found?',
      answerId: 'state',
      label: 'How I found myself',
      options: ['Hurried', 'Tense', 'Flat', 'Irritable', 'Sad', 'Scattered', 'Settled'],
    },
    {
      kind: 'timer',
      title: 'Narrow: one place',
      body: 'Find where your breath is easiest to feel, perhaps the nostrils or the belly. Stay there for the whole of one breath, then the whole of the next.',
      seconds: 50,
    },
    {
      kind: 'timer',
      title: 'Wide again',
      body: 'Let your attention spread to your whole body, including any part that’s uncomfortable, and then to the space around you.',
      seconds: 45,
    },
    {
      kind: 'choice',
      title: 'What now?',
      body: 'Given how you are, what would be a sensible next move?',
      quotedAnswerId: 'state',
      answerId: 'next',
      label: 'What I chose next',
      options: [
        'Carry on, more slowly',
        'Eat, drink or stretch',
        'Talk to someone',
        'Deal with what’s bothering me',
        'Rest',
      ],
    },
  ],
};
