import type { Message } from '@cbt/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReplyMessage } from './reply-message';
import { UserMessage } from './user-message';
import { tables } from '../../../storage/tables';
import { useLoadedRecord } from '../../../storage/use-records';
import { Column } from '../../../ui/layout';
import { SCREEN_MARGIN, spacing } from '../../../ui/tokens';

interface MessageRowProps {
  id: string;
  isLast: boolean;
  onOpenOptions: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  id,
  isLast,
  onOpenOptions,
}: MessageRowProps): ReactElement | null {
  const message = useLoadedRecord(tables.messages, id);
  if (!message) return null;
  const openOptions = (): void => onOpenOptions(message);
  return (
    <Column gap="md" style={styles.row}>
      {message.role === 'user' ? (
        <UserMessage message={message} isLast={isLast} onOpenOptions={openOptions} />
      ) : (
        <ReplyMessage message={message} onOpenOptions={openOptions} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
