import type { Exercise } from '../../exercise';

export const leavesOnAStream: Exercise = {
  id: 'anx-leaves-on-a-stream',
  title: 'Leaves on a stream',
  category: 'anxiety',
  method: 'ACT',
  technique: 'Cognitive defusion',
  minutes: 5,
  premium: false,
  motif: 'paper-boat',
  description:
    'Put each thought on a leaf and watch the water take it. For when the same few worries keep circling and arguing with them hasn’t worked.',
  whyItHelps:
    'A worry grips hardest when you forget that it’s a thought. Watching it from the bank gives you a little distance, even if it comes round again a minute later.',
  steps: [
    {
      kind: 'input',
      title: 'What keeps coming round?',
      body: 'Write one what-if, in the words your mind uses. If it’s about a danger you’re in right now, leave this and get help instead.',
      answerId: 'thought',
      label: 'The circling thought',
      placeholder: 'What if I’ve made a huge mistake?',
    },
    {
      kind: 'timer',
      title: 'Sit down by the water',
      body: 'Imagine a slow stream, with leaves drifting past from left to right. If you don’t see pictures in your head, a sense of things going by works just as well.',
      seconds: 30,
    },
    {
      kind: 'timer',
      title: 'The first leaf',
      body: 'Lay your worry on a leaf, word for word. Let it travel at the speed of the water. You don’t have to push it along.',
      quotedAnswerId: 'thought',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'Whatever comes next',
      body: 'Give each new thought a leaf of its own. The frightening ones, the shopping list, “I’m doing this wrong”. If a leaf snags, let it sit there.',
      seconds: 75,
    },
    {
      kind: 'text',
      title: 'When the stream disappears',
      body: 'At some point you probably lost the water and were simply thinking. Everyone does. The moment you notice and climb back on the bank is the skill you’re practising.',
    },
    {
      kind: 'timer',
      title: 'Back on the bank',
      body: 'Carry on, and this time watch for the kind of thought that pulls you in.',
      seconds: 60,
    },
    {
      kind: 'choice',
      title: 'What pulled you in?',
      body: 'Knowing your usual sort makes it quicker to spot in the middle of a busy day.',
      answerId: 'hook',
      label: 'What pulled me in',
      options: [
        'What-ifs',
        'Replaying the past',
        'Things to do',
        'Criticising myself',
        'Nothing in particular',
      ],
    },
  ],
};
