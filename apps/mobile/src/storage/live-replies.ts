import type { UnsequencedMessage } from '@cbt/core';

import type { Storage } from './storage';
import { useStorage } from './storage-provider';
import { useStoreCell } from './use-store';

/** Has one row for each conversation, in memory only, so that a reply outlives its screen. */
const LIVE_REPLIES_TABLE = 'live_replies';

/** The reply to a conversation's latest request. Each field is a cell with its own subscribers. */
type LiveReply = {
  userMessageId: string;
  /** A `saved` reply stays on screen until the list has loaded its stored message. */
  status: 'streaming' | 'unsaved' | 'saved';
  /** An object, because TinyBase drops a string cell that starts with U+FFFD. */
  content: { text: string };
  /** The whole reply, once it has arrived. */
  message?: UnsequencedMessage;
};

export function startLiveReply({ store }: Storage, userMessage: UnsequencedMessage): void {
  const liveReply: LiveReply = {
    userMessageId: userMessage.id,
    status: 'streaming',
    content: { text: '' },
  };
  store.setRow(LIVE_REPLIES_TABLE, userMessage.conversationId, liveReply);
}

export function hasLiveReply({ store }: Storage, conversationId: string): boolean {
  return store.hasRow(LIVE_REPLIES_TABLE, conversationId);
}

/** Does nothing if the reply has been discarded. */
export function updateLiveReply(
  storage: Storage,
  conversationId: string,
  changes: Partial<LiveReply>,
): void {
  if (hasLiveReply(storage, conversationId))
    storage.store.setPartialRow(LIVE_REPLIES_TABLE, conversationId, changes);
}

export function discardLiveReply({ store }: Storage, conversationId: string): void {
  store.delRow(LIVE_REPLIES_TABLE, conversationId);
}

export function useLiveReplyField<Field extends keyof LiveReply>(
  conversationId: string,
  field: Field,
): LiveReply[Field] | undefined {
  const { store } = useStorage();
  // Only the functions above write to this table.
  return useStoreCell(store, LIVE_REPLIES_TABLE, conversationId, field) as
    LiveReply[Field] | undefined;
}
