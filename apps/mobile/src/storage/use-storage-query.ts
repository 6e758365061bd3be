import { useCallback, useEffect, useState } from 'react';

import { addRevisionListener } from './record-store';
import type { Storage } from './storage';
import { useStorage } from './storage-provider';
import type { Table } from './tables';

export interface StorageQuery<Data> {
  /** The query runs again after each write to one of these tables. */
  tables: readonly Table[];
  load: (storage: Storage) => Promise<Data>;
}

export type QueryStatus = 'loading' | 'ready' | 'failed';

export interface QueryResult<Data> {
  status: QueryStatus;
  /** Keeps the previous query's data while a changed query loads, so that lists do not flash. */
  data: Data | undefined;
  retry: () => void;
}

interface SettledQuery<Data> {
  query: StorageQuery<Data>;
  status: QueryStatus;
  data?: Data;
}

/** `query` must keep its identity between renders. `undefined` runs nothing. */
export function useStorageQuery<Data>(query: StorageQuery<Data> | undefined): QueryResult<Data> {
  const storage = useStorage();
  const [settledQuery, setSettledQuery] = useState<SettledQuery<Data>>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!query) return;
    let isCurrent = true;
    const runQuery = (): void => {
      query.load(storage).then(
        (data) => isCurrent && setSettledQuery({ query, status: 'ready', data }),
        () => isCurrent && setSettledQuery({ query, status: 'failed' }),
      );
    };
    runQuery();
    const removeListener = addRevisionListener(storage.store, query.tables, runQuery);
    return () => {
      isCurrent = false;
      removeListener();
    };
  }, [storage, query, retryCount]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const status = settledQuery && settledQuery.query === query ? settledQuery.status : 'loading';
  return { status, data: settledQuery?.data, retry };
}
