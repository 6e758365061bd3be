import { createStreakStartsSql } from './001-create-streak-starts';

const tableNames = [
  'settings',
  'entitlements',
  'entries',
  'working_copies',
  'analyses',
  'sessions',
  'favourites',
  'conversations',
  'messages',
  'mini_plans',
  'crisis_contacts',
  'safety_plans',
  'check_ins',
  'programme_progress',
];

// sort_key has no declared type, so that numbers and timestamps each keep their own order.
const createTables = tableNames.map(
  (tableName) => `
    CREATE TABLE ${tableName} (
      id TEXT PRIMARY KEY NOT NULL,
      updated_at TEXT NOT NULL,
      local_date TEXT,
      parent_id TEXT,
      status TEXT,
      sort_key,
      search_text TEXT,
      json TEXT NOT NULL
    );`,
);

export const createTablesSql = `
  ${createTables.join('')}
  CREATE INDEX entries_by_date ON entries (status, local_date, sort_key);
  CREATE INDEX analyses_by_entry ON analyses (parent_id, status, sort_key);
  CREATE INDEX pending_analyses ON analyses (status) WHERE status = 'pending';
  CREATE INDEX sessions_by_date ON sessions (status, local_date, sort_key);
  CREATE INDEX sessions_by_exercise ON sessions (parent_id, status, sort_key);
  CREATE INDEX conversations_by_date ON conversations (sort_key);
  CREATE INDEX draft_conversations ON conversations (status, sort_key) WHERE status = 'draft';
  CREATE INDEX messages_by_conversation ON messages (parent_id, sort_key);
  CREATE INDEX sending_messages ON messages (status) WHERE status = 'sending';
  CREATE INDEX mini_plans_by_date ON mini_plans (status, sort_key);
  CREATE INDEX check_ins_by_date ON check_ins (local_date);
  ${createStreakStartsSql}
`;
