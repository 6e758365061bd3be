import { safetyPlanParts } from '@cbt/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PartField } from './part-field';
import { LoadFailure } from '../../components/load-failure';
import { PanicHelpButton } from '../../components/panic-help-button';
import { SaveFailureNotice } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { useObservable } from '../../services/use-device-state';
import { updateSafetyPlan, useSafetyPlan, type SafetyPlanChanges } from '../../storage/safety-plan';
import { useAutosaver } from '../../storage/use-autosaver';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { layoutStyles, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { StepProgress } from '../../ui/step-progress';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';

function closeEditor(): void {
  router.dismissTo('/safety-plan');
}

export function PlanEditorScreen(): ReactElement {
  const { clock } = useServices();
  const params = useLocalSearchParams<{ part?: string }>();
  const { status, data: savedTexts, retry } = useSafetyPlan();
  const autosaver = useAutosaver(updateSafetyPlan);
  const saveStatus = useObservable(autosaver.status);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [changes, setChanges] = useState<SafetyPlanChanges>();
  const part = safetyPlanParts.find((name) => name === params.part) ?? safetyPlanParts[0];
  const partIndex = safetyPlanParts.indexOf(part);
  const isLastPart = partIndex === safetyPlanParts.length - 1;

  function changeText(text: string): void {
    const nextChanges = { ...changes, [part]: text, updatedAt: clock.now().toISOString() };
    setChanges(nextChanges);
    autosaver.schedule(nextChanges);
  }

  function showPart(index: number): void {
    router.setParams({ part: safetyPlanParts[index] });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <Header exit="close" onExit={closeEditor} actions={<PanicHelpButton />}>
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
        onPress={isLastPart ? closeEditor : () => showPart(partIndex + 1)}
        style={layoutStyles.fill}
      />
    </Row>
  );

  return (
    <Screen scrollRef={scrollRef} header={header} footer={savedTexts && footer}>
      <StepProgress filledCount={partIndex + 1} stepCount={safetyPlanParts.length} />
      {saveStatus === 'failed' && <SaveFailureNotice onRetry={() => void autosaver.flush()} />}
      {status === 'loading' && <SkeletonCards count={1} />}
      {status === 'failed' && <LoadFailure onRetry={retry} />}
      {savedTexts && (
        <PartField
          key={part}
          part={part}
          text={changes?.[part] ?? savedTexts[part]}
          onChangeText={changeText}
        />
      )}
    </Screen>
  );
}
