import type { Exercise } from '../../exercise';

export const smallSteps: Exercise = {
  id: 'anx-small-steps',
  title: 'Face a fear in small steps',
  category: 'anxiety',
  method: 'CBT',
  technique: 'Graded exposure',
  minutes: 4,
  premium: true,
  motif: 'stepping-stones',
  description:
    'Lay out a route towards something you’ve been avoiding, with a first step you could take this week.',
  whyItHelps:
    'Avoiding something brings relief today and makes it harder tomorrow. Approaching in stages lets you learn, at a pace you set, that you can be anxious there and still manage.',
  steps: [
    {
      kind: 'text',
      title: 'Pick the right kind of fear',
      body: 'Choose something safe that you wish you could do, like phone calls, lifts or busy shops. If it’s tied to a trauma or a medical condition, plan it with a professional instead.',
    },
    {
      kind: 'input',
      title: 'Where do you want to get to?',
      body: 'What would you like to be able to do, and what would that give you?',
      answerId: 'goal',
      label: 'Where I’m heading',
      placeholder: 'Take the train to visit my sister',
    },
    {
      kind: 'input',
      title: 'An easy first version',
      body: 'Find something similar that would be about three out of ten for nerves. You can make it shorter, quieter or closer to home, or take someone along.',
      quotedAnswerId: 'goal',
      answerId: 'firstStep',
      label: 'My first step',
      placeholder: 'Sit on the platform for ten minutes',
    },
    {
      kind: 'input',
      title: 'A slightly harder one',
      body: 'Now change one or two things, to make it a five or a six.',
      quotedAnswerId: 'firstStep',
      answerId: 'middleStep',
      label: 'A later step',
      placeholder: 'Go one stop on a Sunday morning',
    },
    {
      kind: 'text',
      title: 'What counts as success',
      body: 'Staying as long as you planned, however nervous you were. Repeat a step on different days until you trust yourself with it. If the next is too far, add one in between.',
    },
    {
      kind: 'choice',
      title: 'When is your first go?',
      body: 'Several short tries close together teach you more than one heroic effort.',
      quotedAnswerId: 'firstStep',
      answerId: 'start',
      label: 'My first try',
      options: ['Today', 'Tomorrow', 'Later this week', 'Once I’ve found some company'],
    },
  ],
};
