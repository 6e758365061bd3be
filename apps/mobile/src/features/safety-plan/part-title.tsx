import type { SafetyPlanPart } from '@cbt/core';
import type { ReactElement, ReactNode } from 'react';

import { planPrompts } from './plan-prompts';
import { IconBadge } from '../../ui/icon-badge';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface PartTitleProps {
  part: SafetyPlanPart;
  trailing?: ReactNode;
}

// Larger text would break words beside the badge on a narrow screen.
const MAX_FONT_SCALE = 1.6;

export function PartTitle({ part, trailing }: PartTitleProps): ReactElement {
  const { icon, tone, title } = planPrompts[part];
  return (
    <Row gap="md">
      <IconBadge icon={icon} tone={tone} size={36} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={layoutStyles.fill}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
