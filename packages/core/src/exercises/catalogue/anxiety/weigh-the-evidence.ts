import type { Exercise } from '../../exercise';

export const weighTheEvidence: Exercise = {
  id: 'anx-weigh-the-evidence',
  title: 'Weigh the evidence',
  category: 'anxiety',
  method: 'CBT',
  technique: 'Cognitive restructuring',
  minutes: 5,
  premium: true,
  motif: 'scales',
  description:
    'Take one anxious conclusion and see how well it stands up to the facts, including the ones you’ve been leaving out.',
  whyItHelps:
    'An anxious mind collects whatever supports its fear and walks past the rest. Looking at both sides gives you a view you can believe, which holds up better than being told not to worry.',
  steps: [
    {
      kind: 'text',
      title: 'Choose a thought that could be wrong',
      body: 'Guesses about what people think, or about what will happen, are good candidates. Grief, mistreatment and real danger don’t belong on these scales. You don’t have to prove those.',
    },
    {
      kind: 'input',
      title: 'State the claim',
      body: 'Write it as a flat statement. If it’s a what-if, write the answer you’re afraid of.',
      answerId: 'thought',
      label: 'The thought',
      placeholder: 'Dan has gone off me',
    },
    {
      kind: 'input',
      title: 'What supports it?',
      body: 'Stick to things a camera could have recorded. “It just feels true” is worth noticing, but it weighs nothing here.',
      quotedAnswerId: 'thought',
      answerId: 'support',
      label: 'Evidence for',
      placeholder: 'No reply for two days. Left early on Friday.',
    },
    {
      kind: 'input',
      title: 'What doesn’t fit?',
      body: 'This side takes longer to fill. Look for exceptions, other explanations and anything you’ve brushed off as not counting.',
      quotedAnswerId: 'thought',
      answerId: 'against',
      label: 'Evidence against',
      placeholder: 'He’s moving house. Friday was his idea.',
    },
    {
      kind: 'input',
      title: 'Sum up fairly',
      body: 'Write a sentence with room for both sides. If part of the fear is true, keep that part in.',
      quotedAnswerId: 'against',
      answerId: 'balanced',
      label: 'A fairer view',
      placeholder: 'He’s been distant, and it may not be about me',
    },
    {
      kind: 'choice',
      title: 'Read the original again',
      body: 'How convincing is it now? Feelings often lag behind the facts. If it holds up, you may have a real problem to tackle, and that’s useful to know too.',
      quotedAnswerId: 'thought',
      answerId: 'belief',
      label: 'How much I believe it now',
      options: ['Hardly at all', 'Less than before', 'As much as before', 'More than before'],
    },
  ],
};
