import type { EmotionRating } from './journal-entry';

const DEFAULT_INTENSITY = 50;

export type EmotionFamilyId = 'fear' | 'sadness' | 'shame' | 'anger' | 'strain' | 'ease';

export interface EmotionFamily {
  id: EmotionFamilyId;
  title: string;
  emotionIds: readonly string[];
}

/** Emotion ids are stored in entries and must never change. */
export const emotionFamilies: readonly EmotionFamily[] = [
  {
    id: 'fear',
    title: 'Fear and worry',
    emotionIds: ['anxious', 'worried', 'panicky', 'afraid', 'nervous', 'insecure', 'uneasy'],
  },
  {
    id: 'anger',
    title: 'Anger',
    emotionIds: ['angry', 'frustrated', 'irritated', 'resentful', 'jealous', 'disgusted'],
  },
  {
    id: 'sadness',
    title: 'Sadness',
    emotionIds: ['sad', 'lonely', 'hopeless', 'hurt', 'disappointed', 'grieving', 'empty'],
  },
  {
    id: 'shame',
    title: 'Shame and guilt',
    emotionIds: ['ashamed', 'guilty', 'embarrassed', 'inadequate', 'rejected', 'regretful'],
  },
  {
    id: 'strain',
    title: 'Strain',
    emotionIds: ['overwhelmed', 'stressed', 'exhausted', 'restless', 'numb', 'confused', 'trapped'],
  },
  {
    id: 'ease',
    title: 'Ease',
    emotionIds: ['calm', 'relieved', 'hopeful', 'grateful', 'proud', 'content', 'happy'],
  },
];

/** Returns `undefined` for the user's own emotions. */
export function findEmotionFamily(emotionName: string): EmotionFamily | undefined {
  return emotionFamilies.find((family) => family.emotionIds.includes(emotionName));
}

/** Converts typed text to the stored name, so that "Anxious" and "anxious" are one emotion. */
export function normaliseEmotionName(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function formatEmotionName(emotionName: string): string {
  return emotionName.charAt(0).toUpperCase() + emotionName.slice(1);
}

/** Keeps the existing rating if `emotions` already has `name`. */
export function addEmotion(emotions: EmotionRating[], name: string): EmotionRating[] {
  if (emotions.some((emotion) => emotion.name === name)) return emotions;
  return [...emotions, { name, before: DEFAULT_INTENSITY }];
}
