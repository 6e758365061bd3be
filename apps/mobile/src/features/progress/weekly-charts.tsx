import { formatCount, formatMoodChange, type Figure, type ProgressSummary } from '@cbt/core';
import type { ReactElement } from 'react';

import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';
import { formatEntryCount, NO_VALUE } from './chart-labels';

function describeMoodChange({ value, sampleSize }: Figure<number>): string {
  if (value === undefined) return 'Too few ratings';
  return `${formatMoodChange(value)} across ${formatCount(sampleSize, 'session')}`;
}

function createCountBar(count: number): { value: number; label: string } {
  return { value: count, label: String(count) };
}

export function WeeklyCharts({ summary }: { summary: ProgressSummary }): ReactElement {
  const { weeks, sessionCount, moodChange, entryCount } = summary;
  const moodBars = weeks.map(({ moodChange: { value, sampleSize } }) => ({
    value: value ?? 0,
    label: value === undefined ? NO_VALUE : formatMoodChange(value),
    footnote: `(${sampleSize})`,
  }));

  return (
    <>
      <ChartCard
        title="Sessions per week"
        subtitle={`${formatCount(sessionCount, 'session')} in all`}
        weeks={weeks}
        describeWeek={(week) => formatCount(week.sessionCount, 'session')}
      >
        <BarChart color="primary" bars={weeks.map((week) => createCountBar(week.sessionCount))} />
      </ChartCard>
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
      <ChartCard
        title="Journal entries per week"
        subtitle={`${formatEntryCount(entryCount)} in all`}
        weeks={weeks}
        describeWeek={(week) => formatEntryCount(week.entryCount)}
      >
        <BarChart color="blue" bars={weeks.map((week) => createCountBar(week.entryCount))} />
      </ChartCard>
    </>
  );
}
