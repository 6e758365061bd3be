import type { Settings } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkPalette, lightPalette, type Palette } from '../../ui/palettes';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const palettes: Record<Settings['appearance'], Palette[]> = {
  system: [lightPalette, darkPalette],
  light: [lightPalette],
  dark: [darkPalette],
};

/** A miniature screen in each palette that `appearance` can select. */
export function AppearancePreview({ appearance }: Pick<Settings, 'appearance'>): ReactElement {
  return (
    <View style={[styles.frame, { borderColor: useColors().outline }]}>
      {palettes[appearance].map((palette) => (
        <View
          key={palette.background}
          style={[styles.screen, { backgroundColor: palette.background }]}
        >
          <View style={[styles.title, { backgroundColor: palette.text }]} />
          <View style={[styles.card, { backgroundColor: palette.primaryContainer }]} />
          <View style={[styles.card, { backgroundColor: palette.surfaceMuted }]} />
          <View style={[styles.button, { backgroundColor: palette.primary }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 140,
    borderRadius: radii.picture,
    borderWidth: 1,
    overflow: 'hidden',
  },
  screen: { flex: 1, gap: 6, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  title: { width: '55%', height: 7, borderRadius: radii.pill },
  card: { flex: 1, borderRadius: spacing.sm },
  button: { height: 14, borderRadius: radii.pill },
});
