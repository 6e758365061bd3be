import { PANIC_PATTERN } from '@cbt/core';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BreathingPacer } from '../../components/breathing-pacer';
import { useStopwatch } from '../../components/use-stopwatch';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ThemeContext, themes } from '../../ui/theme';
import { SCREEN_MARGIN, spacing } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/use-screen-insets';

/**
 * Shown when the root layout or Panic help itself fails to render. No navigator or provider is
 * left, so it holds the breathing pacer itself and does without `Screen`.
 */
export function RootErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { elapsedMs } = useStopwatch();
  const insets = useScreenInsets();
  return (
    <ThemeContext value={themes.panic}>
      <StatusBar style="light" />
      <Column fill style={[styles.screen, { paddingTop: insets.top }]}>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
          <Column gap="xs">
            <Text variant="heading" align="center">
              Something went wrong
            </Text>
            <Text color="textSecondary" align="center">
              {'What you saved is safe.\nYou can still breathe with me.'}
            </Text>
          </Column>
          <BreathingPacer pattern={PANIC_PATTERN} elapsedMs={elapsedMs} />
          <Column gap="md">
            <Text variant="caption" color="textSecondary" align="center">
              If you’re in danger, call your local emergency number.
            </Text>
            <Button label="Try again" icon={RotateCw} onPress={() => void retry()} />
          </Column>
        </ScrollView>
      </Column>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: themes.panic.colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: SCREEN_MARGIN,
  },
});
