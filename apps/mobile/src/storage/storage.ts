import type { BaseRecord } from '@cbt/core';
import limitConcurrency from 'p-limit';
import { createStore, type Store } from 'tinybase/store';

import {
  parseRecord,
  queryIds,
  queryRows,
  selectByIds,
  type RecordRow,
  type Selection,
} from './record-sql';
import { reportUnreadableRecord, setLoadedRecord } from './record-store';
import type { Table } from './tables';
import { runWriteTransaction, type Transaction } from './transaction';
import type { SqlConnection } from '../services/database-file';

export interface LoadedRecords {
  /** The readable records, in the selection's order. */
  ids: string[];
  /** Also counts unreadable records, so that it can be compared with the selection's limit. */
  rowCount: number;
}

/** Operations run one at a time in call order. Inside `write`, use only its transaction. */
export interface Storage {
  store: Store;
  query: SqlConnection['query'];
  /** Reads records without keeping them in memory. Unreadable ones are reported and omitted. */
  readRecords: <Item extends BaseRecord>(
    table: Table<Item>,
    selection?: Selection,
  ) => Promise<Item[]>;
  /** Brings the selected records into the store. */
  loadRecords: (table: Table, selection?: Selection) => Promise<LoadedRecords>;
  write: <Result>(runWrites: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Finishes the queued operations first. */
  close: () => Promise<void>;
}

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

export class StorageClosedError extends Error {
  constructor() {
    super('Storage is closed');
  }
}

export function createStorage(
  initialConnection: SqlConnection,
  reopenConnection: () => Promise<SqlConnection>,
): Storage {
  const store = createStore();
  const runInOrder = limitConcurrency(1);
  let currentConnection: SqlConnection | undefined = initialConnection;
  let isClosed = false;

  async function closeConnection(): Promise<void> {
    const connection = currentConnection;
    currentConnection = undefined;
    await connection?.close();
  }

  async function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    currentConnection ??= await reopenConnection();
    try {
      return await operation(currentConnection);
    } catch (error) {
      // After reading one damaged page, a SQLCipher connection fails every statement, saves too.
      await closeConnection().catch(() => undefined);
      throw error;
    }
  }

  function enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new StorageClosedError());
    return runInOrder(() => runOperation(operation));
  }

  async function readRecords<Item extends BaseRecord>(
    connection: SqlConnection,
    table: Table<Item>,
    selection: Selection,
  ): Promise<Item[]> {
    const records: Item[] = [];
    for (const row of await queryRows<RecordRow>(connection, table, 'id, json', selection)) {
      const record = parseRecord(table, row.json);
      if (record) records.push(record);
      else reportUnreadableRecord(store, table, row.id);
    }
    return records;
  }

  async function loadRecords(
    connection: SqlConnection,
    table: Table,
    selection: Selection,
  ): Promise<LoadedRecords> {
    const ids = await queryIds(connection, table, selection);
    // Every write updates the store, so a record that is already there is current.
    const missingIds = ids.filter((id) => !store.hasRow(table.name, id));
    if (missingIds.length > 0) {
      const records = await readRecords(connection, table, selectByIds(missingIds));
      store.transaction(() => records.forEach((record) => setLoadedRecord(store, table, record)));
    }
    return { ids: ids.filter((id) => store.hasRow(table.name, id)), rowCount: ids.length };
  }

  return {
    store,
    query: (sql, parameters) => enqueueOperation((connection) => connection.query(sql, parameters)),
    readRecords: (table, selection = {}) =>
      enqueueOperation((connection) => readRecords(connection, table, selection)),
    loadRecords: (table, selection = {}) =>
      enqueueOperation((connection) => loadRecords(connection, table, selection)),
    write: (runWrites) =>
      enqueueOperation((connection) => runWriteTransaction(connection, store, runWrites)),
    close: () => {
      isClosed = true;
      return runInOrder(closeConnection);
    },
  };
}
