import { useIsFocused } from 'expo-router';

import { useStorageQuery, type QueryResult, type StorageQuery } from '../storage/use-storage-query';

/**
 * Pauses `query` and keeps its last data while the screen is not focused, so that autosaves in
 * another screen do not run it again.
 */
export function useFocusedQuery<Data>(query: StorageQuery<Data>): QueryResult<Data> {
  return useStorageQuery(useIsFocused() ? query : undefined);
}
