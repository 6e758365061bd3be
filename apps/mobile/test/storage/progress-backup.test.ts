import { generateRecoveryCode } from '@cbt/core';
import { TEST_NOW, TEST_TODAY } from '@cbt/core/test/builders';

import { createWebCryptoCipher } from '../../dev/fakes/web-crypto-cipher';
import { createSampleSeed } from '../../dev/sample-data';
import { loadActivity } from '../../src/storage/activity';
import { createBackup } from '../../src/storage/backup/create-backup';
import { openBackup } from '../../src/storage/backup/open-backup';
import { restoreBackup } from '../../src/storage/backup/restore-backup';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';

const seed = createSampleSeed(TEST_NOW);

async function restoreToNewStorage() {
  const cipher = createWebCryptoCipher();
  const recoveryCode = generateRecoveryCode();
  const source = await openTestStorage(seed);
  const { bytes } = await createBackup(source.storage, { cipher, recoveryCode, now: TEST_NOW });
  const { storage } = await openTestStorage();
  await restoreBackup(storage, await openBackup(bytes, recoveryCode, cipher), TEST_NOW);
  return storage;
}

describe('a backup restored on another phone', () => {
  it.each(['checkIns', 'programmeProgress'])('has the same %s', async (tableKey) => {
    const storage = await restoreToNewStorage();

    expect(await storage.readRecords(tables[tableKey], { orderBy: 'id' })).toEqual(
      seed.records[tableKey],
    );
  });

  it('has the same streak', async () => {
    const storage = await restoreToNewStorage();

    expect(await loadActivity(storage, TEST_TODAY)).toMatchObject({ streakDayCount: 6 });
  });
});
