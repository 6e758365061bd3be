import type { Exercise } from '../../exercise';

export const nameTheStory: Exercise = {
  id: 'chg-name-the-story',
  title: 'Name the story',
  category: 'change',
  method: 'ACT',
  technique: 'Naming the story',
  minutes: 2,
  premium: true,
  motif: 'book',
  description:
    'Give a title to the tale your mind keeps telling about this change, so you can recognise it from the first line.',
  whyItHelps:
    'A dozen painful thoughts are often one story in different words. Knowing it by name lets you notice that it has started, without having to settle whether it’s true.',
  steps: [
    {
      kind: 'timer',
      title: 'Which story is on repeat?',
      body: 'Listen for a well-worn theme about you, such as being left behind or having chosen wrong. Leave aside grief and real threats, which need a different sort of care.',
      seconds: 20,
    },
    {
      kind: 'input',
      title: 'Put a title on the spine',
      body: 'Make it short and recognisable. Wry is fine, as long as it isn’t cruel.',
      answerId: 'title',
      label: 'My story’s title',
      placeholder: 'Everyone Else Has It Sorted',
    },
    {
      kind: 'timer',
      title: 'Hold it up close',
      body: 'Lift an open hand in front of your eyes, like a book. See how much of the room it hides.',
      seconds: 15,
    },
    {
      kind: 'timer',
      title: 'Lower it to your lap',
      body: 'Bring your hand down and say, “Ah, that story.” You still have it. What else can you see now?',
      quotedAnswerId: 'title',
      seconds: 15,
    },
    {
      kind: 'text',
      title: 'It will be back',
      body: 'Old favourites always are. Greet it by its title, and see whether you want to read on or have something better to do.',
    },
  ],
};
