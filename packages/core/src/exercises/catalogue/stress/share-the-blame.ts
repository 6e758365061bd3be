import type { Exercise } from '../../exercise';

export const shareTheBlame: Exercise = {
  id: 'str-share-the-blame',
  title: 'Is it all your fault?',
  category: 'stress',
  method: 'CBT',
  technique: 'Responsibility pie',
  minutes: 4,
  premium: true,
  motif: 'baskets',
  description:
    'Something went wrong and you’ve taken the whole blame. Share it out among everything that played a part, and see what’s left.',
  whyItHelps:
    'Guilt starts with you and stops looking. Counting the other causes first usually leaves a portion that’s nearer the truth, and small enough to do something about.',
  steps: [
    {
      kind: 'text',
      title: 'For everyday things gone wrong',
      body: 'A missed deadline, say, or a family occasion that fell flat. If someone abused you, no share of that is yours. Guilt after a death deserves a person to talk to, rather than a sum.',
    },
    {
      kind: 'input',
      title: 'What are you blaming yourself for?',
      body: 'Say what happened, leaving out the names you’ve been calling yourself.',
      answerId: 'event',
      label: 'What went wrong',
      placeholder: 'The project went out a week late',
    },
    {
      kind: 'input',
      title: 'What else played a part?',
      body: 'List everything that contributed besides you: other people, timing, tools, illness, luck, things nobody knew at the time.',
      quotedAnswerId: 'event',
      answerId: 'causes',
      label: 'What else played a part',
      placeholder: 'Brief changed twice, Lee was off, slow sign-off',
    },
    {
      kind: 'timer',
      title: 'Share out ten apples',
      body: 'Imagine the blame as ten apples, with a basket for each cause. Give every cause as many as it has earned. Your own basket comes last.',
      quotedAnswerId: 'causes',
      seconds: 45,
    },
    {
      kind: 'choice',
      title: 'How many are left for you?',
      body: 'It doesn’t have to be none. You’re after a number that a fair-minded onlooker would agree with.',
      answerId: 'share',
      label: 'My share out of ten',
      options: ['None', 'One or two', 'Three to five', 'Six or more'],
    },
    {
      kind: 'input',
      title: 'What does that share call for?',
      body: 'Perhaps an apology, a repair or a note for next time. Perhaps nothing. Once it’s done, further punishment helps nobody.',
      quotedAnswerId: 'share',
      answerId: 'repair',
      label: 'What I’ll do about my part',
      placeholder: 'Flag it sooner when a date starts slipping',
    },
  ],
};
