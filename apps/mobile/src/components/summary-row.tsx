import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconBadge } from '../ui/icon-badge';
import { Column, Row } from '../ui/layout';
import type { Tone } from '../ui/palettes';
import { Text } from '../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../ui/tokens';

interface SummaryRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  count?: number;
}

/** A row of a `ListGroup` that states a fact and has no action. */
export function SummaryRow({ icon, tone, title, subtitle, count }: SummaryRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={{ paddingVertical: spacing.md }}>
      <IconBadge icon={icon} tone={tone} size={40} />
      <Column fill>
        <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {count !== undefined && <Text variant="button">{count.toLocaleString('en-GB')}</Text>}
    </Row>
  );
}
