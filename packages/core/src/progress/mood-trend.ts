import { countDaysBetween, type LocalDate } from '../common';
import type { CheckIn, CheckInMood } from './check-in';
import { calculateMean, createFigure, type Figure } from './statistics';

const TREND_RADIUS_DAYS = 3;

export interface MoodPoint {
  /** Days since the trend's `startDate`. */
  dayOffset: number;
  mood: CheckInMood;
  /** The mean over the seven days centred on this one, if they hold enough check-ins. */
  movingAverage: number | undefined;
}

export function summariseMood(checkIns: readonly Pick<CheckIn, 'mood'>[]): Figure<number> {
  return createFigure(calculateMean(checkIns.map(({ mood }) => mood)), checkIns.length);
}

/** Returns one point for each check-in, in the same order. */
export function calculateMoodTrend(
  checkIns: readonly CheckIn[],
  startDate: LocalDate,
): MoodPoint[] {
  const points = checkIns.map(({ localDate, mood }) => ({
    dayOffset: countDaysBetween(startDate, localDate),
    mood,
  }));
  return points.map((point) => {
    const nearbyPoints = points.filter(
      ({ dayOffset }) => Math.abs(dayOffset - point.dayOffset) <= TREND_RADIUS_DAYS,
    );
    return { ...point, movingAverage: summariseMood(nearbyPoints).value };
  });
}
