import { countDaysBetween, type LocalDate } from '../common';
import type { CheckIn, CheckInMood } from './check-in';
import { calculateMean, createFigure, MIN_SAMPLE_SIZE, type Figure } from './statistics';

const TREND_RADIUS_DAYS = 3;

interface DailyMood {
  /** Days since the trend's `startDate`. */
  dayOffset: number;
  mood: CheckInMood;
}

export interface MoodPoint extends DailyMood {
  movingAverage: number | undefined;
}

export function summariseMood(checkIns: readonly Pick<CheckIn, 'mood'>[]): Figure<number> {
  return createFigure(calculateMean(checkIns.map(({ mood }) => mood)), checkIns.length);
}

/**
 * Averages the moods within `TREND_RADIUS_DAYS` of `centreOffset`, with weights that fall linearly
 * with distance. Returns `undefined` if there are too few.
 */
function calculateMovingAverage(moods: DailyMood[], centreOffset: number): number | undefined {
  const getWeight = ({ dayOffset }: DailyMood): number =>
    TREND_RADIUS_DAYS + 1 - Math.abs(dayOffset - centreOffset);
  const nearbyMoods = moods.filter((day) => getWeight(day) > 0);
  if (nearbyMoods.length < MIN_SAMPLE_SIZE) return undefined;
  const weightedMoods = nearbyMoods.map((day) => day.mood * getWeight(day));
  return calculateMean(weightedMoods) / calculateMean(nearbyMoods.map(getWeight));
}

/** Returns one point for each check-in, in the same order. */
export function calculateMoodTrend(
  checkIns: readonly CheckIn[],
  startDate: LocalDate,
): MoodPoint[] {
  const moods = checkIns.map(({ localDate, mood }) => ({
    dayOffset: countDaysBetween(startDate, localDate),
    mood,
  }));
  return moods.map((day) => ({
    ...day,
    movingAverage: calculateMovingAverage(moods, day.dayOffset),
  }));
}
