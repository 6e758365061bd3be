import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { PointList, type Point } from '../../components/point-list';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface ConsentSheetProps {
  isOpen: boolean;
  onAgree: () => void;
  onDecline: () => void;
}

const disclosures: Point[] = [
  {
    icon: Send,
    tone: 'blue',
    title: 'What is sent',
    text: 'The messages or the entry you choose, today’s date and a random ID. We never ask for your name.',
  },
  {
    icon: ShieldCheck,
    tone: 'green',
    title: 'What is kept',
    text: 'None of your words. Our own server writes a reply and keeps only a count of requests.',
  },
  {
    icon: HeartHandshake,
    tone: 'rose',
    title: 'What it can’t do',
    text: 'It’s an AI, so it can be wrong. It can’t diagnose you or help in an emergency.',
  },
];

export function ConsentSheet({ isOpen, onAgree, onDecline }: ConsentSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title="Before you use the AI guide"
      onClose={onDecline}
      footer={
        <>
          <Button label="I’m 18 or over and I agree" onPress={onAgree} />
          <Button label="Not now" variant="plain" onPress={onDecline} />
        </>
      }
    >
      <PointList points={disclosures} />
      <Text variant="caption" color="textSecondary" align="center">
        You can withdraw this at any time in Settings.
      </Text>
    </Sheet>
  );
}
