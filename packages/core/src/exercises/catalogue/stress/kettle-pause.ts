import type { Exercise } from '../../exercise';

export const kettlePause: Exercise = {
  id: 'str-kettle-pause',
  title: 'While the kettle boils',
  category: 'stress',
  method: 'CBT',
  technique: 'Cue-controlled relaxation',
  minutes: 1,
  premium: true,
  motif: 'teacup',
  description:
    'Pair one word with a slow breath out, until the word alone starts to loosen your shoulders.',
  whyItHelps:
    'Tension builds in small amounts all day, so it helps to let it out in small amounts too. With repetition, a word that always comes with letting go becomes a prompt for it.',
  steps: [
    {
      kind: 'choice',
      title: 'Pick your word',
      body: 'You’ll pair it with breathing out, so use the same one each time.',
      answerId: 'cue',
      label: 'My word',
      options: ['Soften', 'Easy', 'Slow', 'Enough'],
    },
    {
      kind: 'timer',
      title: 'Empty your hands',
      body: 'Prop the phone up and let your arms hang.',
      seconds: 8,
    },
    {
      kind: 'breathing',
      title: 'Say it as you breathe out',
      body: 'Think your word, stretched over each breath out. Go at your own pace or stop if this one doesn’t suit.',
      quotedAnswerId: 'cue',
      seconds: 32,
      pattern: { in: 3, hold: 0, out: 5 },
    },
    {
      kind: 'timer',
      title: 'Now only the word',
      body: 'Think your word once more, and let your shoulders answer.',
      quotedAnswerId: 'cue',
      seconds: 10,
    },
    {
      kind: 'text',
      title: 'Same again next cup',
      body: 'Repeat this whenever you wait for the kettle. The word takes a week or two to stick.',
    },
  ],
};
