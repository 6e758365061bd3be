import type { Exercise } from '../../exercise';

export const windDown: Exercise = {
  id: 'str-wind-down',
  title: 'Wind down for sleep',
  category: 'stress',
  method: 'CBT',
  technique: 'Pre-sleep wind-down',
  minutes: 5,
  premium: true,
  motif: 'hammock',
  description:
    'Close the day’s open business on the page, then give your mind something too dull to stay up for. Best in the hour before bed.',
  whyItHelps:
    'Your mind keeps rehearsing unfinished jobs so that you won’t forget them. Writing down when you’ll deal with each one relieves it of the duty. You can’t make sleep come, but you can stop working.',
  steps: [
    {
      kind: 'input',
      title: 'What’s still open?',
      body: 'Dim the screen. Then jot down whatever is likely to pop up the moment the light goes off.',
      answerId: 'unfinished',
      label: 'Still open',
      placeholder: 'Dentist, reply to Kim, that odd noise in the car',
    },
    {
      kind: 'input',
      title: 'Hand it to tomorrow',
      body: 'Give each one a time or a next step. No solving tonight. “Think about it on the bus” is a perfectly good plan.',
      quotedAnswerId: 'unfinished',
      answerId: 'plan',
      label: 'Left for tomorrow',
      placeholder: 'Calls at lunch. Kim after breakfast.',
    },
    {
      kind: 'text',
      title: 'The day is shut',
      body: 'Whatever got done is all that’s getting done. Anything that knocks from now on can be told it’s on the list.',
    },
    {
      kind: 'breathing',
      title: 'Sink a little',
      body: 'Let each breath out leave you slightly heavier. If following a pace keeps you alert, skip it.',
      seconds: 80,
      pattern: { in: 4, hold: 0, out: 6 },
    },
    {
      kind: 'timer',
      title: 'Something pleasantly boring',
      body: 'Take the word “garden”. Picture a few things that start with G: a goat, a glove, a gatepost. Linger on each, then drift on to A. Losing your place is welcome.',
      seconds: 90,
    },
    {
      kind: 'text',
      title: 'Go when you’re sleepy',
      body: 'Wait for heavy eyelids, and take the word game to bed with you. If you end up lying there cross and awake, get up for a while and do something quiet.',
    },
  ],
};
