import type { Exercise } from '../../exercise';

export const yearFromNow: Exercise = {
  id: 'chg-year-from-now',
  title: 'A year from now',
  category: 'change',
  method: 'CBT',
  technique: 'Time projection',
  minutes: 4,
  premium: true,
  motif: 'cabin',
  description:
    'Visit yourself a little further up the path, and look back at this week from there.',
  whyItHelps:
    'When you’re unsettled, it feels as though you’ll always feel this way, because it’s hard to imagine getting used to things. Picturing a later, ordinary day puts the passing of time back in.',
  steps: [
    {
      kind: 'input',
      title: 'What fills the view today?',
      body: 'Choose one of the strains of being new to something. This isn’t meant for a bereavement or for being unsafe, where “give it time” is no answer.',
      answerId: 'difficulty',
      label: 'What’s hard today',
      placeholder: 'I don’t understand anything at the new job',
    },
    {
      kind: 'timer',
      title: 'A month on',
      body: 'A month from now, it may still be difficult. What will you have done a dozen times by then that you’ve only done once so far?',
      seconds: 25,
    },
    {
      kind: 'timer',
      title: 'Four seasons on',
      body: 'Imagine an unremarkable evening next year. Things aren’t perfect, but you know your way around. Where are you sitting? What are you having for dinner? What’s on your mind instead?',
      seconds: 60,
    },
    {
      kind: 'choice',
      title: 'Look back down the path',
      body: 'From that chair, how big does this week’s trouble look?',
      quotedAnswerId: 'difficulty',
      answerId: 'size',
      label: 'How it looks from next year',
      options: [
        'I can barely remember it',
        'A rough patch that ended',
        'Still there, but familiar',
        'Still big, and needing help',
      ],
    },
    {
      kind: 'input',
      title: 'What would your future self say?',
      body: 'They remember this week, and they’re fond of you. What would they tell you to bother about, and what not to?',
      answerId: 'advice',
      label: 'Advice from next year',
      placeholder: 'Ask the silly questions now. Nobody minded.',
    },
    {
      kind: 'text',
      title: 'Come back to today',
      body: 'The walk is done one ordinary day at a time, so see whether any of that advice can be used before bedtime. If you couldn’t picture a future with you in it, please tell someone you trust, a doctor or a crisis line today.',
      quotedAnswerId: 'advice',
    },
  ],
};
