import { useMemo, useSyncExternalStore } from 'react';
import type { CellOrUndefined, Store } from 'tinybase/store';

import type { Observable } from '../services/observable';

// These hooks replace tinybase/ui-react, which adds 70 KB of bytecode for the two that are needed.

/** `readValue` may return a new object each time. Its identity changes only with its content. */
function observeStore<Value>(
  store: Store | undefined,
  readValue: () => Value,
  addListener: (onChange: () => void) => string | undefined,
): Observable<Value> {
  let cachedValue = readValue();

  function getValue(): Value {
    const value = readValue();
    if (JSON.stringify(value) !== JSON.stringify(cachedValue)) cachedValue = value;
    return cachedValue;
  }

  return {
    getValue,
    subscribe(listener) {
      const listenerId = addListener(() => listener(getValue()));
      return () => {
        if (listenerId !== undefined) store?.delListener(listenerId);
      };
    },
  };
}

export function useStoreCell(
  store: Store | undefined,
  tableName: string,
  rowId: string,
  cellId: string,
): CellOrUndefined {
  const cell = useMemo(
    () =>
      observeStore(
        store,
        () => store?.getCell(tableName, rowId, cellId),
        (onChange) => store?.addCellListener(tableName, rowId, cellId, onChange),
      ),
    [store, tableName, rowId, cellId],
  );
  return useSyncExternalStore(cell.subscribe, cell.getValue);
}

export function useStoreRowIds(store: Store, tableName: string): string[] {
  const rowIds = useMemo(
    () =>
      observeStore(
        store,
        () => store.getRowIds(tableName),
        (onChange) => store.addRowIdsListener(tableName, onChange),
      ),
    [store, tableName],
  );
  return useSyncExternalStore(rowIds.subscribe, rowIds.getValue);
}
