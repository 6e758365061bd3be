import type { Programme } from '../programme';

export const mindfulnessProgramme: Programme = {
  focusArea: 'mindfulness',
  title: 'Here, more often',
  description:
    'Seven days of paying attention, for people with busy minds. You won’t need a cushion or an empty head.',
  days: [
    {
      title: 'Noticing autopilot',
      lesson: [
        'You look down and the tea has gone. You arrive and remember nothing of the journey. Being able to do one thing while thinking about another is useful, and we spend a good deal of our waking lives that way.',
        'The catch is where the mind goes when it’s left to itself. It favours unfinished business: the remark from yesterday, the bill, the thing that might go wrong. So you can be in a warm shower, perfectly safe, while your body has an argument with someone who isn’t there.',
        'Mindfulness is noticing what’s happening while it’s happening. It doesn’t require you to feel calm or to stop thinking. ACT simply calls it contact with the present moment, and the senses are the easiest way in. Choose one thing you’ll do anyway today, such as the first mouthful of a drink, and be there for it.',
      ],
      takeaway: 'Your senses are always in the present, whenever you want to join them.',
      exerciseId: 'mnd-five-senses',
    },
    {
      title: 'When fixing makes it worse',
      lesson: [
        'Your mind has one main method. It compares how things are with how they should be, and works on the gap. That’s excellent for getting across town or mending a shelf.',
        'Turn it on a mood, though, and it goes like this. I feel low. I shouldn’t. Why do I? What’s wrong with me? Each question measures the gap again and digs up more examples. Half an hour later, a passing dip has become a review of your whole life. This is rumination, and it’s hard to stop because it feels like getting to the bottom of something.',
        'Mindfulness-based cognitive therapy teaches a second gear. In place of “why do I feel like this?” you ask “what’s here?” and answer plainly: heavy eyes, tight chest, a thought about Monday. That question has an end. Left unprodded, many moods move on sooner than you’d expect.',
      ],
      takeaway: 'A mood can be noticed without being solved.',
      exerciseId: 'mnd-breathing-space',
    },
    {
      title: 'Wandering is part of it',
      lesson: [
        'By now you may have concluded that you’re bad at this. You try to attend to one thing, and within seconds you’re planning dinner. Many people give up here, believing that their mind is unusually noisy. It’s more likely that this is the first time they’ve listened.',
        'The practice has four parts. You put your attention somewhere. It wanders. You notice. You bring it back. Without the second part, there would be no chance to do the third and fourth, and those are the ones you’ll want at three in the morning. A session with twenty wanderings has twenty returns in it.',
        'The manner of returning counts too. If each one comes with “oh, for goodness’ sake”, you’re also rehearsing being cross with yourself. Try a neutral word, such as “thinking”, in the tone you’d use to point out a bird. Then go back to where you were.',
      ],
      takeaway: 'The moment you notice you’ve drifted is the moment it’s working.',
      exerciseId: 'mnd-count-ten-breaths',
    },
    {
      title: 'The body hears first',
      lesson: [
        'Often you only learn that you were getting irritated when you hear yourself snap. Yet the signs had been there for an hour: shallow breath, a hot face, shoulders creeping up. Living mainly in your head, you missed the early bulletins.',
        'Attending to the body gives you more notice. It also teaches a distinction that runs all through CBT, between what happens and what you make of it. “A tight band across my forehead” is a sensation. “I’m getting a headache and the day is ruined” is a story about it. They arrive so close together that they seem to be one thing.',
        'A few times today, ask what you can feel from the neck down, and answer in simple words like warm, heavy or buzzing. For some people, particularly after trauma or with pain, the body isn’t an easy place to visit. Keeping to your hands or feet, or to sounds, is just as good a practice.',
      ],
      takeaway: 'Describe the sensation before you believe the story.',
      exerciseId: 'mnd-body-scan',
    },
    {
      title: 'Finding the word',
      lesson: [
        'Ask most of us how we are and you’ll get one of three answers: fine, tired or stressed. “Stressed” might mean frightened, resentful, rushed or hurt. It’s hard to know what to do about it, as it would be if a mechanic told you only that the car was unwell.',
        'Naming a feeling more exactly does two things. To find the word you have to look at the feeling, which means you’re no longer entirely inside it. And the word points somewhere. Resentment suggests that something needs saying. Loneliness suggests a phone call. Disappointment may only need a quiet evening.',
        'This is why a CBT thought record asks for the emotion separately from the thought. A handy test is that a feeling usually fits in one word. “I feel that nobody listens” is a thought. Look underneath it and you may find “hurt”, which is harder to argue with and easier to look after.',
      ],
      takeaway: 'The more exact the word, the clearer the need.',
      exerciseId: 'mnd-name-the-feeling',
    },
    {
      title: 'The gap before you act',
      lesson: [
        'There’s a lull, a flicker of something uncomfortable, and the phone is in your hand. It seems like a single event. Slowed down, it’s three: a feeling, an urge to get away from it, and an action.',
        'If you always act promptly, you never see what an urge does when it’s left alone, and it’s reasonable to assume that it would build for ever. In fact most rise, hover and fade, then perhaps come back a little weaker. You can check this on the next itch you get. An urge to harm yourself or someone else is a different matter: tell someone straight away.',
        'This is where the week’s noticing starts to pay. It differs from gritting your teeth, because you’re being curious about the urge instead of fighting it. You may still decide to pick up the phone or send the message. But there will have been a moment in which you could have done either, and you chose.',
      ],
      takeaway: 'An urge is an invitation, and you can take your time replying.',
      exerciseId: 'mnd-outlast-an-urge',
    },
    {
      title: 'More than what passes through',
      lesson: [
        'This week you’ve noticed sounds, breaths, sensations, feelings and urges. All of them came and went. One thing was there on every occasion, and that was you, doing the noticing.',
        'We usually describe ourselves by the contents: I’m a worrier, I’m an angry person, I’m a mess. Held tightly, such descriptions turn into instructions, and every bad mood seems to confirm them. ACT offers another place to stand, sometimes called the observing self. From there, worry is something you have, quite often perhaps, along with a great many other things. A feeling is less of a threat when it isn’t a verdict on who you are.',
        'You’ll lose this view regularly, as everybody does. To keep finding it, choose whichever practice you minded least this week and attach it to something you do each day. Two minutes that happen will do more for you than twenty that you keep meaning to get round to.',
      ],
      takeaway: 'You are the one who notices, whatever there is to notice today.',
      exerciseId: 'mnd-sky-and-weather',
    },
  ],
};
