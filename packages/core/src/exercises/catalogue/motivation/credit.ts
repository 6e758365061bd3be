import type { Exercise } from '../../exercise';

export const credit: Exercise = {
  id: 'mot-credit',
  title: 'Credit where it’s due',
  category: 'motivation',
  method: 'CBT',
  technique: 'Positive data log',
  minutes: 3,
  premium: true,
  motif: 'sunflower',
  description: 'For days that end with “I got nothing done”. Go back through and count properly.',
  whyItHelps:
    'Low mood keeps lopsided books: every lapse goes in, and every effort is waved away as too small. Writing down what you did, and how hard it was, corrects the record a day at a time.',
  steps: [
    {
      kind: 'timer',
      title: 'Walk back through the day',
      body: 'Start from waking up, or use yesterday if it’s still early. Look for anything that took effort, including things you managed not to do.',
      seconds: 40,
    },
    {
      kind: 'input',
      title: 'List three things',
      body: 'Washing counts. So does feeding someone, answering one message or keeping your temper.',
      answerId: 'efforts',
      label: 'What I did',
      placeholder: 'Showered, rang the bank, fed the cat',
    },
    {
      kind: 'choice',
      title: 'Allow for the conditions',
      body: 'A mile uphill with flu is a different mile. Given how you felt, how hard was the hardest of them?',
      quotedAnswerId: 'efforts',
      answerId: 'difficulty',
      label: 'How hard it was',
      options: ['A small push', 'A real effort', 'It took all I had'],
    },
    {
      kind: 'choice',
      title: 'Catch the discount',
      body: 'Is your mind already trying to strike them off the list?',
      answerId: 'discount',
      label: 'How I discount it',
      options: [
        'Anyone could do that',
        'I used to do far more',
        'I should have done it sooner',
        'I didn’t do it well',
        'No, they can stay',
      ],
    },
    {
      kind: 'input',
      title: 'Let them stand',
      body: 'Suppose someone else had done these while feeling as you did. What would you say it showed about them?',
      quotedAnswerId: 'efforts',
      answerId: 'credit',
      label: 'What it shows',
      placeholder: 'They keep looking after things, even when it’s hard',
    },
  ],
};
