import {
  queryIds,
  queryRows,
  selectById,
  selectByIds,
  type RecordRow,
  type SqlReader,
} from '../record-sql';
import type { Table } from '../tables';

// A backup is how records leave a database with a damaged page, so it must get past that page.

/** Lists ids in insertion order. With the `+`, SQLite reads the primary key's index and no row. */
export function queryBackupIds(reader: SqlReader, table: Table): Promise<string[]> {
  return queryIds(reader, table, { orderBy: '+rowid' });
}

/** Rejects if not even the id can be read, because then the fault is not in the row's page. */
function readSingleRow(reader: SqlReader, table: Table, id: string): Promise<RecordRow[]> {
  const queryColumns = (columns: string): Promise<RecordRow[]> =>
    queryRows(reader, table, columns, selectById(id));
  return queryColumns('id, json').catch(() => queryColumns("id, '' AS json"));
}

/** A row on a damaged page is returned with empty `json`, which makes it an unreadable record. */
export async function readBackupRows(
  reader: SqlReader,
  table: Table,
  ids: string[],
): Promise<RecordRow[]> {
  try {
    return await queryRows<RecordRow>(reader, table, 'id, json', selectByIds(ids));
  } catch {
    return (await Promise.all(ids.map((id) => readSingleRow(reader, table, id)))).flat();
  }
}
