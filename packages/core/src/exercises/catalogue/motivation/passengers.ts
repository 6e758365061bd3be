import type { Exercise } from '../../exercise';

export const passengers: Exercise = {
  id: 'mot-passengers',
  title: 'Passengers on the bus',
  category: 'motivation',
  method: 'ACT',
  technique: 'Passengers on the bus metaphor',
  minutes: 5,
  premium: true,
  motif: 'bus',
  description:
    'Get to know the discouraging voices that pipe up whenever you head somewhere that matters, and practise driving with them aboard.',
  whyItHelps:
    'If doubts have to be silenced before you act, they decide the route. Treating them as familiar, noisy passengers lets you hear them without taking their directions.',
  steps: [
    {
      kind: 'input',
      title: 'What’s on the front of the bus?',
      body: 'You’re the driver. Name somewhere you’ve been wanting to take your life, near or far.',
      answerId: 'destination',
      label: 'Where I’m driving',
      placeholder: 'Applying for the design course',
    },
    {
      kind: 'input',
      title: 'Who starts shouting?',
      body: 'As soon as you turn that way, the passengers begin. They’re old thoughts, picked up over the years. What does the loudest one say?',
      quotedAnswerId: 'destination',
      answerId: 'heckle',
      label: 'The loudest passenger',
      placeholder: 'You never finish anything',
    },
    {
      kind: 'choice',
      title: 'What do you usually do?',
      body: 'Each of these buys some quiet. Notice how far the bus gets in the meantime.',
      quotedAnswerId: 'heckle',
      answerId: 'response',
      label: 'My usual response',
      options: [
        'Pull over and argue',
        'Try to throw them off',
        'Turn down an easier road',
        'Park until they settle',
      ],
    },
    {
      kind: 'timer',
      title: 'Look in the mirror',
      body: 'Give this passenger a face, a coat and a favourite seat. How long have they been riding with you? For all that noise, notice that they can’t reach the pedals.',
      quotedAnswerId: 'heckle',
      seconds: 35,
    },
    {
      kind: 'timer',
      title: 'Pull out anyway',
      body: 'Imagine getting on with it while they grumble. You might nod and say, “Morning. You again.” Then eyes back on the road.',
      quotedAnswerId: 'destination',
      seconds: 45,
    },
    {
      kind: 'input',
      title: 'The next stop',
      body: 'What’s a short stretch you could drive today, with everyone still on board?',
      answerId: 'nextStop',
      label: 'My next stop',
      placeholder: 'Download the form and fill in page one',
    },
  ],
};
