import { formatCount, formatMoodChange, type Figure, type ProgressSummary } from '@cbt/core';
import type { ReactElement } from 'react';

import { BarChart, type Bar } from './bar-chart';
import { ChartCard } from './chart-card';
import { formatEntryCount, NO_VALUE } from './chart-labels';

function describeMoodChange({ value, sampleSize }: Figure<number>): string {
  if (value === undefined) return 'Too few ratings';
  return `${formatMoodChange(value)} across ${formatCount(sampleSize, 'session')}`;
}

/** Weeks before the first record have no label, as they may precede the user's first day. */
function createCountBars(counts: number[]): Bar[] {
  const firstIndex = counts.findIndex((count) => count > 0);
  return counts.map((value, index) => ({ value, label: index < firstIndex ? '' : String(value) }));
}

export function WeeklyCharts({ summary }: { summary: ProgressSummary }): ReactElement {
  const { weeks, sessionCount, moodChange, entryCount } = summary;
  const moodBars = weeks.map(({ moodChange: { value, sampleSize } }) => ({
    value: value ?? 0,
    label: value === undefined ? NO_VALUE : formatMoodChange(value),
    footnote: sampleSize > 0 ? `(${sampleSize})` : undefined,
  }));

  return (
    <>
      {sessionCount > 0 && (
        <ChartCard
          title="Sessions per week"
          subtitle={`${formatCount(sessionCount, 'session')} in all`}
          weeks={weeks}
          describeWeek={(week) => formatCount(week.sessionCount, 'session')}
        >
          <BarChart
            color="primary"
            bars={createCountBars(weeks.map((week) => week.sessionCount))}
          />
        </ChartCard>
      )}
      {moodChange.value !== undefined && (
        <ChartCard
          title="Average mood change"
          subtitle={describeMoodChange(moodChange)}
          legend="From before an exercise to after, out of 10. Brackets show sessions rated; a week needs three."
          weeks={weeks}
          describeWeek={(week) => describeMoodChange(week.moodChange)}
        >
          <BarChart color="violet" bars={moodBars} />
        </ChartCard>
      )}
      {entryCount > 0 && (
        <ChartCard
          title="Journal entries per week"
          subtitle={`${formatEntryCount(entryCount)} in all`}
          weeks={weeks}
          describeWeek={(week) => formatEntryCount(week.entryCount)}
        >
          <BarChart color="blue" bars={createCountBars(weeks.map((week) => week.entryCount))} />
        </ChartCard>
      )}
    </>
  );
}
