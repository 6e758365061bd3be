import { listCardExercises, type Message } from '@cbt/core';
import type { ReactElement } from 'react';

import { ReplyText } from './reply-text';
import { ExerciseCard } from '../../../components/exercise-card';
import { CrisisBanner } from '../../crisis/crisis-banner';
import { ProposedPlanCard } from '../../plans/proposed-plan-card';

interface ReplyMessageProps {
  message: Message;
  onOpenOptions: () => void;
}

export function ReplyMessage({ message, onOpenOptions }: ReplyMessageProps): ReactElement {
  const { id, text, crisis, miniPlan } = message;
  return (
    <>
      {crisis && <CrisisBanner />}
      <ReplyText text={text} onOpenOptions={onOpenOptions} />
      {listCardExercises(message).map((exercise) => (
        <ExerciseCard key={exercise.id} exercise={exercise} destination="player" />
      ))}
      {miniPlan && <ProposedPlanCard planId={id} proposedPlan={miniPlan} />}
    </>
  );
}
