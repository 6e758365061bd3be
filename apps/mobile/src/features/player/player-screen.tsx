import { createPracticeSession, type Exercise } from '@cbt/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { CompletionPage } from './completion-page';
import { IntroductionPage } from './introduction-page';
import { ChoiceStepPage } from './steps/choice-step-page';
import { InputStepPage } from './steps/input-step-page';
import { TextStepPage } from './steps/text-step-page';
import { TimedStepPage } from './steps/timed-step-page';
import { SummaryPage } from './summary-page';
import { usePlayer, type Player, type PlayerOptions } from './use-player';
import { LoadFailure } from '../../components/load-failure';
import { useServices } from '../../services/services';
import { readUnfinishedSession } from '../../storage/sessions';
import { useStorageQuery, type StorageQuery } from '../../storage/use-storage-query';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { ExerciseGate } from '../exercises/exercise-gate';

// The back swipe would compete with the mood slider, and would skip the check for unsaved text.
const screenOptions = { gestureEnabled: false };

function CurrentPage({ player }: { player: Player }): ReactElement {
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

function SessionPlayer(options: PlayerOptions): ReactElement {
  const player = usePlayer(options);
  return (
    <>
      <Stack.Screen options={screenOptions} />
      {player.isFinished ? <CompletionPage player={player} /> : <CurrentPage player={player} />}
    </>
  );
}

function SessionLoader({ exercise }: { exercise: Exercise }): ReactElement {
  const { clock } = useServices();
  const isFromProgramme = useLocalSearchParams<{ from?: string }>().from === 'programme';
  const query = useMemo<StorageQuery<PlayerOptions>>(
    () => ({
      // No table is watched: from here on the player holds the session.
      tables: [],
      async load(storage) {
        const resumedSession = await readUnfinishedSession(storage, exercise.id);
        const session = resumedSession ?? createPracticeSession(exercise.id, clock.now());
        const initialSession = isFromProgramme ? { ...session, isProgrammeStep: true } : session;
        return { exercise, initialSession, isResumed: resumedSession !== undefined };
      },
    }),
    [clock, exercise, isFromProgramme],
  );
  const { status, data: options, retry } = useStorageQuery(query);
  if (options) return <SessionPlayer {...options} />;
  return (
    <Screen header={<Header exit="close" exitLabel="Exit" title={exercise.title} />}>
      {status === 'failed' ? <LoadFailure onRetry={retry} /> : <SkeletonCards count={2} />}
    </Screen>
  );
}

export function PlayerScreen(): ReactElement {
  return <ExerciseGate destination="player" component={SessionLoader} />;
}
