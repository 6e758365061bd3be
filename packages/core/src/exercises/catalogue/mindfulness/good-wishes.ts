import type { Exercise } from '../../exercise';

export const goodWishes: Exercise = {
  id: 'mnd-good-wishes',
  title: 'Send good wishes',
  category: 'mindfulness',
  method: 'ACT',
  technique: 'Loving-kindness practice',
  minutes: 4,
  premium: true,
  motif: 'constellation',
  description: 'Wish a few people well, one at a time, and slip yourself in among them.',
  whyItHelps:
    'Distress makes it feel as though you’re the only one. Practising goodwill, starting where it comes easily, reminds you that you have company and makes it less strange to offer some to yourself.',
  steps: [
    {
      kind: 'choice',
      title: 'Choose words you can mean',
      body: 'You’ll be repeating them silently. No glow is required: the wishing is the practice.',
      answerId: 'wish',
      label: 'My wish',
      options: [
        'May you be all right',
        'May today go gently',
        'May you have what you need',
        'May you get some rest',
      ],
    },
    {
      kind: 'timer',
      title: 'Someone easy',
      body: 'Begin with whoever is simplest to love. Animals are very good for this. See their face, and send the words.',
      quotedAnswerId: 'wish',
      seconds: 50,
    },
    {
      kind: 'timer',
      title: 'A near stranger',
      body: 'Now someone you barely know, like the person who delivers your post. They too lie awake over something.',
      quotedAnswerId: 'wish',
      seconds: 50,
    },
    {
      kind: 'timer',
      title: 'You as well',
      body: 'Picture yourself beside those two, and say it to all three of you. If that stings, return to the first face for a while, or stop here.',
      quotedAnswerId: 'wish',
      seconds: 60,
    },
    {
      kind: 'timer',
      title: 'Everyone in the same boat',
      body: 'At this moment, a great many people feel much as you do. Let the wish go out to them, and imagine that one of them is sending it back.',
      seconds: 45,
    },
    {
      kind: 'choice',
      title: 'Who was hardest to wish well?',
      body: 'For many people it’s themselves. Another time, you could stay a little longer with whoever it was.',
      answerId: 'hardest',
      label: 'Hardest to wish well',
      options: [
        'Someone I love',
        'The near stranger',
        'Myself',
        'Everyone at once',
        'None of them',
      ],
    },
  ],
};
