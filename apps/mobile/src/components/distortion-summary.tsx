import type { Distortion } from '@cbt/core';
import type { ReactElement, ReactNode } from 'react';

import { DistortionBadge } from './distortion-badge';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

interface DistortionSummaryProps {
  distortion: Distortion;
  trailing?: ReactNode;
}

// "Overgeneralising" must fit beside the badge on a 320-point screen.
const MAX_FONT_SCALE = 1.25;

export function DistortionSummary({ distortion, trailing }: DistortionSummaryProps): ReactElement {
  return (
    <Row gap="md">
      <DistortionBadge distortionId={distortion.id} size={40} />
      <Column fill>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {distortion.title}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {distortion.summary}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
