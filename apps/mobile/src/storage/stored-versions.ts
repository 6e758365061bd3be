import type { BaseRecord } from '@cbt/core';

import {
  parseRecord,
  queryRows,
  selectById,
  selectByIds,
  type RecordRow,
  type SqlReader,
} from './record-sql';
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

/**
 * Dates `record` just after the row with its id in `table`, if that row is dated later. A restore
 * or import keeps the later `updatedAt`, so an edit must have it even if the clock was set back.
 */
export async function advanceUpdatedAt<Item extends BaseRecord>(
  reader: SqlReader,
  table: Table<Item>,
  record: Item,
): Promise<Item> {
  const selection = selectById(record.id);
  const [row] = await queryRows<{ updated_at: string }>(reader, table, 'updated_at', selection);
  if (!row) return record;
  const storedTimeMs = Date.parse(row.updated_at);
  const isStoredLater = storedTimeMs > Date.parse(record.updatedAt);
  return isStoredLater
    ? { ...record, updatedAt: new Date(storedTimeMs + 1).toISOString() }
    : record;
}
