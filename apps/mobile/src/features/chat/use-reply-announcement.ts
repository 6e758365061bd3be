import { describeReply, type Message } from '@cbt/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useServices } from '../../services/services';
import { useIsCrisisSheetOpen } from '../crisis/crisis-sheet-provider';
import { useIsLocked } from '../lock/use-is-locked';

/**
 * Has the screen reader speak each reply that arrives after the messages have loaded. The reply
 * waits while the lock, the Crisis sheet or another screen covers the chat.
 */
export function useReplyAnnouncement(lastMessage: Message | undefined, isLoaded: boolean): void {
  const { accessibility } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isCrisisSheetOpen = useIsCrisisSheetOpen();
  const isVisible = isLoaded && isFocused && !isLocked && !isCrisisSheetOpen;
  const lastId = lastMessage?.id ?? '';
  const replyText = lastMessage?.role === 'assistant' ? describeReply(lastMessage) : undefined;
  const lastSeenId = useRef<string>(undefined);

  useEffect(() => {
    if (!isVisible) return;
    const isNew = lastSeenId.current !== undefined && lastSeenId.current !== lastId;
    lastSeenId.current = lastId;
    if (isNew && replyText) accessibility.announceText(replyText);
  }, [accessibility, isVisible, lastId, replyText]);
}
