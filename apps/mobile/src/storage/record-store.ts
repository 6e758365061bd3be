import type { BaseRecord } from '@cbt/core';
import type { Store } from 'tinybase/store';

import type { Table } from './tables';

/** A record is one object cell, because TinyBase drops a string cell that starts with U+FFFD. */
export const RECORD_CELL = 'record';

/** Has one row for each record that is on disk but failed validation. */
export const UNREADABLE_RECORDS_TABLE = 'unreadable_records';

export function setLoadedRecord(store: Store, table: Table, record: BaseRecord): void {
  store.setCell(table.name, record.id, RECORD_CELL, record);
  store.delRow(UNREADABLE_RECORDS_TABLE, getReportId(table, record.id));
}

export function getLoadedRecord<Item extends BaseRecord>(
  store: Store,
  table: Table<Item>,
  id: string,
): Item | undefined {
  // Only records that passed the table's schema enter the store.
  return store.getCell(table.name, id, RECORD_CELL) as Item | undefined;
}

function getReportId(table: Table, id: string): string {
  return `${table.name}/${id}`;
}

export function reportUnreadableRecord(store: Store, table: Table, id: string): void {
  store.setCell(UNREADABLE_RECORDS_TABLE, getReportId(table, id), 'table', table.name);
}

/** Whether the store holds the record, or a report that it is unreadable. */
export function isRecordTracked(store: Store, table: Table, id: string): boolean {
  return (
    store.hasRow(table.name, id) || store.hasRow(UNREADABLE_RECORDS_TABLE, getReportId(table, id))
  );
}

export function removeLoadedRecord(store: Store, table: Table, id: string): void {
  store.delRow(table.name, id).delRow(UNREADABLE_RECORDS_TABLE, getReportId(table, id));
}

/** Tells the queries over `table` to run again. */
export function incrementRevision(store: Store, table: Table): void {
  store.setValue(table.name, (revision) => Number(revision ?? 0) + 1);
}

export function addRevisionListener(
  store: Store,
  watchedTables: readonly Table[],
  listener: () => void,
): () => void {
  const listenerId = store.addValuesListener((_store, getValueChange) => {
    const hasChanged = watchedTables.some((table) => getValueChange?.(table.name)[0]);
    if (hasChanged) listener();
  });
  return () => {
    store.delListener(listenerId);
  };
}
