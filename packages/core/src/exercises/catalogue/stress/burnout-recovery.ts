import type { Exercise } from '../../exercise';

export const burnoutRecovery: Exercise = {
  id: 'str-burnout-recovery',
  title: 'A first step out of burnout',
  category: 'stress',
  method: 'CBT',
  technique: 'Burnout recovery planning',
  minutes: 4,
  premium: true,
  motif: 'campfire',
  description:
    'For when a weekend no longer touches the tiredness. Work out what kind of recovery you’re short of, and what keeps using it up.',
  whyItHelps:
    'When demands rise, we drop whatever seems optional, which is usually what restored us. Recovery needs some of that put back and some of the demand taken off. Either alone tends not to last.',
  steps: [
    {
      kind: 'choice',
      title: 'How is it showing?',
      body: 'Burnout can come from a job, from study or from looking after someone. Which of these is most like you lately?',
      answerId: 'sign',
      label: 'How it shows',
      options: [
        'Tired before I start',
        'I’ve stopped caring',
        'Nothing I do seems enough',
        'I can’t think straight',
        'All of these',
      ],
    },
    {
      kind: 'input',
      title: 'What did you give up to keep going?',
      body: 'Think back to before it got like this. What was in your week that has quietly gone?',
      answerId: 'dropped',
      label: 'What I gave up',
      placeholder: 'Swimming, lunch away from my desk, seeing Ash',
    },
    {
      kind: 'choice',
      title: 'Which kind of rest is missing?',
      body: 'Lying on the sofa thinking about work restores very little. There are several kinds of rest, and they don’t stand in for each other.',
      answerId: 'need',
      label: 'The rest I need',
      options: [
        'Sleep and stillness',
        'Time when nobody can reach me',
        'An hour that I decide about',
        'Getting absorbed in something',
        'Easy company',
      ],
    },
    {
      kind: 'input',
      title: 'Put a little back',
      body: 'A grand self-care plan would only be one more job. What’s twenty minutes of rest that you could have in the next two days?',
      quotedAnswerId: 'need',
      answerId: 'recovery',
      label: 'What I’ll put back',
      placeholder: 'Lunch on the bench, phone in my drawer',
    },
    {
      kind: 'input',
      title: 'What drains you most?',
      body: 'Name the heaviest demand on you, and anyone who has the power to ease it.',
      answerId: 'demand',
      label: 'The demand that needs to change',
      placeholder: 'Covering two jobs. Helen could change the rota.',
    },
    {
      kind: 'text',
      title: 'This part isn’t yours alone',
      body: 'No amount of resting makes up for an impossible load, so asking for a change is part of recovering. If you’ve been exhausted for weeks, or nothing gives you pleasure, tell a doctor as well.',
      quotedAnswerId: 'demand',
    },
  ],
};
