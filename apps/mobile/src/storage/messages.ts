import {
  createConversationTitle,
  createDraftConversation,
  MAX_CONTEXT_MESSAGES,
  type Message,
  type UnsequencedMessage,
} from '@cbt/core';

import { selectByParent, type Selection } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';
import type { Transaction } from './transaction';

const NEXT_SEQUENCE_NUMBER_SQL =
  'SELECT MAX(sort_key) + 1 AS sequenceNumber FROM messages WHERE parent_id = ?';

/** Selects the newest message first. */
export function selectConversationMessages(conversationId: string): Selection {
  return { ...selectByParent(conversationId), orderBy: 'sort_key DESC' };
}

/** Returns the latest messages, oldest first. Those that the screen marks "Not sent" are omitted. */
export async function readContextMessages(
  storage: Storage,
  conversationId: string,
): Promise<Message[]> {
  const messages = await storage.readRecords(tables.messages, {
    where: "parent_id = ? AND status = 'sent'",
    parameters: [conversationId],
    orderBy: 'sort_key DESC',
    limit: MAX_CONTEXT_MESSAGES,
  });
  return messages.reverse();
}

async function putLastMessage(
  { query, getRecord, putRecord }: Transaction,
  message: UnsequencedMessage,
): Promise<void> {
  const { conversationId, updatedAt } = message;
  const conversation =
    (await getRecord(tables.conversations, conversationId)) ??
    createDraftConversation(conversationId, new Date(updatedAt));
  const [row] = await query<{ sequenceNumber: number | null }>(NEXT_SEQUENCE_NUMBER_SQL, [
    conversationId,
  ]);
  await putRecord(tables.messages, { ...message, sequenceNumber: row?.sequenceNumber ?? 0 });
  await putRecord(tables.conversations, {
    ...conversation,
    title: conversation.title || createConversationTitle(message.text),
    lastMessageAt: updatedAt,
    updatedAt,
  });
}

/** A first message creates and names its conversation. A stored message moves to the end. */
export function appendMessages(
  storage: Storage,
  messages: readonly UnsequencedMessage[],
): Promise<void> {
  return storage.write(async (transaction) => {
    for (const message of messages) await putLastMessage(transaction, message);
  });
}

/** Marks the user's message as sent. Drops `reply` if that message has been deleted. */
export function saveReply(
  storage: Storage,
  userMessageId: string,
  reply: UnsequencedMessage,
): Promise<void> {
  return storage.write(async (transaction) => {
    const userMessage = await transaction.getRecord(tables.messages, userMessageId);
    if (!userMessage) return;
    const { updatedAt } = reply;
    await transaction.putRecord(tables.messages, { ...userMessage, state: 'sent', updatedAt });
    await putLastMessage(transaction, reply);
  });
}

/** Does nothing if the message has been deleted. */
export function updateMessage(
  storage: Storage,
  id: string,
  changes: Pick<Message, 'state' | 'crisis'>,
  now: Date,
): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const message = await getRecord(tables.messages, id);
    if (!message) return;
    await putRecord(tables.messages, { ...message, ...changes, updatedAt: now.toISOString() });
  });
}
