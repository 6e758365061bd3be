import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { buttonColors, type ButtonVariant } from './button-colors';
import { Icon } from './icon';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  size?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'muted',
  size = MIN_TOUCH_SIZE,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = buttonColors[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} color={foreground} size={22} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
