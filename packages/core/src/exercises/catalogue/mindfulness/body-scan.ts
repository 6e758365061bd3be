import type { Exercise } from '../../exercise';

export const bodyScan: Exercise = {
  id: 'mnd-body-scan',
  title: 'A slow body scan',
  category: 'mindfulness',
  method: 'CBT',
  technique: 'Body scan',
  minutes: 7,
  premium: true,
  motif: 'lotus',
  description:
    'Travel from your feet to your face, finding out what each part feels like when nothing is asked of it.',
  whyItHelps:
    'Moods often show in the body before you have words for them. This practice, used in mindfulness-based cognitive therapy, helps you notice them sooner and feel a sensation without rushing to explain it.',
  steps: [
    {
      kind: 'text',
      title: 'Get warm and supported',
      body: 'Lie down or lean back, eyes open or closed. You aren’t trying to relax. If any area is painful or feels unsafe to visit, skip it and rest your attention on your hands.',
    },
    {
      kind: 'timer',
      title: 'Feet',
      body: 'Start with your feet, as far from your thoughts as you can get. Without wriggling, can you tell one toe from the next? Feel where your heels press down.',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Legs',
      body: 'Move up through your calves and knees to your thighs. Cloth against skin, warm patches, cool ones. Some parts will be blank, and blank is a finding.',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Your back',
      body: 'Notice where your back touches what’s behind it, and where there are gaps. Climb your spine a little at a time.',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Belly and ribs',
      body: 'Your belly and ribs are always on the move. Follow them out and in, without helping. If you’ve been away thinking, this is a good place to rejoin.',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Arms and hands',
      body: 'Go down from the shoulders to the fingertips. Hands often hum or pulse faintly, once you’ve listened for long enough.',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Your face, from inside',
      body: 'Feel the expression you’re wearing. The tongue, the hinges of the jaw, the small muscles round the eyes.',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Head to toe',
      body: 'Hold all of it together now: one body, lying or sitting here, with sensations surfacing and fading by themselves.',
      seconds: 60,
    },
    {
      kind: 'text',
      title: 'Surface slowly',
      body: 'Move your fingers and look at something across the room. Take your time getting up.',
    },
  ],
};
