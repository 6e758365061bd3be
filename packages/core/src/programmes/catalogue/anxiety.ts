import type { Programme } from '../programme';

export const anxietyProgramme: Programme = {
  focusArea: 'anxiety',
  title: 'Less ruled by worry',
  description:
    'Seven days on how anxiety keeps itself going, and how to take back some of the ground it has claimed.',
  days: [
    {
      title: 'Why it feels so physical',
      lesson: [
        'You read a message that says “Can we talk?” and your stomach drops before you’ve had a single clear thought. That is your threat system. It is built for speed, and would rather raise a hundred false alarms than miss a real one.',
        'It also has only one plan, which is to get you ready to run. So your heart speeds up, your breathing rises into your chest and your muscles tighten, even when the threat is an email. Then your mind notices the state you’re in and concludes that things must be serious.',
        'CBT starts from this loop. Body, thoughts and actions each stir up the others, which means that you can step in at whichever is easiest to reach. This week you’ll try all three. The body comes first, because you can’t tell your heart to slow down but you can slow your breath.',
        'All of this is for false alarms. If someone or something really is threatening you, your fear is right, and what you need is help to get safe.',
      ],
      takeaway: 'Feeling in danger and being in danger are two different things.',
      exerciseId: 'anx-box-breath',
    },
    {
      title: 'A thought is not a news report',
      lesson: [
        'For the next ten seconds, don’t think about a giraffe. You can see the difficulty. To make sure you aren’t thinking of something, you have to keep checking for it, and worries you try to banish come back the same way.',
        'ACT takes a different line. A thought causes most trouble when you’re so far inside it that it seems to be the situation itself. “I’m going to be sacked” arrives, and your body responds as if the letter were already in your hand.',
        'Try one of your own worries with a few words in front: “I’m having the thought that I’m going to be sacked.” Nothing has been disproved. But now there’s a thought, and there’s you, looking at it and deciding whether it’s any use. This small step back is called defusion, and it gets quicker with practice.',
      ],
      takeaway: 'You can notice a thought without believing it or getting rid of it.',
      exerciseId: 'anx-leaves-on-a-stream',
    },
    {
      title: 'The two guesses inside dread',
      lesson: [
        'Every anxious prediction has two parts. One is said out loud: this is going to go wrong. The other is usually silent: and I won’t be able to handle it.',
        'The first guess runs high because we judge how likely something is by how easily we can picture it. If you’ve rehearsed a disaster forty times, it is very easy to picture. The second goes unchallenged because the rehearsal always stops at the worst moment. You see yourself failing the driving test. You never see yourself two days later, fed up, eating toast and booking another one.',
        'CBT calls this catastrophising, and answers it with two plain questions. What usually happens in situations like this? And if it did go badly, what would I do next? When you catch a what-if today, try following it with “then what?” until you reach a day when life is ordinary again.',
      ],
      takeaway: 'Anxiety overrates the danger and underrates you.',
      exerciseId: 'anx-worst-best-likely',
    },
    {
      title: 'Why worry feels useful',
      lesson: [
        'Worry is hard to give up partly because it feels responsible. You fret about a journey, the journey goes fine, and some part of you chalks that up to the fretting.',
        'There’s a simple way to tell worrying from planning. Planning ends in something you can do, and then it stops. Worrying ends in another question. If you’ve been thinking for a few minutes and have no new decision or next step, more minutes are unlikely to produce one.',
        'So when a worry turns up, ask whether there’s an action in it. If there is, do it or write down when you will. If there isn’t, try putting the worry off until a set time later in the day. People are often surprised to arrive at that appointment and find that what felt urgent at eleven is hard to get interested in at six.',
      ],
      takeaway: 'If thinking hasn’t produced a next step, it can wait.',
      exerciseId: 'anx-worry-time',
    },
    {
      title: 'Anxious about being anxious',
      lesson: [
        'First there’s a flutter of nerves. Then comes the reaction: not this again, not now, what’s wrong with me? You tense against the feeling and check whether it’s going. The checking finds it’s still there, which is alarming, and soon the second layer is bigger than the first.',
        'In the outside world, getting rid of what you don’t want works well. Inside, it’s more like holding a beach ball under water. It can be done, but it takes both hands, and you can’t do much swimming.',
        'Acceptance, in ACT, means letting the ball float beside you. You don’t have to like the feeling, and you aren’t agreeing to put up with a bad situation. You are only dropping the second layer. When nerves arrive, try to unclench whatever you’ve clenched and carry on, with the flutter still there.',
      ],
      takeaway: 'The struggle with a feeling is the part you can put down.',
      exerciseId: 'anx-make-room',
    },
    {
      title: 'The precautions that keep fear alive',
      lesson: [
        'Someone who fears looking foolish reads every email five times before sending it. Nobody ever complains. What have they learnt? That five readings are all that stand between them and humiliation.',
        'The rereading is a safety behaviour. So, often, are sitting by the exit, rehearsing a coffee order and asking “are you sure you’re not annoyed?” They differ from sensible care, like wearing a seat belt, in that the danger is small and the precaution keeps growing. Each one takes the credit when nothing goes wrong, so years of good outcomes leave the fear untouched.',
        'Reasoning only gets you so far here, because you may already know that the fear is overblown. What shifts it is finding out. Look for one of your own precautions today, in a situation where only a little awkwardness is at stake, and consider what you might learn by leaving it out once.',
      ],
      takeaway: 'You only discover that you didn’t need a precaution by going without it.',
      exerciseId: 'anx-test-a-prediction',
    },
    {
      title: 'Taking the ground back',
      lesson: [
        'Cancel something you were dreading and the relief is immediate. Your brain takes careful note: that was close, and escaping saved us. Next time the dread comes a little earlier, and covers a little more. This is how a life gets smaller without anyone deciding that it should.',
        'The process also runs backwards. Each time you approach something safe that scares you, and stay, you lay down a new memory to compete with the fear. You don’t have to become calm for it to work. “I was frightened and I managed” is the lesson.',
        'Begin with a step small enough to repeat, towards something you really miss. Expect some days to be harder than the day before for no clear reason. And if anxiety is keeping you from work, sleep or people, this is just the kind of thing that a doctor or CBT therapist can help you plan.',
      ],
      takeaway: 'Confidence tends to arrive after you’ve done the thing.',
      exerciseId: 'anx-small-steps',
    },
  ],
};
