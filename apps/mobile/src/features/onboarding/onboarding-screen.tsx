import { MAX_FOCUS_AREAS, type FocusArea } from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { introCards } from './intro-cards';
import { IntroStep } from './intro-step';
import { SafetyStep } from './safety-step';
import { SetupStep } from './setup-step';
import { FocusAreaPicker } from '../../components/focus-area-picker';
import { useUpdateSettings } from '../../components/use-update-settings';
import { Text } from '../../ui/text';
import { useBackButton } from '../../ui/use-back-button';

const SAFETY_STEP_INDEX = introCards.length;

export function OnboardingScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const [focusAreas, setFocusAreas] = useState<FocusArea[]>([]);

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  // The route guard in `PrivateLayout` opens Home once `onboarded` is committed.
  function finishOnboarding(): void {
    void updateSettings({ onboarded: true, focusAreas });
  }

  useBackButton(showPreviousStep, stepIndex > 0);

  if (stepIndex < SAFETY_STEP_INDEX)
    return <IntroStep cardIndex={stepIndex} onChangeIndex={setStepIndex} />;
  if (stepIndex === SAFETY_STEP_INDEX)
    return <SafetyStep onBack={showPreviousStep} onContinue={() => setStepIndex(stepIndex + 1)} />;
  return (
    <SetupStep
      title="What would help&nbsp;most?"
      action={{ label: 'Continue', onPress: finishOnboarding }}
      onBack={showPreviousStep}
    >
      <Text color="textSecondary">
        {`Pick up to ${MAX_FOCUS_AREAS}, or none. You can change this later.`}
      </Text>
      <FocusAreaPicker value={focusAreas} onChange={setFocusAreas} />
    </SetupStep>
  );
}
