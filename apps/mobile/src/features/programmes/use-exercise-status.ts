import { parseLocalDate } from '@cbt/core';
import { useMemo } from 'react';

import { useFocusedQuery } from '../../components/use-focused-query';
import { useToday } from '../../services/use-clock';
import { hasFinishedExerciseSince } from '../../storage/programmes';
import { readUnfinishedSession } from '../../storage/sessions';
import { tables } from '../../storage/tables';
import type { StorageQuery } from '../../storage/use-storage-query';

type ExerciseStatus = 'notStarted' | 'unfinished' | 'finishedToday';

export function useExerciseStatus(exerciseId: string): ExerciseStatus | undefined {
  const today = useToday();
  const query = useMemo<StorageQuery<ExerciseStatus>>(
    () => ({
      tables: [tables.sessions],
      async load(storage) {
        if (await readUnfinishedSession(storage, exerciseId)) return 'unfinished';
        const startOfToday = parseLocalDate(today);
        const isFinished = await hasFinishedExerciseSince(storage, exerciseId, startOfToday);
        return isFinished ? 'finishedToday' : 'notStarted';
      },
    }),
    [exerciseId, today],
  );
  return useFocusedQuery(query).data;
}
