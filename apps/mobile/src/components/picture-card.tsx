import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { TouchableCard } from '../ui/card';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { radii, spacing } from '../ui/tokens';
import type { TouchableProps } from '../ui/touchable';

interface PictureCardProps extends Omit<TouchableProps, 'children'> {
  /** A picture that has `thumbnailStyle`. */
  picture: ReactNode;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export const thumbnailStyle: ViewStyle = { width: 68, height: 68, borderRadius: radii.picture };

// Larger text would break words beside the picture on a narrow screen.
const MAX_FONT_SCALE = 1.5;

export function PictureCard({
  picture,
  title,
  subtitle,
  trailing,
  style,
  ...props
}: PictureCardProps): ReactElement {
  return (
    <TouchableCard style={[styles.card, style]} {...props}>
      {picture}
      <Column fill>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 10,
    paddingRight: spacing.lg,
  },
});
