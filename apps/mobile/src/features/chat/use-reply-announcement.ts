import { describeReply, type Message } from '@cbt/core';
import { useEffect, useRef } from 'react';

import { useServices } from '../../services/services';
import { useIsScreenUncovered } from '../crisis/use-is-screen-uncovered';

/**
 * Has the screen reader speak each reply that arrives after the messages have loaded. The reply
 * waits while the lock, the Crisis sheet or another screen covers the chat.
 */
export function useReplyAnnouncement(lastMessage: Message | undefined, isLoaded: boolean): void {
  const { accessibility } = useServices();
  const isUncovered = useIsScreenUncovered();
  const isVisible = isLoaded && isUncovered;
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
