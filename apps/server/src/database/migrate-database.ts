import { Migrator, type Migration } from 'kysely';

import type { Database } from './database';
import { createTables } from './migrations/001-create-tables';

const migrations: Record<string, Migration> = {
  '001-create-tables': { up: createTables },
};

/** Kysely holds an advisory lock while it migrates, so instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('migration failed', { cause: error });
}
