import type { Message } from '@cbt/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { MessageOptions } from './message-options';
import { MessageRow } from './message-row';
import { useAutoScroll } from './use-auto-scroll';

interface MessageListProps {
  /** Oldest first. */
  messageIds: string[];
  endsWithReply: boolean;
  onStartReached: () => void;
}

export function MessageList({
  messageIds,
  endsWithReply,
  onStartReached,
}: MessageListProps): ReactElement {
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const lastId = messageIds.at(-1);
  const autoScrollProps = useAutoScroll(endsWithReply ? messageIds.at(-2) : lastId);
  return (
    <>
      <FlashList
        data={messageIds}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => (
          <MessageRow id={id} isLast={id === lastId} onOpenOptions={setSelectedMessage} />
        )}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={onStartReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        {...autoScrollProps}
      />
      {selectedMessage && (
        <MessageOptions message={selectedMessage} onClose={() => setSelectedMessage(undefined)} />
      )}
    </>
  );
}
