import { findStepExercise, type MiniPlanStep } from '@cbt/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseRow } from './exercise-row';
import { useOpenExercise } from '../../components/navigation';
import { layoutStyles } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { SelectionMark } from '../../ui/selection-mark';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface PlanStepCardProps {
  step: MiniPlanStep;
  onToggle: () => void;
}

export function PlanStepCard({ step, onToggle }: PlanStepCardProps): ReactElement {
  const openExercise = useOpenExercise();
  const exercise = findStepExercise(step);
  return (
    <ListGroup>
      <Touchable
        role="checkbox"
        aria-checked={step.done}
        haptic="selection"
        onPress={onToggle}
        style={styles.step}
      >
        <SelectionMark isSelected={step.done} />
        <Text
          color={step.done ? 'textSecondary' : 'text'}
          style={[layoutStyles.fill, step.done && styles.doneText]}
        >
          {step.text}
        </Text>
      </Touchable>
      {exercise && (
        <ExerciseRow
          exercise={exercise}
          actionIcon={Play}
          onPress={() => openExercise(exercise, 'player')}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  doneText: { textDecorationLine: 'line-through' },
});
