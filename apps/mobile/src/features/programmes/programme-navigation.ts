import type { FocusArea } from '@cbt/core';
import { router } from 'expo-router';

export function openProgramme(focusArea: FocusArea): void {
  router.navigate(`/programme/${focusArea}`);
}

/** The route holds the day's number, which starts at 1. */
export function openProgrammeDay(focusArea: FocusArea, dayIndex: number): void {
  router.navigate(`/programme/${focusArea}/${dayIndex + 1}`);
}
