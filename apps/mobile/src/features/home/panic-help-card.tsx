import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Orb } from '../../components/orb';
import { openPanicHelp } from '../../components/panic-help-button';
import { Column } from '../../ui/layout';
import { lightPalette, panicGradient } from '../../ui/palettes';
import { Text } from '../../ui/text';
import { ThemeContext, themes } from '../../ui/theme';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const MAX_ORB_SIZE = 116;
const ORB_WIDTH_RATIO = 0.29;

export function PanicHelpCard(): ReactElement {
  const orbSize = Math.min(MAX_ORB_SIZE, useWindowDimensions().width * ORB_WIDTH_RATIO);
  return (
    <Touchable aria-label="Panic help. Breathe with me. This will pass." onPress={openPanicHelp}>
      <LinearGradient
        colors={[...panicGradient, lightPalette.primary]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <ThemeContext value={themes.panic}>
          <Column fill>
            <Text variant="title" accessibilityRole="text" maxFontSizeMultiplier={1}>
              Panic help
            </Text>
            <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {'Breathe with me.\nThis will pass.'}
            </Text>
          </Column>
        </ThemeContext>
        <Orb size={orbSize} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 128,
    padding: spacing.sm,
    paddingLeft: spacing.xl,
    borderRadius: 26,
  },
});
