import type { Exercise } from '../../exercise';

export const promise: Exercise = {
  id: 'mot-promise',
  title: 'A promise you can keep',
  category: 'motivation',
  method: 'ACT',
  technique: 'Committed action',
  minutes: 4,
  premium: true,
  motif: 'flag',
  description:
    'Make one commitment for the coming week, with the discomfort priced in from the start.',
  whyItHelps:
    'Plans made in a hopeful mood assume you’ll still be in it later. A commitment lasts better when you know why it matters to you and have already agreed to the awkward part.',
  steps: [
    {
      kind: 'input',
      title: 'Start with why',
      body: 'Who or what do you want to show up for this week? Check that it’s your own wish, rather than something you’ve been nagged into.',
      answerId: 'reason',
      label: 'Why it matters',
      placeholder: 'I want to be a friend who stays in touch',
    },
    {
      kind: 'input',
      title: 'Make the promise',
      body: 'Promise something you’ll do, with a day attached. Leave out results and feelings, since those aren’t yours to promise.',
      quotedAnswerId: 'reason',
      answerId: 'commitment',
      label: 'My promise',
      placeholder: 'Ring Maya on Wednesday after work',
    },
    {
      kind: 'choice',
      title: 'What’s the price?',
      body: 'Things that matter usually charge something at the door. What are you likely to feel just beforehand?',
      quotedAnswerId: 'commitment',
      answerId: 'discomfort',
      label: 'What I’m likely to feel',
      options: ['Nervous', 'Tired', 'Bored', 'Embarrassed', 'Doubtful'],
    },
    {
      kind: 'timer',
      title: 'Would you pay it?',
      body: 'Imagine the moment arriving, and that feeling with it. You needn’t want it. Are you willing to have it, in return for doing this?',
      quotedAnswerId: 'discomfort',
      seconds: 30,
    },
    {
      kind: 'input',
      title: 'Sign it, or trim it',
      body: 'If the answer was yes, write it again starting with “I will”. If it was no, make the promise smaller until it’s a yes.',
      quotedAnswerId: 'commitment',
      answerId: 'finalCommitment',
      label: 'What I will do',
      placeholder: 'I will ring Maya, even if only for ten minutes',
    },
    {
      kind: 'text',
      title: 'Give it a witness',
      body: 'Say it out loud, put it in your calendar or tell someone who’ll ask how it went.',
      quotedAnswerId: 'finalCommitment',
    },
  ],
};
