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
import {
  incrementRevision,
  isRecordTracked,
  removeLoadedRecord,
  setLoadedRecord,
} from './record-store';
import { advanceUpdatedAt } from './stored-versions';
import type { Table } from './tables';
import type { SqlConnection } from '../services/database-file';

export interface Transaction {
  query: SqlConnection['query'];
  /** Rejects if the record is unreadable, so that the caller cannot mistake it for absent. */
  getRecord: <Item extends BaseRecord>(table: Table<Item>, id: string) => Promise<Item | undefined>;
  /** Never moves the stored `updatedAt` backwards. */
  putRecord: <Item extends BaseRecord>(table: Table<Item>, record: NoInfer<Item>) => Promise<void>;
  /** For merges: keeps each `updatedAt`, and updates only the records that the store tracks. */
  putRecords: <Item extends BaseRecord>(
    table: Table<Item>,
    records: readonly NoInfer<Item>[],
  ) => Promise<void>;
  deleteRecords: (table: Table, selection: Selection) => Promise<void>;
}

interface StoreUpdate {
  table: Table;
  isDeletion?: boolean;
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
    async putRecord(table, editedRecord) {
      const record = await advanceUpdatedAt(connection, table, editedRecord);
      await upsertRecords(connection, table, [record]);
      updates.push({ table, applyUpdate: () => setLoadedRecord(store, table, record) });
    },
    async putRecords(table, records) {
      await upsertRecords(connection, table, records);
      const trackedRecords = records.filter(({ id }) => isRecordTracked(store, table, id));
      updates.push({
        table,
        applyUpdate: () =>
          trackedRecords.forEach((record) => setLoadedRecord(store, table, record)),
      });
    },
    async deleteRecords(table, selection) {
      const ids = await queryIds(connection, table, selection);
      if (ids.length === 0) return;
      await deleteRows(connection, table, ids);
      updates.push({
        table,
        isDeletion: true,
        applyUpdate: () => ids.forEach((id) => removeLoadedRecord(store, table, id)),
      });
    },
  };
}

/** `secure_delete` erases deleted text from the database file, but not from earlier WAL frames. */
async function truncateWal(connection: SqlConnection): Promise<void> {
  // The deletion is already committed, so a failure here must not be reported as its failure.
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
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
  if (updates.some(({ isDeletion }) => isDeletion)) await truncateWal(connection);
  store.transaction(() => {
    for (const { table, applyUpdate } of updates) {
      applyUpdate();
      incrementRevision(store, table);
    }
  });
  return result;
}
