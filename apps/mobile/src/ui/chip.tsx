import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { layoutStyles } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      style={[styles.chip, colorStyle]}
      {...props}
    >
      {icon && <Icon icon={icon} color={foreground} size={16} />}
      <Text variant="captionStrong" color={foreground} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. Its parent has the screen margins. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
