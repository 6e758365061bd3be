import type { Exercise } from '../../exercise';

export const sayNo: Exercise = {
  id: 'str-say-no',
  title: 'Say no, kindly',
  category: 'stress',
  method: 'CBT',
  technique: 'Assertive boundary setting',
  minutes: 4,
  premium: true,
  motif: 'gate',
  description:
    'Draft the words for turning something down, and practise holding to them when you’re pushed.',
  whyItHelps:
    'Put on the spot, most people say yes to end the discomfort and pay for it later. With a sentence ready, you only have to get through a few awkward seconds.',
  steps: [
    {
      kind: 'input',
      title: 'What are you being asked for?',
      body: 'Choose a request from someone it’s safe to disappoint. If refusing could put you in danger, better wording isn’t the answer, and a helpline can help you plan.',
      answerId: 'request',
      label: 'The request',
      placeholder: 'Cover Saturday’s shift again',
    },
    {
      kind: 'input',
      title: 'What would a yes cost?',
      body: 'The time has to come from somewhere. Who or what would go without?',
      quotedAnswerId: 'request',
      answerId: 'cost',
      label: 'What I’m protecting',
      placeholder: 'My only full day with the kids',
    },
    {
      kind: 'text',
      title: 'Short is kinder',
      body: 'Acknowledge them, say no, and offer something else only if you want to. Go easy on reasons, since each one gives them something to solve. And “maybe” just means having the conversation twice.',
    },
    {
      kind: 'input',
      title: 'Write your reply',
      body: 'Aim for two sentences, with one “sorry” at most.',
      quotedAnswerId: 'request',
      answerId: 'reply',
      label: 'What I’ll say',
      placeholder: 'I know you’re stuck. I can’t do this Saturday.',
    },
    {
      kind: 'timer',
      title: 'Hear yourself say it',
      body: 'Say your no aloud, if you can. Now imagine them answering, “Oh, go on, just this once.” Say the same words again, in the same friendly voice.',
      quotedAnswerId: 'reply',
      seconds: 40,
    },
    {
      kind: 'text',
      title: 'If guilt turns up afterwards',
      body: 'It often does when you’re used to agreeing, and it isn’t proof that you did wrong. Before you take anything back, give it a night and remember what the no was for.',
      quotedAnswerId: 'cost',
    },
  ],
};
