import { quoteThought, type Analysis } from '@cbt/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

interface ThoughtCardProps {
  analysis: Analysis;
  children: ReactNode;
}

/** Quotes the analysed thought above `children`, unless the analysis is flagged as a crisis. */
export function ThoughtCard({ analysis, children }: ThoughtCardProps): ReactElement {
  return (
    <Card tone="primary" style={styles.card}>
      {!analysis.crisis && (
        <Text variant="heading" numberOfLines={4}>
          {quoteThought(analysis.analysedFields.automaticThoughts)}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 18 } });
