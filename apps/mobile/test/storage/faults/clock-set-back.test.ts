import { addLocalDays } from '@cbt/core';
import {
  buildEntry,
  buildMessage,
  buildSafetyPlan,
  TEST_NOW,
  TEST_TODAY,
} from '@cbt/core/test/builders';

import type { Seed } from '../../../dev/seed-records';
import { loadActivity } from '../../../src/storage/activity';
import { createBackup } from '../../../src/storage/backup/create-backup';
import { importEntries } from '../../../src/storage/import';
import { autosaveJournalEntry, saveJournalEntry } from '../../../src/storage/journal';
import { appendMessages, readContextMessages } from '../../../src/storage/messages';
import { updateSafetyPlan } from '../../../src/storage/safety-plan';
import { getSettings, updateSettings } from '../../../src/storage/settings';
import { tables } from '../../../src/storage/tables';
import { openTestStorage } from '../../support/open-test-storage';
import { backupOptions, restoreBackupBytes } from '../backup/backup-helpers';

const EARLIER_TIME = '2020-01-01T00:00:00.000Z';
const situation = 'Written after the clock went back';
const entry = buildEntry();
const editedEntry = { ...entry, situation, updatedAt: EARLIER_TIME };

async function openWithBackup(seed: Seed) {
  const { storage } = await openTestStorage(seed);
  const { bytes } = await createBackup(storage, backupOptions);
  return { storage, restoreOlderBackup: () => restoreBackupBytes(storage, bytes) };
}

describe('after the clock is set back', () => {
  it('an edit survives an older backup', async () => {
    const { storage, restoreOlderBackup } = await openWithBackup({ records: { entries: [entry] } });
    await saveJournalEntry(storage, editedEntry);

    await restoreOlderBackup();

    expect(await storage.readRecords(tables.entries)).toMatchObject([{ situation }]);
  });

  it('an edit survives an older import', async () => {
    const { storage } = await openTestStorage({ records: { entries: [entry] } });
    await saveJournalEntry(storage, editedEntry);

    await importEntries(storage, [entry], TEST_NOW);

    expect(await storage.readRecords(tables.entries)).toMatchObject([{ situation }]);
  });

  it.each([
    ['a saved edit', saveJournalEntry, tables.entries],
    ['an unsaved edit', autosaveJournalEntry, tables.workingCopies],
  ])('%s reaches a phone that has the older entry', async (_description, writeEntry, table) => {
    const { storage } = await openTestStorage({ records: { entries: [entry] } });
    const { storage: otherStorage } = await openTestStorage({ records: { entries: [entry] } });
    await writeEntry(storage, editedEntry);

    await restoreBackupBytes(otherStorage, (await createBackup(storage, backupOptions)).bytes);

    expect(await otherStorage.readRecords(table)).toMatchObject([{ situation }]);
  });

  it('an older backup does not bring back the working copy that a save replaced', async () => {
    const workingCopy = { ...entry, situation: 'Unsaved', updatedAt: '2027-02-01T00:00:00.000Z' };
    const { storage, restoreOlderBackup } = await openWithBackup({
      records: { entries: [entry], workingCopies: [workingCopy] },
    });
    await saveJournalEntry(storage, editedEntry);

    await restoreOlderBackup();

    expect(await storage.readRecords(tables.workingCopies)).toEqual([]);
  });

  it('a change to the safety plan survives an older backup', async () => {
    const { storage, restoreOlderBackup } = await openWithBackup({
      records: { safetyPlans: [buildSafetyPlan()] },
    });
    const warningSigns = 'No sleep';
    await updateSafetyPlan(storage, { warningSigns, updatedAt: EARLIER_TIME });

    await restoreOlderBackup();

    expect(await storage.readRecords(tables.safetyPlans)).toMatchObject([{ warningSigns }]);
  });

  it('a changed setting survives an older backup', async () => {
    const { storage, restoreOlderBackup } = await openWithBackup({});
    await updateSettings(storage, { appearance: 'dark' }, new Date(EARLIER_TIME));

    await restoreOlderBackup();

    expect(getSettings(storage).appearance).toBe('dark');
  });

  it('a new message still comes last', async () => {
    const { storage } = await openTestStorage();
    await appendMessages(storage, [buildMessage({ conversationId: 'chat', text: 'First' })]);
    const timestamps = { createdAt: EARLIER_TIME, updatedAt: EARLIER_TIME };
    const message = buildMessage({ conversationId: 'chat', text: 'Second', ...timestamps });

    await appendMessages(storage, [message]);

    const messages = await readContextMessages(storage, 'chat');
    expect(messages).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  it('the streak ignores the days that are now in the future', async () => {
    const entries = [-1, 0, 1, 2, 5].map((dayOffset) =>
      buildEntry({ localDate: addLocalDays(TEST_TODAY, dayOffset) }),
    );
    const { storage } = await openTestStorage({ records: { entries } });

    expect(await loadActivity(storage, TEST_TODAY)).toMatchObject({ streakDayCount: 2 });
  });
});
