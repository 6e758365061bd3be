import type { Exercise } from '../../exercise';

export const lookOutwards: Exercise = {
  id: 'anx-look-outwards',
  title: 'When you feel self-conscious',
  category: 'anxiety',
  method: 'CBT',
  technique: 'Task concentration training',
  minutes: 3,
  premium: true,
  motif: 'lighthouse',
  description:
    'Practise moving your attention off how you’re coming across and on to the person in front of you. Useful just before a party or a meeting.',
  whyItHelps:
    'Watching yourself magnifies every blush and pause, and leaves little attention for the conversation. Looking outwards gives you real information about how things are going, and something to say.',
  steps: [
    {
      kind: 'choice',
      title: 'What do you keep an eye on?',
      body: 'When you feel on show, which part of yourself do you monitor most?',
      answerId: 'monitoring',
      label: 'What I monitor',
      options: [
        'My face or blushing',
        'My voice',
        'My hands or sweating',
        'What to say next',
        'Whether I’m boring',
      ],
    },
    {
      kind: 'timer',
      title: 'Attention in',
      body: 'Just briefly, watch yourself on purpose. Think about how you look and sound from outside. Skip ahead if that’s too uncomfortable.',
      quotedAnswerId: 'monitoring',
      seconds: 15,
    },
    {
      kind: 'timer',
      title: 'Attention out',
      body: 'Describe your surroundings in your head, as if for a radio audience. What’s the oldest thing here? What would a visitor notice first?',
      seconds: 45,
    },
    {
      kind: 'choice',
      title: 'Compare the two',
      body: 'You were in the same place both times. How was it with your attention outside?',
      answerId: 'comparison',
      label: 'With my attention outside',
      options: ['Easier', 'More interesting', 'It kept swinging back', 'No different'],
    },
    {
      kind: 'timer',
      title: 'Once more, with a person',
      body: 'Recall someone you spoke to lately. What were they wearing? What did they seem keen to talk about? Any gaps show where your attention could go next time.',
      seconds: 40,
    },
    {
      kind: 'input',
      title: 'Give yourself something to find out',
      body: 'Go into your next conversation with a question about the other person. Whenever you notice you’re watching yourself, return to it.',
      answerId: 'question',
      label: 'What I’ll find out',
      placeholder: 'How Marek got into sea swimming',
    },
  ],
};
