import type { Exercise } from '../../exercise';

export const setOneThingDown: Exercise = {
  id: 'str-set-one-thing-down',
  title: 'Set one thing down',
  category: 'stress',
  method: 'ACT',
  technique: 'Values-based prioritising',
  minutes: 4,
  premium: false,
  motif: 'cairn',
  description:
    'When everything feels urgent, choose what deserves you today, and one thing that can go without you.',
  whyItHelps:
    'Under strain, the loudest task tends to win over the one you care about. Choosing on purpose, and allowing the twinge that comes with it, frees some energy for what matters.',
  steps: [
    {
      kind: 'input',
      title: 'What are you carrying?',
      body: 'List what’s on you today, in any order. Include the invisible jobs, like remembering things or keeping someone happy.',
      answerId: 'load',
      label: 'What I’m carrying',
      placeholder: 'Report, Mum’s forms, washing, group chat',
    },
    {
      kind: 'input',
      title: 'Which one do you care about?',
      body: 'Imagine looking back on today from next month. What would you be glad you’d given your attention to? Rest is allowed to be the answer.',
      quotedAnswerId: 'load',
      answerId: 'priority',
      label: 'What matters today',
      placeholder: 'Helping Mum with her forms',
    },
    {
      kind: 'input',
      title: 'Which one could you set down?',
      body: 'Find something that could be late, done roughly or left undone today without anyone coming to harm.',
      quotedAnswerId: 'load',
      answerId: 'release',
      label: 'What I’m setting down',
      placeholder: 'The group chat, until Saturday',
    },
    {
      kind: 'choice',
      title: 'Listen for the objection',
      body: 'Minds rarely let go of a job quietly. Which is closest to what yours says?',
      quotedAnswerId: 'release',
      answerId: 'objection',
      label: 'My mind’s objection',
      options: [
        'You’re letting people down',
        'It will only pile up',
        'You should be able to cope',
        'It would only take a minute',
        'No objection so far',
      ],
    },
    {
      kind: 'timer',
      title: 'Open your hands',
      body: 'Rest your hands on your lap, palms up. If there’s guilt or an itch to get on, let it be there. You can feel the pull of a job without picking it back up.',
      quotedAnswerId: 'objection',
      seconds: 35,
    },
    {
      kind: 'text',
      title: 'Back to what matters',
      body: 'Give the thing you care about your next clear stretch of time. When the other job taps you on the shoulder, the answer is “not today”.',
      quotedAnswerId: 'priority',
    },
  ],
};
