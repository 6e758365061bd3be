import { formatEmotionName, MAX_INTENSITY, type EmotionRating } from '@cbt/core';
import type { ReactElement } from 'react';

import { RatingCard } from '../../../ui/rating-card';

interface EmotionRatingsProps {
  emotions: EmotionRating[];
  rating: 'before' | 'after';
  onChange: (emotions: EmotionRating[]) => void;
}

const INTENSITY_STEP = 5;

export function EmotionRatings({ emotions, rating, onChange }: EmotionRatingsProps): ReactElement {
  function rateEmotion(name: string, intensity: number): void {
    onChange(
      emotions.map((emotion) =>
        emotion.name === name ? { ...emotion, [rating]: intensity } : emotion,
      ),
    );
  }

  return (
    <>
      {emotions.map((emotion) => (
        <RatingCard
          key={emotion.name}
          label={formatEmotionName(emotion.name)}
          caption={rating === 'after' ? `It was ${emotion.before}` : undefined}
          value={emotion[rating]}
          maximum={MAX_INTENSITY}
          step={INTENSITY_STEP}
          onChange={(intensity) => rateEmotion(emotion.name, intensity)}
        />
      ))}
    </>
  );
}
