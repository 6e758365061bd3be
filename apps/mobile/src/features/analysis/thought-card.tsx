import { quoteThought } from '@cbt/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

interface ThoughtCardProps {
  thought: string;
  children: ReactNode;
}

export function ThoughtCard({ thought, children }: ThoughtCardProps): ReactElement {
  return (
    <Card tone="primary" style={styles.card}>
      <Text variant="heading" numberOfLines={4}>
        {quoteThought(thought)}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 18 } });
