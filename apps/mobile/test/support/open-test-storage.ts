import { TEST_NOW } from '@cbt/core/test/builders';

import { createTestDatabaseFile } from './test-database-file';
import { createFaultyDatabaseFile } from '../../dev/fakes/faulty-database-file';
import { seedDatabase, type Seed } from '../../dev/seed-records';
import { openStorage } from '../../src/storage/open-storage';

/** Opens storage on a new SQLite file, for tests that render nothing. */
export async function openTestStorage(seed: Seed = {}) {
  const databaseFile = createTestDatabaseFile();
  await seedDatabase(databaseFile, seed, TEST_NOW);
  const faultyFile = createFaultyDatabaseFile(databaseFile);
  return {
    databaseFile,
    faults: faultyFile.faults,
    storage: await openStorage(faultyFile, TEST_NOW),
  };
}
