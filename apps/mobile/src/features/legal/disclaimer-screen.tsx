import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { LegalPage, type LegalSection } from './legal-page';
import { Button } from '../../ui/button';
import { useOpenCrisisSheet } from '../crisis/crisis-sheet-provider';

const sections: LegalSection[] = [
  {
    title: 'What it isn’t',
    points: [
      {
        icon: Phone,
        title: 'Not emergency care',
        text: 'Nobody monitors what you write. If you or someone else is in danger, call your local emergency number.',
      },
      {
        icon: Sprout,
        title: 'Not a medical device',
        text: 'It doesn’t diagnose, treat, cure or prevent any condition, and it hasn’t been clinically reviewed.',
      },
      {
        icon: Sparkles,
        title: 'Not a therapist',
        text: 'The AI guide is software. It can be wrong, and it can miss signs that you need help.',
      },
    ],
  },
  {
    title: 'Looking after yourself',
    points: [
      {
        icon: Stethoscope,
        title: 'Talk to a professional',
        text: 'See a doctor about new or worsening symptoms, and before you change any medicine or treatment.',
      },
      {
        icon: Pause,
        title: 'Stop whenever you need to',
        text: 'If an exercise leaves you dizzy or more distressed, leave it and breathe normally.',
      },
    ],
  },
];

export function DisclaimerScreen(): ReactElement {
  const openCrisisSheet = useOpenCrisisSheet();
  return (
    <LegalPage
      headerTitle="Disclaimer"
      scene="safety"
      title="Support, with limits"
      message="This app offers self-help ideas from CBT and ACT. It’s not a substitute for professional care."
      sections={sections}
      footer={
        <Button
          label="Crisis resources"
          icon={HeartHandshake}
          variant="tonal"
          onPress={openCrisisSheet}
        />
      }
    />
  );
}
