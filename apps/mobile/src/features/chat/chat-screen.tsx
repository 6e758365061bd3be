import type { Conversation } from '@cbt/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { ChatActionsProvider } from './chat-actions';
import { ChatHeader } from './chat-header';
import { ChatPlaceholder } from './chat-placeholder';
import { ChatWelcome } from './chat-welcome';
import { Composer } from './composer/composer';
import { MessageList } from './messages/message-list';
import { useReplyAnnouncement } from './use-reply-announcement';
import { useServices } from '../../services/services';
import { readConversation, readDraftConversation } from '../../storage/conversations';
import { selectConversationMessages } from '../../storage/messages';
import { tables } from '../../storage/tables';
import { useLoadedRecord, usePagedRecordIds } from '../../storage/use-records';
import { useStorageQuery, type StorageQuery } from '../../storage/use-storage-query';
import { FixedScreen } from '../../ui/screen';

function Chat({ initialConversation }: { initialConversation: Conversation }): ReactElement {
  const { id } = initialConversation;
  const conversation = useLoadedRecord(tables.conversations, id) ?? initialConversation;
  const selection = useMemo(() => selectConversationMessages(id), [id]);
  const { status, data, retry, loadNextPage } = usePagedRecordIds(tables.messages, selection);
  const messageIds = useMemo(() => data && [...data].reverse(), [data]);
  const hasMessages = messageIds !== undefined && messageIds.length > 0;
  const lastMessage = useLoadedRecord(tables.messages, messageIds?.at(-1) ?? '');
  useReplyAnnouncement(lastMessage, messageIds !== undefined);

  return (
    <ChatActionsProvider conversationId={id} lastMessage={lastMessage}>
      <FixedScreen
        header={<ChatHeader title={conversation.title} />}
        footer={<Composer conversation={conversation} hasQuickActions={hasMessages} />}
      >
        {!messageIds && <ChatPlaceholder status={status} onRetry={retry} />}
        {messageIds && !hasMessages && <ChatWelcome />}
        {hasMessages && (
          <MessageList
            messageIds={messageIds}
            endsWithReply={lastMessage?.role === 'assistant'}
            onStartReached={loadNextPage}
          />
        )}
      </FixedScreen>
    </ChatActionsProvider>
  );
}

/** Without an `id` parameter, this is a new conversation. */
export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { clock } = useServices();
  const query = useMemo<StorageQuery<Conversation | undefined>>(
    () => ({
      // Read once, because typing creates and deletes the record of a draft.
      tables: [],
      load: (storage) =>
        id ? readConversation(storage, id) : readDraftConversation(storage, clock.now()),
    }),
    [id, clock],
  );
  const { status, data: conversation, retry } = useStorageQuery(query);

  if (conversation) return <Chat key={conversation.id} initialConversation={conversation} />;
  return (
    <FixedScreen header={<ChatHeader />}>
      <ChatPlaceholder status={status} onRetry={retry} />
    </FixedScreen>
  );
}
