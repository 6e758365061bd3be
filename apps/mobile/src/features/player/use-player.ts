import {
  listSessionTexts,
  setAnswer,
  type AnswerStep,
  type Exercise,
  type PracticeSession,
} from '@cbt/core';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSessionDraft, type SessionDraft } from './use-session-draft';
import { useCrisisGuard } from '../crisis/use-crisis-guard';

export interface Player extends SessionDraft {
  exercise: Exercise;
  /** The introduction precedes step 0. The summary is at `stepIndex` `exercise.steps.length`. */
  isOnIntroduction: boolean;
  /** True while the page at which a saved session reopened is showing. */
  isOnResumedPage: boolean;
  /** Whether the crisis guard flagged the session when the page last changed. */
  hasCrisisRisk: boolean;
  answerStep: (step: AnswerStep, text: string) => void;
  showNextPage: () => void;
  showPreviousPage: () => void;
}

export interface PlayerOptions {
  exercise: Exercise;
  initialSession: PracticeSession;
  isResumed: boolean;
}

export function usePlayer({ exercise, initialSession, isResumed }: PlayerOptions): Player {
  const draft = useSessionDraft(initialSession);
  const checkCrisisRisk = useCrisisGuard();
  const [isOnIntroduction, setIsOnIntroduction] = useState(!isResumed);
  const [isOnResumedPage, setIsOnResumedPage] = useState(isResumed);
  const [hasCrisisRisk, setHasCrisisRisk] = useState(false);
  // The exercise may have lost steps since the session was saved.
  const stepIndex = Math.min(draft.session.stepIndex, exercise.steps.length);

  function checkSessionTexts(): boolean {
    return checkCrisisRisk(...listSessionTexts(draft.session).map(({ text }) => text));
  }

  // Checking on unmount covers every way of leaving the screen.
  const handleUnmount = useEffectEvent(checkSessionTexts);
  useEffect(() => () => void handleUnmount(), []);

  function showPage(nextStepIndex: number): void {
    setIsOnResumedPage(false);
    setIsOnIntroduction(nextStepIndex < 0);
    draft.updateSession({ stepIndex: Math.max(0, nextStepIndex) });
    void draft.autosaver.flush();
    // The next step may quote the answer and ask the user to dwell on it, so help comes first.
    setHasCrisisRisk(checkSessionTexts());
  }

  return {
    ...draft,
    exercise,
    isOnIntroduction,
    isOnResumedPage,
    hasCrisisRisk,
    answerStep: (step, text) =>
      draft.updateSession({ answers: setAnswer(exercise, draft.session.answers, step, text) }),
    showNextPage: () => showPage(isOnIntroduction ? 0 : stepIndex + 1),
    showPreviousPage: () => showPage(stepIndex - 1),
    finishSession() {
      draft.finishSession();
      setHasCrisisRisk(checkSessionTexts());
    },
    resetSession() {
      draft.resetSession();
      showPage(-1);
    },
  };
}
