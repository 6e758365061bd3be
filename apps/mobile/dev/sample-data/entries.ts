import type { AnalysisResult, DistortionId, EntryTextField, JournalEntry } from '@cbt/core';

type SampleEntry = Pick<JournalEntry, 'situation' | 'automaticThoughts' | 'emotions'> &
  Partial<Pick<JournalEntry, EntryTextField | 'status'>> & {
    /** Unique, because the record's id is derived from it. */
    daysAgo: number;
    distortions?: DistortionId[];
    analysis?: Omit<AnalysisResult, 'crisis' | 'distortions'>;
  };

export const sampleEntries: SampleEntry[] = [
  {
    daysAgo: 51,
    situation: 'The train stopped in the tunnel for ten minutes.',
    automaticThoughts: 'I can’t get out. I’m going to faint in front of everyone.',
    emotions: [
      { name: 'panicky', before: 95 },
      { name: 'embarrassed', before: 60 },
    ],
    bodySensations: 'Pounding heart, tingling hands, too hot.',
    distortions: ['catastrophising'],
  },
  {
    daysAgo: 47,
    situation: 'Sent the client last month’s figures by mistake.',
    automaticThoughts: 'I’m careless. They’ll take the account off me.',
    emotions: [
      { name: 'ashamed', before: 80, after: 60 },
      { name: 'anxious', before: 85, after: 65 },
    ],
    distortions: ['labelling', 'catastrophising'],
    evidenceFor: 'It was the wrong file, and I didn’t check.',
    evidenceAgainst: 'First time in two years. The client replied “no problem”.',
    newPerspective: 'I made one mistake on a very long day, and fixed it in ten minutes.',
  },
  {
    daysAgo: 41,
    situation: 'Looked at next week’s calendar in bed.',
    automaticThoughts: 'I should be able to cope with this. Everyone else does.',
    emotions: [
      { name: 'overwhelmed', before: 85 },
      { name: 'exhausted', before: 75 },
    ],
    bodySensations: 'Heavy chest, clenched jaw.',
    distortions: ['should-statements'],
  },
  {
    daysAgo: 34,
    situation: 'Tom read my message and didn’t answer all day.',
    automaticThoughts: 'He’s had enough of me cancelling.',
    emotions: [
      { name: 'anxious', before: 70, after: 40 },
      { name: 'lonely', before: 60, after: 45 },
    ],
    distortions: ['mind-reading'],
    evidenceFor: 'I have cancelled twice.',
    evidenceAgainst: 'He’s on nights this week. He never replies quickly to anyone.',
    newPerspective: 'A slow reply is just a slow reply. I can ask him.',
    analysis: {
      breakdown:
        'A message went unanswered, and your mind filled the silence with the thing you most fear Tom thinks.',
      insights: [
        'The worry shows how much this friendship matters to you.',
        'You found two ordinary explanations once you looked for them.',
      ],
      prompts: ['When you are slow to reply to someone, what is usually the reason?'],
      exerciseIds: ['anx-leaves-on-a-stream', 'chg-letter-from-a-friend'],
    },
  },
  {
    daysAgo: 30,
    situation: 'Standing outside choir after six weeks away.',
    automaticThoughts: 'They’ll all ask where I’ve been, and I’ll cry.',
    emotions: [{ name: 'anxious', before: 75, after: 30 }],
    distortions: ['fortune-telling'],
    evidenceAgainst: 'One person asked. I said it had been a rough month and she squeezed my arm.',
    newPerspective: 'The doorway was the worst part.',
  },
  {
    daysAgo: 27,
    situation: 'Three deadlines landed on the same afternoon.',
    automaticThoughts: 'If I ask for more time they’ll think I’m not up to it.',
    emotions: [{ name: 'overwhelmed', before: 80, after: 50 }],
    distortions: ['mind-reading', 'should-statements'],
    evidenceAgainst: 'Priya moved a deadline last week and I thought nothing of it.',
    newPerspective: 'Saying what fits in a day is part of the job.',
  },
  {
    daysAgo: 24,
    situation: 'Felt dizzy in the supermarket queue.',
    automaticThoughts: 'It’s happening again. I’m back to square one.',
    emotions: [
      { name: 'panicky', before: 85, after: 45 },
      { name: 'ashamed', before: 55, after: 30 },
    ],
    bodySensations: 'Light-headed, tight throat.',
    distortions: ['all-or-nothing', 'catastrophising'],
    evidenceAgainst: 'I stayed, breathed and paid. On the train I ran.',
    newPerspective: 'It came back, and I handled it differently.',
  },
  {
    daysAgo: 20,
    situation: 'Spent my whole day off on the sofa.',
    automaticThoughts: 'I should have done something useful.',
    emotions: [
      { name: 'guilty', before: 65, after: 30 },
      { name: 'exhausted', before: 70, after: 60 },
    ],
    distortions: ['should-statements'],
    newPerspective: 'Resting was the useful thing.',
  },
  {
    daysAgo: 17,
    situation: 'Walked the river path with Nadia and told her all of it.',
    automaticThoughts: 'I don’t know why I waited so long.',
    emotions: [
      { name: 'relieved', before: 80 },
      { name: 'grateful', before: 85 },
    ],
  },
  {
    daysAgo: 14,
    situation: 'Mum asked at dinner whether I’d been promoted yet.',
    automaticThoughts: 'She thinks I’ve fallen behind.',
    emotions: [
      { name: 'ashamed', before: 70, after: 40 },
      { name: 'irritated', before: 55, after: 25 },
    ],
    distortions: ['mind-reading'],
    evidenceAgainst: 'She asks everyone about work. She sent me home with half a cake.',
    newPerspective: 'It’s her clumsy way of asking how I am.',
  },
  {
    daysAgo: 12,
    situation: 'Told Jo I couldn’t help with her move.',
    automaticThoughts: 'A real friend would have said yes.',
    emotions: [{ name: 'guilty', before: 75, after: 35 }],
    evidenceAgainst: 'I helped with her last two moves. She has four other people coming.',
    newPerspective: 'I can be a good friend and still be tired.',
  },
  {
    daysAgo: 10,
    situation: 'Woke at four with my heart racing.',
    automaticThoughts: 'If I don’t get back to sleep, tomorrow is ruined.',
    emotions: [{ name: 'anxious', before: 75, after: 35 }],
    distortions: ['catastrophising', 'fortune-telling'],
    newPerspective: 'I’ve had decent days on five hours before, and today was one.',
  },
  {
    daysAgo: 6,
    situation: 'Opened my inbox after a few days off: 140 unread.',
    automaticThoughts: 'I’ll never catch up.',
    emotions: [{ name: 'overwhelmed', before: 70, after: 30 }],
    distortions: ['fortune-telling'],
    evidenceAgainst: 'Only nine of them needed anything from me.',
    newPerspective: 'The number is bigger than the work.',
  },
  {
    daysAgo: 4,
    status: 'draft',
    situation: 'The landlord left a voicemail asking me to ring back.',
    automaticThoughts: 'He’s going to put the rent up, or',
    emotions: [],
  },
  {
    daysAgo: 3,
    situation: 'Disagreed with the plan in the team meeting.',
    automaticThoughts: 'They think I’m being difficult.',
    emotions: [
      { name: 'anxious', before: 60, after: 20 },
      { name: 'proud', before: 30, after: 70 },
    ],
    distortions: ['mind-reading'],
    evidenceAgainst: 'Two people agreed with me, and the date was moved.',
    newPerspective: 'I’m paid to have a view.',
  },
  {
    daysAgo: 1,
    situation: 'My manager moved our one-to-one without saying why.',
    automaticThoughts:
      'She’s unhappy with my work and is putting off telling me. I’ll lose this job.',
    emotions: [
      { name: 'anxious', before: 80, after: 35 },
      { name: 'inadequate', before: 60, after: 30 },
    ],
    bodySensations: 'Stomach dropped, shallow breathing.',
    distortions: ['mind-reading', 'catastrophising'],
    evidenceFor: 'Her message was short.',
    evidenceAgainst:
      'She moved two other meetings as well. Last week she thanked me for the report.',
    newPerspective: 'A busy diary is the likeliest reason. If there is feedback, I can hear it.',
    analysis: {
      breakdown:
        'A meeting moved with no reason given. Within a few steps, that gap had become a verdict on your work and then the loss of your job.',
      insights: [
        'The only evidence for the thought was the length of a message.',
        'Your anxiety eased once you looked at what she had actually done.',
      ],
      prompts: [
        'What would you assume if this had happened to a colleague?',
        'What would you like to ask her when you do meet?',
      ],
      exerciseIds: ['chg-in-your-hands', 'anx-box-breath'],
    },
  },
];
