import type { Exercise } from '../../exercise';

export const testAPrediction: Exercise = {
  id: 'anx-test-a-prediction',
  title: 'Test a prediction',
  category: 'anxiety',
  method: 'CBT',
  technique: 'Behavioural experiment',
  minutes: 4,
  premium: true,
  motif: 'buoy',
  description:
    'Design a small, safe experiment to find out whether the thing you always guard against really happens.',
  whyItHelps:
    'If you take precautions every time, every escape looks like their doing and the fear never gets tested. Seeing the result for yourself is more persuasive than any amount of reasoning.',
  steps: [
    {
      kind: 'input',
      title: 'If I do this, then what?',
      body: 'Pick a fear where the most you risk is awkwardness. Never experiment with your health, your medication, your safety or a person who frightens you.',
      answerId: 'prediction',
      label: 'My prediction',
      placeholder: 'If I ask a question, they’ll think I’m slow',
    },
    {
      kind: 'choice',
      title: 'How sure are you?',
      body: 'Record it now, because afterwards it’s easy to think you knew all along.',
      quotedAnswerId: 'prediction',
      answerId: 'certainty',
      label: 'How sure I was',
      options: ['Certain', 'Fairly sure', 'Fifty-fifty', 'I doubt it, but it feels true'],
    },
    {
      kind: 'input',
      title: 'How would you know?',
      body: 'You can’t observe what people think, and feeling nervous proves nothing either way. What would you see or hear if you were right?',
      quotedAnswerId: 'prediction',
      answerId: 'measure',
      label: 'What would prove it',
      placeholder: 'Someone sighs or says we’ve covered that',
    },
    {
      kind: 'choice',
      title: 'What will you leave out?',
      body: 'Most of us have a habit that’s meant to head off the embarrassment. For a fair test, go without it once.',
      answerId: 'precaution',
      label: 'The habit I’ll leave out',
      options: [
        'Rehearsing every word',
        'Apologising first',
        'Rereading again and again',
        'Asking for reassurance',
        'Avoiding eye contact',
        'Something else',
      ],
    },
    {
      kind: 'input',
      title: 'Set it up',
      body: 'What exactly will you do, and when is your first chance?',
      quotedAnswerId: 'precaution',
      answerId: 'experiment',
      label: 'My experiment',
      placeholder: 'Ask one question at Tuesday’s meeting',
    },
    {
      kind: 'text',
      title: 'Bring back the result',
      body: 'Afterwards, put what you saw and heard in your journal, and compare it with your prediction. If the result is unclear, run it again. If you were right, note how you handled it.',
      quotedAnswerId: 'measure',
    },
  ],
};
