import type { SessionAnswer } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function AnswerList({ answers }: { answers: readonly SessionAnswer[] }): ReactElement {
  return (
    <ListGroup>
      {answers.map(({ answerId, label, text }) => (
        <Column key={answerId} accessible gap="xs" style={styles.answer}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="quote">{text}</Text>
        </Column>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ answer: { paddingVertical: spacing.md } });
