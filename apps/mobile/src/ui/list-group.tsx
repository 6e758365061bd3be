import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { spacing } from './tokens';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="captionStrong"
      color="textSecondary"
      accessibilityRole="header"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  card: { paddingVertical: 0, gap: 0 },
});
