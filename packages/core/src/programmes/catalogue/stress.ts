import type { Programme } from '../programme';

export const stressProgramme: Programme = {
  focusArea: 'stress',
  title: 'Back from burnout',
  description:
    'A week for when you’ve been running on too little for too long. Most of it is about doing less.',
  days: [
    {
      title: 'How you got this tired',
      lesson: [
        'Burnout tends to show in three ways. You’re exhausted, and sleep doesn’t fix it. You’ve gone numb or cynical about things you used to care about. And however much you do, you feel you’re doing it badly.',
        'It is what happens when demands outrun your time, support and say in things for months on end, whether at work, in study or in caring for someone. Conscientious people are prone to it, because their answer to falling behind is to try harder. That’s a good answer to a bad week. Over a year, it spends the very energy that recovery needs.',
        'So please don’t make this programme another thing to excel at. Miss days if you need to. ACT suggests one question to start with: since you can’t do all of it, which part do you most want to have done? Something is going to be dropped either way, and you may as well be the one who picks.',
        'Depression, anaemia and thyroid trouble can feel much the same. If you’ve been this tired for weeks, see a doctor too.',
      ],
      takeaway: 'When the load is too big, trying harder isn’t the way out.',
      exerciseId: 'str-set-one-thing-down',
    },
    {
      title: 'Tired and wired',
      lesson: [
        'You finally sit down, and find that you can’t settle. Your jaw is set, your leg is jiggling and you’ve picked up your phone without meaning to. It seems unfair to be this worn out and still unable to rest.',
        'The stress response is designed to have an ending: the effort is made, the threat passes, the body stands down. But an inbox never ends, and nor does looking after someone. With no clear signal that it’s over, you stay slightly braced. After enough weeks, braced feels normal and you stop noticing it.',
        'That’s why CBT treats relaxing as a skill, something you do with your muscles and get better at. Check your shoulders now, and then your tongue and your hands. If any of them just let go, it had been working for no reason. Stillness may feel odd or even edgy at first, so short goes are fine.',
      ],
      takeaway: 'Your body may need to be shown that the effort is over.',
      exerciseId: 'str-tense-and-release',
    },
    {
      title: 'The narrowing week',
      lesson: [
        'When things get busy, you make room by cutting whatever won’t complain. The swim goes, then lunch, then the friend you were going to ring. It’s only until things calm down.',
        'But those were the things that refilled you. Without them you’re more tired, so everything takes longer, so you cut something else. In the end the week contains only duties and collapse. And collapse, scrolling on the sofa with work still running in your head, gives very little back.',
        'The CBT approach is to stop treating recovery as a reward for finishing, since you won’t finish, and to give it a slot like anything else that matters. Small and frequent does more than one distant holiday. Think of the first thing you gave up when this began. Is there a ten-minute version of it that could go back in this week?',
      ],
      takeaway: 'Rest has to go in before the work is done, because the work is never done.',
      exerciseId: 'str-burnout-recovery',
    },
    {
      title: 'The rules you work under',
      lesson: [
        'Some of the pressure on you comes from outside. Some may come from terms you signed long ago: never be a bother, always give your best, don’t sit down while there’s something to do. You can spot such a rule by the jolt of guilt when you so much as think of breaking it.',
        'These rules were often learnt somewhere they made sense, and they’ve probably earned you praise. Their flaw is that they have no exceptions. They apply equally to the big report and the birthday card, and they don’t know when you have flu.',
        'ACT doesn’t ask whether a rule is true. It asks whether it’s workable: when you obey it, does your life get closer to how you want it? Sometimes it will. Listen for “I must” and “I can’t just” today, and each time, ask whether this is one of those times.',
      ],
      takeaway: 'A rule can have served you well and still be wrong for today.',
      exerciseId: 'str-rule-you-carry',
    },
    {
      title: 'Every yes comes out of something',
      lesson: [
        'Saying yes feels good for about a minute. The other person is pleased and the awkwardness is over. The bill comes later, and is usually paid by your sleep, or by people who weren’t in the room. Saying no works the other way round: a bad minute, followed by a free evening.',
        'Since we’re all swayed most by what happens next, it’s no surprise that you keep agreeing. Meanwhile, those around you may have no idea that you’re at your limit. From outside, someone who is barely coping can look a lot like someone with room for more.',
        'Assertiveness means giving them accurate information, politely. Where a flat no isn’t open to you, show the trade: “I can do that by Friday if the other thing waits. Which would you prefer?” And if yes tends to leave your mouth by itself, start with one sentence: “Let me check and come back to you.”',
      ],
      takeaway: 'A minute of awkwardness can be a fair price for an evening.',
      exerciseId: 'str-say-no',
    },
    {
      title: 'Sleep can’t be worked at',
      lesson: [
        'On an overloaded day, lying down may be the first quiet moment you’ve had. Everything that couldn’t get your attention earlier forms a queue. Then you see the time, work out how few hours are left and start trying to sleep.',
        'Effort helps with almost everything else you do, but effort is a form of alertness. The more it matters that you drop off, the more awake you are. Given enough nights like this, the bed itself becomes a cue for thinking.',
        'CBT for sleep works on the conditions instead. See to the queue earlier, on paper and in another room. Leave a gap between the last job and the pillow. Get up at about the same time however the night went, and turn the clock to face the wall. If poor sleep has gone on for weeks, mention it to a doctor, as there is good help for it.',
      ],
      takeaway: 'You can’t make yourself sleep, but you can finish the day.',
      exerciseId: 'str-wind-down',
    },
    {
      title: 'Catching it sooner',
      lesson: [
        'The risky moment in recovering from burnout is the first good day. Some energy comes back, you spend all of it catching up, and by Thursday you’re flat again. It took months to get this tired, and it’s normal for the way back to be slow and uneven. On good days, try stopping with a little left.',
        'There will be other heavy seasons too. CBT usually ends by planning for them, because the slide tends to follow the same steps each time. Perhaps you go quiet in the group chat, then skip lunch, then start waking at four. Learn your first step and you can act while it’s still cheap to.',
        'If you keep ending up here whatever you change, take that seriously as information about the situation. It may need a conversation with a manager, a union, your family or a doctor. Some loads are too heavy for anyone.',
      ],
      takeaway: 'Act on the first sign, while a small change is still enough.',
      exerciseId: 'str-early-signs',
    },
  ],
};
