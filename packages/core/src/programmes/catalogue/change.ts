import type { Programme } from '../programme';

export const changeProgramme: Programme = {
  focusArea: 'change',
  title: 'Finding your feet',
  description:
    'A week of company through a move, an ending or a new start, whether or not you chose it.',
  days: [
    {
      title: 'The part that’s yours',
      lesson: [
        'A change can happen in a day, but catching up with it takes much longer. For a while your mind keeps going back to the fork: if only I’d said something, if only they’d decided differently. Or it runs ahead, trying to settle things that haven’t happened yet.',
        'This is problem solving, applied to things that can’t be solved. It takes as much energy as the useful kind, and can leave you with none for the form that really does need filling in.',
        'ACT suggests sorting what’s in front of you. The past, other people’s choices and the feelings that show up are not in your control. What you do next, and how you treat people while you do it, mostly are.',
        'Accepting the first group doesn’t mean it was fair, or that you’re fine, and it never means staying where you’re being harmed. When you notice yourself going round again today, ask: is there anything here that I can do with my hands, feet or voice?',
      ],
      takeaway: 'Put your effort where it can move something.',
      exerciseId: 'chg-in-your-hands',
    },
    {
      title: '“I should be over this by now”',
      lesson: [
        'Most people going through a change carry a private timetable, and most believe they’re behind. It can be worse when the change was your idea, or is supposed to be good news. You wanted the job, the baby or the new city, so what right have you to be miserable?',
        'Self-criticism presents itself as a way of getting you moving. But being attacked puts you on the defensive even when the attacker is you, and it’s hard to learn a new life while flinching.',
        'CBT often uncovers a double standard here. If a friend were in your position, you’d see at once how much they had lost and how much they were having to learn. You wouldn’t be lying to make them feel better. You would be taking more of the facts into account. Next time you catch the timetable talking, ask who set it, and whether you’d hold anyone else to it.',
        'And if the misery hasn’t lifted in a fortnight, especially after a birth, tell a doctor.',
      ],
      takeaway: 'The kinder view of yourself is often the more accurate one.',
      exerciseId: 'chg-letter-from-a-friend',
    },
    {
      title: 'Why small things are so tiring',
      lesson: [
        'In a settled life, most of the day runs by itself. You know which cupboard, which bus, who to sit with and what happens at six. After a big change, all of that has to be done by hand. It’s no wonder if you’re worn out by lunchtime, or close to tears over where to buy a light bulb.',
        'Routines do another job as well. Regular times for waking, eating and seeing people keep your body clock set. When they go, sleep and appetite drift, and mood often follows. Part of what feels like “I can’t cope with my new life” may be something closer to jet lag.',
        'So the behavioural side of CBT starts with the timetable, ahead of the big questions. You needn’t know what you’re doing with your life to have breakfast at eight. Pick one thing that will be the same tomorrow as it was today, and let the rest gather round it.',
      ],
      takeaway: 'One dependable moment can steady a whole day.',
      exerciseId: 'chg-one-fixed-point',
    },
    {
      title: 'Every change has a loss in it',
      lesson: [
        'We expect grief after a death. It can take us by surprise after a move, a break-up, a diagnosis or even a promotion. You can miss a kitchen, a journey to work, or the person you were when you knew what you were doing. You can miss something you were right to leave.',
        'Sadness of this sort isn’t faulty thinking, and there’s nothing in it to challenge. In ACT, pain and caring are seen as two sides of one coin. The only way not to mind would be never to have valued it, and so what hurts can tell you what you’ll want to make a place for again.',
        'Grief seldom goes in tidy stages. Most people swing between feeling the loss and getting on with things, sometimes within the hour, and both are part of adjusting. If you find you’re stuck at one end for months, it’s worth talking to a doctor or a counsellor.',
      ],
      takeaway: 'You can be sad about what has gone and still be adjusting well.',
      exerciseId: 'chg-missing-what-mattered',
    },
    {
      title: 'Living without the answer',
      lesson: [
        'People waiting for news often say they’d rather hear the worst than go on not knowing. An open question is uncomfortable, and the mind tends to read that discomfort as a sign that the answer will be bad.',
        'So you try to close the gap. You refresh the page, ask another friend, plan for six different futures. Each brings a few minutes’ ease, and each teaches you that doubt is something you can’t be left alone with. As certainty isn’t on offer, CBT works on the other half of the problem: your tolerance of uncertainty.',
        'You already have more than you think. You don’t know that the bus will come or that dinner will turn out well, and you go ahead regardless. When the itch to check arrives today, ask whether there could really be anything new since last time. If not, try leaving it for ten minutes and see what the itch does.',
      ],
      takeaway: 'Not knowing yet is different from bad news.',
      exerciseId: 'chg-not-knowing',
    },
    {
      title: 'Letting people help',
      lesson: [
        'Change often removes your usual company just when you need it most. And it’s tempting to go quiet with the people who remain, planning to get back in touch once you have something better to report.',
        'Behind that there’s usually a guess about what they think: they’ve enough on, they’re sick of hearing about it, it would be strange after so long. CBT calls this mind reading. It feels like tact, so it rarely gets checked. When researchers do check, they tend to find that people are more willing to help, and more pleased to be contacted, than the asker expected.',
        'Your friends may be guessing too, and taking your silence to mean that you’re fine or want space. Somebody has to go first. It needn’t be a confession. A photo and “this made me think of you” is enough to open the line, and you’ll have a real reply to go on.',
      ],
      takeaway: 'Let people answer for themselves.',
      exerciseId: 'chg-in-your-corner',
    },
    {
      title: 'Today is a poor guide to next year',
      lesson: [
        'When you imagine the future, you build it out of how you feel now. If you’re lonely in a new town, you picture the same loneliness with different weather. What you can’t picture is the neighbour you haven’t met, or the day you stop needing the map.',
        'As fortune tellers, we are reliably wrong in one particular way: we forget that we adapt. Adjusting is so gradual that it’s nearly invisible from inside. Nobody notices the first morning on which they didn’t think about it.',
        'Looking backwards is a better guide. What can you do now that you couldn’t in the first week? What was filling your mind three years ago, and how often does it come up today? Some losses stay with us, and life grows around them. But the rawness of being new to something is a stage, and you’re already some way into it.',
      ],
      takeaway: 'How it feels now is not how it has to feel for good.',
      exerciseId: 'chg-year-from-now',
    },
  ],
};
