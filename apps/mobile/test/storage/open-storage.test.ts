import { buildAnalysis, buildEntry, buildMessage, TEST_NOW } from '@cbt/core/test/builders';

import { openStorage } from '../../src/storage/open-storage';
import { getSettings } from '../../src/storage/settings';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';
import { createTestDatabaseFile } from '../support/test-database-file';

describe('openStorage', () => {
  it('creates default settings in a new database', async () => {
    const storage = await openStorage(createTestDatabaseFile(), TEST_NOW);

    expect(getSettings(storage).onboarded).toBe(false);
  });

  it.each([
    ['missing settings', 'DELETE FROM settings', 'settings record'],
    ['unreadable settings', "UPDATE settings SET json = '{'", 'settings record'],
    ['a newer schema', 'PRAGMA user_version = 99', 'received 99'],
  ])('rejects a database with %s', async (_description, sql, expectedMessage) => {
    const { storage, databaseFile } = await openTestStorage();
    await storage.close();
    await (await databaseFile.open()).execute(sql);

    await expect(openStorage(databaseFile, TEST_NOW)).rejects.toThrow(expectedMessage);
  });

  it('loads no journal entry', async () => {
    const { storage } = await openTestStorage({ records: { entries: [buildEntry()] } });

    expect(storage.store.getRowCount(tables.entries.name)).toBe(0);
  });

  it('marks an interrupted analysis as failed', async () => {
    const { storage } = await openTestStorage({
      records: { analyses: [buildAnalysis({ state: 'pending' })] },
    });

    expect(await storage.readRecords(tables.analyses)).toMatchObject([{ state: 'failed' }]);
  });

  it('marks an interrupted message as failed', async () => {
    const { storage } = await openTestStorage({
      records: { messages: [buildMessage({ state: 'sending' })] },
    });

    expect(await storage.readRecords(tables.messages)).toMatchObject([{ state: 'failed' }]);
  });
});
