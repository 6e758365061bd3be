import type { Exercise } from '../../exercise';

export const fiveMinutes: Exercise = {
  id: 'mot-five-minutes',
  title: 'Five minutes, then decide',
  category: 'motivation',
  method: 'CBT',
  technique: 'Five-minute rule',
  minutes: 7,
  premium: true,
  motif: 'bicycle',
  description:
    'Start the thing you’re putting off, right now, with a timer for company and full permission to stop.',
  whyItHelps:
    'What you’re avoiding is mostly the feeling of starting. As on a bike, the first turns of the pedals are the heaviest, so it’s fairer to judge a task once you’re rolling.',
  steps: [
    {
      kind: 'input',
      title: 'What are you putting off?',
      body: 'Choose something you could work on from where you are, and name the first physical move.',
      answerId: 'task',
      label: 'What I’m starting',
      placeholder: 'Tax return: find the login',
    },
    {
      kind: 'choice',
      title: 'How bad will it be?',
      body: 'Make a quick forecast for the first five minutes.',
      quotedAnswerId: 'task',
      answerId: 'forecast',
      label: 'What I expected',
      options: ['Dreadful', 'Unpleasant', 'Dull', 'Fine'],
    },
    {
      kind: 'text',
      title: 'The deal',
      body: 'When the timer ends you can stop, and it will count. Fetch whatever you need first. The clock starts on the next page.',
    },
    {
      kind: 'timer',
      title: 'Off you go',
      body: 'Put the phone down and begin. Doing it badly is fine.',
      quotedAnswerId: 'task',
      seconds: 300,
    },
    {
      kind: 'choice',
      title: 'How was it really?',
      body: 'Keep this answer in mind for the next time you get that forecast.',
      quotedAnswerId: 'forecast',
      answerId: 'outcome',
      label: 'How it turned out',
      options: ['Easier than I expected', 'About what I expected', 'Harder than I expected'],
    },
    {
      kind: 'choice',
      title: 'Your call',
      body: 'The deal stands. If you always force yourself on, you won’t believe the offer next time.',
      answerId: 'decision',
      label: 'What I decided',
      options: ['Keep going', 'Stop, and do five more tomorrow', 'Stop here'],
    },
  ],
};
