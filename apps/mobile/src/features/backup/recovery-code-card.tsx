import { splitRecoveryCode, type RecoveryCode } from '@cbt/core';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: RecoveryCode }): ReactElement {
  const { clipboard } = useServices();
  const groups = splitRecoveryCode(recoveryCode);
  // Spaces make a screen reader spell each group instead of reading it as a number or a word.
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');

  function copyCode(): void {
    clipboard.copyText(groups.join('-')).then(
      () => showToast('success', 'Code copied'),
      () => showToast('error', 'The code wasn’t copied. Write it down instead.'),
    );
  }

  return (
    <Card tone="primary" style={styles.card}>
      <Row wrap accessible role="img" aria-label={`Recovery code: ${spokenCode}`}>
        {groups.map((group, groupIndex) => (
          <Text
            key={groupIndex}
            variant="figure"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.group}
          >
            {group}
          </Text>
        ))}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        Read across, then down. It uses 0–9 and A–F.
      </Text>
      <Button label="Copy code" icon={Copy} variant="surface" size="compact" onPress={copyCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  group: { width: '50%', paddingVertical: spacing.xs, letterSpacing: 3 },
});
