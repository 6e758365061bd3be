import type { BaseRecord } from '@cbt/core';

import { parseRecord, queryRows, selectByIds, type RecordRow, type SqlReader } from './record-sql';
import type { Table } from './tables';

/**
 * Reads the stored records that have the ids of `records`. An absent record has no key, and an
 * unreadable one has the value `undefined`.
 */
export async function readStoredVersions<Item extends BaseRecord>(
  reader: SqlReader,
  table: Table<Item>,
  records: readonly BaseRecord[],
): Promise<Map<string, Item | undefined>> {
  const selection = selectByIds(records.map(({ id }) => id));
  const rows = await queryRows<RecordRow>(reader, table, 'id, json', selection);
  return new Map(rows.map((row) => [row.id, parseRecord(table, row.json)]));
}
