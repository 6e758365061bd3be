import type { LocalDate } from '../common';
import { focusAreas as allFocusAreas, type FocusArea } from '../exercises';
import { programmes } from './catalogue';
import type { Programme } from './programme';
import type { ProgrammeProgress } from './programme-progress';

export interface ProgrammeStatus {
  programme: Programme;
  completedDayIndexes: ReadonlySet<number>;
  /** The first incomplete day, however long ago the last was done. `undefined` once finished. */
  nextDay: { dayIndex: number; title: string } | undefined;
  hasCompletedDayToday: boolean;
}

export function getProgrammeStatus(
  focusArea: FocusArea,
  progressRecords: readonly ProgrammeProgress[],
  today: LocalDate,
): ProgrammeStatus {
  const programme = programmes[focusArea];
  const completedDays = progressRecords.find(({ id }) => id === focusArea)?.completedDays ?? [];
  const completedDayIndexes = new Set(completedDays.map(({ dayIndex }) => dayIndex));
  return {
    programme,
    completedDayIndexes,
    nextDay: programme.days
      .map(({ title }, dayIndex) => ({ dayIndex, title }))
      .find(({ dayIndex }) => !completedDayIndexes.has(dayIndex)),
    hasCompletedDayToday: completedDays.some(({ localDate }) => localDate === today),
  };
}

/**
 * Selects the programme for Home: the most recently used one, or else one to start, preferring
 * `focusAreas`. A finished programme is selected only on the day on which it was finished.
 */
export function selectCurrentProgramme(
  focusAreas: readonly FocusArea[],
  progressRecords: readonly ProgrammeProgress[],
  today: LocalDate,
): ProgrammeStatus | undefined {
  const startedAreas = [...progressRecords]
    .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt))
    .map(({ id }) => id);
  return [...startedAreas, ...focusAreas, ...allFocusAreas]
    .map((focusArea) => getProgrammeStatus(focusArea, progressRecords, today))
    .find(({ nextDay, hasCompletedDayToday }) => nextDay !== undefined || hasCompletedDayToday);
}
