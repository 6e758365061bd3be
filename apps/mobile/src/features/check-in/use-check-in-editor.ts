import { isBlank, type CheckIn } from '@cbt/core';
import { useState } from 'react';

import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { useObservable } from '../../services/use-device-state';
import type { SaveStatus } from '../../storage/autosaver';
import { deleteCheckIn, saveCheckInNote } from '../../storage/check-ins';
import { useStorage } from '../../storage/storage-provider';
import { useAutosaver } from '../../storage/use-autosaver';
import { useCrisisGuard } from '../crisis/use-crisis-guard';

interface CheckInEditor {
  note: string;
  saveStatus: SaveStatus;
  /** The action that would lose the note, and so waits for confirmation. */
  pendingAction: 'remove' | 'close' | undefined;
  changeNote: (note: string) => void;
  retrySave: () => void;
  requestClose: () => Promise<void>;
  discardAndClose: () => void;
  requestRemoval: () => void;
  removeCheckIn: () => Promise<void>;
  cancelAction: () => void;
}

export function useCheckInEditor(checkIn: CheckIn, onClose: () => void): CheckInEditor {
  const { localDate } = checkIn;
  const storage = useStorage();
  const { clock } = useServices();
  const checkCrisisRisk = useCrisisGuard();
  const autosaver = useAutosaver(saveCheckInNote);
  const saveStatus = useObservable(autosaver.status);
  const [note, setNote] = useState(checkIn.note);
  const [pendingAction, setPendingAction] = useState<CheckInEditor['pendingAction']>();

  function checkEditedNote(): void {
    if (note !== checkIn.note) checkCrisisRisk(note);
  }

  async function removeCheckIn(): Promise<void> {
    setPendingAction(undefined);
    checkEditedNote();
    if (await confirmWrite(deleteCheckIn(storage, localDate))) onClose();
  }

  return {
    note,
    saveStatus,
    pendingAction,
    removeCheckIn,
    changeNote(nextNote) {
      setNote(nextNote);
      autosaver.schedule({ localDate, note: nextNote, updatedAt: clock.now().toISOString() });
    },
    retrySave: () => void autosaver.flush(),
    async requestClose() {
      if (await autosaver.flush()) onClose();
      else setPendingAction('close');
      // Runs last, so that the Crisis sheet opens above the confirmation.
      checkEditedNote();
    },
    discardAndClose() {
      autosaver.cancel();
      onClose();
    },
    requestRemoval() {
      if (isBlank(note)) void removeCheckIn();
      else setPendingAction('remove');
    },
    cancelAction: () => setPendingAction(undefined),
  };
}
