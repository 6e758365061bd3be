import { queryIds, queryRows, selectByIds, type RecordRow, type SqlReader } from '../record-sql';
import type { Table } from '../tables';

// A backup is the way out of a database with a damaged page, so it must get past that page.

/** The message of SQLITE_CORRUPT. expo-sqlite does not expose result codes. */
const CORRUPTION_MESSAGE = 'database disk image is malformed';

/** Lists ids in insertion order. With the `+`, SQLite reads the primary key's index and no row. */
export function queryBackupIds(reader: SqlReader, table: Table): Promise<string[]> {
  return queryIds(reader, table, { orderBy: '+rowid' });
}

/** A row on a damaged page is returned with empty `json`, which makes it an unreadable record. */
export async function readBackupRows(
  reader: SqlReader,
  table: Table,
  ids: string[],
): Promise<RecordRow[]> {
  try {
    return await queryRows<RecordRow>(reader, table, 'id, json', selectByIds(ids));
  } catch (error) {
    if (!String(error).includes(CORRUPTION_MESSAGE)) throw error;
    if (ids.length === 1) return ids.map((id) => ({ id, json: '' }));
    const rowLists = await Promise.all(ids.map((id) => readBackupRows(reader, table, [id])));
    return rowLists.flat();
  }
}
