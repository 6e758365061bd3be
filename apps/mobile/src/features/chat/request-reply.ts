import { createChatTurns, createReplyMessage, type UnsequencedMessage } from '@cbt/core';

import type { AiClient } from '../../services/ai-client';
import type { Clock } from '../../services/device';
import { getRequestFailure, type RequestFailure } from '../../services/request-error';
import { discardLiveReply, hasLiveReply, updateLiveReply } from '../../storage/live-replies';
import { readContextMessages, saveReply, updateMessage } from '../../storage/messages';
import { getSettings } from '../../storage/settings';
import { StorageClosedError, type Storage } from '../../storage/storage';
import { showToast } from '../../ui/toast';

interface ReplyRequest {
  storage: Storage;
  aiClient: AiClient;
  clock: Clock;
  /** The user's message. It is stored, and its live reply has been started. */
  message: UnsequencedMessage;
  /** Called once if the server flags a message that the local guard did not. */
  onCrisis: () => void;
  onSuccess: () => void;
  /** Not called if the conversation has been deleted. */
  onFailure: (failure: RequestFailure, isCrisis: boolean) => void;
}

/** If the write fails, the reply stays on screen as `unsaved`, and this can be called again. */
export async function commitReply(
  storage: Storage,
  userMessageId: string,
  reply: UnsequencedMessage,
): Promise<void> {
  const { conversationId, text } = reply;
  updateLiveReply(storage, conversationId, { content: { text }, message: reply });
  try {
    await saveReply(storage, userMessageId, reply);
    updateLiveReply(storage, conversationId, { status: 'saved' });
  } catch (error) {
    // Delete all closes the storage, and the reply goes with its conversation.
    if (error instanceof StorageClosedError) return;
    updateLiveReply(storage, conversationId, { status: 'unsaved' });
    showToast('error', 'The AI guide’s reply isn’t saved yet.');
  }
}

/** Streams and stores the reply to `message`. It needs no mounted screen, and never rejects. */
export async function requestReply({
  storage,
  aiClient,
  clock,
  message,
  onCrisis,
  onSuccess,
  onFailure,
}: ReplyRequest): Promise<void> {
  const { id, conversationId } = message;
  let crisis = message.crisis;
  let text = '';

  function saveMessageState(state: 'sending' | 'failed'): void {
    // This write may fail: a `sending` message without a live reply is also shown as not sent.
    updateMessage(storage, id, { state, crisis }, clock.now()).catch(() => undefined);
  }

  function flagCrisis(): void {
    if (crisis) return;
    crisis = true;
    onCrisis();
    saveMessageState('sending');
  }

  function appendSentence(sentence: string): void {
    text += sentence;
    updateLiveReply(storage, conversationId, { content: { text } });
  }

  // Deleting the conversation deletes the row of its live reply.
  const controller = new AbortController();
  const listenerId = storage.store.addHasRowListener(null, conversationId, () => {
    if (!hasLiveReply(storage, conversationId)) controller.abort();
  });

  try {
    const earlierMessages = await readContextMessages(storage, conversationId);
    const reply = await aiClient.chat(createChatTurns([...earlierMessages, message]), {
      anonId: getSettings(storage).anonId,
      signal: controller.signal,
      onCrisis: flagCrisis,
      onText: appendSentence,
    });
    if (reply.crisis) flagCrisis();
    onSuccess();
    await commitReply(storage, id, createReplyMessage({ ...message, crisis }, reply, clock.now()));
  } catch (error) {
    if (controller.signal.aborted) return;
    discardLiveReply(storage, conversationId);
    saveMessageState('failed');
    onFailure(getRequestFailure(error), crisis);
  } finally {
    storage.store.delListener(listenerId);
  }
}
