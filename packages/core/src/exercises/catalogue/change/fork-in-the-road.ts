import type { Exercise } from '../../exercise';

export const forkInTheRoad: Exercise = {
  id: 'chg-fork-in-the-road',
  title: 'At a fork in the road',
  category: 'change',
  method: 'ACT',
  technique: 'Values-based decision making',
  minutes: 6,
  premium: true,
  motif: 'signpost',
  description:
    'For a decision you’ve been round a hundred times. Set the pros and cons aside and ask what each road would be for.',
  whyItHelps:
    'Lists can’t settle a choice when the outcomes are unknown. What you can know today is what you’d be standing for on each road, and which difficulties you’d be willing to meet.',
  steps: [
    {
      kind: 'input',
      title: 'Start with one road',
      body: 'Name one option. Staying as you are counts as a road.',
      answerId: 'firstOption',
      label: 'The first road',
      placeholder: 'Take the job in Glasgow',
    },
    {
      kind: 'timer',
      title: 'Walk a little way down it',
      body: 'Suppose you chose it. Picture a wet Wednesday, once the novelty has worn off. What are you giving your time to? What do you like about who you are here?',
      quotedAnswerId: 'firstOption',
      seconds: 45,
    },
    {
      kind: 'input',
      title: 'Now the other one',
      body: 'Come back to the signpost, and name the alternative.',
      answerId: 'secondOption',
      label: 'The other road',
      placeholder: 'Stay here, near my family',
    },
    {
      kind: 'timer',
      title: 'Same weather, different life',
      body: 'Give the second option an equally ordinary day. Who is around? Which side of you gets used, and which doesn’t?',
      quotedAnswerId: 'secondOption',
      seconds: 45,
    },
    {
      kind: 'input',
      title: 'What is each one for?',
      body: 'Put a word or two on each arm of the signpost. If one says only “so I won’t feel scared” or “so nobody’s cross”, notice that.',
      answerId: 'values',
      label: 'What each road is for',
      placeholder: 'Glasgow: learning. Here: being close.',
    },
    {
      kind: 'input',
      title: 'Which loss could you carry?',
      body: 'Either way, something good gets left behind. Sadness about that wouldn’t mean you had chosen wrongly.',
      quotedAnswerId: 'values',
      answerId: 'loss',
      label: 'What I could bear to give up',
      placeholder: 'Sunday lunches, if I came back monthly',
    },
    {
      kind: 'choice',
      title: 'What does the decision need now?',
      body: 'Nothing has to be signed today.',
      answerId: 'next',
      label: 'What the decision needs',
      options: [
        'One missing fact',
        'A small trial run',
        'A talk with someone it affects',
        'A date to decide by',
        'Nothing more: I know',
      ],
    },
  ],
};
