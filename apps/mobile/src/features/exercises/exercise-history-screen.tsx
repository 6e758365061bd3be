import { findExercise } from '@cbt/core';
import { useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactElement } from 'react';

import { MissingExerciseScreen } from './missing-exercise-screen';
import { useOpenExercise } from '../../components/navigation';
import { RecordList } from '../../components/record-list';
import { selectExerciseSessions } from '../../storage/sessions';
import { tables } from '../../storage/tables';
import { Header } from '../../ui/header';
import { FixedScreen } from '../../ui/screen';
import { SessionCard } from '../history/session-card';

/** Has no `ExerciseGate`: past sessions stay readable after a subscription lapses. */
export function ExerciseHistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const openExercise = useOpenExercise();
  const selection = useMemo(() => selectExerciseSessions(id, 'finished'), [id]);
  const exercise = findExercise(id);
  if (!exercise) return <MissingExerciseScreen />;
  return (
    <FixedScreen header={<Header title={exercise.title} />}>
      <RecordList
        table={tables.sessions}
        selection={selection}
        renderRecord={(sessionId) => <SessionCard sessionId={sessionId} variant="answers" />}
        emptyState={{
          scene: exercise.category,
          title: 'No sessions yet',
          message: 'When you finish this exercise, your answers and notes will be kept here.',
          action: { label: 'Start', icon: Play, onPress: () => openExercise(exercise, 'player') },
        }}
      />
    </FixedScreen>
  );
}
