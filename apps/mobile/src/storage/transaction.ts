import type { BaseRecord } from '@cbt/core';
import type { Store } from 'tinybase/store';

import {
  deleteRows,
  parseRecord,
  queryIds,
  queryRows,
  selectById,
  upsertRecords,
  type RecordRow,
  type Selection,
} from './record-sql';
import { incrementRevision, setLoadedRecord } from './record-store';
import type { Table } from './tables';
import type { SqlConnection } from '../services/database-file';

export interface Transaction {
  query: SqlConnection['query'];
  /** Rejects if the record is unreadable, so that the caller cannot mistake it for absent. */
  getRecord: <Item extends BaseRecord>(table: Table<Item>, id: string) => Promise<Item | undefined>;
  putRecord: <Item extends BaseRecord>(table: Table<Item>, record: NoInfer<Item>) => Promise<void>;
  /** For bulk writes: updates the records that are already in memory, and loads no others. */
  putRecords: <Item extends BaseRecord>(
    table: Table<Item>,
    records: readonly NoInfer<Item>[],
  ) => Promise<void>;
  deleteRecords: (table: Table, selection: Selection) => Promise<void>;
}

interface StoreUpdate {
  table: Table;
  applyUpdate: () => void;
}

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await runStatements();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createTransaction(
  connection: SqlConnection,
  store: Store,
  updates: StoreUpdate[],
): Transaction {
  return {
    query: connection.query,
    async getRecord(table, id) {
      const [row] = await queryRows<RecordRow>(connection, table, 'id, json', selectById(id));
      if (!row) return undefined;
      const record = parseRecord(table, row.json);
      if (!record) throw new Error(`Record in table ${table.name} is unreadable`);
      return record;
    },
    async putRecord(table, record) {
      await upsertRecords(connection, table, [record]);
      updates.push({ table, applyUpdate: () => setLoadedRecord(store, table, record) });
    },
    async putRecords(table, records) {
      await upsertRecords(connection, table, records);
      const loadedRecords = records.filter((record) => store.hasRow(table.name, record.id));
      updates.push({
        table,
        applyUpdate: () => loadedRecords.forEach((record) => setLoadedRecord(store, table, record)),
      });
    },
    async deleteRecords(table, selection) {
      const ids = await queryIds(connection, table, selection);
      if (ids.length === 0) return;
      await deleteRows(connection, table, ids);
      updates.push({ table, applyUpdate: () => ids.forEach((id) => store.delRow(table.name, id)) });
    },
  };
}

/** Commits to SQLite and only then updates the store, so screens never show unsaved state. */
export async function runWriteTransaction<Result>(
  connection: SqlConnection,
  store: Store,
  runWrites: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const updates: StoreUpdate[] = [];
  const result = await runSqlTransaction(connection, () =>
    runWrites(createTransaction(connection, store, updates)),
  );
  store.transaction(() => {
    for (const { table, applyUpdate } of updates) {
      applyUpdate();
      incrementRevision(store, table);
    }
  });
  return result;
}
