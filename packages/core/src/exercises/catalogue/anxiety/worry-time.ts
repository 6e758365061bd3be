import type { Exercise } from '../../exercise';

export const worryTime: Exercise = {
  id: 'anx-worry-time',
  title: 'Save the worry for later',
  category: 'anxiety',
  method: 'CBT',
  technique: 'Worry postponement',
  minutes: 3,
  premium: true,
  motif: 'bottle',
  description: 'Give a nagging worry an appointment, so that it doesn’t get the whole day.',
  whyItHelps:
    'Telling yourself to stop worrying seldom works, but “not yet” is easier to obey than “never”. Each time you put a worry off, you learn that you have some say in when it gets your attention.',
  steps: [
    {
      kind: 'input',
      title: 'What’s the worry?',
      body: 'Just the headline, with enough detail that you’d recognise it later.',
      answerId: 'worry',
      label: 'The worry',
      placeholder: 'What if the landlord doesn’t renew?',
    },
    {
      kind: 'text',
      title: 'Can it wait a few hours?',
      body: 'If someone is at risk, or there’s a call you need to make this minute, go and do that. If all you could do right now is think about it, it will keep.',
      quotedAnswerId: 'worry',
    },
    {
      kind: 'choice',
      title: 'Make the appointment',
      body: 'Set aside fifteen minutes for worrying, somewhere other than your bed and well before you sleep.',
      answerId: 'appointment',
      label: 'My worry time',
      options: ['Lunchtime', 'Late afternoon', 'Early evening', 'Tomorrow morning'],
    },
    {
      kind: 'input',
      title: 'Turn to something else',
      body: 'A mind that’s been told to wait needs something else to do. What’s in front of you?',
      answerId: 'focus',
      label: 'What I’m turning to',
      placeholder: 'Chopping onions, with the radio on',
    },
    {
      kind: 'timer',
      title: 'Practise putting it off',
      body: 'The worry will bob up again, so rehearse your reply: “I’ve got that written down. Later.” You may need to say it twenty times today, and that’s fine.',
      quotedAnswerId: 'appointment',
      seconds: 25,
    },
    {
      kind: 'text',
      title: 'When the time comes',
      body: 'You’ll find the worry in this exercise’s past sessions. If it still bothers you, give it the fifteen minutes, then get up and change rooms. If it has gone stale, take the time off.',
    },
  ],
};
