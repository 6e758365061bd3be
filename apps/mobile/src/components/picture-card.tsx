import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { TitleBlock } from './title-block';
import { TouchableCard } from '../ui/card';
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
      <TitleBlock title={title} subtitle={subtitle} maxFontScale={1.5} />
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
