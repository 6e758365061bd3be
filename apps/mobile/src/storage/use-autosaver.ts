import { useEffect, useMemo } from 'react';

import { createAutosaver, type Autosaver } from './autosaver';
import type { Storage } from './storage';
import { useStorage } from './storage-provider';
import { useServices } from '../services/services';

/**
 * Returns an autosaver that also flushes when the app leaves the foreground and when the component
 * unmounts. `saveValue` must keep its identity between renders.
 */
export function useAutosaver<Value>(
  saveValue: (storage: Storage, value: Value) => Promise<void>,
): Autosaver<Value> {
  const storage = useStorage();
  const { appStatus } = useServices();
  const autosaver = useMemo(
    () => createAutosaver((value: Value) => saveValue(storage, value)),
    [storage, saveValue],
  );

  useEffect(() => {
    const unsubscribe = appStatus.subscribe(() => void autosaver.flush());
    return () => {
      unsubscribe();
      void autosaver.flush();
    };
  }, [appStatus, autosaver]);

  return autosaver;
}
