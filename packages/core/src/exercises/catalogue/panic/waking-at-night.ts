import type { Exercise } from '../../exercise';

export const wakingAtNight: Exercise = {
  id: 'pan-waking-at-night',
  title: 'Waking in panic',
  category: 'panic',
  method: 'CBT',
  technique: 'Night-time reorientation',
  minutes: 2,
  premium: false,
  motif: 'crescent',
  description:
    'For when you jolt awake with your heart racing. Very little to read, and nothing to type.',
  whyItHelps:
    'Half asleep in the dark, you have few clues that you’re safe, so the fear fills the gap. Working out where you are gives your thinking brain time to catch up with your body.',
  steps: [
    {
      kind: 'text',
      title: 'You’ve woken with a fright',
      body: 'Panic can start in sleep, with no dream behind it. If you have chest pain, are fighting for breath or this feels unlike your usual panic, call emergency services.',
    },
    {
      kind: 'timer',
      title: 'Find the room',
      body: 'Sit up a little. Put on a low light. Tell yourself where you are, and name three things you recognise.',
      seconds: 25,
    },
    {
      kind: 'timer',
      title: 'Find the bed',
      body: 'Take a fold of the cover between your fingers. Feel the mattress holding you up.',
      seconds: 15,
    },
    {
      kind: 'breathing',
      title: 'Quietly out',
      body: 'Breathe out as if you were trying not to wake anyone. If counting makes it worse, stop and go back to the feel of the cover.',
      seconds: 56,
      pattern: { in: 3, hold: 0, out: 5 },
    },
    {
      kind: 'text',
      title: 'Sleep can take its time',
      body: 'Lying quietly is rest too. If you’re still wide awake in a while, sit somewhere dim and come back when your eyes are heavy.',
    },
  ],
};
