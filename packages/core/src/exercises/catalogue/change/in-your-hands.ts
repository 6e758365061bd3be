import type { Exercise } from '../../exercise';

export const inYourHands: Exercise = {
  id: 'chg-in-your-hands',
  title: 'What’s in your hands',
  category: 'change',
  method: 'ACT',
  technique: 'Circles of control',
  minutes: 4,
  premium: false,
  motif: 'cable-car',
  description:
    'Separate the parts of a change that you can’t steer from the parts you can, and put your effort where it will count.',
  whyItHelps:
    'Going over things you can’t control feels like work but moves nothing. Naming them doesn’t mean you approve of them. It leaves you more strength for the part that is yours.',
  steps: [
    {
      kind: 'input',
      title: 'What is changing?',
      body: 'A line is enough. If someone is hurting or frightening you, that isn’t something to adjust to: please tell a person you trust or a helpline.',
      answerId: 'change',
      label: 'The change',
      placeholder: 'My team is being restructured',
    },
    {
      kind: 'input',
      title: 'What isn’t up to you?',
      body: 'Think of what has already happened, what other people will decide, and how long it will all take.',
      quotedAnswerId: 'change',
      answerId: 'outside',
      label: 'Out of my hands',
      placeholder: 'Who they keep, and when we hear',
    },
    {
      kind: 'timer',
      title: 'Loosen your grip',
      body: 'In a cable car, gripping the rail doesn’t change the route. For a few breaths, try saying: “I don’t like this, and it isn’t mine to steer.”',
      quotedAnswerId: 'outside',
      seconds: 35,
    },
    {
      kind: 'input',
      title: 'What is still up to you?',
      body: 'Look at what you can ask, what you can prepare, who you talk to and how you spend the waiting.',
      quotedAnswerId: 'change',
      answerId: 'inside',
      label: 'In my hands',
      placeholder: 'My CV, asking for dates, my evenings',
    },
    {
      kind: 'choice',
      title: 'How do you want to go through it?',
      body: 'Whatever the outcome, this part belongs to you. What would you like to be able to say afterwards?',
      answerId: 'stance',
      label: 'How I want to go through it',
      options: [
        'I was honest',
        'I looked after myself',
        'I was good to people',
        'I spoke up',
        'I asked for help',
      ],
    },
    {
      kind: 'text',
      title: 'Start with the nearest',
      body: 'Take whichever part you could begin today. Each time your mind drifts back to what you can’t steer, you have somewhere to bring it.',
      quotedAnswerId: 'inside',
    },
  ],
};
