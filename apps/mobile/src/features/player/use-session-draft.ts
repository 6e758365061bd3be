import {
  createPracticeSession,
  findProgrammeDay,
  finishPracticeSession,
  updatePracticeSession,
  type PracticeSession,
} from '@cbt/core';
import { useRef, useState } from 'react';

import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { useObservable } from '../../services/use-device-state';
import type { Autosaver } from '../../storage/autosaver';
import { completeProgrammeDay } from '../../storage/programmes';
import { savePracticeSession } from '../../storage/sessions';
import type { Storage } from '../../storage/storage';
import { useAutosaver } from '../../storage/use-autosaver';

export interface SessionDraft {
  session: PracticeSession;
  autosaver: Autosaver<PracticeSession>;
  hasSaveFailed: boolean;
  /** True only once the finished session is committed. */
  isFinished: boolean;
  updateSession: (changes: Partial<PracticeSession>) => void;
  finishSession: () => void;
  /** Overwrites the session with an empty one. */
  resetSession: () => void;
}

async function saveSessionProgress(storage: Storage, session: PracticeSession): Promise<void> {
  await savePracticeSession(storage, session);
  if (!session.isProgrammeStep || !session.finishedAt) return;
  const day = findProgrammeDay(session.exerciseId);
  if (!day) return;
  const finishTime = new Date(session.finishedAt);
  // The session is committed, so a failure here must not report it as unsaved.
  await confirmWrite(completeProgrammeDay(storage, day.focusArea, day.dayIndex, finishTime));
}

/** Holds the session that is being played, and autosaves each change to it. */
export function useSessionDraft(initialSession: PracticeSession): SessionDraft {
  const { clock } = useServices();
  const autosaver = useAutosaver(saveSessionProgress);
  const saveStatus = useObservable(autosaver.status);
  const [session, setSession] = useState(initialSession);
  // Two changes can arrive before a render, such as an autocorrection and a press on Next.
  const latestSession = useRef(session);

  function replaceSession(nextSession: PracticeSession): void {
    latestSession.current = nextSession;
    autosaver.schedule(nextSession);
    setSession(nextSession);
  }

  return {
    session,
    autosaver,
    hasSaveFailed: saveStatus === 'failed',
    isFinished: session.finishedAt !== undefined && saveStatus === 'saved',
    updateSession(changes) {
      const nextSession = updatePracticeSession(latestSession.current, changes, clock.now());
      // After a Finish that failed to save, an edit withdraws it, so that no retry submits the edit.
      if (saveStatus === 'failed') delete nextSession.finishedAt;
      replaceSession(nextSession);
    },
    finishSession() {
      replaceSession(finishPracticeSession(latestSession.current, clock.now()));
      void autosaver.flush();
    },
    resetSession() {
      const { id, exerciseId, isProgrammeStep } = session;
      replaceSession({ ...createPracticeSession(exerciseId, clock.now()), id, isProgrammeStep });
    },
  };
}
