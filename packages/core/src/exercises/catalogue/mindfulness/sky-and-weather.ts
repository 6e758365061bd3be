import type { Exercise } from '../../exercise';

export const skyAndWeather: Exercise = {
  id: 'mnd-sky-and-weather',
  title: 'The sky and the weather',
  category: 'mindfulness',
  method: 'ACT',
  technique: 'Self-as-context',
  minutes: 4,
  premium: true,
  motif: 'clouds',
  description:
    'Find the part of you that notices your thoughts and moods, and has outlasted every one of them so far.',
  whyItHelps:
    '“I am anxious” can feel like the whole truth about you. Seeing that you’re also the one who observes the anxiety gives you somewhere steady to stand while it changes.',
  steps: [
    {
      kind: 'choice',
      title: 'What’s it like in there?',
      body: 'Give today’s inner forecast. If stepping back from yourself ever makes you feel unreal or far away, stop, and press your feet into the floor.',
      answerId: 'weather',
      label: 'Today’s weather',
      options: ['Stormy', 'Grey and low', 'Foggy', 'Blustery', 'Changeable', 'Fairly clear'],
    },
    {
      kind: 'timer',
      title: 'Watch it for a while',
      body: 'Thoughts, feelings, aches: see how they gather, thin out and get replaced. Even a solid grey is moving if you keep looking.',
      quotedAnswerId: 'weather',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'Who is watching?',
      body: 'Catch the next thought. There’s the thought, and there’s you, noticing it. No need to work that out. Just see that there are both.',
      seconds: 35,
    },
    {
      kind: 'timer',
      title: 'Other days, same sky',
      body: 'Recall an ordinary moment from last summer, then an easy one from years ago. Your mood and your worries were different. The one looking out through your eyes was you.',
      seconds: 50,
    },
    {
      kind: 'timer',
      title: 'Room for all of it',
      body: 'Return to today’s weather. The sky has space for all of it, and doesn’t have to hold any of it up or hurry it along.',
      seconds: 50,
    },
    {
      kind: 'input',
      title: 'Reword the forecast',
      body: 'Take something you say about yourself that begins “I am”, and start it with “Today I notice” instead.',
      answerId: 'description',
      label: 'Today I notice',
      placeholder: 'Today I notice a lot of doubt passing through',
    },
  ],
};
