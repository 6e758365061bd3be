import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export interface FigureCardProps {
  title: string;
  /** Says how many records the figure rests on. */
  subtitle: string;
  action?: ReactNode;
  children: ReactNode;
}

export function FigureCard({ title, subtitle, action, children }: FigureCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column fill>
          <Text variant="bodyStrong" accessibilityRole="header">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
