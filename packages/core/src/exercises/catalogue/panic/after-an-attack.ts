import type { Exercise } from '../../exercise';

export const afterAnAttack: Exercise = {
  id: 'pan-after-an-attack',
  title: 'After a panic attack',
  category: 'panic',
  method: 'ACT',
  technique: 'Self-soothing and re-engagement',
  minutes: 3,
  premium: false,
  motif: 'umbrella',
  description:
    'For the shaky, wrung-out stretch when the worst is over. Look after yourself, then decide what happens to the rest of your day.',
  whyItHelps:
    'After an attack it’s tempting to blame yourself and cancel everything, which can make the next one loom larger. A little care, then a small return to your plans, stops panic from deciding where you go.',
  steps: [
    {
      kind: 'text',
      title: 'The worst has passed',
      body: 'You may be trembling, tearful or exhausted, as if you’d sprinted. If you have chest pain, fainted or still can’t get your breath, call emergency services. If this was new or unusual for you, get medical advice today.',
    },
    {
      kind: 'breathing',
      title: 'Let it drain',
      body: 'Small, easy breaths, a little longer out than in. If you’ve had enough of thinking about breathing, skip this and look around you.',
      seconds: 50,
      pattern: { in: 4, hold: 0, out: 6 },
    },
    {
      kind: 'choice',
      title: 'What would feel good?',
      body: 'Choose what you’d offer someone who had just had a bad fright. Go and get it now, if you can.',
      answerId: 'comfort',
      label: 'What I needed',
      options: [
        'A drink of water',
        'Something warm round me',
        'A bite to eat',
        'Fresh air',
        'A familiar voice',
        'A few minutes sitting down',
      ],
    },
    {
      kind: 'timer',
      title: 'No inquest',
      body: 'Your mind may want to know why it happened, who saw and when the next one is. Those questions can wait. Rest a hand on your arm and tell yourself: “That was hard, and I’m here.”',
      seconds: 35,
    },
    {
      kind: 'input',
      title: 'What did it interrupt?',
      body: 'What were you doing, or about to do, that mattered to you?',
      answerId: 'plan',
      label: 'What it interrupted',
      placeholder: 'Shopping for Ella’s birthday tea',
    },
    {
      kind: 'choice',
      title: 'How much of it could you go back to?',
      body: 'You can go back to it while you still feel wobbly. If it involves driving or machinery, wait until you’re steady.',
      quotedAnswerId: 'plan',
      answerId: 'return',
      label: 'What I’ll go back to',
      options: [
        'All of it, slowly',
        'One small part',
        'Some of it, with company',
        'Rest now, and try tomorrow',
      ],
    },
  ],
};
