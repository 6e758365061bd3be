import { addLocalDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../common';
import {
  canOpenExercise,
  exerciseCatalogue,
  focusAreas as allFocusAreas,
  type Exercise,
  type FocusArea,
} from '../exercises';
import type { PracticeSession } from '../practice';
import { rankHelpfulExercises } from './session-figures';

const MAX_RECOMMENDATIONS = 5;
const MAX_LOCKED_RECOMMENDATIONS = 2;

// Coprime with the length of every list that is rotated, so that each exercise comes first in turn.
const DAILY_ROTATION_STEP = 7;
const ROTATION_EPOCH = '1970-01-01';

export interface Recommendation {
  exercise: Exercise;
  /** Whether it was chosen because the user's own ratings show that it helps. */
  isHelpful: boolean;
}

interface RecommendationInput {
  focusAreas: readonly FocusArea[];
  /** The finished sessions of the progress period, oldest first. */
  sessions: readonly PracticeSession[];
  isPremium: boolean;
  today: LocalDate;
}

/** Takes one exercise from each area in turn, and omits those of other categories. */
function interleaveAreas(exercises: Exercise[], areas: readonly FocusArea[]): Exercise[] {
  const groups = areas.map((area) => exercises.filter(({ category }) => category === area));
  return exercises.flatMap((_, index) => groups.flatMap((group) => group[index] ?? []));
}

function rotateDaily(exercises: Exercise[], today: LocalDate): Exercise[] {
  if (exercises.length === 0) return [];
  const offset = (countDaysBetween(ROTATION_EPOCH, today) * DAILY_ROTATION_STEP) % exercises.length;
  return [...exercises.slice(offset), ...exercises.slice(0, offset)];
}

/** Moves the exercises done in the past week to the end, the most recent last. */
function demoteRecent(exercises: Exercise[], { sessions, today }: RecommendationInput): Exercise[] {
  const cutoffDate = addLocalDays(today, -DAYS_PER_WEEK);
  const recentIds = sessions
    .filter(({ localDate }) => localDate > cutoffDate)
    .map(({ exerciseId }) => exerciseId);
  return [...exercises].sort(
    (left, right) => recentIds.lastIndexOf(left.id) - recentIds.lastIndexOf(right.id),
  );
}

function rankCandidates(exercises: Exercise[], input: RecommendationInput): Exercise[] {
  const areas = input.focusAreas.length > 0 ? input.focusAreas : allFocusAreas;
  return demoteRecent(rotateDaily(interleaveAreas(exercises, areas), input.today), input);
}

function selectHelpfulExercise(input: RecommendationInput): Exercise | undefined {
  const { sessions, isPremium, today } = input;
  const todaySessions = sessions.filter(({ localDate }) => localDate === today);
  const candidates = rankHelpfulExercises(sessions)
    .map(({ exercise }) => exercise)
    .filter((exercise) => canOpenExercise(exercise, isPremium))
    .filter(({ id }) => !todaySessions.some(({ exerciseId }) => exerciseId === id));
  return rotateDaily(candidates, today)[0];
}

/** The first recommendation is never locked. One that has helped before comes second. */
export function recommendExercises(input: RecommendationInput): Recommendation[] {
  const isUnlocked = (exercise: Exercise): boolean => canOpenExercise(exercise, input.isPremium);
  const lockedCatalogue = exerciseCatalogue.filter((exercise) => !isUnlocked(exercise));
  const locked = rankCandidates(lockedCatalogue, input).slice(0, MAX_LOCKED_RECOMMENDATIONS);

  const helpfulExercise = selectHelpfulExercise(input);
  const unlocked = rankCandidates(exerciseCatalogue.filter(isUnlocked), input).filter(
    (exercise) => exercise !== helpfulExercise,
  );
  if (helpfulExercise) unlocked.splice(1, 0, helpfulExercise);

  const exercises = [...unlocked.slice(0, MAX_RECOMMENDATIONS - locked.length), ...locked];
  return exercises.map((exercise) => ({ exercise, isHelpful: exercise === helpfulExercise }));
}
