import {
  validateEntry,
  type EntryAction,
  type EntryError,
  type JournalEntry,
  type ValidatedField,
} from '@cbt/core';
import { useSyncExternalStore } from 'react';

import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '../../services/observable';

/** The editor's state. It is outside React, so that a keystroke renders only its own field. */
export interface EntryForm {
  entry: Observable<JournalEntry>;
  errors: Observable<EntryError[]>;
  editEntry: (changes: Partial<JournalEntry>) => void;
  addEditListener: (listener: () => void) => Unsubscribe;
  /** Shows the errors that prevent `action`, and updates them with each later edit. */
  validateForm: (action: EntryAction) => EntryError[];
  markSaved: () => void;
}

export function createEntryForm(
  initialEntry: JournalEntry,
  initialAction?: EntryAction,
): EntryForm {
  const entry = createObservable(initialEntry);
  const errors = createObservable<EntryError[]>([]);
  const edits = createEmitter();
  let attemptedAction: EntryAction | undefined;

  function validateForm(action: EntryAction): EntryError[] {
    attemptedAction = action;
    errors.setValue(validateEntry(entry.getValue(), action));
    return errors.getValue();
  }

  if (initialAction) validateForm(initialAction);
  return {
    entry,
    errors,
    validateForm,
    addEditListener: edits.subscribe,
    editEntry(changes) {
      entry.setValue({ ...entry.getValue(), ...changes });
      if (attemptedAction) validateForm(attemptedAction);
      edits.emit();
    },
    markSaved() {
      attemptedAction = undefined;
      entry.setValue({ ...entry.getValue(), status: 'saved' });
    },
  };
}

/** Renders again only when the selected value changes. */
export function useEntryValue<Value>(
  { entry }: EntryForm,
  selectValue: (entry: JournalEntry) => Value,
): Value {
  return useSyncExternalStore(entry.subscribe, () => selectValue(entry.getValue()));
}

export function useFieldError({ errors }: EntryForm, field: ValidatedField): string | undefined {
  return useSyncExternalStore(
    errors.subscribe,
    () => errors.getValue().find((error) => error.field === field)?.message,
  );
}
