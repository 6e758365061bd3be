import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hand from 'lucide-react-native/icons/hand';

export interface GroundingPrompt {
  itemCount: number;
  icon: LucideIcon;
  title: string;
  hint: string;
}

export const groundingPrompts: readonly GroundingPrompt[] = [
  {
    itemCount: 5,
    icon: Eye,
    title: 'Find five things you can see',
    hint: 'Name each one to yourself.\nTap a circle if it helps.',
  },
  {
    itemCount: 4,
    icon: Hand,
    title: 'Find four things you can touch',
    hint: 'Your sleeve, the floor, a wall.\nNotice how each one feels.',
  },
  {
    itemCount: 3,
    icon: Ear,
    title: 'Find three things you can hear',
    hint: 'Start with sounds close by.\nThen listen further away.',
  },
  {
    itemCount: 2,
    icon: Flower2,
    title: 'Find two things you can smell',
    hint: 'The air, your clothes, your skin.\nOr recall a smell you like.',
  },
  {
    itemCount: 1,
    icon: Coffee,
    title: 'Find one thing you can taste',
    hint: 'A sip of water counts.\nSo does a taste you remember.',
  },
];
