import { findEmotionFamily, type EmotionFamilyId } from '@cbt/core';

import type { Tone } from '../ui/palettes';

export const emotionFamilyTones: Record<EmotionFamilyId, Tone> = {
  fear: 'blue',
  sadness: 'violet',
  shame: 'rose',
  anger: 'rust',
  strain: 'amber',
  ease: 'green',
};

export function getEmotionTone(emotionName: string): Tone {
  const family = findEmotionFamily(emotionName);
  return family ? emotionFamilyTones[family.id] : 'neutral';
}
