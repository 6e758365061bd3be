import {
  calculateMoodTrend,
  checkInMoods,
  DAYS_PER_WEEK,
  formatCount,
  type Figure,
  type ProgressSummary,
} from '@cbt/core';
import type { ReactElement } from 'react';

import { ChartCard } from './chart-card';
import { MoodTrendChart } from './mood-trend-chart';

function describeMood({ value, sampleSize }: Figure<number>): string {
  if (value === undefined) return 'Too few check-ins';
  return `${value.toFixed(1)} of ${checkInMoods.length} across ${formatCount(sampleSize, 'check-in')}`;
}

/** Starts at the first week that has a check-in, so that a single week fills the chart. */
export function MoodTrendCard({ summary }: { summary: ProgressSummary }): ReactElement | null {
  const firstWeek = summary.weeks.find((week) => week.checkInMood.sampleSize > 0);
  if (!firstWeek || summary.checkInMood.value === undefined) return null;
  const weeks = summary.weeks.slice(summary.weeks.indexOf(firstWeek));
  return (
    <ChartCard
      title="Mood over time"
      subtitle={describeMood(summary.checkInMood)}
      legend="Dots are check-ins. The line is their trend."
      weeks={weeks}
      describeWeek={(week) => describeMood(week.checkInMood)}
    >
      <MoodTrendChart
        points={calculateMoodTrend(summary.checkIns, firstWeek.startDate)}
        dayCount={weeks.length * DAYS_PER_WEEK}
      />
    </ChartCard>
  );
}
