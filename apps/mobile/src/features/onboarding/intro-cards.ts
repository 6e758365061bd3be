import type { SceneName } from '../../ui/illustrations/illustration';

interface IntroCard {
  scene: SceneName;
  title: string;
  text: string;
}

export const introCards: readonly IntroCard[] = [
  {
    scene: 'motivation',
    title: 'A few minutes\nfor yourself',
    text: 'Short exercises from CBT and ACT for anxious, heavy or overloaded days.',
  },
  {
    scene: 'journal',
    title: 'See a thought\nmore clearly',
    text: 'Write it down and look at it again. Your journal is kept encrypted on this phone.',
  },
  {
    scene: 'guide',
    title: 'A guide for\nthe next step',
    text: 'Talk things through with the AI guide, if you choose to. No account, no name.',
  },
];
