import { addLocalDays, focusAreas } from '@cbt/core';
import { anyLocalDate, anySavedEntry, anyText, anyTimestamp } from '@cbt/core/test/arbitraries';
import {
  buildAnalysis,
  buildCheckIn,
  buildConversation,
  buildEntitlement,
  buildEntry,
  buildMessage,
  buildMiniPlan,
  buildSession,
  TEST_TODAY,
} from '@cbt/core/test/builders';
import fc from 'fast-check';

import { backupOptions, createBackupBytes, restoreBackupBytes } from './backup-helpers';
import type { Seed } from '../../../dev/seed-records';
import { createBackup } from '../../../src/storage/backup/create-backup';
import { getSettings } from '../../../src/storage/settings';
import { tables } from '../../../src/storage/tables';
import { readBackupFixture } from '../../fixtures/backup-fixture';
import { openTestStorage } from '../../support/open-test-storage';

const baseFields = { id: fc.uuid(), updatedAt: anyTimestamp };

const recordArbitraries = {
  entries: anySavedEntry,
  workingCopies: anySavedEntry,
  analyses: anyText.map((breakdown) => buildAnalysis({ breakdown })),
  sessions: anyText.map((note) => buildSession({ note })),
  favourites: fc.record({ ...baseFields, isFavourite: fc.boolean() }),
  conversations: anyText.map((title) => buildConversation({ title })),
  // A lone surrogate has no UTF-8 form.
  messages: anyText.map((text) => buildMessage({ text: `${text}\uD83D` })),
  miniPlans: anyText.map((title) => buildMiniPlan({ title })),
  crisisContacts: fc.record({
    ...baseFields,
    createdAt: anyTimestamp,
    name: anyText,
    phoneNumber: anyText,
  }),
  safetyPlans: fc.record({
    ...baseFields,
    warningSigns: anyText,
    copingStrategies: anyText,
    peopleAndPlaces: anyText,
    peopleToAsk: anyText,
    professionals: anyText,
    saferSpace: anyText,
    reasonsToKeepGoing: anyText,
  }),
  checkIns: fc.record({ localDate: anyLocalDate, note: anyText }).map(buildCheckIn),
  programmeProgress: fc.record({
    id: fc.constantFrom(...focusAreas),
    updatedAt: anyTimestamp,
    startedAt: anyTimestamp,
    completedDays: fc.array(fc.record({ dayIndex: fc.nat(6), localDate: anyLocalDate })),
  }),
};

const anyRecords = fc.record(
  Object.fromEntries(
    Object.entries(recordArbitraries).map(([tableKey, anyRecord]) => [
      tableKey,
      fc.uniqueArray(anyRecord, { selector: ({ id }) => id, minLength: 1, maxLength: 4 }),
    ]),
  ),
);

async function restoreToNewStorage(bytes: Uint8Array) {
  const { storage } = await openTestStorage();
  await restoreBackupBytes(storage, bytes);
  return storage;
}

function indexById(records: { id: string }[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

async function expectIdenticalRestore(records: Seed['records']) {
  const storage = await restoreToNewStorage(await createBackupBytes({ records }));
  for (const [tableKey, expectedRecords] of Object.entries(records)) {
    const restoredRecords = await storage.readRecords(tables[tableKey]);
    expect(indexById(restoredRecords)).toEqual(indexById(expectedRecords));
  }
  await storage.close();
}

describe('a backup', () => {
  it('is tested for every table but settings and entitlements', () => {
    const coveredKeys = [...Object.keys(recordArbitraries), 'settings', 'entitlements'];

    expect(coveredKeys.sort()).toEqual(Object.keys(tables).sort());
  });

  it('restores every table, for any text', async () => {
    await fc.assert(fc.asyncProperty(anyRecords, expectIdenticalRestore), { numRuns: 20 });
  });

  it('restores three years of records identically', async () => {
    const dates = Array.from({ length: 3 * 365 }, (_, index) => addLocalDays(TEST_TODAY, -index));

    await expectIdenticalRestore({
      entries: dates.map((localDate) => buildEntry({ localDate })),
      sessions: dates.map((localDate) => buildSession({ localDate })),
      checkIns: dates.map((localDate) => buildCheckIn({ localDate })),
      messages: dates.map((text) => buildMessage({ text })),
    });
  });

  it('restores a draft', async () => {
    await expectIdenticalRestore({ entries: [buildEntry({ status: 'draft' })] });
  });

  it('restores unsaved edits that are older than their entry', async () => {
    const entry = buildEntry();
    const workingCopy = { ...entry, situation: 'Edited', updatedAt: '2026-01-01T00:00:00.000Z' };

    await expectIdenticalRestore({ entries: [entry], workingCopies: [workingCopy] });
  });

  it('holds neither the entitlement, anonId, the lock nor its own code', async () => {
    const { cipher, recoveryCode } = backupOptions;
    const { storage } = await openTestStorage({
      settings: { appLock: true, recoveryCode },
      records: { entitlements: [buildEntitlement()], entries: [buildEntry()] },
    });
    const encrypt = jest.fn(cipher.encrypt);

    await createBackup(storage, { ...backupOptions, cipher: { ...cipher, encrypt } });

    const plaintext = encrypt.mock.calls.map(([bytes]) => Buffer.from(bytes).toString()).join();
    expect(plaintext).toContain('My manager');
    expect(plaintext).not.toMatch(
      new RegExp(`yearly|appLock|${getSettings(storage).anonId}|${recoveryCode}`),
    );
  });

  it('shows no text without the code', async () => {
    const bytes = await createBackupBytes({ records: { entries: [buildEntry()] } });

    expect(Buffer.from(bytes).toString()).not.toMatch(/manager|entries/);
  });

  it('restores a request that was in flight as failed', async () => {
    const { storage } = await openTestStorage();
    const message = buildMessage({ state: 'sending' });
    await storage.write(({ putRecord }) => putRecord(tables.messages, message));
    const { bytes } = await createBackup(storage, backupOptions);

    const newStorage = await restoreToNewStorage(bytes);

    expect(await newStorage.readRecords(tables.messages)).toEqual([
      { ...message, state: 'failed' },
    ]);
  });

  it('is not produced if it cannot be read back', async () => {
    const { storage } = await openTestStorage();
    const cipher = { ...backupOptions.cipher, encrypt: async () => new Uint8Array(40) };

    await expect(createBackup(storage, { ...backupOptions, cipher })).rejects.toThrow('rejected');
  });

  it('of format version 1 still opens', async () => {
    const storage = await restoreToNewStorage(readBackupFixture());

    expect(await storage.readRecords(tables.entries, { orderBy: 'local_date' })).toMatchObject([
      { automaticThoughts: 'I’ll never catch up.' },
      { automaticThoughts: 'I always let people down. 😞' },
      { automaticThoughts: 'They think I can’t do this job.' },
    ]);
  });
});
