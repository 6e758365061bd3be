import type { Exercise } from '../../exercise';

export const butToAnd: Exercise = {
  id: 'mot-but-to-and',
  title: 'Swap “but” for “and”',
  category: 'motivation',
  method: 'ACT',
  technique: 'Defusion from reason-giving',
  minutes: 2,
  premium: true,
  motif: 'kite',
  description: 'Change one word in the sentence that’s keeping you on the sofa.',
  whyItHelps:
    '“But” makes it sound as though the feeling has to leave before you can move. “And” reports the same two facts, and leaves the decision with you.',
  steps: [
    {
      kind: 'input',
      title: 'Finish the sentence',
      body: '“I’d like to…, but I feel…” Use whatever is true today.',
      answerId: 'sentence',
      label: 'My sentence',
      placeholder: 'I’d like to go out, but I feel flat',
    },
    {
      kind: 'timer',
      title: 'Change the one word',
      body: 'Say your sentence with “and” in place of “but”. Then once more, slowly.',
      quotedAnswerId: 'sentence',
      seconds: 15,
    },
    {
      kind: 'text',
      title: 'You’ve done it before',
      body: 'You have got up while sleepy and spoken while nervous. The feeling came along, and the thing still happened.',
    },
    {
      kind: 'text',
      title: 'Some reasons are real',
      body: 'Illness, pain and true exhaustion are worth heeding. You’re the judge of which kind this is.',
    },
    {
      kind: 'choice',
      title: 'So, what will it be?',
      body: 'With both halves true, you get to pick.',
      answerId: 'decision',
      label: 'What I picked',
      options: ['Do it, and bring the feeling', 'Do part of it', 'Rest, and mean it'],
    },
  ],
};
