import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { buttonColors, type ButtonVariant } from './button-colors';
import { Icon } from './icon';
import { layoutStyles } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { BUTTON_HEIGHT, COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = buttonColors[variant];
  const isCompact = size === 'compact';
  return (
    <Touchable
      aria-busy={isBusy}
      // Without a label of its own, Android names the button "busy" and never resets that name.
      aria-label={isBusy === undefined ? undefined : label}
      disabled={isBusy || disabled}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    paddingVertical: spacing.sm,
    maxWidth: '100%',
  },
  regular: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.xl, gap: spacing.sm },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
});
