import { SETTINGS_ID, type Settings } from '@cbt/core';

import { getLoadedRecord } from './record-store';
import type { Storage } from './storage';
import { tables } from './tables';
import { useLoadedRecord } from './use-records';

export type SettingsChanges = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

function requireSettings(settings: Settings | undefined): Settings {
  if (!settings) throw new Error('The settings record is not loaded');
  return settings;
}

export function getSettings(storage: Storage): Settings {
  return requireSettings(getLoadedRecord(storage.store, tables.settings, SETTINGS_ID));
}

export function updateSettings(
  storage: Storage,
  changes: SettingsChanges,
  now: Date,
): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const settings = requireSettings(await getRecord(tables.settings, SETTINGS_ID));
    const changedFields = typeof changes === 'function' ? changes(settings) : changes;
    await putRecord(tables.settings, {
      ...settings,
      ...changedFields,
      updatedAt: now.toISOString(),
    });
  });
}

/** Returns `undefined` until storage is ready. */
export function useOptionalSettings(): Settings | undefined {
  return useLoadedRecord(tables.settings, SETTINGS_ID);
}

export function useSettings(): Settings {
  return requireSettings(useOptionalSettings());
}
