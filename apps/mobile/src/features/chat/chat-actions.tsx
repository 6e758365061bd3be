import {
  breathingReply,
  createReplyMessage,
  createUserMessage,
  type Message,
  type UnsequencedMessage,
} from '@cbt/core';
import { createContext, useRef, type ReactElement, type ReactNode } from 'react';

import { useSubmitMessage } from './use-submit-message';
import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { useRequiredContext } from '../../services/use-required-context';
import { useLiveReplyField } from '../../storage/live-replies';
import { appendMessages } from '../../storage/messages';
import { useStorage } from '../../storage/storage-provider';

/** Each function resolves to whether it stored a message. */
interface ChatActions {
  /** While true, nothing more can be added to the conversation. */
  isAwaitingReply: boolean;
  sendText: (text: string, isCrisis: boolean) => Promise<boolean>;
  retryMessage: (message: Message) => Promise<boolean>;
  /** Answers `text` on the device, so it needs no consent, quota or connection. */
  offerBreathing: (text: string) => Promise<boolean>;
}

interface ChatActionsProviderProps {
  conversationId: string;
  lastMessage: Message | undefined;
  children: ReactNode;
}

const ChatActionsContext = createContext<ChatActions | undefined>(undefined);

/** Only the controls read this context, so a change of quota or status renders no message. */
export function ChatActionsProvider({
  conversationId,
  lastMessage,
  children,
}: ChatActionsProviderProps): ReactElement {
  const storage = useStorage();
  const { clock } = useServices();
  const submitMessage = useSubmitMessage(lastMessage?.crisis ?? false);
  const replyStatus = useLiveReplyField(conversationId, 'status');
  const isSubmitting = useRef(false);

  function appendBreathingExchange(message: UnsequencedMessage): Promise<boolean> {
    const reply = createReplyMessage(message, breathingReply, clock.now());
    return confirmWrite(appendMessages(storage, [{ ...message, state: 'sent' }, reply]));
  }

  /** Ignores the second tap of a double tap. */
  async function runExclusively(submit: () => Promise<boolean>): Promise<boolean> {
    if (isSubmitting.current) return false;
    isSubmitting.current = true;
    const isStored = await submit();
    isSubmitting.current = false;
    return isStored;
  }

  function createMessage(text: string, crisis: boolean): UnsequencedMessage {
    return createUserMessage({ conversationId, text, crisis }, clock.now());
  }

  const actions: ChatActions = {
    isAwaitingReply: replyStatus === 'streaming' || replyStatus === 'unsaved',
    sendText: (text, isCrisis) =>
      runExclusively(() => submitMessage(createMessage(text, isCrisis))),
    retryMessage: (message) =>
      runExclusively(() =>
        submitMessage({ ...message, state: 'sending', updatedAt: clock.now().toISOString() }),
      ),
    offerBreathing: (text) =>
      runExclusively(() => appendBreathingExchange(createMessage(text, false))),
  };

  return <ChatActionsContext value={actions}>{children}</ChatActionsContext>;
}

export function useChatActions(): ChatActions {
  return useRequiredContext(ChatActionsContext, 'ChatActionsProvider');
}
