import { canOpenExercise, type Exercise, type ProgrammeDay, type ProgrammeStatus } from '@cbt/core';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDayPosition } from './programme-progress-bar';
import { TakeawayCard } from './takeaway-card';
import { useExerciseStatus } from './use-exercise-status';
import { categoryTones } from '../../components/category-tones';
import { DoubleTapGuard } from '../../components/double-tap-guard';
import { ExerciseCard } from '../../components/exercise-card';
import { ExercisePicture } from '../../components/exercise-picture';
import { useOpenExercise } from '../../components/navigation';
import { confirmWrite } from '../../components/save-failure';
import { useIsPremium } from '../../components/use-is-premium';
import { useServices } from '../../services/services';
import { completeProgrammeDay } from '../../storage/programmes';
import { useStorage } from '../../storage/storage-provider';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/tokens';

interface DayLessonProps {
  status: ProgrammeStatus;
  day: ProgrammeDay;
  dayIndex: number;
  exercise: Exercise;
}

export function DayLesson({ status, day, dayIndex, exercise }: DayLessonProps): ReactElement {
  const { focusArea, title } = status.programme;
  const isComplete = status.completedDayIndexes.has(dayIndex);
  const isLocked = !canOpenExercise(exercise, useIsPremium());
  const openExercise = useOpenExercise();
  const storage = useStorage();
  const { clock } = useServices();
  const exerciseStatus = useExerciseStatus(exercise.id);
  const isReadyToComplete = !isComplete && (isLocked || exerciseStatus === 'finishedToday');

  function completeDay(): void {
    void confirmWrite(completeProgrammeDay(storage, focusArea, dayIndex, clock.now()));
  }

  const footer = (isReadyToComplete || !isLocked) && (
    <>
      {isReadyToComplete ? (
        <Button label="Mark as done" icon={Check} onPress={completeDay} />
      ) : (
        <Button
          label={exerciseStatus === 'unfinished' ? 'Resume the exercise' : 'Start the exercise'}
          icon={Play}
          onPress={() => openExercise(exercise, 'programmePlayer')}
        />
      )}
      <DoubleTapGuard />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <ExercisePicture exercise={exercise} style={styles.picture} />
      <Row wrap gap="sm">
        <Tag label={formatDayPosition(dayIndex)} tone={categoryTones[focusArea]} />
        <Tag label="1 min read" />
        {isComplete && <Tag label="Done" tone="primary" icon={Check} />}
      </Row>
      <Text variant="title">{day.title}</Text>
      {day.lesson.map((paragraph) => (
        <Text key={paragraph} variant="lead">
          {paragraph}
        </Text>
      ))}
      <TakeawayCard focusArea={focusArea} takeaway={day.takeaway} />
      <Text variant="heading" style={styles.heading}>
        Put it into practice
      </Text>
      <ExerciseCard exercise={exercise} destination={isLocked ? 'player' : 'programmePlayer'} />
      {isLocked && (
        <Text variant="caption" color="textSecondary">
          This exercise comes with Premium. The lesson alone completes the day.
        </Text>
      )}
      {!isComplete && !isReadyToComplete && (
        <Button label="Mark as done" variant="muted" icon={Check} onPress={completeDay} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1.9, borderRadius: radii.card, marginBottom: spacing.xs },
  heading: { marginTop: spacing.sm },
});
