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

function hasStepToday({ nextDay, hasCompletedDayToday }: ProgrammeStatus): boolean {
  return nextDay !== undefined || hasCompletedDayToday;
}

/**
 * Lists the most recently used programmes first, then those of `focusAreas`, then the rest. A
 * finished programme moves to the end on the next day.
 */
export function listProgrammeStatuses(
  focusAreas: readonly FocusArea[],
  progressRecords: readonly ProgrammeProgress[],
  today: LocalDate,
): ProgrammeStatus[] {
  const startedAreas = [...progressRecords]
    .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt))
    .map(({ id }) => id);
  const orderedAreas = [...new Set([...startedAreas, ...focusAreas, ...allFocusAreas])];
  const statuses = orderedAreas.map((area) => getProgrammeStatus(area, progressRecords, today));
  return [...statuses.filter(hasStepToday), ...statuses.filter((status) => !hasStepToday(status))];
}

/** Selects the programme for Home. Returns `undefined` if all were finished before `today`. */
export function selectCurrentProgramme(
  focusAreas: readonly FocusArea[],
  progressRecords: readonly ProgrammeProgress[],
  today: LocalDate,
): ProgrammeStatus | undefined {
  return listProgrammeStatuses(focusAreas, progressRecords, today).find(hasStepToday);
}
