import type { ReactElement, ReactNode } from 'react';

import { Card } from '../ui/card';
import { getToneColors, type Tone } from '../ui/palettes';
import { Text } from '../ui/text';

interface LabelledCardProps {
  label: string;
  tone?: Tone;
  children: ReactNode;
}

export function LabelledCard({ label, tone, children }: LabelledCardProps): ReactElement {
  const { foreground } = getToneColors(tone ?? 'neutral');
  return (
    <Card tone={tone}>
      <Text variant="captionStrong" color={foreground} accessibilityRole="header">
        {label}
      </Text>
      {children}
    </Card>
  );
}
