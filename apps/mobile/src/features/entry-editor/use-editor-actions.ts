import { listEntryTexts, type EntryAction } from '@cbt/core';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { locateFirstError, type FieldLocation } from './editor-parts';
import type { EntryForm } from './entry-form';
import type { EntryPersistence } from './use-entry-persistence';
import { hasCurrentAnalysis } from '../../storage/analyses';
import { useStorage } from '../../storage/storage-provider';
import { navigateBack } from '../../ui/navigate-back';
import { showToast } from '../../ui/toast';
import { useHaptics } from '../../ui/use-haptics';
import { useRequestAnalysis } from '../analysis/use-request-analysis';
import { useCrisisGuard } from '../crisis/use-crisis-guard';
import { useCloseEntryScreens } from '../journal/use-close-entry-screens';

/** Each action closes the editor if it succeeds. */
export interface EditorActions {
  hasSaveFailed: boolean;
  saveEntry: () => void;
  analyseEntry: () => void;
  deleteEntry: () => void;
  discardEdits: () => void;
  closeEditor: () => void;
}

export function useEditorActions(
  form: EntryForm,
  persistence: EntryPersistence,
  revealField: (location: FieldLocation) => void,
): EditorActions {
  const storage = useStorage();
  const navigation = useNavigation();
  const playCue = useHaptics();
  const guardCrisis = useCrisisGuard();
  const requestAnalysis = useRequestAnalysis(guardCrisis);
  const closeEntryScreens = useCloseEntryScreens();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isBusy = useRef(false);
  const entryId = form.entry.getValue().id;

  // Unmounting covers every way to leave, including the back gesture.
  useEffect(() => {
    const initialEntry = form.entry.getValue();
    return () => {
      const finalEntry = form.entry.getValue();
      if (finalEntry !== initialEntry) guardCrisis(...listEntryTexts(finalEntry));
    };
  }, [form, guardCrisis]);

  /** Ignores presses while another action runs or the editor closes. */
  async function runAction(action: () => Promise<boolean>, exitEditor: () => void): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    // Another screen, such as Panic help, may have opened during the action and must stay open.
    if ((await action()) && navigation.isFocused()) exitEditor();
    else isBusy.current = false;
  }

  async function validateAndSave(action: EntryAction): Promise<boolean> {
    guardCrisis(...listEntryTexts(form.entry.getValue()));
    const errorLocation = locateFirstError(form.validateForm(action));
    if (errorLocation) {
      revealField(errorLocation);
      return false;
    }
    const isSaved = await persistence.saveEntry();
    setHasSaveFailed(!isSaved);
    return isSaved;
  }

  async function saveEntry(): Promise<boolean> {
    if (!(await validateAndSave('save'))) return false;
    playCue('success');
    showToast('success', 'Entry saved');
    return true;
  }

  async function analyseEntry(): Promise<boolean> {
    if (!(await validateAndSave('analyse'))) return false;
    // An unchanged entry reopens its analysis, which costs no quota.
    const isAnalysed = await hasCurrentAnalysis(storage, form.entry.getValue()).catch(() => false);
    return isAnalysed || requestAnalysis(form.entry.getValue());
  }

  async function deleteEntry(): Promise<boolean> {
    if (!(await persistence.deleteEntry())) return false;
    showToast('success', 'Entry deleted');
    return true;
  }

  return {
    hasSaveFailed,
    saveEntry: () => void runAction(saveEntry, navigateBack),
    analyseEntry: () =>
      void runAction(analyseEntry, () => router.dismissTo(`/entry/${entryId}/analysis`)),
    deleteEntry: () => void runAction(deleteEntry, closeEntryScreens),
    discardEdits: () => void runAction(persistence.discardEdits, navigateBack),
    closeEditor: () => void runAction(() => Promise.resolve(true), navigateBack),
  };
}
