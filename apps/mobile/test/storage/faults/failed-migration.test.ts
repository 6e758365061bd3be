import { TEST_NOW } from '@cbt/core/test/builders';

import { limitPageCount } from './fault-helpers';
import { LATEST_SCHEMA_VERSION, readSchemaVersion } from '../../../src/storage/migrations';
import { openStorage } from '../../../src/storage/open-storage';
import { createTestDatabaseFile } from '../../support/test-database-file';

// Room for about half of the schema.
const PAGE_LIMIT = 20;

async function failMigration() {
  const databaseFile = createTestDatabaseFile();
  const connection = await databaseFile.open();
  await connection.execute("CREATE TABLE notes (text); INSERT INTO notes VALUES ('Kept')");
  const opening = openStorage(limitPageCount(databaseFile, PAGE_LIMIT), TEST_NOW);
  await expect(opening).rejects.toThrow('database or disk is full');
  return { databaseFile, connection };
}

describe('a migration that fails half-way', () => {
  it('leaves the schema and its version as they were', async () => {
    const { connection } = await failMigration();

    const schemaRows = await connection.query('SELECT name FROM sqlite_schema', []);
    expect(schemaRows).toEqual([{ name: 'notes' }]);
    expect(await readSchemaVersion(connection)).toBe(0);
  });

  it('keeps the existing rows', async () => {
    const { connection } = await failMigration();

    expect(await connection.query('SELECT text FROM notes', [])).toEqual([{ text: 'Kept' }]);
  });

  it('succeeds at the next start', async () => {
    const { databaseFile, connection } = await failMigration();

    await openStorage(databaseFile, TEST_NOW);

    expect(await readSchemaVersion(connection)).toBe(LATEST_SCHEMA_VERSION);
  });
});
