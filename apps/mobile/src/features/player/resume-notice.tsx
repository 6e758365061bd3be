import { listSessionTexts } from '@cbt/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Player } from './use-player';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';

export function ResumeNotice({ player }: { player: Player }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestRestart(): void {
    if (listSessionTexts(player.session).length > 0) setIsConfirming(true);
    else player.resetSession();
  }

  return (
    <Card tone="primary" style={styles.card}>
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={layoutStyles.fill}>
        You left off here
      </Text>
      <Button label="Start again" variant="tonal" size="compact" onPress={requestRestart} />
      <Dialog
        isOpen={isConfirming}
        isDestructive
        title="Start from the beginning?"
        message="This session’s answers so far will be removed."
        confirmLabel="Remove and start again"
        cancelLabel="Keep my answers"
        onConfirm={player.resetSession}
        onCancel={() => setIsConfirming(false)}
      />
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
