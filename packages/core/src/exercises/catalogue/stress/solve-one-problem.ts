import type { Exercise } from '../../exercise';

export const solveOneProblem: Exercise = {
  id: 'str-solve-one-problem',
  title: 'Solve one problem',
  category: 'stress',
  method: 'CBT',
  technique: 'Structured problem solving',
  minutes: 6,
  premium: true,
  motif: 'bridge',
  description:
    'Turn a mess you keep thinking about into a question, a few options and a first move.',
  whyItHelps:
    'Stress narrows your view until there seems to be one bad option, or none. Keeping “think of ideas” apart from “judge them” lets the workable ones survive long enough to be noticed.',
  steps: [
    {
      kind: 'input',
      title: 'Pin it down',
      body: '“Money” is too big to solve. Take one piece and put it as a question that starts with “How can I”.',
      answerId: 'problem',
      label: 'The problem',
      placeholder: 'How can I pay the gas bill by the 20th?',
    },
    {
      kind: 'timer',
      title: 'Think before you judge',
      body: 'Let ideas come, including bad ones. What would your most practical friend do? Your cheekiest? Who deals with this sort of thing for a living?',
      quotedAnswerId: 'problem',
      seconds: 45,
    },
    {
      kind: 'input',
      title: 'List at least four ideas',
      body: 'The first two will be the ones you’ve already worn out. Keep going past them.',
      quotedAnswerId: 'problem',
      answerId: 'options',
      label: 'My options',
      placeholder: 'Ask for a plan, sell bike, extra shift, debt advice',
    },
    {
      kind: 'input',
      title: 'Pick one that’s good enough',
      body: 'Weigh what each would cost against how far it would get you. They may all have a drawback. Which drawback can you live with?',
      quotedAnswerId: 'options',
      answerId: 'decision',
      label: 'What I’ll try',
      placeholder: 'Ask the supplier for a payment plan',
    },
    {
      kind: 'input',
      title: 'Your first move',
      body: 'What’s the very first thing you’d physically do, and when?',
      quotedAnswerId: 'decision',
      answerId: 'action',
      label: 'My first move',
      placeholder: 'Find the account number, ring at 9 tomorrow',
    },
    {
      kind: 'input',
      title: 'And if that doesn’t work?',
      body: 'Choose a day to take stock, and the option you’d try next. Until then, you can stop re-deciding.',
      quotedAnswerId: 'options',
      answerId: 'fallback',
      label: 'My fallback',
      placeholder: 'If no luck by Friday, book debt advice',
    },
  ],
};
