import { canOpenExercise, type Exercise } from '@cbt/core';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatExerciseFacts } from '../../components/exercise-card';
import { ExercisePicture } from '../../components/exercise-picture';
import { useIsPremium } from '../../components/use-is-premium';
import { ListRow } from '../../ui/list-row';

interface ExerciseRowProps {
  exercise: Exercise;
  /** A lock replaces it if the exercise needs Premium. */
  actionIcon: LucideIcon;
  onPress: () => void;
}

export function ExerciseRow({ exercise, actionIcon, onPress }: ExerciseRowProps): ReactElement {
  const isLocked = !canOpenExercise(exercise, useIsPremium());
  const facts = formatExerciseFacts(exercise);
  return (
    <ListRow
      leading={<ExercisePicture exercise={exercise} style={styles.picture} />}
      title={exercise.title}
      subtitle={isLocked ? `${facts} · Premium` : facts}
      trailingIcon={isLocked ? Lock : actionIcon}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ picture: { width: 44, height: 44, borderRadius: 12 } });
