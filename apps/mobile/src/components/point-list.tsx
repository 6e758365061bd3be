import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Card } from '../ui/card';
import { IconBadge } from '../ui/icon-badge';
import { Column, Row } from '../ui/layout';
import type { Tone } from '../ui/palettes';
import { Text } from '../ui/text';

export interface Point {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

// Larger text would break words beside the badge on a narrow screen.
const MAX_FONT_SCALE = 1.8;

/** A card of short points, each with an icon. */
export function PointList({ points }: { points: readonly Point[] }): ReactElement {
  return (
    <Card>
      <Column gap="lg">
        {points.map(({ icon, tone, title, text }) => (
          <Row key={title} gap="md" align="flex-start">
            <IconBadge icon={icon} tone={tone} size={36} />
            <Column fill>
              <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {text}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
