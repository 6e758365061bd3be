import { useMemo } from 'react';

import { useFocusedQuery } from '../../components/use-focused-query';
import { useToday } from '../../services/use-clock';
import { loadActivity, type Activity } from '../../storage/activity';
import { tables } from '../../storage/tables';
import { type QueryResult, type StorageQuery } from '../../storage/use-storage-query';

const activityTables = [
  tables.entries,
  tables.sessions,
  tables.checkIns,
  tables.conversations,
  tables.programmeProgress,
];

export function useActivity(): QueryResult<Activity> {
  const today = useToday();
  const query = useMemo<StorageQuery<Activity>>(
    () => ({ tables: activityTables, load: (storage) => loadActivity(storage, today) }),
    [today],
  );
  return useFocusedQuery(query);
}
