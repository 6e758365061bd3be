import type { Exercise } from '../../exercise';

export const oneFixedPoint: Exercise = {
  id: 'chg-one-fixed-point',
  title: 'One fixed point',
  category: 'change',
  method: 'CBT',
  technique: 'Routine stabilisation',
  minutes: 3,
  premium: true,
  motif: 'tent',
  description:
    'When your days have lost their shape, choose one small thing that will happen at the same time whatever else does.',
  whyItHelps:
    'A big change takes with it dozens of routines that used to tell you when to wake, eat and stop. Putting one back steadies your body clock and leaves you one less thing to decide.',
  steps: [
    {
      kind: 'choice',
      title: 'When are you most adrift?',
      body: 'Think about when you most often feel lost, or find that an hour has gone missing.',
      answerId: 'period',
      label: 'When I’m most adrift',
      options: ['First thing', 'The middle of the day', 'Early evening', 'Late at night'],
    },
    {
      kind: 'timer',
      title: 'What used to happen then?',
      body: 'Perhaps a commute, a school run or someone coming home. You may never have thought of it as a routine until it went.',
      quotedAnswerId: 'period',
      seconds: 30,
    },
    {
      kind: 'input',
      title: 'Pick your fixed point',
      body: 'Choose something that takes ten minutes, needs nobody else and could be done almost anywhere. Give it a time on the clock.',
      quotedAnswerId: 'period',
      answerId: 'routine',
      label: 'My fixed point',
      placeholder: 'Tea by an open window at 7.30',
    },
    {
      kind: 'input',
      title: 'The bad-day version',
      body: 'What’s the least you could do on a terrible day and still say that it happened?',
      quotedAnswerId: 'routine',
      answerId: 'minimum',
      label: 'On a hard day',
      placeholder: 'Open the curtains, drink some water',
    },
    {
      kind: 'text',
      title: 'Just the one, for a week',
      body: 'It’s tempting to draw up a whole new timetable. Let this settle in first. It’s working when you find you’ve done it without deciding to.',
    },
  ],
};
