import { StorageClosedError } from './storage';
import { createObservable, type Observable } from '../services/observable';

export const AUTOSAVE_DELAY_MS = 700;
export const AUTOSAVE_RETRY_MS = 3000;

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

export interface Autosaver<Value> {
  /** `saved` only after the newest value is committed; `failed` until a retry succeeds. */
  status: Observable<SaveStatus>;
  /** Saves `value` within `AUTOSAVE_DELAY_MS`, even if changes keep arriving. */
  schedule: (value: Value) => void;
  /** Saves now. Resolves to whether the newest value is committed. */
  flush: () => Promise<boolean>;
  /** Drops the unsaved value, for when its record is being saved or deleted another way. */
  cancel: () => void;
}

/** `saveValue` calls must commit in call order, as `Storage.write` calls do. */
export function createAutosaver<Value>(
  saveValue: (value: Value) => Promise<void>,
): Autosaver<Value> {
  const status = createObservable<SaveStatus>('idle');
  let unsavedChange: { value: Value; runningSave?: Promise<boolean> } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(delayMs: number): void {
    timer ??= setTimeout(() => void flushChange(), delayMs);
  }

  function stopTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flushChange(): Promise<boolean> {
    stopTimer();
    const change = unsavedChange;
    if (!change) return Promise.resolve(true);
    change.runningSave ??= saveValue(change.value).then(
      () => {
        if (unsavedChange === change) {
          unsavedChange = undefined;
          status.setValue('saved');
        }
        return true;
      },
      (error: unknown) => {
        change.runningSave = undefined;
        if (unsavedChange) {
          status.setValue('failed');
          if (!(error instanceof StorageClosedError)) startTimer(AUTOSAVE_RETRY_MS);
        }
        return false;
      },
    );
    return change.runningSave;
  }

  return {
    status,
    flush: flushChange,
    schedule(value) {
      unsavedChange = { value };
      if (status.getValue() !== 'failed') status.setValue('saving');
      startTimer(AUTOSAVE_DELAY_MS);
    },
    cancel() {
      stopTimer();
      unsavedChange = undefined;
      status.setValue('idle');
    },
  };
}
