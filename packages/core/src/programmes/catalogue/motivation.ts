import type { Programme } from '../programme';

export const motivationProgramme: Programme = {
  focusArea: 'motivation',
  title: 'Getting going again',
  description:
    'Seven small pushes for when everything feels like an effort and waiting to feel like it hasn’t worked.',
  days: [
    {
      title: 'Action goes first',
      lesson: [
        'It seems obvious that you feel like doing something and then you do it. When you’re well, that’s often how it goes. When you’re low, the feeling doesn’t come, so you wait. The days get emptier, there’s less in them to enjoy or be pleased about, and you feel like doing even less.',
        'None of this is laziness. Pulling back is a natural response to feeling bad, and it does bring some relief. It just happens to cut off the supply of the things that would help.',
        'Behavioural activation, one of the best-studied parts of CBT, turns the order round. You do a small thing because it’s in the plan, and let your mood catch up when it can. The size matters: if you can’t face it, it’s too big, and there is always a smaller version. If you’ve felt low most days for two weeks or more, make one of your small things a call to a doctor. If life has stopped seeming worth living, make that call today.',
      ],
      takeaway: 'You don’t have to feel like it to begin.',
      exerciseId: 'mot-one-small-thing',
    },
    {
      title: 'What’s it for?',
      lesson: [
        'Listen to how you describe the things you aren’t doing. I should exercise. I ought to reply. I need to sort myself out. It’s like being followed about by a disappointed supervisor, and most people respond by dragging their feet.',
        'ACT looks for a different reason to move. It asks what sort of person you want to be in the small dealings of a day, and calls the answers values. A goal, like getting fit, sits in the future and can be failed. A value, like being adventurous or looking after your body, is available this afternoon.',
        'The task may not change at all. Replying to a friend is the same few taps whether it’s an overdue chore or a way of being warm to someone you like. Take one “should” today and ask what you care about underneath it. If the honest answer is nothing, perhaps it can come off the list.',
      ],
      takeaway:
        'It’s easier to move towards something you care about than away from a telling-off.',
      exerciseId: 'mot-find-your-north',
    },
    {
      title: 'What putting off is for',
      lesson: [
        'People who procrastinate are often told to manage their time better. But you probably know exactly when you ought to do the thing. The trouble is what you feel when you think about it: boredom, confusion, or a fear of finding out that you’re no good at it.',
        'Turning to something else makes that feeling stop at once. It’s a very effective painkiller, and so it becomes a habit. Meanwhile the task gathers a coat of guilt, and is worse to touch the next time.',
        'The useful fact is that the feeling is usually at its peak just before you start. Once you’re in, a vague dread becomes a particular form with particular boxes. So there’s no need to find the will for the whole job. You need enough for the first few minutes, and an honest agreement with yourself that you may stop after them.',
      ],
      takeaway: 'The worst part of a task is often the minute before it.',
      exerciseId: 'mot-five-minutes',
    },
    {
      title: 'Doubt comes along for the ride',
      lesson: [
        'Have you noticed that your mind has no objection to your watching television? It saves “you’ll only fail” and “who do you think you are?” for the moment you open the application form. The commentary gets loudest near the things you care about, because that’s where you could be hurt.',
        'It’s natural to think you must deal with the doubts first and act afterwards. But they’ve had years of practice, and have an answer to everything. You can spend a whole evening winning the argument and still not have touched the form.',
        'ACT points out that thoughts have less control over your limbs than they claim. Think “I can’t lift my hand”, as convincingly as you can, and lift it. It’s a silly demonstration, but the same holds for “I can’t face this”. You can hear the sentence, right to the end, and be typing your name in the first box.',
      ],
      takeaway: 'Your doubts don’t have to agree before you go.',
      exerciseId: 'mot-passengers',
    },
    {
      title: 'The things you don’t count',
      lesson: [
        'Imagine working for someone who met everything you finished with “about time” or “anyone could have done that”. You wouldn’t work harder for long. You’d stop bothering, since nothing you did made any difference.',
        'Many of us run ourselves this way. CBT calls it discounting the positive. Whatever goes badly is evidence about you, and whatever goes well was luck, or too easy to mention. The belief that you’re getting nowhere survives because nothing is allowed to count against it.',
        'Effort that gets noticed is more likely to be repeated, so this is a practical matter as much as a kind one. Measure what you do against how hard it was today, rather than against what you could do at your best. There are mornings when a shower takes more determination than a day’s work used to. When you finish something today, pause long enough to think “I did that”, and stop before the “but”.',
      ],
      takeaway: 'Judge an effort by what it took, on the day you made it.',
      exerciseId: 'mot-credit',
    },
    {
      title: 'Decide once',
      lesson: [
        '“I’ll do some stretching tomorrow” sounds like a plan, but it leaves the main question open. All day you have to keep asking: now? And at any given moment, later looks slightly better. By bedtime you’ve turned it down thirty times, which is more tiring than the stretching would have been.',
        'People who seem disciplined are often just making fewer decisions. You probably don’t summon any resolve to put on a seat belt. Sitting down in the car does it for you.',
        'You can borrow that by naming the cue in advance: when this happens, then I’ll do that. Psychologists call it an implementation intention. It works best when the cue is something you can’t miss and whatever you need is already lying there. It may take a couple of months to feel automatic, and the odd missed day makes little difference.',
      ],
      takeaway: 'A good cue does the work that you’ve been asking of willpower.',
      exerciseId: 'mot-when-then',
    },
    {
      title: 'Getting good at coming back',
      lesson: [
        'At some point, whatever you’ve started this week will lapse. You’ll get a cold, or visitors, or a run of grey days. This happens to everyone who has ever kept anything up.',
        'What matters is the thought that comes next. All-or-nothing thinking knows only two states, on track and ruined, so three missed days become “I’ve blown it”. That feels bad enough that you avoid the whole subject, and three days turn into three months. It’s like dropping one egg and throwing the box after it.',
        'People who have walked or written or practised for years have mostly got good at coming back. They do it without ceremony: no waiting for Monday, no doubling up to make amends. You could settle now what your way back in will be. Make it the smallest version you know, the one you could do on the day you notice you’ve stopped.',
      ],
      takeaway: 'Keeping something up mostly means starting it again.',
      exerciseId: 'mot-start-again',
    },
  ],
};
