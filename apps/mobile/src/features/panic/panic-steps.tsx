import { LinearGradient } from 'expo-linear-gradient';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { BreathingStep } from './breathing-step';
import { groundingPrompts } from './grounding-prompts';
import { GroundingStep } from './grounding-step';
import { PanicFooter } from './panic-footer';
import { RatingsStep } from './ratings-step';
import { panicStages, type PanicFlow } from './use-panic-flow';
import { useReduceMotion } from '../../services/use-device-state';
import { FadeIn } from '../../ui/fade-in';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { panicGradient } from '../../ui/palettes';
import { Screen } from '../../ui/screen';
import { StepProgress } from '../../ui/step-progress';
import { spacing } from '../../ui/tokens';
import { HapticsEnabledContext } from '../../ui/use-haptics';

export function PanicSteps({ flow }: { flow: PanicFlow }): ReactElement {
  const reduceMotion = useReduceMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // The toggle lasts for this visit only, because settings cannot change while the app is locked.
  const hapticsSetting = useContext(HapticsEnabledContext);
  const [hapticsOverride, setHapticsOverride] = useState<boolean>();
  const areHapticsEnabled = hapticsOverride ?? hapticsSetting;
  const groundingPrompt = groundingPrompts[flow.stepIndex - 1];

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [flow.stepIndex]);

  const header = (
    <Header
      exit="close"
      exitLabel="Close panic help"
      onExit={flow.leaveFlow}
      actions={
        <IconButton
          role="switch"
          aria-checked={areHapticsEnabled}
          icon={areHapticsEnabled ? Vibrate : VibrateOff}
          label="Vibration"
          onPress={() => setHapticsOverride(!areHapticsEnabled)}
        />
      }
    >
      <StepProgress
        filledCount={panicStages.indexOf(flow.stage) + 1}
        stepCount={panicStages.length}
      />
    </Header>
  );

  return (
    <HapticsEnabledContext value={areHapticsEnabled}>
      <Screen
        scrollRef={scrollRef}
        backdrop={<LinearGradient colors={panicGradient} style={StyleSheet.absoluteFill} />}
        header={header}
        footer={<PanicFooter flow={flow} />}
      >
        <FadeIn key={flow.stepIndex} style={styles.step}>
          {flow.stage === 'breathing' && <BreathingStep />}
          {groundingPrompt && <GroundingStep {...groundingPrompt} />}
          {flow.stage === 'ratings' && (
            <RatingsStep
              ratings={flow.ratings}
              onChange={flow.setRatings}
              onRepeat={flow.restartRound}
              onOfferLayout={() => scrollRef.current?.scrollToEnd({ animated: !reduceMotion })}
            />
          )}
        </FadeIn>
      </Screen>
    </HapticsEnabledContext>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
