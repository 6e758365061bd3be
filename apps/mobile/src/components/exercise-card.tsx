import { canOpenExercise, type Exercise } from '@cbt/core';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';

import { ExercisePicture } from './exercise-picture';
import { useOpenExercise, type ExerciseDestination } from './navigation';
import { PictureCard, thumbnailStyle } from './picture-card';
import { useIsPremium } from './use-is-premium';
import { Icon } from '../ui/icon';
import { IconBadge } from '../ui/icon-badge';

interface ExerciseCardProps {
  exercise: Exercise;
  destination: ExerciseDestination;
  subtitle?: string;
  /** Shown at the end of the card. `label` says the same to screen readers. */
  accessory?: { element: ReactNode; label: string };
}

export function formatExerciseFacts({ minutes, method }: Exercise): string {
  return `${minutes} min · ${method}`;
}

export function ExerciseCard({
  exercise,
  destination,
  subtitle = formatExerciseFacts(exercise),
  accessory,
}: ExerciseCardProps): ReactElement {
  const isLocked = !canOpenExercise(exercise, useIsPremium());
  const openExercise = useOpenExercise();
  const labelParts = [exercise.title, subtitle, accessory?.label, isLocked && 'Premium, locked'];
  return (
    <PictureCard
      aria-label={labelParts.filter(Boolean).join(', ')}
      picture={<ExercisePicture exercise={exercise} style={thumbnailStyle} />}
      title={exercise.title}
      subtitle={subtitle}
      onPress={() => openExercise(exercise, destination)}
      trailing={
        <>
          {accessory?.element}
          {isLocked && <Icon icon={Lock} color="textSecondary" />}
          {!isLocked && destination !== 'detail' && <IconBadge icon={Play} />}
        </>
      }
    />
  );
}
