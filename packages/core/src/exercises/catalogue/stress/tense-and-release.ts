import type { Exercise } from '../../exercise';

export const tenseAndRelease: Exercise = {
  id: 'str-tense-and-release',
  title: 'Tense and release',
  category: 'stress',
  method: 'CBT',
  technique: 'Progressive muscle relaxation',
  minutes: 5,
  premium: false,
  motif: 'fern',
  description:
    'Work from your hands to your feet, tightening each set of muscles for a moment and then letting it go slack.',
  whyItHelps:
    'After a long day braced, “just relax” is an instruction the body can’t follow. Tightening a muscle first shows you where it is and gives you something definite to let go of.',
  steps: [
    {
      kind: 'text',
      title: 'Half strength is plenty',
      body: 'Sit or lie down. You’ll tighten each part for a count of five, breathing as usual, then release. Skip anywhere sore or injured, and stop if something hurts or cramps.',
    },
    {
      kind: 'timer',
      title: 'Hands and arms',
      body: 'Make two fists and bend your elbows. Count five. Now let your arms drop and your fingers uncurl. Notice any warmth or tingling that follows.',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'Face',
      body: 'Wrinkle your nose and forehead, as if you’d bitten a lemon. Five counts, then let it all smooth out. Leave a gap between your teeth.',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'Shoulders',
      body: 'Lift your shoulders towards your ears and keep them there for five. Let them fall. See whether they have another centimetre to go.',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'Stomach',
      body: 'Firm your stomach, as though a cat were about to jump on your lap. After five, let it go round and soft, so that your breath can move it. Leave out the squeeze if you’re pregnant.',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'Legs and feet',
      body: 'Press your heels down and feel your thighs tighten. On five, release. Let your knees roll wherever they like.',
      seconds: 45,
    },
    {
      kind: 'timer',
      title: 'All of you, heavy',
      body: 'Nothing left to tighten. Let whatever is underneath you take your full weight.',
      seconds: 50,
    },
    {
      kind: 'choice',
      title: 'Which part held on longest?',
      body: 'That’s the place to check later, in a queue or halfway through an email. One squeeze and release takes ten seconds.',
      answerId: 'tension',
      label: 'Where I hold tension',
      options: [
        'Hands and arms',
        'Face and jaw',
        'Shoulders',
        'Stomach',
        'Legs',
        'They all let go',
      ],
    },
  ],
};
