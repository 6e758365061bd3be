import { baseRecordSchema, isBlank, timestampSchema } from '../common';

export const MAX_CONVERSATION_TITLE_LENGTH = 60;

export const conversationSchema = baseRecordSchema.merge({
  createdAt: timestampSchema,
  'lastMessageAt?': timestampSchema,
  // Empty until the first message.
  title: 'string',
  unsentText: 'string',
});
export type Conversation = typeof conversationSchema.infer;

export function createDraftConversation(id: string, now: Date): Conversation {
  const timestamp = now.toISOString();
  return { id, createdAt: timestamp, updatedAt: timestamp, title: '', unsentText: '' };
}

/** A draft has no message yet. It is stored only while it holds unsent text. */
export function isDraftConversation(conversation: Conversation): boolean {
  return conversation.title === '';
}

/** The timestamp that the list shows and sorts by. Renaming and typing do not change it. */
export function getConversationTime(conversation: Conversation): string {
  return conversation.lastMessageAt ?? conversation.updatedAt;
}

/** Puts `messageText` on one line and, if it is too long, shortens it at a word boundary. */
export function createConversationTitle(messageText: string): string {
  const line = messageText.trim().replace(/\s+/g, ' ');
  if (line.length <= MAX_CONVERSATION_TITLE_LENGTH) return line;
  const maxPrefixLength = MAX_CONVERSATION_TITLE_LENGTH - 1;
  const spaceIndex = line.lastIndexOf(' ', maxPrefixLength);
  const prefix = line.slice(0, spaceIndex > 0 ? spaceIndex : maxPrefixLength);
  // The range drops the first half of a surrogate pair that the cut has split.
  return `${prefix.replace(/[.,;:\ud800-\udbff]$/, '')}…`;
}

export function findConversationTitleError(title: string): string | undefined {
  if (isBlank(title)) return 'Give this conversation a name.';
  if (title.length > MAX_CONVERSATION_TITLE_LENGTH)
    return `Keep the name to ${MAX_CONVERSATION_TITLE_LENGTH} characters or fewer.`;
  return undefined;
}
