import {
  createDraftConversation,
  generateId,
  isBlank,
  isDraftConversation,
  type Conversation,
} from '@cbt/core';

import { discardLiveReply } from './live-replies';
import { selectById, selectByParent, type Selection } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';

export const allConversationsSelection: Selection = { orderBy: 'sort_key DESC' };

const latestDraftSelection: Selection = {
  where: "status = 'draft'",
  orderBy: 'sort_key DESC',
  limit: 1,
};

export async function readConversation(
  storage: Storage,
  id: string,
): Promise<Conversation | undefined> {
  const [conversation] = await storage.readRecords(tables.conversations, selectById(id));
  return conversation;
}

/** Returns the draft that the user left unsent, or else a new one that is not stored yet. */
export async function readDraftConversation(storage: Storage, now: Date): Promise<Conversation> {
  const [draft] = await storage.readRecords(tables.conversations, latestDraftSelection);
  return draft ?? createDraftConversation(generateId(), now);
}

/** Of a stored conversation, this changes only `unsentText` and `updatedAt`. */
export function saveUnsentText(storage: Storage, conversation: Conversation): Promise<void> {
  const { id, unsentText, updatedAt } = conversation;
  return storage.write(async ({ getRecord, putRecord, deleteRecords }) => {
    const storedConversation = await getRecord(tables.conversations, id);
    const isDeleted = !storedConversation && !isDraftConversation(conversation);
    if (isDeleted) return;
    const nextConversation = { ...(storedConversation ?? conversation), unsentText, updatedAt };
    if (isDraftConversation(nextConversation) && isBlank(unsentText))
      await deleteRecords(tables.conversations, selectById(id));
    else await putRecord(tables.conversations, nextConversation);
  });
}

export function renameConversation(
  storage: Storage,
  id: string,
  title: string,
  now: Date,
): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const conversation = await getRecord(tables.conversations, id);
    if (!conversation) return;
    await putRecord(tables.conversations, { ...conversation, title, updatedAt: now.toISOString() });
  });
}

export async function deleteConversation(storage: Storage, id: string): Promise<void> {
  await storage.write(async ({ deleteRecords }) => {
    await deleteRecords(tables.messages, selectByParent(id));
    await deleteRecords(tables.conversations, selectById(id));
  });
  discardLiveReply(storage, id);
}
