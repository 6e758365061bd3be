import { addLocalDays, parseImportFile } from '@cbt/core';
import {
  buildCheckIn,
  buildEntry,
  buildMessage,
  buildMiniPlan,
  buildProgrammeProgress,
  buildRatedSessions,
  buildSafetyPlan,
  TEST_NOW,
  TEST_TODAY,
} from '@cbt/core/test/builders';

import { loadActivity } from '../../../src/storage/activity';
import { createBackup } from '../../../src/storage/backup/create-backup';
import { saveCheckInMood } from '../../../src/storage/check-ins';
import { createExport } from '../../../src/storage/export';
import { importEntries } from '../../../src/storage/import';
import { deleteJournalEntry, saveJournalEntry } from '../../../src/storage/journal';
import { allEmotionNamesQuery, selectEntries } from '../../../src/storage/journal-queries';
import { readContextMessages } from '../../../src/storage/messages';
import { currentPlanSelection } from '../../../src/storage/mini-plans';
import { openStorage } from '../../../src/storage/open-storage';
import { completeProgrammeDay } from '../../../src/storage/programmes';
import { loadProgressSummary } from '../../../src/storage/progress';
import { UNREADABLE_RECORDS_TABLE } from '../../../src/storage/record-store';
import { updateSafetyPlan } from '../../../src/storage/safety-plan';
import { loadExerciseActivity } from '../../../src/storage/sessions';
import { tables } from '../../../src/storage/tables';
import { openTestStorage } from '../../support/open-test-storage';
import { backupOptions, createBackupBytes, restoreBackupBytes } from '../backup/backup-helpers';

const updatedAt = TEST_NOW.toISOString();
const distortions = ['mind-reading'];
const corruptEntry = buildEntry({ distortions, localDate: addLocalDays(TEST_TODAY, -1) });
const intactEntry = buildEntry({ distortions });

