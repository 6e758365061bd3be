import type { BaseRecord } from '@cbt/core';

import type { Table } from './tables';
import type { SqlConnection, SqlValue } from '../services/database-file';

/** `where` and `orderBy` are SQL written in the source. Values always go in `parameters`. */
export interface Selection {
  where?: string;
  parameters?: SqlValue[];
  orderBy?: string;
  limit?: number;
}

export interface RecordRow {
  id: string;
  json: string;
}

/** A connection, a `Storage` or a `Transaction`. */
export type SqlReader = Pick<SqlConnection, 'query'>;

const UPSERT_BATCH_SIZE = 100;

// INSERT OR REPLACE would remove the old row without firing a trigger, and `streak_starts` needs one.
const UPDATE_ON_CONFLICT = `ON CONFLICT (id) DO UPDATE SET
  updated_at = excluded.updated_at, local_date = excluded.local_date,
  parent_id = excluded.parent_id, status = excluded.status, sort_key = excluded.sort_key,
  search_text = excluded.search_text, json = excluded.json`;

export function selectById(id: string): Selection {
  return { where: 'id = ?', parameters: [id] };
}

export function selectByIds(ids: readonly string[]): Selection {
  return { where: 'id IN (SELECT value FROM json_each(?))', parameters: [JSON.stringify(ids)] };
}

export function selectByParent(parentId: string): Selection {
  return { where: 'parent_id = ?', parameters: [parentId] };
}

export function queryRows<Row>(
  connection: SqlReader,
  table: Table,
  columns: string,
  { where = 'TRUE', parameters = [], orderBy, limit = -1 }: Selection,
): Promise<Row[]> {
  const orderClause = orderBy ? `ORDER BY ${orderBy}` : '';
  return connection.query<Row>(
    `SELECT ${columns} FROM ${table.name} WHERE ${where} ${orderClause} LIMIT ?`,
    [...parameters, limit],
  );
}

export async function queryIds(
  connection: SqlReader,
  table: Table,
  selection: Selection,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(connection, table, 'id', selection);
  return rows.map((row) => row.id);
}

/** Returns `undefined` if `json` is malformed or does not have the table's record shape. */
export function parseRecord<Item extends BaseRecord>(
  table: Table<Item>,
  json: string,
): Item | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return table.isValidRecord(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

function serialiseRecord(table: Table, record: BaseRecord): SqlValue[] {
  const json = JSON.stringify(record);
  // A record that could not be read back must not replace one that can.
  if (!parseRecord(table, json))
    throw new Error(`Record does not match the schema of table ${table.name}`);
  const { localDate, parentId, status, sortKey, searchText } = table.getIndexColumns(record);
  const indexValues = [localDate, parentId, status, sortKey, searchText];
  return [record.id, record.updatedAt, ...indexValues.map((value) => value ?? null), json];
}

export async function upsertRecords(
  connection: SqlConnection,
  table: Table,
  records: readonly BaseRecord[],
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += UPSERT_BATCH_SIZE) {
    const batch = records.slice(offset, offset + UPSERT_BATCH_SIZE);
    await connection.run(
      `INSERT INTO ${table.name}
         (id, updated_at, local_date, parent_id, status, sort_key, search_text, json)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}
       ${UPDATE_ON_CONFLICT}`,
      batch.flatMap((record) => serialiseRecord(table, record)),
    );
  }
}

export async function deleteRows(
  connection: SqlConnection,
  table: Table,
  ids: string[],
): Promise<void> {
  const { where, parameters = [] } = selectByIds(ids);
  await connection.run(`DELETE FROM ${table.name} WHERE ${where}`, parameters);
}
