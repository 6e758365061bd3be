import {
  createPracticeSession,
  finishPracticeSession,
  PANIC_HELP_ID,
  type PracticeSession,
} from '@cbt/core';
import { useEffect, useRef, useState } from 'react';

import { groundingPrompts } from './grounding-prompts';
import { savePanicSession } from './save-panic-session';
import { useServices } from '../../services/services';
import { useStorageController } from '../../storage/storage-provider';
import { navigateBack } from '../../ui/navigate-back';

export const panicStages = ['breathing', 'grounding', 'ratings'] as const;
export type PanicStage = (typeof panicStages)[number];

export type IntensityRatings = Pick<PracticeSession, 'intensityBefore' | 'intensityAfter'>;

export interface PanicFlow {
  /** Breathing is step 0. One step for each grounding prompt follows, then the ratings. */
  stepIndex: number;
  stage: PanicStage;
  ratings: IntensityRatings;
  setRatings: (ratings: IntensityRatings) => void;
  showNextStep: () => void;
  showPreviousStep: () => void;
  restartRound: () => void;
  /** Leaves at once. The session is saved if the user has reached the ratings. */
  leaveFlow: () => void;
}

const RATINGS_STEP_INDEX = groundingPrompts.length + 1;

function getStage(stepIndex: number): PanicStage {
  if (stepIndex === 0) return 'breathing';
  return stepIndex < RATINGS_STEP_INDEX ? 'grounding' : 'ratings';
}

export function usePanicFlow(): PanicFlow {
  const { clock, shortcuts } = useServices();
  const storageController = useStorageController();
  const [session] = useState(() => createPracticeSession(PANIC_HELP_ID, clock.now()));
  const [stepIndex, setStepIndex] = useState(0);
  const [ratings, setRatings] = useState<IntensityRatings>({});
  const hasCompletedRound = useRef(false);
  const hasLeft = useRef(false);

  // The screen may have been left open at a later step, and the shortcut must lead to the pacer.
  useEffect(() => shortcuts.addTapListener(() => setStepIndex(0)), [shortcuts]);

  function showNextStep(): void {
    if (stepIndex + 1 === RATINGS_STEP_INDEX) hasCompletedRound.current = true;
    setStepIndex(stepIndex + 1);
  }

  function restartRound(): void {
    const { intensityAfter, ...retainedRatings } = ratings;
    setRatings(retainedRatings);
    setStepIndex(0);
  }

  function leaveFlow(): void {
    if (hasLeft.current) return;
    hasLeft.current = true;
    if (hasCompletedRound.current) {
      const finishedSession = finishPracticeSession({ ...session, ...ratings }, clock.now());
      void savePanicSession(storageController, finishedSession);
    }
    navigateBack();
  }

  return {
    stepIndex,
    stage: getStage(stepIndex),
    ratings,
    setRatings,
    showNextStep,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    restartRound,
    leaveFlow,
  };
}
