import { hasSameContent } from '@cbt/core';
import { useCallback, useEffect } from 'react';

import type { EntryForm } from './entry-form';
import { confirmWrite } from '../../components/save-failure';
import type { Observable } from '../../services/observable';
import { useServices } from '../../services/services';
import type { SaveStatus } from '../../storage/autosaver';
import { deleteJournalEntry, discardWorkingCopy, saveJournalEntry } from '../../storage/journal';
import {
  bufferEntry,
  commitBufferedEntry,
  dropBufferedEntry,
  isEntryBuffered,
} from '../../storage/journal-buffer';
import { getLoadedRecord } from '../../storage/record-store';
import { useStorage } from '../../storage/storage-provider';
import { tables } from '../../storage/tables';
import { useAutosaver } from '../../storage/use-autosaver';
import { showToast } from '../../ui/toast';

/** Each write resolves to whether it succeeded. After a failure, autosave keeps the text. */
export interface EntryPersistence {
  autosaveStatus: Observable<SaveStatus>;
  flushAutosave: () => Promise<boolean>;
  saveEntry: () => Promise<boolean>;
  discardEdits: () => Promise<boolean>;
  deleteEntry: () => Promise<boolean>;
  /** Whether the form differs from its saved entry. Always `false` for a draft. */
  hasUnappliedEdits: () => boolean;
}

export function useEntryPersistence(form: EntryForm): EntryPersistence {
  const storage = useStorage();
  const { clock } = useServices();
  const autosaver = useAutosaver(commitBufferedEntry);
  const entryId = form.entry.getValue().id;

  const scheduleAutosave = useCallback(() => {
    bufferEntry(storage, { ...form.entry.getValue(), updatedAt: clock.now().toISOString() });
    autosaver.schedule(entryId);
  }, [storage, form, clock, autosaver, entryId]);

  useEffect(() => {
    if (isEntryBuffered(storage, entryId)) scheduleAutosave();
    return form.addEditListener(scheduleAutosave);
  }, [storage, entryId, form, scheduleAutosave]);

  useEffect(() => {
    return () => {
      if (autosaver.status.getValue() === 'failed')
        showToast('error', 'Your entry isn’t saved yet. It’s waiting for you in Journal.');
    };
  }, [autosaver]);

  /** Stops autosave first, so that it cannot undo `runWrite`. */
  async function replaceAutosave(runWrite: () => Promise<void>): Promise<boolean> {
    autosaver.cancel();
    dropBufferedEntry(storage, entryId);
    if (await confirmWrite(runWrite())) return true;
    scheduleAutosave();
    await autosaver.flush();
    return false;
  }

  return {
    autosaveStatus: autosaver.status,
    flushAutosave: autosaver.flush,
    saveEntry: () =>
      replaceAutosave(async () => {
        const updatedAt = clock.now().toISOString();
        await saveJournalEntry(storage, { ...form.entry.getValue(), status: 'saved', updatedAt });
        form.markSaved();
      }),
    discardEdits: () => replaceAutosave(() => discardWorkingCopy(storage, entryId)),
    deleteEntry: () => replaceAutosave(() => deleteJournalEntry(storage, entryId)),
    hasUnappliedEdits() {
      const storedEntry = getLoadedRecord(storage.store, tables.entries, entryId);
      return storedEntry?.status === 'saved' && !hasSameContent(storedEntry, form.entry.getValue());
    },
  };
}
