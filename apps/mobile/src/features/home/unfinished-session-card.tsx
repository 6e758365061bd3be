import { findInterruptedExercise, type PracticeSession } from '@cbt/core';
import type { ReactElement } from 'react';

import { ExerciseCard } from '../../components/exercise-card';
import { useFocusedQuery } from '../../components/use-focused-query';
import { useToday } from '../../services/use-clock';
import { selectSessions } from '../../storage/sessions';
import { tables } from '../../storage/tables';
import type { StorageQuery } from '../../storage/use-storage-query';

// The result is short, because the player resumes an exercise instead of adding a session.
const unfinishedSessionsQuery: StorageQuery<PracticeSession[]> = {
  tables: [tables.sessions],
  load: (storage) => storage.readRecords(tables.sessions, selectSessions('started')),
};

export function UnfinishedSessionCard(): ReactElement | null {
  const { data: sessions = [] } = useFocusedQuery(unfinishedSessionsQuery);
  const exercise = findInterruptedExercise(sessions, useToday());
  if (!exercise) return null;
  return (
    <ExerciseCard exercise={exercise} destination="player" subtitle="Pick up where you left off" />
  );
}
