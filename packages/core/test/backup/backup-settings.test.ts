import { describe, expect, it } from 'vitest';

import { createDefaultSettings, mergeBackupSettings, type Settings } from '../../src';
import { TEST_NOW } from '../builders';

const BACKUP_TIME = '2026-06-01T00:00:00.000Z';
const backupSettings: Settings = {
  ...createDefaultSettings(new Date(BACKUP_TIME)),
  focusAreas: ['stress'],
  appearance: 'dark',
  appLock: true,
  aiConsent: true,
};

function mergeInto(overrides: Partial<Settings>) {
  const stored = { ...createDefaultSettings(TEST_NOW), ...overrides };
  return mergeBackupSettings(
    stored,
    { createdAt: BACKUP_TIME, settings: backupSettings },
    TEST_NOW,
  );
}

describe('mergeBackupSettings', () => {
  it('prefers the backup to the defaults of a new installation', () => {
    expect(mergeInto({})).toMatchObject({ focusAreas: ['stress'], appearance: 'dark' });
  });

  it('keeps a choice made on a new installation', () => {
    expect(mergeInto({ focusAreas: ['change'] }).focusAreas).toEqual(['change']);
  });

  it('keeps a default that the user chose after making the backup', () => {
    expect(mergeInto({ lastBackupAt: BACKUP_TIME }).appearance).toBe('system');
  });

  it('prefers a backup with newer settings', () => {
    const merged = mergeInto({ appearance: 'light', updatedAt: '2026-01-01T00:00:00.000Z' });

    expect(merged.appearance).toBe('dark');
  });

  it('keeps the installation’s identity, lock and consent', () => {
    const installationSettings = { anonId: 'stored-id', appLock: false, aiConsent: false };

    expect(mergeInto(installationSettings)).toMatchObject(installationSettings);
  });

  it.each([
    [undefined, BACKUP_TIME],
    ['2026-09-01T00:00:00.000Z', '2026-09-01T00:00:00.000Z'],
  ])('sets lastBackupAt from %s to %s', (lastBackupAt, expectedTime) => {
    expect(mergeInto({ lastBackupAt }).lastBackupAt).toBe(expectedTime);
  });
});
