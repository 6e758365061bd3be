import { MAX_RATING } from '@cbt/core';
import type { ReactElement } from 'react';

import { RatingCard } from '../../ui/rating-card';
import type { SliderProps } from '../../ui/slider';

export function MoodRating(props: Pick<SliderProps, 'label' | 'value' | 'onChange'>): ReactElement {
  return (
    <RatingCard
      caption="Optional"
      maximum={MAX_RATING}
      endLabels={['Very low', 'Very good']}
      {...props}
    />
  );
}
