/** Cognitive distortions, shown as "thinking patterns". Ids are stored and must never change. */
export const distortions = [
  {
    id: 'all-or-nothing',
    title: 'All or nothing',
    summary: 'Seeing only perfect or ruined',
    explanation:
      'Things get sorted into two boxes, and everything that was partly good lands in the bad one.',
    example: 'I stumbled on one slide, so the talk was a disaster.',
    question: 'If this were a scale from 0 to 100, where would it really sit?',
  },
  {
    id: 'catastrophising',
    title: 'Catastrophising',
    summary: 'Jumping to the worst outcome',
    explanation:
      'Your mind runs ahead to the worst ending and leaves out the likelier ones, along with how you would cope.',
    example: 'If I miss this deadline I’ll lose my job, and then the flat.',
    question: 'What is most likely to happen, and what would I do then?',
  },
  {
    id: 'mind-reading',
    title: 'Mind reading',
    summary: 'Assuming what others think',
    explanation: 'A look or a silence gets filled in with what you fear the other person thinks.',
    example: 'She hasn’t replied. She must be fed up with me.',
    question: 'What did they say or do, and which part did I add?',
  },
  {
    id: 'fortune-telling',
    title: 'Fortune telling',
    summary: 'Treating a guess as the future',
    explanation: 'A prediction feels so certain that you react as though it had already come true.',
    example: 'There’s no point going. I’ll have nobody to talk to.',
    question: 'How did it turn out the last time I felt this sure?',
  },
  {
    id: 'overgeneralising',
    title: 'Overgeneralising',
    summary: 'Turning once into always',
    explanation:
      'One event becomes a rule about your whole life. Listen for “always”, “never” and “everyone”.',
    example: 'That date went badly. It never works out for me.',
    question: 'Can I think of one time when the rule didn’t hold?',
  },
  {
    id: 'mental-filter',
    title: 'Zooming in on the bad',
    summary: 'One detail fills the picture',
    explanation:
      'The part that stung gets all your attention, and grows until the rest is out of sight.',
    example: 'The review had one criticism, and it’s all I can think about.',
    question: 'What else happened that a camera would have caught?',
  },
  {
    id: 'discounting-positives',
    title: 'Discounting the good',
    summary: 'Explaining away what went well',
    explanation: 'You notice what went well, then find a reason why it doesn’t count.',
    example: 'They only said they liked it to be polite.',
    question: 'Would I call it luck if a friend had done it?',
  },
  {
    id: 'emotional-reasoning',
    title: 'Feelings as facts',
    summary: 'It feels true, so it must be',
    explanation:
      'The strength of a feeling is taken as proof. The feeling is real, but what it says may not be.',
    example: 'I feel like a fraud, so I must be one.',
    question: 'What would I make of the same facts on a calmer day?',
  },
  {
    id: 'should-statements',
    title: 'Shoulds and musts',
    summary: 'Living by rigid rules',
    explanation: 'A hope hardens into a rule, so falling short brings guilt or resentment.',
    example: 'I should be able to handle all this without help.',
    question: 'How does it sound if I start with “I’d like to”?',
  },
  {
    id: 'labelling',
    title: 'Labelling',
    summary: 'One word for a whole person',
    explanation: 'Something that a person did becomes a verdict on who they are.',
    example: 'I forgot her birthday. I’m useless.',
    question: 'How would I describe what happened without the label?',
  },
  {
    id: 'self-blame',
    title: 'Taking all the blame',
    summary: 'Carrying more than your share',
    explanation:
      'You hold yourself responsible for something that had many causes, some out of your hands.',
    example: 'Everyone was quiet at dinner. I ruined the evening.',
    question: 'What else played a part, and how big is my share?',
  },
  {
    id: 'other-blame',
    title: 'Giving all the blame',
    summary: 'Pinning it on one person',
    explanation:
      'An everyday setback is put down wholly to someone else, which can hide your own options. This never applies to being harmed or mistreated.',
    example: 'My whole day was wasted because he was ten minutes late.',
    question: 'Whatever they did, which part can I do something about?',
  },
] as const;

export type Distortion = (typeof distortions)[number];
export type DistortionId = Distortion['id'];

export function findDistortion(distortionId: string): Distortion | undefined {
  return distortions.find((distortion) => distortion.id === distortionId);
}

/** Keeps the order of `distortionIds`, and drops unknown and repeated ids. */
export function findDistortions(distortionIds: readonly string[]): Distortion[] {
  return [...new Set(distortionIds)].flatMap((id) => findDistortion(id) ?? []);
}
