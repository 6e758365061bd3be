import type { FocusArea } from '@cbt/core';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { completeProgrammeDay, hasFinishedExerciseSince } from '../../storage/programmes';
import { useStorage } from '../../storage/storage-provider';
import { tables } from '../../storage/tables';
import { useStorageQuery, type StorageQuery } from '../../storage/use-storage-query';

/**
 * Completes the day if `exerciseId` is finished while the calling screen is mounted. The returned
 * function completes it without the exercise.
 */
export function useDayCompletion(
  focusArea: FocusArea,
  dayIndex: number,
  exerciseId: string,
): () => void {
  const storage = useStorage();
  const { clock } = useServices();
  const [mountedAt] = useState(() => clock.now());
  const query = useMemo<StorageQuery<boolean>>(
    () => ({
      tables: [tables.sessions],
      load: () => hasFinishedExerciseSince(storage, exerciseId, mountedAt),
    }),
    [storage, exerciseId, mountedAt],
  );
  const hasFinishedExercise = useStorageQuery(query).data;

  const completeDay = useCallback(() => {
    void confirmWrite(completeProgrammeDay(storage, focusArea, dayIndex, clock.now()));
  }, [storage, clock, focusArea, dayIndex]);

  useEffect(() => {
    if (hasFinishedExercise) completeDay();
  }, [hasFinishedExercise, completeDay]);

  return completeDay;
}
