import type { Exercise } from '../../exercise';

export const oneSmallThing: Exercise = {
  id: 'mot-one-small-thing',
  title: 'One small thing',
  category: 'motivation',
  method: 'CBT',
  technique: 'Behavioural activation',
  minutes: 3,
  premium: false,
  motif: 'sprout',
  description:
    'Pick something you’ve stopped doing, shrink it until it fits the energy you have, and give it a place in your day.',
  whyItHelps:
    'When you’re low you do less, and the things that used to lift you drop out first. The wish to do them tends to return after you start, so it helps to go by a plan for a while.',
  steps: [
    {
      kind: 'choice',
      title: 'What has been missing?',
      body: 'Think back over the last few days. Which of these has there been least of?',
      answerId: 'need',
      label: 'What has been missing',
      options: [
        'Enjoying something',
        'Getting something done',
        'Being with people',
        'Moving or being outdoors',
      ],
    },
    {
      kind: 'input',
      title: 'What used to give you that?',
      body: 'Name something ordinary that you did in better weeks. It doesn’t need to appeal to you at the moment.',
      quotedAnswerId: 'need',
      answerId: 'activity',
      label: 'Something I used to do',
      placeholder: 'Long walks by the canal',
    },
    {
      kind: 'input',
      title: 'Shrink it',
      body: 'Cut it down until you could manage it feeling exactly as you do now. A run becomes a walk to the corner. Cooking becomes toast on a proper plate. If an illness makes you worse after effort, stay within your limits.',
      quotedAnswerId: 'activity',
      answerId: 'action',
      label: 'My small thing',
      placeholder: 'Walk to the postbox and back',
    },
    {
      kind: 'choice',
      title: 'Give it a slot',
      body: '“When I feel like it” may not turn up today. Choose a time that will.',
      quotedAnswerId: 'action',
      answerId: 'time',
      label: 'When I’ll do it',
      options: ['Straight after this', 'After my next meal', 'This evening', 'Tomorrow morning'],
    },
    {
      kind: 'text',
      title: 'Expect not to fancy it',
      body: 'When the time comes, you may think “what’s the point?” Do your small thing anyway, and check afterwards whether you feel worse, the same or slightly better. The first few goes can be flat. Enjoyment is often the last to arrive.',
      quotedAnswerId: 'action',
    },
  ],
};
