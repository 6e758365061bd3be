import type { FocusArea } from '@cbt/core';
import type { ReactElement } from 'react';

import { categoryTones } from '../../components/category-tones';
import { LabelledCard } from '../../components/labelled-card';
import { Text } from '../../ui/text';

interface TakeawayCardProps {
  focusArea: FocusArea;
  takeaway: string;
}

export function TakeawayCard({ focusArea, takeaway }: TakeawayCardProps): ReactElement {
  return (
    <LabelledCard label="Take this with you" tone={categoryTones[focusArea]}>
      <Text variant="quote">{takeaway}</Text>
    </LabelledCard>
  );
}
