import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { layoutStyles, Row } from './layout';
import { getToneColors, type Tone } from './palettes';
import { Text } from './text';
import { useColors } from './theme';
import { radii, spacing } from './tokens';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Shown after the label. */
  children?: ReactNode;
}

export function Tag({ label, tone = 'neutral', icon, children }: TagProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="label" color={foreground} style={layoutStyles.shrink}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