describe.each([
  ['truncated JSON', '{"situation":"My manager","emotions":[{"na'],
  ['the wrong shape', '{"id":7,"emotions":3,"distortions":{},"steps":"x","moodAfter":[]}'],
])('a record with %s', (_description, corruptJson) => {
  /** Starts on a database in which the first of `records` is corrupt. */
  async function openCorruptStorage(tableKey = 'entries', records = [corruptEntry, intactEntry]) {
    const { name } = tables[tableKey];
    const { databaseFile } = await openTestStorage({ records: { [tableKey]: records } });
    const connection = await databaseFile.open();
    await connection.run(`UPDATE ${name} SET json = ? WHERE id = ?`, [corruptJson, records[0].id]);
    return {
      storage: await openStorage(databaseFile, TEST_NOW),
      readCorruptRows: () =>
        connection.query(`SELECT 1 FROM ${name} WHERE json = ?`, [corruptJson]),
    };
  }

  it.each([
    ['the journal', {}],
    ['a search', { searchText: 'manager' }],
    ['the emotion filter', { emotionName: 'anxious' }],
    ['the pattern filter', { distortionId: 'mind-reading' }],
  ])('is left out of %s', async (_listName, filter) => {
    const { storage } = await openCorruptStorage();

    const { ids } = await storage.loadRecords(tables.entries, selectEntries('saved', filter));

    expect(ids).toEqual([intactEntry.id]);
  });

  it('is left out of the emotion names', async () => {
    const { storage } = await openCorruptStorage();

    expect(await allEmotionNamesQuery.load(storage)).toEqual(['anxious']);
  });

  it('is left out of Progress', async () => {
    const { storage } = await openCorruptStorage();
    const intact = await openTestStorage({ records: { entries: [intactEntry] } });
    const expectedSummary = await loadProgressSummary(intact.storage, TEST_TODAY);

    expect(await loadProgressSummary(storage, TEST_TODAY)).toEqual(expectedSummary);
  });

  it('is left out of an exercise’s mood change', async () => {
    const sessions = buildRatedSessions('anx-box-breath', [-5, 2, 2, 2]);
    const { storage } = await openCorruptStorage('sessions', sessions);

    const { moodChange } = await loadExerciseActivity(storage, 'anx-box-breath');

    expect(moodChange).toEqual({ average: 2, pairCount: 3 });
  });

  it('is left out of a chat’s context', async () => {
    const messages = [0, 1].map((sequenceNumber) =>
      buildMessage({ conversationId: 'chat', sequenceNumber }),
    );
    const { storage } = await openCorruptStorage('messages', messages);

    expect(await readContextMessages(storage, 'chat')).toEqual([messages[1]]);
  });

  it('does not hide the current plan', async () => {
    const plans = [buildMiniPlan(), buildMiniPlan({ updatedAt: '2026-01-01T00:00:00.000Z' })];
    const { storage } = await openCorruptStorage('miniPlans', plans);

    expect(await storage.readRecords(tables.miniPlans, currentPlanSelection)).toEqual([plans[1]]);
  });

  it('leaves the streak through its trigger when it is deleted', async () => {
    const { storage } = await openCorruptStorage();

    await deleteJournalEntry(storage, corruptEntry.id);

    expect(await loadActivity(storage, TEST_TODAY)).toMatchObject({ streakDayCount: 1 });
  });

  it('is left out of an export and counted', async () => {
    const { storage } = await openCorruptStorage();

    const result = await createExport(storage, { kind: 'all' }, { format: 'csv' }, TEST_NOW);

    expect(parseImportFile(result.file.content).entries).toEqual([intactEntry]);
    expect(result.unreadableCount).toBe(1);
  });

  it('is left out of a backup and counted', async () => {
    const { storage } = await openCorruptStorage();
    const { storage: newStorage } = await openTestStorage();

    const { bytes, unreadableCount } = await createBackup(storage, backupOptions);
    await restoreBackupBytes(newStorage, bytes);

    expect(await newStorage.readRecords(tables.entries)).toEqual([intactEntry]);
    expect(unreadableCount).toBe(1);
  });

  it('is not overwritten by a save', async () => {
    const { storage, readCorruptRows } = await openCorruptStorage();

    await expect(saveJournalEntry(storage, corruptEntry)).rejects.toThrow('unreadable');

    expect(await readCorruptRows()).toHaveLength(1);
  });

  it('is not overwritten by an import', async () => {
    const { storage, readCorruptRows } = await openCorruptStorage();

    await importEntries(storage, [corruptEntry], TEST_NOW);

    expect(await readCorruptRows()).toHaveLength(1);
  });

  it('is reported until a restore repairs it', async () => {
    const bytes = await createBackupBytes({ records: { entries: [corruptEntry] } });
    const { storage } = await openCorruptStorage();
    await storage.loadRecords(tables.entries);
    expect(storage.store.getRowCount(UNREADABLE_RECORDS_TABLE)).toBe(1);

    await restoreBackupBytes(storage, bytes);

    expect(storage.store.getRowCount(UNREADABLE_RECORDS_TABLE)).toBe(0);
  });

  it.each([
    {
      tableKey: 'safetyPlans',
      record: buildSafetyPlan(),
      writeRecord: (storage) => updateSafetyPlan(storage, { warningSigns: 'No sleep', updatedAt }),
    },
    {
      tableKey: 'programmeProgress',
      record: buildProgrammeProgress('anxiety', 2),
      writeRecord: (storage) => completeProgrammeDay(storage, 'anxiety', 0, TEST_NOW),
    },
    {
      tableKey: 'checkIns',
      record: buildCheckIn(),
      writeRecord: (storage) => saveCheckInMood(storage, buildCheckIn()),
    },
  ])('is kept beside a new record with its id in $tableKey', async (testCase) => {
    const { tableKey, record, writeRecord } = testCase;
    const { storage, readCorruptRows } = await openCorruptStorage(tableKey, [record]);

    await writeRecord(storage);

    expect(await storage.readRecords(tables[tableKey])).toMatchObject([{ id: record.id }]);
    expect(await readCorruptRows()).toHaveLength(1);
  });
});
