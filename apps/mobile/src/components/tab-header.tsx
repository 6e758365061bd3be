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
    <Row wrap={actions !== undefined} gap="sm" justify="space-between" style={styles.bar}>
      {/* A larger title would not fit beside Panic help on a 320-point screen. */}
      <Text variant="title" maxFontSizeMultiplier={1}>
        {title}
      </Text>
      <Row gap="sm">
        {actions}
        <PanicHelpButton />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
