import {
  findStepExercise,
  isBlank,
  MAX_PLAN_STEP_LENGTH,
  type Exercise,
  type PlanFormStep,
} from '@cbt/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExercisePicker } from './exercise-picker';
import type { StepActions } from './use-plan-editor';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Dialog } from '../../../ui/dialog';
import { IconButton } from '../../../ui/icon-button';
import { layoutStyles, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/tokens';

interface StepEditorProps {
  step: PlanFormStep;
  stepIndex: number;
  stepCount: number;
  error: string | undefined;
  actions: StepActions;
}

export const StepEditor = memo(function StepEditor({
  step,
  stepIndex,
  stepCount,
  error,
  actions: { changeStep, moveStep, removeStep },
}: StepEditorProps): ReactElement {
  const [overlay, setOverlay] = useState<'picker' | 'removal'>();
  const { key, text } = step;
  const exercise = findStepExercise(step);
  const stepNumber = stepIndex + 1;
  const closeOverlay = (): void => setOverlay(undefined);

  function linkExercise(selectedExercise: Exercise | undefined): void {
    closeOverlay();
    changeStep(key, {
      exerciseId: selectedExercise?.id,
      text: selectedExercise && isBlank(text) ? selectedExercise.title : text,
    });
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text variant="bodyStrong" style={layoutStyles.fill}>{`Step ${stepNumber}`}</Text>
        {stepCount > 1 && (
          <>
            <IconButton
              icon={ArrowUp}
              label={`Move step ${stepNumber} up`}
              variant="plain"
              disabled={stepIndex === 0}
              onPress={() => moveStep(stepIndex, stepIndex - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move step ${stepNumber} down`}
              variant="plain"
              disabled={stepNumber === stepCount}
              onPress={() => moveStep(stepIndex, stepIndex + 1)}
            />
            <IconButton
              icon={Trash}
              label={`Remove step ${stepNumber}`}
              variant="plain"
              onPress={() => (isBlank(text) ? removeStep(key) : setOverlay('removal'))}
            />
          </>
        )}
      </Row>
      <TextField
        label={`Step ${stepNumber}`}
        labelVariant="hidden"
        placeholder="One small action"
        multiline
        minLines={1}
        // Stored steps are never blank, so a blank one after the first has just been added.
        autoFocus={stepIndex > 0 && text === ''}
        value={text}
        onChangeText={(changedText) => changeStep(key, { text: changedText })}
        error={error}
        characterLimit={MAX_PLAN_STEP_LENGTH}
      />
      <Button
        label={exercise?.title ?? 'Link an exercise'}
        aria-label={
          exercise
            ? `${exercise.title}, linked to step ${stepNumber}`
            : `Link an exercise to step ${stepNumber}`
        }
        icon={Link}
        variant={exercise ? 'tonal' : 'plain'}
        size="compact"
        onPress={() => setOverlay('picker')}
        style={styles.link}
      />
      <Sheet isOpen={overlay === 'picker'} title="Link an exercise" onClose={closeOverlay}>
        <ExercisePicker selectedId={exercise?.id} onSelect={linkExercise} />
      </Sheet>
      <Dialog
        isOpen={overlay === 'removal'}
        title="Remove this step?"
        message="What you wrote for it will be removed too."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => removeStep(key)}
        onCancel={closeOverlay}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { minHeight: MIN_TOUCH_SIZE, marginRight: -spacing.sm },
  link: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
