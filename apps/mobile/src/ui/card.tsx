import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { getToneColors, type Tone } from './palettes';
import { useColors } from './theme';
import { radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ToneProps {
  /** Replaces the raised surface with the tone's flat container colour. */
  tone?: Tone;
}

function useCardStyle(tone: Tone | undefined): ViewStyle {
  const colors = useColors();
  if (tone) return { backgroundColor: colors[getToneColors(tone).background] };
  return { backgroundColor: colors.surface, boxShadow: `0 2px 10px ${colors.shadow}` };
}

export function Card({ tone, style, ...props }: ViewProps & ToneProps): ReactElement {
  return <View style={[styles.card, useCardStyle(tone), style]} {...props} />;
}

export function TouchableCard({ tone, style, ...props }: TouchableProps & ToneProps): ReactElement {
  return <Touchable style={[styles.card, useCardStyle(tone), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.sm },
});
