import type { SafetyPlanPart } from '@cbt/core';
import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { Tone } from '../../ui/palettes';

interface PlanPrompt {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  question: string;
  hint: string;
  /** Lines that the user can add with one tap. */
  suggestions: string[];
}

export const planPrompts: Record<SafetyPlanPart, PlanPrompt> = {
  warningSigns: {
    icon: CloudRain,
    tone: 'blue',
    title: 'My warning signs',
    question: 'How can you tell a hard time is starting?',
    hint: 'A thought, a feeling or a habit. These are your cue to open this plan.',
    suggestions: ['I stop replying', 'I barely sleep', 'I feel trapped', 'I skip meals'],
  },
  copingStrategies: {
    icon: Leaf,
    tone: 'green',
    title: 'What helps me',
    question: 'What can you do on your own to get through?',
    hint: 'Small things count, even if they only help for ten minutes.',
    suggestions: ['A short walk', 'A warm shower', 'Music I love', 'Slow breathing'],
  },
  peopleAndPlaces: {
    icon: MapPin,
    tone: 'violet',
    title: 'People and places',
    question: 'Who or where takes your mind off things?',
    hint: 'You don’t have to talk about it. Being around others is enough.',
    suggestions: ['A busy café', 'The library', 'A friend’s kitchen', 'My group chat'],
  },
  peopleToAsk: {
    icon: HandHeart,
    tone: 'rose',
    title: 'Who I can ask',
    question: 'Who could you tell how bad it feels?',
    hint: 'Write their names and what you might say, so the words are ready.',
    suggestions: ['“Can you call me?”', '“I need company.”', '“I don’t feel safe.”'],
  },
  professionals: {
    icon: Stethoscope,
    tone: 'blue',
    title: 'Professional help',
    question: 'Which services can you turn to?',
    hint: 'Note how to reach them, and include one that answers at night.',
    suggestions: ['My doctor', 'My counsellor', 'A crisis line', 'The nearest hospital'],
  },
  saferSpace: {
    icon: House,
    tone: 'green',
    title: 'A safer space',
    question: 'What would make where you are safer?',
    hint: 'Put time and distance between you and anything you could use to hurt yourself.',
    suggestions: ['Hand risky things to a friend', 'Avoid alcohol', 'Stay with someone'],
  },
  reasonsToKeepGoing: {
    icon: Sunrise,
    tone: 'amber',
    title: 'Reasons to keep going',
    question: 'What matters to you, even a little?',
    hint: 'A person, a pet, a hope. Write what you’d want to be reminded of.',
    suggestions: ['People I love', 'My pet', 'Places I want to see', 'It has eased before'],
  },
};
