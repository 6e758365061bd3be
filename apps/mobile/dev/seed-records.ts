import type { Settings } from '@cbt/core';

import type { DatabaseFile } from '../src/services/database-file';
import { openStorage } from '../src/storage/open-storage';
import { getSettings, updateSettings } from '../src/storage/settings';
import { tables, type Table, type TableKey, type TableRecord } from '../src/storage/tables';

type SeededTableKey = Exclude<TableKey, 'settings'>;

export interface Seed {
  /** Applied over the default settings of a user who has finished onboarding. */
  settings?: Partial<Settings>;
  records?: { [Key in SeededTableKey]?: TableRecord<Key>[] };
}

/** Writes `seed` to a database in which nobody has finished onboarding, and leaves any other alone. */
export async function seedDatabase(
  databaseFile: DatabaseFile,
  { settings, records = {} }: Seed,
  now: Date,
): Promise<void> {
  const storage = await openStorage(databaseFile, now);
  if (!getSettings(storage).onboarded) {
    await storage.write(async ({ putRecords }) => {
      for (const [tableKey, tableRecords] of Object.entries(records)) {
        const table: Table = tables[tableKey as SeededTableKey];
        await putRecords(table, tableRecords);
      }
    });
    await updateSettings(storage, { onboarded: true, ...settings }, now);
  }
  await storage.close();
}

/** Seeds the database before its first opening only, so that Delete all still empties it. */
export function createSeededDatabaseFile(
  databaseFile: DatabaseFile,
  seed: Seed,
  now: Date,
): DatabaseFile {
  let seeding: Promise<void> | undefined;
  return {
    ...databaseFile,
    open: async () => {
      seeding ??= seedDatabase(databaseFile, seed, now);
      await seeding;
      return databaseFile.open();
    },
  };
}
