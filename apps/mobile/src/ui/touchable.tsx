import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from './use-haptics';
import type { HapticCue } from '../services/device';
import { useReduceMotion } from '../services/use-device-state';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticCue;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it gives each press a visible answer. */
export function Touchable({
  onPress,
  haptic,
  style,
  // Android enables a disabled view again only when it receives an explicit `false`.
  disabled = false,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const playCue = useHaptics();
  const reduceMotion = useReduceMotion();

  function handlePress(): void {
    if (haptic) playCue(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      // React Native maps this role to no iOS trait, so VoiceOver would read a tab as plain text.
      aria-valuetext={Platform.OS === 'ios' && role === 'tab' ? 'tab' : undefined}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !reduceMotion && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
