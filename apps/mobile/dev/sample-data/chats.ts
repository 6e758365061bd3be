import type { Conversation, Message, MiniPlan, ProposedPlan } from '@cbt/core';

import { getPastInstant } from './past-instant';

interface SampleChat {
  id: string;
  daysAgo: number;
  title: string;
  /** The user speaks first, and the roles alternate. */
  turns: (Pick<Message, 'text'> & Partial<Pick<Message, 'cards' | 'miniPlan'>>)[];
}

interface ChatRecords {
  conversations: Conversation[];
  messages: Message[];
  miniPlans: MiniPlan[];
}

/** A saved plan has the id of the message that proposed it. */
const PLAN_ID = 'sample-chat-presentation-3';

const proposedPlan: ProposedPlan = {
  title: 'Ready enough to present',
  steps: [
    { text: 'Write your first two sentences on a card' },
    { text: 'Say them aloud once, to the kitchen' },
    { text: 'Breathe for three minutes beforehand', exerciseId: 'anx-box-breath' },
  ],
};

const chats: SampleChat[] = [
  {
    id: 'sample-chat-sleep',
    daysAgo: 29,
    title: 'I can’t switch off after work',
    turns: [
      { text: 'I can’t switch off after work. I close the laptop and carry on in my head.' },
      {
        text: 'So the day ends, but nothing tells your body that it has. Where do you notice it most?',
      },
      { text: 'Jaw and shoulders. I only realise when I get into bed.' },
      {
        text: 'Then the body may be an easier way in than the thoughts. This takes five minutes, and you can do it lying down.',
        cards: [{ type: 'exercise', ref: 'str-tense-and-release' }],
      },
    ],
  },
  {
    id: 'sample-chat-friend',
    daysAgo: 12,
    title: 'Feeling guilty about saying no',
    turns: [
      { text: 'I said no to helping with the move and now I feel awful.' },
      {
        text: 'Guilt can turn up just because something is new. If a friend this tired had said no to you, what would you think of them?',
      },
      { text: 'Honestly, nothing. I’d tell them to rest.' },
      {
        text: 'That sounds like a fair standard. You could try it on yourself for this one evening.',
      },
    ],
  },
  {
    id: 'sample-chat-presentation',
    daysAgo: 1,
    title: 'My presentation',
    turns: [
      { text: 'I have to present next week and I keep picturing going blank.' },
      { text: 'That’s a tiring picture to keep seeing. Which moment does it always stop on?' },
      { text: 'The very start, when everyone looks up. Can we make a mini-plan?' },
      {
        text: 'Let’s make the start the part you know best.',
        cards: [{ type: 'plan', ref: PLAN_ID }],
        miniPlan: proposedPlan,
      },
    ],
  },
];

function createTimestamps(now: Date, daysAgo: number): { createdAt: string; updatedAt: string } {
  const timestamp = getPastInstant(now, daysAgo).toISOString();
  return { createdAt: timestamp, updatedAt: timestamp };
}

export function createSampleChats(now: Date): ChatRecords {
  return {
    conversations: chats.map(({ id, daysAgo, title }) => ({
      ...createTimestamps(now, daysAgo),
      id,
      title,
      unsentText: '',
    })),
    messages: chats.flatMap(({ id, daysAgo, turns }) =>
      turns.map<Message>((turn, sequenceNumber) => ({
        ...createTimestamps(now, daysAgo),
        id: `${id}-${sequenceNumber}`,
        conversationId: id,
        sequenceNumber,
        role: sequenceNumber % 2 === 0 ? 'user' : 'assistant',
        cards: [],
        crisis: false,
        state: 'sent',
        ...turn,
      })),
    ),
    miniPlans: [
      {
        ...createTimestamps(now, 1),
        id: PLAN_ID,
        title: proposedPlan.title,
        steps: proposedPlan.steps.map((step, stepIndex) => ({ ...step, done: stepIndex === 0 })),
      },
    ],
  };
}
