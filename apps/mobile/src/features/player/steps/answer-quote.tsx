import type { SessionAnswer } from '@cbt/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { getToneColors, type Tone } from '../../../ui/palettes';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';

interface AnswerQuoteProps {
  answer: SessionAnswer;
  tone: Tone;
  align: 'left' | 'center';
}

// A longer answer starts collapsed, so that it does not push the instruction out of view.
const MAX_EXPANDED_LENGTH = 200;
const COLLAPSED_LINES = 3;

export function AnswerQuote({ answer, tone, align }: AnswerQuoteProps): ReactElement {
  const text = answer.text.trim();
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_EXPANDED_LENGTH);
  return (
    <Card tone={tone} style={styles.card}>
      <Text variant="label" color={getToneColors(tone).foreground} align={align}>
        {answer.label}
      </Text>
      <Text variant="quote" align={align} numberOfLines={isCollapsed ? COLLAPSED_LINES : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button
          label="Show all"
          variant="plain"
          size="compact"
          style={styles.button}
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  button: { marginBottom: -spacing.md },
});
