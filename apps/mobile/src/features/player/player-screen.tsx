import type { Exercise, PracticeSession } from '@cbt/core';
import { Stack } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { CompletionPage } from './completion-page';
import { IntroductionPage } from './introduction-page';
import { ChoiceStepPage } from './steps/choice-step-page';
import { InputStepPage } from './steps/input-step-page';
import { TextStepPage } from './steps/text-step-page';
import { TimedStepPage } from './steps/timed-step-page';
import { SummaryPage } from './summary-page';
import { usePlayer, type Player } from './use-player';
import { LoadFailure } from '../../components/load-failure';
import { useKeepAwake } from '../../services/use-keep-awake';
import { readUnfinishedSession } from '../../storage/sessions';
import { useStorageQuery, type StorageQuery } from '../../storage/use-storage-query';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { ExerciseGate } from '../exercises/exercise-gate';

interface SessionPlayerProps {
  exercise: Exercise;
  resumedSession: PracticeSession | undefined;
}

// The back swipe would compete with the mood slider, and would skip the check for unsaved text.
const screenOptions = { gestureEnabled: false };

function CurrentPage({ player }: { player: Player }): ReactElement {
  useKeepAwake();
  const { stepIndex } = player.session;
  const step = player.exercise.steps[stepIndex];
  if (player.isOnIntroduction) return <IntroductionPage player={player} />;
  if (!step) return <SummaryPage player={player} />;
  switch (step.kind) {
    case 'text':
      return <TextStepPage key={stepIndex} player={player} step={step} />;
    case 'input':
      return <InputStepPage key={stepIndex} player={player} step={step} />;
    case 'choice':
      return <ChoiceStepPage key={stepIndex} player={player} step={step} />;
    case 'timer':
    case 'breathing':
      return <TimedStepPage key={stepIndex} player={player} step={step} />;
  }
}

function SessionPlayer({ exercise, resumedSession }: SessionPlayerProps): ReactElement {
  const player = usePlayer(exercise, resumedSession);
  return (
    <>
      <Stack.Screen options={screenOptions} />
      {player.isFinished ? <CompletionPage player={player} /> : <CurrentPage player={player} />}
    </>
  );
}

function SessionLoader({ exercise }: { exercise: Exercise }): ReactElement {
  // No table is watched: from here on the player holds the session.
  const query = useMemo<StorageQuery<PracticeSession | undefined>>(
    () => ({ tables: [], load: (storage) => readUnfinishedSession(storage, exercise.id) }),
    [exercise.id],
  );
  const { status, data: resumedSession, retry } = useStorageQuery(query);
  if (status === 'ready')
    return <SessionPlayer exercise={exercise} resumedSession={resumedSession} />;
  return (
    <Screen header={<Header exit="close" exitLabel="Exit" title={exercise.title} />}>
      {status === 'failed' ? <LoadFailure onRetry={retry} /> : <SkeletonCards count={2} />}
    </Screen>
  );
}

export function PlayerScreen(): ReactElement {
  return <ExerciseGate destination="player" component={SessionLoader} />;
}
