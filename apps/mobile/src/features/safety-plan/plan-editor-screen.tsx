import { safetyPlanParts } from '@cbt/core';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PartField } from './part-field';
import { usePlanDraft } from './use-plan-draft';
import { LoadFailure } from '../../components/load-failure';
import { PanicHelpButton } from '../../components/panic-help-button';
import { SaveFailureNotice } from '../../components/save-failure';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Header } from '../../ui/header';
import { layoutStyles, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { StepProgress } from '../../ui/step-progress';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';
import { useBackButton } from '../../ui/use-back-button';

function closeEditor(): void {
  router.dismissTo('/safety-plan');
}

export function PlanEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ part?: string }>();
  const { status, data: texts, retry, saveStatus, changeText, flushChanges } = usePlanDraft();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
  const part = safetyPlanParts.find((name) => name === params.part) ?? safetyPlanParts[0];
  const partIndex = safetyPlanParts.indexOf(part);
  const isLastPart = partIndex === safetyPlanParts.length - 1;
  const hasSaveFailed = saveStatus === 'failed';

  function showPart(index: number): void {
    router.setParams({ part: safetyPlanParts[index] });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function requestClose(): void {
    void flushChanges().then((isSaved) => (isSaved ? closeEditor() : setIsLeaveDialogOpen(true)));
  }

  useBackButton(requestClose, hasSaveFailed);

  const header = (
    <Header exit="close" onExit={requestClose} actions={<PanicHelpButton />}>
      {saveStatus === 'saved' && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Saved
        </Text>
      )}
    </Header>
  );
  const footer = (
    <Row gap="sm">
      {partIndex > 0 && (
        <Button label="Back" variant="tonal" onPress={() => showPart(partIndex - 1)} />
      )}
      <Button
        label={isLastPart ? 'Done' : 'Next'}
        onPress={isLastPart ? requestClose : () => showPart(partIndex + 1)}
        style={layoutStyles.fill}
      />
    </Row>
  );

  return (
    <Screen scrollRef={scrollRef} header={header} footer={texts && footer}>
      <Stack.Screen options={{ gestureEnabled: !hasSaveFailed }} />
      <StepProgress filledCount={partIndex + 1} stepCount={safetyPlanParts.length} />
      {hasSaveFailed && <SaveFailureNotice onRetry={() => void flushChanges()} />}
      {status === 'loading' && <SkeletonCards count={1} />}
      {status === 'failed' && <LoadFailure onRetry={retry} />}
      {texts && (
        <PartField
          key={part}
          part={part}
          text={texts[part]}
          onChangeText={(text) => changeText(part, text)}
        />
      )}
      <Dialog
        isOpen={isLeaveDialogOpen}
        title="Leave before this is saved?"
        message="We’ll keep trying, but your latest words could be lost if the app closes first."
        confirmLabel="Leave"
        cancelLabel="Stay"
        isDestructive
        onConfirm={closeEditor}
        onCancel={() => setIsLeaveDialogOpen(false)}
      />
    </Screen>
  );
}
