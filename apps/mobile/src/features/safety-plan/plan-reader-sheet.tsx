import { listWrittenParts } from '@cbt/core';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { PartTitle } from './part-title';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import { PointList, type Point } from '../../components/point-list';
import { useSafetyPlan } from '../../storage/safety-plan';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { SkeletonCards } from '../../ui/skeleton';
import { Text } from '../../ui/text';

interface PlanReaderSheetProps {
  /** `undefined` makes the plan read-only. */
  onEdit: (() => void) | undefined;
  onClose: () => void;
}

const generalSteps: Point[] = [
  {
    icon: House,
    tone: 'green',
    title: 'Make some distance',
    text: 'Move away from anything you could use to hurt yourself.',
  },
  {
    icon: MapPin,
    tone: 'violet',
    title: 'Be near people',
    text: 'Go somewhere you won’t be alone.',
  },
  {
    icon: HandHeart,
    tone: 'rose',
    title: 'Tell one person',
    text: 'A friend, a doctor or a crisis line. A few words are enough.',
  },
];

export function PlanReaderSheet({ onEdit, onClose }: PlanReaderSheetProps): ReactElement {
  const { status, data: texts, retry } = useSafetyPlan();
  const writtenParts = texts ? listWrittenParts(texts) : [];
  const isEmpty = writtenParts.length === 0;
  return (
    <Sheet
      isOpen
      title="My safety plan"
      onClose={onClose}
      footer={<Button label="More ways to get help" onPress={onClose} />}
    >
      {status === 'loading' && <SkeletonCards count={1} />}
      {status === 'failed' && <LoadFailureNotice title="Your plan didn’t load" onRetry={retry} />}
      {texts && (
        <Text color="textSecondary">
          {isEmpty
            ? 'Writing your own plan can wait for a calmer day. For now, start here.'
            : 'Take one step at a time. If one isn’t enough, go on to the next.'}
        </Text>
      )}
      {isEmpty && <PointList points={generalSteps} />}
      {writtenParts.map((part) => (
        <Card key={part} accessible>
          <PartTitle part={part} />
          <Text>{texts?.[part].trim()}</Text>
        </Card>
      ))}
      {texts && onEdit && (
        <Button
          label={isEmpty ? 'Write my plan' : 'Edit my plan'}
          variant="tonal"
          onPress={onEdit}
        />
      )}
    </Sheet>
  );
}
