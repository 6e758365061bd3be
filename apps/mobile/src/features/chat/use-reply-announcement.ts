import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useServices } from '../../services/services';
import { tables } from '../../storage/tables';
import { useLoadedRecord } from '../../storage/use-records';
import { useIsCrisisSheetOpen } from '../crisis/crisis-sheet-provider';
import { useIsLocked } from '../lock/use-is-locked';

/**
 * Has the screen reader speak each reply that arrives after `messageIds` first loads. The reply
 * waits while the lock, the Crisis sheet or another screen covers the chat.
 */
export function useReplyAnnouncement(messageIds: string[] | undefined): void {
  const { accessibility } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isCrisisSheetOpen = useIsCrisisSheetOpen();
  const isVisible = messageIds !== undefined && isFocused && !isLocked && !isCrisisSheetOpen;
  const lastId = messageIds?.at(-1) ?? '';
  const lastMessage = useLoadedRecord(tables.messages, lastId);
  const replyText = lastMessage?.role === 'assistant' ? lastMessage.text : undefined;
  const lastSeenId = useRef<string>(undefined);

  useEffect(() => {
    if (!isVisible) return;
    const isNew = lastSeenId.current !== undefined && lastSeenId.current !== lastId;
    lastSeenId.current = lastId;
    if (isNew && replyText) accessibility.announceText(replyText);
  }, [accessibility, isVisible, lastId, replyText]);
}
