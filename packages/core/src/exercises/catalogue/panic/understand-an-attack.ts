import type { Exercise } from '../../exercise';

export const understandAnAttack: Exercise = {
  id: 'pan-understand-an-attack',
  title: 'What a panic attack is',
  category: 'panic',
  method: 'CBT',
  technique: 'Panic cycle psychoeducation',
  minutes: 3,
  premium: false,
  motif: 'wave',
  description:
    'Learn what your body is doing during an attack, and map the loop that keeps yours going. Best done when you’re fairly calm.',
  whyItHelps:
    'Panic feeds on what the sensations seem to mean. When you have another explanation ready for a pounding heart or a swimming head, there is less fear to keep the loop turning.',
  steps: [
    {
      kind: 'text',
      title: 'An alarm with no fire',
      body: 'A panic attack is your body’s emergency response going off when there is nothing to run from. It feels awful. It usually peaks within about ten minutes, and then it eases.',
    },
    {
      kind: 'choice',
      title: 'What do you notice first?',
      body: 'No need to relive an attack. Just pick the nearest, and stop whenever you want to.',
      answerId: 'sensation',
      label: 'My first sign',
      options: [
        'Pounding heart',
        'Can’t get enough air',
        'Dizziness',
        'Tingling or shaking',
        'Heat or nausea',
        'Feeling unreal',
      ],
    },
    {
      kind: 'text',
      title: 'Inside your body',
      body: 'Adrenaline speeds your heart, primes your muscles and pauses digestion: hence the thudding, shaking and nausea. Fast breathing can leave you dizzy, tingly, far away and, oddly, feeling short of air.',
      quotedAnswerId: 'sensation',
    },
    {
      kind: 'choice',
      title: 'What do you fear?',
      body: 'In the moment, a frightening explanation jumps in. Which is yours?',
      quotedAnswerId: 'sensation',
      answerId: 'fear',
      label: 'What I fear it means',
      options: [
        'My heart will give out',
        'I’ll suffocate',
        'I’ll faint',
        'I’m losing my mind',
        'Everyone will see',
        'It will never stop',
      ],
    },
    {
      kind: 'text',
      title: 'That’s the loop',
      body: 'A sensation sets off a frightening thought. The thought releases more adrenaline. The sensation grows, which looks like proof. You can’t switch off the adrenaline, but you can learn to doubt the thought.',
      quotedAnswerId: 'fear',
    },
    {
      kind: 'text',
      title: 'Reasons to doubt it',
      body: 'In panic, your heart works much as it does on the stairs, and you have more air than you need. Blood pressure tends to rise, so fainting is rare. Feeling unreal passes and isn’t madness. And far less shows than you think.',
    },
    {
      kind: 'text',
      title: 'When to get it checked',
      body: 'See a doctor if you haven’t yet, as other conditions can feel like panic. Call emergency services for chest pain that is crushing, spreading or new, for fainting or severe breathlessness, or if you’re unsure.',
    },
    {
      kind: 'input',
      title: 'A line for next time',
      body: 'What would you like to remember when a familiar attack starts? Keep it short enough to say in one breath.',
      quotedAnswerId: 'fear',
      answerId: 'reminder',
      label: 'My line for next time',
      placeholder: 'This is adrenaline. It peaks and passes.',
    },
  ],
};
