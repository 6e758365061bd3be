import { normaliseSearchText, type JournalEntry, type LocalDate } from '@cbt/core';

import type { Selection } from './record-sql';
import { tables } from './tables';
import type { StorageQuery } from './use-storage-query';

export interface EntryFilter {
  /** Every word must occur somewhere in the entry. */
  searchText?: string;
  emotionName?: string;
  distortionId?: string;
  fromDate?: LocalDate;
}

const NEWEST_FIRST = 'local_date DESC, sort_key DESC';
const RECENT_ENTRY_COUNT = 100;
const NO_LIMIT = -1;

const CONTAINS_EVERY_WORD =
  'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)';

/** SQL for the JSON nodes beneath `field` of an entry. A corrupt record has none. */
function buildNodesSql(field: 'emotions' | 'distortions'): string {
  return `json_tree(iif(json_valid(entries.json), entries.json, NULL), '$.${field}')`;
}

export function selectEntries(
  status: JournalEntry['status'],
  { searchText = '', emotionName, distortionId, fromDate }: EntryFilter = {},
): Selection {
  const conditions = ['status = ?'];
  const parameters: string[] = [status];

  function addCondition(condition: string, parameter: string): void {
    conditions.push(condition);
    parameters.push(parameter);
  }

  const searchTerms = normaliseSearchText(searchText).match(/\S+/g);
  if (searchTerms) addCondition(CONTAINS_EVERY_WORD, JSON.stringify(searchTerms));
  if (fromDate) addCondition('local_date >= ?', fromDate);
  if (emotionName)
    addCondition(`? IN (SELECT atom FROM ${buildNodesSql('emotions')})`, emotionName);
  if (distortionId)
    addCondition(`? IN (SELECT atom FROM ${buildNodesSql('distortions')})`, distortionId);
  return { where: conditions.join(' AND '), parameters, orderBy: NEWEST_FIRST };
}

/** Counts drafts and unreadable entries too. */
export const hasEntriesQuery: StorageQuery<boolean> = {
  tables: [tables.entries],
  load: async (storage) => (await storage.query('SELECT id FROM entries LIMIT 1', [])).length > 0,
};

/** Lists the emotions of the newest `entryLimit` saved entries, most frequent first. */
function createEmotionNamesQuery(entryLimit: number): StorageQuery<string[]> {
  return {
    tables: [tables.entries],
    load: async (storage) => {
      const rows = await storage.query<{ name: string }>(
        `SELECT node.atom AS name
         FROM (
           SELECT json FROM entries WHERE status = 'saved' ORDER BY ${NEWEST_FIRST} LIMIT ?
         ) AS entries, ${buildNodesSql('emotions')} AS node
         WHERE node.key = 'name' AND node.type = 'text'
         GROUP BY name
         ORDER BY count(*) DESC, name`,
        [entryLimit],
      );
      return rows.map((row) => row.name);
    },
  };
}

export const recentEmotionNamesQuery = createEmotionNamesQuery(RECENT_ENTRY_COUNT);
export const allEmotionNamesQuery = createEmotionNamesQuery(NO_LIMIT);
