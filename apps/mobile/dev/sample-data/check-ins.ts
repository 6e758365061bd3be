import { toLocalDate, type CheckIn, type CheckInMood } from '@cbt/core';

import { getPastInstant } from './past-instant';

/** One mood for each day, ending yesterday. `null` is a day without a check-in. */
const moodsByWeek: (CheckInMood | null)[][] = [
  [2, 2, null, 3, 2, 1, 2],
  [2, null, 3, 2, 3, 3, null],
  [3, 2, 1, 2, null, null, 2],
  [3, 3, 2, 3, null, 4, 3],
  [3, 4, 3, null, 2, 3, 4],
  [4, 3, null, 4, 5, 3, 3],
  [2, 3, 4, 4, null, 4, 5],
  [4, 3, 4, 4, 5, 3, 4],
];

const notesByDaysAgo: Partial<Record<number, string>> = {
  51: 'Panic on the train. Got off two stops early and walked.',
  40: 'Awake from three. Everything felt like wading.',
  30: 'Back at choir. Forgot to worry for a whole hour.',
  17: 'Long walk with Nadia, then soup.',
  8: 'Slept right through.',
  3: 'Said my piece in the meeting and nobody blinked.',
  1: 'Tired, but the ordinary kind.',
};

export function createSampleCheckIns(now: Date): CheckIn[] {
  const moods = moodsByWeek.flat();
  return moods.flatMap((mood, dayIndex) => {
    if (mood === null) return [];
    const daysAgo = moods.length - dayIndex;
    const instant = getPastInstant(now, daysAgo);
    const localDate = toLocalDate(instant);
    const note = notesByDaysAgo[daysAgo] ?? '';
    return { id: localDate, updatedAt: instant.toISOString(), localDate, mood, note };
  });
}
