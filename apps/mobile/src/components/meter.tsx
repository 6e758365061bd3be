import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../ui/palettes';
import { useColors } from '../ui/theme';
import { radii } from '../ui/tokens';

export const MUTED_BAR_OPACITY = 0.42;

interface MeterProps {
  /** From 0 to 1. */
  ratio: number;
  color: ColorName;
  isMuted?: boolean;
}

/** A horizontal bar. It is decorative: the text beside it gives the value. */
export function Meter({ ratio, color, isMuted }: MeterProps): ReactElement {
  const colors = useColors();
  const fillStyle: ViewStyle = {
    width: `${ratio * 100}%`,
    backgroundColor: colors[color],
    opacity: isMuted ? MUTED_BAR_OPACITY : 1,
  };
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.bar, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: radii.pill } });
