import { splitRecoveryCode, type RecoveryCode } from '@cbt/core';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';

// Larger text would break a line of the code on a narrow screen.
const MAX_CODE_FONT_SCALE = 1.2;

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: RecoveryCode }): ReactElement {
  const { clipboard } = useServices();
  const groups = splitRecoveryCode(recoveryCode);
  const lines = groups.join('-').match(/\w+-\w+/g) ?? [];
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
      <Column accessible role="img" aria-label={`Recovery code: ${spokenCode}`} gap="sm">
        {lines.map((line, lineIndex) => (
          <Text
            key={lineIndex}
            variant="figure"
            align="center"
            maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
            style={styles.line}
          >
            {line}
          </Text>
        ))}
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        It uses only 0–9 and A–F.
      </Text>
      <Button label="Copy code" icon={Copy} variant="surface" size="compact" onPress={copyCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  line: { letterSpacing: 4 },
});
