import type { Exercise } from '../../exercise';

export const boxBreath: Exercise = {
  id: 'anx-box-breath',
  title: 'Box breathing',
  category: 'anxiety',
  method: 'CBT',
  technique: 'Paced breathing',
  minutes: 3,
  premium: false,
  motif: 'sailboat',
  description:
    'Four even counts: in, hold, out, hold. A steady rhythm to rest your attention on when your thoughts are racing.',
  whyItHelps:
    'Anxiety tends to hurry your breath, and a hurried breath feels like more reason to worry. Counting slows the loop and gives your mind one plain job.',
  steps: [
    {
      kind: 'text',
      title: 'Lean on something',
      body: 'A chair, a wall or the floor will do. You’ll breathe round the four sides of a square. Skip the holds if they feel wrong, or if you’re pregnant or have a heart or lung condition. Stop if you get light-headed.',
    },
    {
      kind: 'choice',
      title: 'Where is it loudest?',
      body: 'Before you start, notice where the anxiety sits.',
      answerId: 'location',
      label: 'Where I felt it',
      options: ['Chest', 'Stomach', 'Throat or jaw', 'Head', 'Hard to say'],
    },
    {
      kind: 'breathing',
      title: 'Round the square',
      body: 'Ordinary-sized breaths are enough. Rest at each corner without straining.',
      seconds: 96,
      pattern: { in: 4, hold: 4, out: 4, holdAfterExhale: 4 },
    },
    {
      kind: 'timer',
      title: 'Drop the count',
      body: 'Let your breath choose its own pace, and watch what it does.',
      seconds: 20,
    },
    {
      kind: 'input',
      title: 'Look again',
      body: 'How does your body feel now, compared with when you started? “The same” is a fair answer.',
      quotedAnswerId: 'location',
      answerId: 'change',
      label: 'How it felt afterwards',
      placeholder: 'A little more room in my chest',
    },
  ],
};
