import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TitleBlock } from './title-block';
import { IconBadge } from '../ui/icon-badge';
import { Row } from '../ui/layout';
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

const MAX_FONT_SCALE = 1.8;

/** A row of a `ListGroup` that states a fact and has no action. */
export function SummaryRow({ icon, tone, title, subtitle, count }: SummaryRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} size={36} />
      </View>
      <TitleBlock
        title={title}
        subtitle={subtitle}
        maxFontScale={count === undefined ? MAX_FONT_SCALE : COMPACT_FONT_SCALE}
      />
      {count !== undefined && <Text variant="button">{count.toLocaleString('en-GB')}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  badge: { alignSelf: 'flex-start', marginVertical: 3 },
});
