import type { BaseRecord } from '@cbt/core';
import { useCallback, useMemo, useState } from 'react';

import { selectById, type Selection } from './record-sql';
import { getLoadedRecord, RECORD_CELL, UNREADABLE_RECORDS_TABLE } from './record-store';
import type { LoadedRecords } from './storage';
import { useStorage, useStorageState } from './storage-provider';
import type { Table } from './tables';
import { useStorageQuery, type QueryResult, type StorageQuery } from './use-storage-query';
import { useStoreCell, useStoreRowIds } from './use-store';

export const PAGE_SIZE = 30;

interface PagedIds extends QueryResult<string[]> {
  loadNextPage: () => void;
}

function createLoadQuery(table: Table, selection: Selection): StorageQuery<LoadedRecords> {
  return { tables: [table], load: (storage) => storage.loadRecords(table, selection) };
}

/** Reads a record that is already in the store, such as a row of `usePagedRecordIds`. */
export function useLoadedRecord<Item extends BaseRecord>(
  table: Table<Item>,
  id: string,
): Item | undefined {
  const { storage } = useStorageState();
  // Only records that passed the table's schema enter the store.
  return useStoreCell(storage?.store, table.name, id, RECORD_CELL) as Item | undefined;
}

/** Loads one record. `ready` without data means that it does not exist; unreadable is `failed`. */
export function useRecord<Item extends BaseRecord>(
  table: Table<Item>,
  id: string,
): QueryResult<Item> {
  const record = useLoadedRecord(table, id);
  const isLoaded = record !== undefined;
  const query = useMemo(
    () => (isLoaded ? undefined : createLoadQuery(table, selectById(id))),
    [table, id, isLoaded],
  );
  const { status, data, retry } = useStorageQuery(query);
  if (isLoaded) return { status: 'ready', data: record, retry };
  const isUnreadable = status === 'ready' && data !== undefined && data.rowCount > 0;
  return { status: isUnreadable ? 'failed' : status, data: undefined, retry };
}

/** Loads a short list whole. `selection` must keep its identity between renders. */
export function useRecords<Item extends BaseRecord>(
  table: Table<Item>,
  selection?: Selection,
): QueryResult<Item[]> {
  const query = useMemo<StorageQuery<Item[]>>(
    () => ({
      tables: [table],
      load: async (storage) => {
        const { ids } = await storage.loadRecords(table, selection);
        return ids.flatMap((id) => getLoadedRecord(storage.store, table, id) ?? []);
      },
    }),
    [table, selection],
  );
  return useStorageQuery(query);
}

/** Loads a long list a page at a time. `selection` must keep its identity between renders. */
export function usePagedRecordIds(table: Table, selection: Selection): PagedIds {
  const [paging, setPaging] = useState({ selection, limit: PAGE_SIZE });
  const limit = paging.selection === selection ? paging.limit : PAGE_SIZE;
  const query = useMemo(
    () => createLoadQuery(table, { ...selection, limit }),
    [table, selection, limit],
  );
  const { status, data, retry } = useStorageQuery(query);
  const hasNextPage = status === 'ready' && data?.rowCount === limit;
  const loadNextPage = useCallback(() => {
    if (hasNextPage) setPaging({ selection, limit: limit + PAGE_SIZE });
  }, [hasNextPage, selection, limit]);
  return { status, data: data?.ids, retry, loadNextPage };
}

export function useUnreadableRecordCount(): number {
  return useStoreRowIds(useStorage().store, UNREADABLE_RECORDS_TABLE).length;
}
