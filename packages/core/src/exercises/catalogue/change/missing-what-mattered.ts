import type { Exercise } from '../../exercise';

export const missingWhatMattered: Exercise = {
  id: 'chg-missing-what-mattered',
  title: 'Missing what mattered',
  category: 'change',
  method: 'ACT',
  technique: 'Finding values in loss',
  minutes: 4,
  premium: true,
  motif: 'lantern',
  description:
    'A few quiet minutes with a person, a place or a part of your life that has gone. Nobody will ask you to look on the bright side.',
  whyItHelps:
    'Missing something is part of having cared for it. Turning towards the loss for a short while, and then away again, gives it a place in your day without asking you to get over it.',
  steps: [
    {
      kind: 'text',
      title: 'Only if today is a day for it',
      body: 'Nothing about your sadness needs correcting. If the loss is very raw, or brings back frightening images, have someone with you or leave this for now. You can stop at any page.',
    },
    {
      kind: 'input',
      title: 'Who or what do you miss?',
      body: 'Use the name, if there is one.',
      answerId: 'loss',
      label: 'What I miss',
      placeholder: 'Dad',
    },
    {
      kind: 'input',
      title: 'One small thing',
      body: 'It’s often the ordinary details that catch you out. Is there one you’d like to write down?',
      quotedAnswerId: 'loss',
      answerId: 'detail',
      label: 'Something I remember',
      placeholder: 'He’d ring just to tell me about a bird',
    },
    {
      kind: 'timer',
      title: 'Stay a minute',
      body: 'Keep the memory company. There may be tears, warmth, anger or nothing much. None of them is the wrong way to miss something.',
      quotedAnswerId: 'detail',
      seconds: 60,
    },
    {
      kind: 'input',
      title: 'What did it give you?',
      body: 'If words come, say what was precious about it. If they don’t, leave this empty.',
      answerId: 'meaning',
      label: 'What was precious',
      placeholder: 'Being thought of, for no reason',
    },
    {
      kind: 'choice',
      title: 'What would you like to do now?',
      body: 'You could carry a little of it into today, or rest from it. Taking a break from grief is no disloyalty.',
      answerId: 'next',
      label: 'What I wanted afterwards',
      options: [
        'Do something in that spirit',
        'Share the memory with someone',
        'Sit a while longer',
        'Do something ordinary',
      ],
    },
  ],
};
