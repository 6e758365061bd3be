import { exerciseCatalogue, type Exercise } from '../exercises';
import { calculateMoodChange, PANIC_HELP_ID, type PracticeSession } from '../practice';
import {
  calculateMeanPair,
  createFigure,
  filterCompletePairs,
  type Figure,
  type RatingPair,
} from './statistics';

const MAX_HELPFUL_EXERCISES = 3;

/** The smallest average that is still positive when shown to one decimal place. */
const MIN_HELPFUL_MOOD_CHANGE = 0.05;

export interface HelpfulExercise {
  exercise: Exercise;
  moodChange: number;
  sampleSize: number;
}

export interface PanicSummary {
  episodeCount: number;
  intensity: Figure<RatingPair>;
}

export function summariseMoodChange(sessions: readonly PracticeSession[]): Figure<number> {
  const moodChange = calculateMoodChange(sessions);
  return createFigure(moodChange?.average, moodChange?.pairCount ?? 0);
}

/** Ranks the exercises after which mood rose, by their average rise. */
export function rankHelpfulExercises(sessions: readonly PracticeSession[]): HelpfulExercise[] {
  return exerciseCatalogue
    .map((exercise) => {
      const exerciseSessions = sessions.filter(({ exerciseId }) => exerciseId === exercise.id);
      const { value: moodChange = 0, sampleSize } = summariseMoodChange(exerciseSessions);
      return { exercise, moodChange, sampleSize };
    })
    .filter(({ moodChange }) => moodChange >= MIN_HELPFUL_MOOD_CHANGE)
    .sort((left, right) => right.moodChange - left.moodChange || right.sampleSize - left.sampleSize)
    .slice(0, MAX_HELPFUL_EXERCISES);
}

export function summarisePanic(sessions: readonly PracticeSession[]): PanicSummary {
  const episodes = sessions.filter(({ exerciseId }) => exerciseId === PANIC_HELP_ID);
  const pairs = filterCompletePairs(
    episodes.map((episode) => ({ before: episode.intensityBefore, after: episode.intensityAfter })),
  );
  return {
    episodeCount: episodes.length,
    intensity: createFigure(calculateMeanPair(pairs), pairs.length),
  };
}
