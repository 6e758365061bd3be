import type { BaseRecord } from '@cbt/core';
import { TEST_NOW } from '@cbt/core/test/builders';
import { renderRouter } from 'expo-router/testing-library';
import { join } from 'node:path';

import { advanceTime } from './interactions';
import { createTestDatabaseFile, type TestDatabaseFile } from './test-database-file';
import { createFakeServices, type FakeServices } from '../../dev/fakes/create-fake-services';
import { seedDatabase, type Seed } from '../../dev/seed-records';
import { ServicesContext } from '../../src/services/services';
import { createStorage } from '../../src/storage/storage';
import type { Table } from '../../src/storage/tables';

export const REQUEST_DELAY_MS = 100;

export interface RenderAppOptions extends Seed {
  url?: string;
  now?: Date;
  /** Runs after the database is seeded and before the app starts. */
  configureFakes?: (fakes: FakeServices, databaseFile: TestDatabaseFile) => unknown;
}

async function mountApp(fakes: FakeServices, initialUrl: string) {
  const view = renderRouter(join(__dirname, '../../src/app'), {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={fakes}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return view;
}

/** Starts the whole app on a real SQLite file, with fake services and fake timers. */
export async function renderApp({
  url = '/',
  now = TEST_NOW,
  configureFakes,
  ...seed
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now });
  const databaseFile = createTestDatabaseFile();
  await seedDatabase(databaseFile, seed, now);
  const fakes = createFakeServices({ databaseFile, requestDelayMs: REQUEST_DELAY_MS, seed });
  await configureFakes?.(fakes, databaseFile);
  let view = await mountApp(fakes, url);

  return {
    fakes,
    databaseFile,
    getPathname: () => view.getPathname(),

    /** Reads what is committed on disk, through a connection of its own. */
    async readRecords<Item extends BaseRecord>(table: Table<Item>) {
      const connection = await databaseFile.open();
      const records = await createStorage(connection, databaseFile.open).readRecords(table);
      await connection.close();
      return records;
    },

    /** Acts like a process kill: the app gets no chance to write while it unmounts. */
    async restartApp(restartUrl = '/') {
      fakes.databaseFile.faults.write = 'fail';
      view.unmount();
      await advanceTime(0);
      jest.clearAllTimers();
      fakes.databaseFile.faults.write = undefined;
      fakes.appStatus.setValue('active');
      view = await mountApp(fakes, restartUrl);
    },
  };
}
