import {
  MAX_PLAN_STEP_COUNT,
  MAX_PLAN_STEP_LENGTH,
  MAX_PLAN_TITLE_LENGTH,
  type MiniPlan,
} from '@cbt/core';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { StepEditor } from './step-editor';
import { usePlanEditor, type SavePlan } from './use-plan-editor';
import { SaveFailureNotice } from '../../../components/save-failure';
import type { SaveStatus } from '../../../storage/autosaver';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { COMPACT_FONT_SCALE, spacing } from '../../../ui/tokens';

interface PlanEditorProps {
  title: string;
  plan: MiniPlan;
  savePlan: SavePlan;
  onDone: () => void;
}

const saveStatusLabels: Record<SaveStatus, string> = {
  idle: '',
  saving: 'Saving…',
  saved: 'Saved',
  failed: 'Not saved',
};

export function PlanEditor({ title, plan, savePlan, onDone }: PlanEditorProps): ReactElement {
  const { form, errors, saveStatus, changeTitle, stepActions, retrySave, submitForm } =
    usePlanEditor(plan, savePlan);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isFinishing, setIsFinishing] = useState(false);

  async function finishEditing(): Promise<void> {
    setIsFinishing(true);
    if (await submitForm()) return onDone();
    setIsFinishing(false);
    // An over-long step shows its own error. Every other cause is explained at the top.
    if (form.steps.every((step) => step.text.length <= MAX_PLAN_STEP_LENGTH))
      scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const saveStatusLabel = (
    <Text
      variant="caption"
      color={saveStatus === 'failed' ? 'danger' : 'textSecondary'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {saveStatusLabels[saveStatus]}
    </Text>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={title} titleAlign="left" actions={saveStatusLabel} />}
      footer={<Button label="Done" isBusy={isFinishing} onPress={() => void finishEditing()} />}
    >
      {saveStatus === 'failed' && <SaveFailureNotice onRetry={retrySave} />}
      <TextField
        label="What is this plan for?"
        labelVariant="heading"
        placeholder="A calmer Monday"
        multiline
        minLines={1}
        submitBehavior="blurAndSubmit"
        value={form.title}
        onChangeText={changeTitle}
        error={errors.title}
        characterLimit={MAX_PLAN_TITLE_LENGTH}
      />
      <Column gap="xs" style={{ marginTop: spacing.sm }}>
        <Text variant="heading">Steps</Text>
        <Text variant="caption" color="textSecondary">
          Keep each one small enough for a hard day.
        </Text>
      </Column>
      {form.steps.map((step, stepIndex) => (
        <StepEditor
          key={step.key}
          step={step}
          stepIndex={stepIndex}
          stepCount={form.steps.length}
          error={errors[step.key]}
          actions={stepActions}
        />
      ))}
      {form.steps.length < MAX_PLAN_STEP_COUNT && (
        <Button label="Add a step" icon={Plus} variant="tonal" onPress={stepActions.addStep} />
      )}
    </Screen>
  );
}
