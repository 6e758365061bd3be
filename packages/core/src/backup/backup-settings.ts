import { createDefaultSettings, settingsSchema, type Settings } from '../settings';

/**
 * The settings that belong to the person. The others belong to the installation: its identity,
 * lock and counters, its AI consent, and the reminder, which needs this phone's permission.
 */
export const backupSettingsSchema = settingsSchema.pick(
  'updatedAt',
  'focusAreas',
  'appearance',
  'haptics',
  'hideStreak',
  'readAloud',
);
export type BackupSettings = typeof backupSettingsSchema.infer;

export function selectBackupSettings(settings: Settings): BackupSettings {
  const { updatedAt, focusAreas, appearance, haptics, hideStreak, readAloud } = settings;
  return { updatedAt, focusAreas, appearance, haptics, hideStreak, readAloud };
}

export function mergeBackupSettings(
  stored: Settings,
  backup: { createdAt: string; settings: BackupSettings },
  now: Date,
): Settings {
  const defaults = createDefaultSettings(now);
  const isBackupNewer = backup.settings.updatedAt > stored.updatedAt;
  // A new installation has the newer record, but its default values are nobody's choice.
  const isFirstRestore = stored.lastBackupAt === undefined;
  const { lastBackupAt = backup.createdAt } = stored;

  function mergeValue<Key extends keyof BackupSettings>(key: Key): BackupSettings[Key] {
    const isDefault = JSON.stringify(stored[key]) === JSON.stringify(defaults[key]);
    const source: BackupSettings =
      isBackupNewer || (isFirstRestore && isDefault) ? backup.settings : stored;
    return source[key];
  }

  return {
    ...stored,
    focusAreas: mergeValue('focusAreas'),
    appearance: mergeValue('appearance'),
    haptics: mergeValue('haptics'),
    hideStreak: mergeValue('hideStreak'),
    readAloud: mergeValue('readAloud'),
    onboarded: true,
    lastBackupAt: backup.createdAt > lastBackupAt ? backup.createdAt : lastBackupAt,
    updatedAt: now.toISOString(),
  };
}
