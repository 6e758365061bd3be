import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COMPACT_FONT_SCALE, radii } from '../../ui/tokens';

export function StepNumber({ stepIndex }: { stepIndex: number }): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: useColors().surfaceMuted }]}>
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {stepIndex + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
