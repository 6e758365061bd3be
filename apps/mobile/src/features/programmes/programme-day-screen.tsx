import { findExercise, type ProgrammeStatus } from '@cbt/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DayCompletion } from './day-completion';
import { DayLesson } from './day-lesson';
import { ProgrammeLoader, ProgrammeNotFound } from './programme-loader';

interface ProgrammeDayPageProps {
  status: ProgrammeStatus;
  dayIndex: number;
}

function ProgrammeDayPage({ status, dayIndex }: ProgrammeDayPageProps): ReactElement {
  const isComplete = status.completedDayIndexes.has(dayIndex);
  const [wasCompleteOnMount] = useState(isComplete);
  const day = status.programme.days[dayIndex];
  const exercise = day && findExercise(day.exerciseId);
  if (!day || !exercise) return <ProgrammeNotFound />;
  if (isComplete && !wasCompleteOnMount) return <DayCompletion status={status} day={day} />;
  return <DayLesson status={status} day={day} dayIndex={dayIndex} exercise={exercise} />;
}

export function ProgrammeDayScreen(): ReactElement {
  const { area, day } = useLocalSearchParams<{ area: string; day: string }>();
  return (
    <ProgrammeLoader key={`${area}/${day}`}>
      {(status) => <ProgrammeDayPage status={status} dayIndex={Number(day) - 1} />}
    </ProgrammeLoader>
  );
}
