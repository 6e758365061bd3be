import type { FocusArea } from '../exercises';
import { programmes } from './catalogue';
import type { Programme } from './programme';

export function findProgramme(focusArea: string): Programme | undefined {
  return Object.values(programmes).find((programme) => programme.focusArea === focusArea);
}

/** An exercise is assigned to at most one day of one programme. */
export function findProgrammeDay(
  exerciseId: string,
): { focusArea: FocusArea; dayIndex: number } | undefined {
  for (const { focusArea, days } of Object.values(programmes)) {
    const dayIndex = days.findIndex((day) => day.exerciseId === exerciseId);
    if (dayIndex !== -1) return { focusArea, dayIndex };
  }
  return undefined;
}
