import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PanicHelpButton } from './panic-help-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The top of a tab. It always offers Panic help. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.bar}>
      <Text variant="title">{title}</Text>
      <Row gap="sm">
        {actions}
        <PanicHelpButton />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
