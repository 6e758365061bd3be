import { useCallback } from 'react';

import { confirmWrite } from './save-failure';
import { useServices } from '../services/services';
import { updateSettings, type SettingsChanges } from '../storage/settings';
import { useStorage } from '../storage/storage-provider';

/** The returned function resolves to whether the change was saved, and reports a failure. */
export function useUpdateSettings(): (changes: SettingsChanges) => Promise<boolean> {
  const storage = useStorage();
  const { clock } = useServices();
  return useCallback(
    (changes) => confirmWrite(updateSettings(storage, changes, clock.now())),
    [storage, clock],
  );
}
