import type { Exercise } from '../../exercise';

export const earlySigns: Exercise = {
  id: 'str-early-signs',
  title: 'Know your early signs',
  category: 'stress',
  method: 'CBT',
  technique: 'Relapse prevention planning',
  minutes: 4,
  premium: true,
  motif: 'mushrooms',
  description:
    'Work out the small changes that show up before you hit the wall, and agree with yourself what you’ll do when they appear.',
  whyItHelps:
    'By the time you’re overwhelmed, you’re in a poor state to notice it or make plans. The early signs tend to be the same each time, and at that stage a small change can be enough.',
  steps: [
    {
      kind: 'timer',
      title: 'Rewind',
      body: 'Think of the last time things got on top of you. Now go back a fortnight before that, to when you’d still have said you were fine. What was already different?',
      seconds: 40,
    },
    {
      kind: 'choice',
      title: 'What did your body do?',
      body: 'The body often notices strain before you do. Which sign came first?',
      answerId: 'bodySign',
      label: 'My body’s early sign',
      options: [
        'Woke in the small hours',
        'Headaches or a tight jaw',
        'Upset stomach',
        'Appetite changed',
        'Caught every cold',
        'Nothing I noticed',
      ],
    },
    {
      kind: 'input',
      title: 'What would a housemate have seen?',
      body: 'The odder and more particular to you, the better it works as a warning.',
      answerId: 'habitSign',
      label: 'My tell-tale habits',
      placeholder: 'Cereal for dinner. I stop playing music.',
    },
    {
      kind: 'input',
      title: 'When these come up',
      body: 'Decide now what you’ll do if you spot them three days running. Choose one thing to cancel and one to protect.',
      quotedAnswerId: 'habitSign',
      answerId: 'response',
      label: 'What I’ll do early',
      placeholder: 'No extra shifts. Keep my Sunday walk.',
    },
    {
      kind: 'input',
      title: 'Who may point it out?',
      body: 'Is there someone you’d take it from? Give them the words, so it doesn’t land as criticism. If not, pick a day each week to check for yourself.',
      answerId: 'ally',
      label: 'My lookout',
      placeholder: 'Nia can ask, “Are we on cereal again?”',
    },
  ],
};
