import type { Exercise } from '../../exercise';

export const letterFromAFriend: Exercise = {
  id: 'chg-letter-from-a-friend',
  title: 'A letter from a friend',
  category: 'change',
  method: 'CBT',
  technique: 'Self-compassion letter',
  minutes: 5,
  premium: false,
  motif: 'letter',
  description:
    'Write yourself three short paragraphs in the voice of someone who is on your side. For when you think you should be coping better.',
  whyItHelps:
    'Being hard on yourself adds a second problem to the first. Most of us already know how to be both kind and honest with other people, and borrowing a voice lets you use that on yourself.',
  steps: [
    {
      kind: 'input',
      title: 'What have you been telling yourself?',
      body: 'Write down the remark you keep making about how you’re handling things.',
      answerId: 'criticism',
      label: 'What I’ve been telling myself',
      placeholder: 'I should have settled in by now',
    },
    {
      kind: 'timer',
      title: 'Choose who is writing',
      body: 'Think of someone warm and hard to shock. A friend, a grandparent, a character from a book or somebody you invent. Get the sound of their voice.',
      seconds: 30,
    },
    {
      kind: 'input',
      title: '“I can see that…”',
      body: 'They’ve overheard how you talk to yourself. They begin by saying what you’ve really been dealing with.',
      quotedAnswerId: 'criticism',
      answerId: 'recognition',
      label: 'I can see that',
      placeholder: 'You left everyone you know, and you’re lonely',
    },
    {
      kind: 'input',
      title: '“No wonder…”',
      body: 'Next they explain why plenty of people in your position would feel just the same.',
      answerId: 'understanding',
      label: 'No wonder',
      placeholder: 'It took you ten years to make those friends',
    },
    {
      kind: 'input',
      title: '“What I’d like for you is…”',
      body: 'They don’t tell you to cheer up or try harder. What do they hope you’ll allow yourself this week?',
      answerId: 'wish',
      label: 'What I’d like for you',
      placeholder: 'Ring Sam, and don’t pretend it’s all fine',
    },
    {
      kind: 'timer',
      title: 'Now be the one who opens it',
      body: 'Go over their words slowly, as though they’d come in the post. Kindness can feel false or bring tears when you’re out of practice. Take in as much as you can use.',
      quotedAnswerId: 'understanding',
      seconds: 30,
    },
  ],
};
