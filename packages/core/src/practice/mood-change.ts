import type { PracticeSession } from './practice-session';

type MoodRatings = Pick<PracticeSession, 'moodBefore' | 'moodAfter'>;

export interface MoodChange {
  average: number;
  pairCount: number;
}

/** Averages the sessions that have both ratings. Returns `undefined` if none has. */
export function calculateMoodChange(sessions: readonly MoodRatings[]): MoodChange | undefined {
  const changes = sessions.flatMap(({ moodBefore, moodAfter }) =>
    moodBefore === undefined || moodAfter === undefined ? [] : moodAfter - moodBefore,
  );
  if (changes.length === 0) return undefined;
  const totalChange = changes.reduce((total, change) => total + change, 0);
  return { average: totalChange / changes.length, pairCount: changes.length };
}

/** Returns "+2.3", "−0.5" or "0.0". */
export function formatMoodChange(average: number): string {
  const magnitude = Math.abs(average).toFixed(1);
  if (Number(magnitude) === 0) return magnitude;
  return `${average > 0 ? '+' : '−'}${magnitude}`;
}
