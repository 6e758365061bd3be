import type { Exercise } from '../../exercise';

export const twoMinds: Exercise = {
  id: 'mot-two-minds',
  title: 'In two minds',
  category: 'motivation',
  method: 'CBT',
  technique: 'Cost-benefit analysis',
  minutes: 5,
  premium: true,
  motif: 'balloon',
  description:
    'Part of you wants to change something and part of you plainly doesn’t. Hear both out.',
  whyItHelps:
    'Being stuck is often mistaken for laziness when the old habit is doing a job for you. Once you know what the job is, you can look for another way to get it done.',
  steps: [
    {
      kind: 'input',
      title: 'Which change are you weighing up?',
      body: 'Pick an everyday habit. For alcohol, drugs or medication, speak to a doctor first, as stopping suddenly can be unsafe.',
      answerId: 'change',
      label: 'The change I’m weighing',
      placeholder: 'Stop scrolling until 1 am',
    },
    {
      kind: 'input',
      title: 'The case for staying put',
      body: 'Let this side speak first, and take it seriously. What do you get from things as they are?',
      quotedAnswerId: 'change',
      answerId: 'payoff',
      label: 'What I get from it now',
      placeholder: 'It’s the only time nobody wants anything',
    },
    {
      kind: 'input',
      title: 'Six more months of the same',
      body: 'If nothing shifted, what would bother you most?',
      quotedAnswerId: 'change',
      answerId: 'cost',
      label: 'What staying put costs',
      placeholder: 'Being foggy and short with everyone',
    },
    {
      kind: 'input',
      title: 'And if you did change?',
      body: 'What’s the first difference you’d notice on an ordinary Tuesday?',
      answerId: 'gain',
      label: 'What I’d gain',
      placeholder: 'Breakfast sitting down, without dread',
    },
    {
      kind: 'input',
      title: 'Keep the good part',
      body: 'Whatever the habit gives you, you’ll still need it afterwards. How else could you get it?',
      quotedAnswerId: 'payoff',
      answerId: 'substitute',
      label: 'Another way to get it',
      placeholder: 'Half an hour alone at nine, door shut',
    },
    {
      kind: 'choice',
      title: 'Where does that leave you?',
      body: 'Deciding against it for now is a proper decision, and less tiring than nagging yourself.',
      answerId: 'readiness',
      label: 'Where I stand',
      options: ['Ready to start', 'I’ll try it for three days', 'Still thinking', 'Not now'],
    },
  ],
};
