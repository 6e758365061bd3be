import type { Exercise } from '../../exercise';

export const startAgain: Exercise = {
  id: 'mot-start-again',
  title: 'Start again after a gap',
  category: 'motivation',
  method: 'CBT',
  technique: 'Lapse management',
  minutes: 4,
  premium: true,
  motif: 'watering-can',
  description:
    'You were doing well, and then you stopped. Pick it back up without the telling-off.',
  whyItHelps:
    'A missed week does little harm by itself. The damage comes from concluding that you’ve blown it. Treating the gap as information makes it shorter, and the next plan sturdier.',
  steps: [
    {
      kind: 'input',
      title: 'What has lapsed?',
      body: 'Name the thing you’d been keeping up, however briefly.',
      answerId: 'habit',
      label: 'What lapsed',
      placeholder: 'Walking before work',
    },
    {
      kind: 'choice',
      title: 'What did you decide the gap meant?',
      body: 'There’s the stopping, and then there’s the story about it.',
      answerId: 'verdict',
      label: 'What I told myself',
      options: [
        'I’m back to square one',
        'I never stick at anything',
        'It’s too late now',
        'I need a perfect fresh start',
        'Nothing much',
      ],
    },
    {
      kind: 'text',
      title: 'What you haven’t lost',
      body: 'The times you did it still count. You know how it’s done, what it gives you and at least one thing that knocks it over. You knew none of that at square one.',
      quotedAnswerId: 'verdict',
    },
    {
      kind: 'input',
      title: 'What happened the first day you missed?',
      body: 'Look for circumstances: illness, travel, a change of hours. “I’m hopeless” isn’t a circumstance.',
      quotedAnswerId: 'habit',
      answerId: 'obstacle',
      label: 'What got in the way',
      placeholder: 'I had a cold, then the mornings got dark',
    },
    {
      kind: 'input',
      title: 'Plan around it',
      body: 'How could the next go allow for that? Begin at about half of where you left off.',
      quotedAnswerId: 'obstacle',
      answerId: 'restart',
      label: 'How I’ll restart',
      placeholder: 'Ten minutes at lunch, from tomorrow',
    },
    {
      kind: 'text',
      title: 'Nothing to make up',
      body: 'You wouldn’t give a dry plant a month’s water at once. The missed days aren’t owed.',
    },
  ],
};
