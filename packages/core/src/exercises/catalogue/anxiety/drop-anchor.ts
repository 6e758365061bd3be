import type { Exercise } from '../../exercise';

export const dropAnchor: Exercise = {
  id: 'anx-drop-anchor',
  title: 'Drop anchor',
  category: 'anxiety',
  method: 'ACT',
  technique: 'Dropping anchor',
  minutes: 2,
  premium: true,
  motif: 'anchor',
  description:
    'Steady yourself in the middle of a surge of anxiety, without having to wait for it to stop.',
  whyItHelps:
    'An anchor does nothing to the weather. It keeps the boat from being dragged. Moving your body and looking about shows you that you can still choose what to do while the feeling blows through.',
  steps: [
    {
      kind: 'timer',
      title: 'Say what’s blowing through',
      body: 'Silently name what you’re feeling, in as few words as you can. “Here’s fear.” “Here’s my mind racing.”',
      seconds: 20,
    },
    {
      kind: 'timer',
      title: 'Push into the floor',
      body: 'Press down with your feet, or press your palms together. Sit or stand a little taller. Skip any movement that doesn’t suit your body.',
      seconds: 25,
    },
    {
      kind: 'timer',
      title: 'Move something on purpose',
      body: 'Roll a shoulder. Spread your fingers. The anxiety is here, and these still do what you ask.',
      seconds: 20,
    },
    {
      kind: 'timer',
      title: 'See where you are',
      body: 'Turn your head and find something blue, something with a straight edge and something that makes a noise.',
      seconds: 25,
    },
    {
      kind: 'text',
      title: 'Both at once',
      body: 'There’s the feeling, and there’s a whole place around it with you in it. What were you in the middle of? Give the next small piece of that your attention.',
    },
  ],
};
