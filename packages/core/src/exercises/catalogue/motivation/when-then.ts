import type { Exercise } from '../../exercise';

export const whenThen: Exercise = {
  id: 'mot-when-then',
  title: 'Make a when-then plan',
  category: 'motivation',
  method: 'CBT',
  technique: 'Implementation intentions',
  minutes: 2,
  premium: true,
  motif: 'windmill',
  description:
    'Hitch something you keep meaning to do to something that already happens every day.',
  whyItHelps:
    'Good intentions often fail because the moment slips by, or has to be argued over afresh each time. A fixed cue does the remembering and the deciding for you.',
  steps: [
    {
      kind: 'choice',
      title: 'When…',
      body: 'Pick a moment that comes round even on a bad day.',
      answerId: 'cue',
      label: 'When',
      options: [
        'I’ve brushed my teeth',
        'I’ve made my first drink',
        'I’ve finished lunch',
        'I come in the door',
        'I plug in my phone at night',
      ],
    },
    {
      kind: 'input',
      title: 'Then I will…',
      body: 'Add one action that can be done on the spot, in a couple of minutes.',
      quotedAnswerId: 'cue',
      answerId: 'action',
      label: 'Then I will',
      placeholder: 'Step outside and look at the sky',
    },
    {
      kind: 'timer',
      title: 'Run the clip',
      body: 'See the cue happen, and yourself going straight into the action. Play it three times.',
      quotedAnswerId: 'action',
      seconds: 20,
    },
    {
      kind: 'choice',
      title: 'Make it easy',
      body: 'What would make it the easiest thing to do at that moment?',
      answerId: 'preparation',
      label: 'How I’ll make it easy',
      options: [
        'Put what I need in plain sight',
        'Stick a note on the spot',
        'Move a distraction',
        'It’s easy enough already',
      ],
    },
    {
      kind: 'text',
      title: 'If it doesn’t catch',
      body: 'Missing it three days in a row usually means the cue is wrong. Try a different moment before you doubt your willpower.',
    },
  ],
};
