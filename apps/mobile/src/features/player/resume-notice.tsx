import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Player } from './use-player';
import { Card } from '../../ui/card';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';
import { RestartButton } from '../exercises/restart-button';

export function ResumeNotice({ player }: { player: Player }): ReactElement {
  return (
    <Card tone="primary" style={styles.card}>
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={layoutStyles.fill}>
        You left off here
      </Text>
      <RestartButton size="compact" session={player.session} onRestart={player.resetSession} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: spacing.xs,
  },
});
