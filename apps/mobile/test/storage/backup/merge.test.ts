import { buildEntry, buildMessage, TEST_NOW } from '@cbt/core/test/builders';

import { createBackupBytes, openBackupBytes, restoreBackupBytes } from './backup-helpers';
import { previewRestore, restoreBackup } from '../../../src/storage/backup/restore-backup';
import { tables } from '../../../src/storage/tables';
import { openTestStorage } from '../../support/open-test-storage';

const newer = buildEntry({ situation: 'Newer' });
const older = { ...newer, situation: 'Older', updatedAt: '2026-01-01T00:00:00.000Z' };

describe('restoreBackup', () => {
  it.each([
    ['the backup', older, newer],
    ['the phone', newer, older],
  ])('keeps the newer record when %s has it', async (_source, storedEntry, backupEntry) => {
    const bytes = await createBackupBytes({ records: { entries: [backupEntry] } });
    const { storage } = await openTestStorage({ records: { entries: [storedEntry] } });

    await restoreBackupBytes(storage, bytes);

    expect(await storage.readRecords(tables.entries)).toEqual([newer]);
  });

  it('keeps records that the backup lacks', async () => {
    const { storage } = await openTestStorage({ records: { entries: [newer] } });

    await restoreBackupBytes(storage, await createBackupBytes({}));

    expect(await storage.readRecords(tables.entries)).toEqual([newer]);
  });

  it('repairs an unreadable record', async () => {
    const bytes = await createBackupBytes({ records: { entries: [newer] } });
    const { storage } = await openTestStorage({ records: { entries: [newer] } });
    await storage.query("UPDATE entries SET json = '{' RETURNING id", []);

    await restoreBackupBytes(storage, bytes);

    expect(await storage.readRecords(tables.entries)).toEqual([newer]);
  });

  it('skips unsaved edits to an entry that has been saved since', async () => {
    const bytes = await createBackupBytes({
      records: { entries: [older], workingCopies: [older] },
    });
    const { storage } = await openTestStorage({ records: { entries: [newer] } });

    await restoreBackupBytes(storage, bytes);

    expect(await storage.readRecords(tables.workingCopies)).toEqual([]);
  });

  it('changes nothing if a write fails part-way', async () => {
    const records = { entries: [newer], messages: [buildMessage()] };
    const backup = await openBackupBytes(await createBackupBytes({ records }));
    const { storage, faults } = await openTestStorage({ records: { entries: [older] } });
    const failLaterWrites = () => (faults.write = 'fail');

    await expect(restoreBackup(storage, backup, TEST_NOW, failLaterWrites)).rejects.toThrow();

    expect(await storage.readRecords(tables.entries)).toEqual([older]);
  });
});

describe('previewRestore', () => {
  it('counts the records that a restore would add or update', async () => {
    const unchanged = buildEntry();
    const bytes = await createBackupBytes({
      records: { entries: [newer, unchanged, buildEntry()] },
    });
    const { storage } = await openTestStorage({ records: { entries: [older, unchanged] } });

    const preview = await previewRestore(storage, await openBackupBytes(bytes));

    expect(preview.get(tables.entries)).toEqual({ recordCount: 3, changeCount: 2 });
  });
});
