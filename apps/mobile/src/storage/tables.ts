import {
  analysisSchema,
  checkInSchema,
  conversationSchema,
  crisisContactSchema,
  entitlementSchema,
  favouriteSchema,
  getConversationTime,
  isDraftConversation,
  isPlanFinished,
  journalEntrySchema,
  listEntryTexts,
  messageSchema,
  miniPlanSchema,
  normaliseSearchText,
  practiceSessionSchema,
  programmeProgressSchema,
  safetyPlanSchema,
  settingsSchema,
  type BaseRecord,
  type JournalEntry,
} from '@cbt/core';

/** Copies of record fields, held in columns beside the record's JSON to filter and order by. */
export interface IndexColumns {
  localDate?: string;
  parentId?: string;
  status?: string;
  sortKey?: string | number;
  searchText?: string;
}

interface RecordSchema<Item> {
  infer: Item;
  allows: (value: unknown) => boolean;
}

export interface Table<Item extends BaseRecord = BaseRecord> {
  name: string;
  isValidRecord(value: unknown): value is Item;
  getIndexColumns(record: Item): IndexColumns;
}

function defineTable<Item extends BaseRecord>(
  name: string,
  schema: RecordSchema<Item>,
  getIndexColumns: (record: Item) => IndexColumns = () => ({}),
): Table<Item> {
  return { name, getIndexColumns, isValidRecord: (value): value is Item => schema.allows(value) };
}

function buildSearchText(entry: JournalEntry): string {
  // SQLite drivers end a bound string at its first NUL character.
  return normaliseSearchText(listEntryTexts(entry).join('\n')).replaceAll('\0', ' ');
}

export const tables = {
  settings: defineTable('settings', settingsSchema),
  entitlements: defineTable('entitlements', entitlementSchema),
  entries: defineTable('entries', journalEntrySchema, (entry) => ({
    status: entry.status,
    localDate: entry.localDate,
    sortKey: entry.createdAt,
    searchText: buildSearchText(entry),
  })),
  /** Unsaved edits to saved entries. A working copy has the id of its entry. */
  workingCopies: defineTable('working_copies', journalEntrySchema, (entry) => ({
    parentId: entry.id,
  })),
  analyses: defineTable('analyses', analysisSchema, (analysis) => ({
    parentId: analysis.entryId,
    status: analysis.state,
    sortKey: analysis.createdAt,
  })),
  sessions: defineTable('sessions', practiceSessionSchema, (session) => ({
    parentId: session.exerciseId,
    status: session.finishedAt ? 'finished' : 'started',
    localDate: session.localDate,
    sortKey: session.finishedAt ?? session.startedAt,
  })),
  favourites: defineTable('favourites', favouriteSchema),
  conversations: defineTable('conversations', conversationSchema, (conversation) => ({
    status: isDraftConversation(conversation) ? 'draft' : 'started',
    sortKey: getConversationTime(conversation),
  })),
  messages: defineTable('messages', messageSchema, (message) => ({
    parentId: message.conversationId,
    status: message.state,
    sortKey: message.sequenceNumber,
  })),
  miniPlans: defineTable('mini_plans', miniPlanSchema, (plan) => ({
    status: isPlanFinished(plan) ? 'finished' : 'started',
    sortKey: plan.updatedAt,
  })),
  crisisContacts: defineTable('crisis_contacts', crisisContactSchema, (contact) => ({
    sortKey: contact.createdAt,
  })),
  safetyPlans: defineTable('safety_plans', safetyPlanSchema),
  checkIns: defineTable('check_ins', checkInSchema, (checkIn) => ({
    localDate: checkIn.localDate,
  })),
  programmeProgress: defineTable('programme_progress', programmeProgressSchema, (progress) => ({
    sortKey: progress.updatedAt,
  })),
};

export type TableKey = keyof typeof tables;
export type TableRecord<Key extends TableKey> =
  (typeof tables)[Key] extends Table<infer Item> ? Item : never;
