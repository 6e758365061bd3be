import { PROGRAMME_DAY_COUNT, type ProgrammeStatus } from '@cbt/core';
import type { ReactElement } from 'react';

import { StepProgress } from '../../ui/step-progress';

export function formatDayPosition(dayIndex: number): string {
  return `Day ${dayIndex + 1} of ${PROGRAMME_DAY_COUNT}`;
}

export function formatCompletedDays({ completedDayIndexes }: ProgrammeStatus): string {
  return `${completedDayIndexes.size} of ${PROGRAMME_DAY_COUNT} days done`;
}

export function ProgrammeProgressBar({ status }: { status: ProgrammeStatus }): ReactElement {
  return (
    <StepProgress
      filledCount={status.completedDayIndexes.size}
      stepCount={PROGRAMME_DAY_COUNT}
      label={formatCompletedDays(status)}
    />
  );
}
