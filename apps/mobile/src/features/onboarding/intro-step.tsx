import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { introCards } from './intro-cards';
import { IntroPager, type IntroPagerProps } from './intro-pager';
import { PanicHelpButton } from '../../components/panic-help-button';
import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { radii, SCREEN_MARGIN, spacing } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/use-screen-insets';

function PageDots({ cardIndex }: { cardIndex: number }): ReactElement {
  const colors = useColors();
  const currentStyle = { width: 24, backgroundColor: colors.primary };
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Page ${cardIndex + 1} of ${introCards.length}`}
      gap="sm"
      justify="center"
      style={styles.dots}
    >
      {introCards.map(({ scene }, index) => (
        <View
          key={scene}
          style={[
            styles.dot,
            index === cardIndex ? currentStyle : { backgroundColor: colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

export function IntroStep({ cardIndex, onChangeIndex }: IntroPagerProps): ReactElement {
  const colors = useColors();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  useAnnouncement(introCards[cardIndex]?.title);
  return (
    <Column fill style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}>
      {/* The pictures beneath the status bar are pale in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.help, { top: insets.top + spacing.sm }]}>
        <PanicHelpButton label="I need help now" variant="surface" />
      </View>
      <ScrollView bounces={false} contentContainerStyle={layoutStyles.grow}>
        <IntroPager cardIndex={cardIndex} onChangeIndex={onChangeIndex} />
      </ScrollView>
      <Column gap="xs" style={styles.footer}>
        <PageDots cardIndex={cardIndex} />
        <Button label="Continue" onPress={() => onChangeIndex(cardIndex + 1)} />
        <Button
          label="Restore a backup"
          variant="plain"
          size="compact"
          onPress={() => router.navigate('/restore')}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  help: { position: 'absolute', right: spacing.lg, zIndex: 1 },
  footer: { paddingHorizontal: SCREEN_MARGIN },
  dots: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
