import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SetupStep } from './setup-step';
import { PointList, type Point } from '../../components/point-list';
import { Illustration } from '../../ui/illustrations/illustration';
import { radii, spacing } from '../../ui/tokens';

interface SafetyStepProps {
  onBack: () => void;
  onContinue: () => void;
}

const safetyPoints: Point[] = [
  {
    icon: PhoneCall,
    tone: 'rose',
    title: 'If you’re in danger',
    text: 'If you might hurt yourself or someone else, call your local emergency number or a crisis line.',
  },
  {
    icon: Stethoscope,
    tone: 'blue',
    title: 'Self-help has limits',
    text: 'The app can’t diagnose you or replace a professional. No one is watching over what you write.',
  },
  {
    icon: LifeBuoy,
    title: 'Panic help is always here',
    text: 'One tap away, free, and it works offline.',
  },
];

export function SafetyStep({ onBack, onContinue }: SafetyStepProps): ReactElement {
  return (
    <SetupStep
      picture={<Illustration scene="safety" style={styles.picture} />}
      title="This app is not emergency care"
      action={{ label: 'I understand', onPress: onContinue }}
      onBack={onBack}
    >
      <PointList points={safetyPoints} />
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1.8, borderRadius: radii.card, marginBottom: spacing.xs },
});
