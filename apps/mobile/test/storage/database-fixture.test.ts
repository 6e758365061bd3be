import { buildEntry, TEST_NOW, TEST_TODAY } from '@cbt/core/test/builders';
import { join } from 'node:path';

import { copyDatabaseFile } from './faults/fault-helpers';
import { loadActivity } from '../../src/storage/activity';
import { saveJournalEntry } from '../../src/storage/journal';
import { selectEntries } from '../../src/storage/journal-queries';
import { openStorage } from '../../src/storage/open-storage';
import type { Storage } from '../../src/storage/storage';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';

/** Opens a file of schema version 1 with records in every table. Later versions must migrate it. */
function openFixture() {
  return openStorage(copyDatabaseFile(join(__dirname, '../fixtures/version-1.db')), TEST_NOW);
}

async function readSchema(storage: Storage) {
  const rows = await storage.query('SELECT sql FROM sqlite_schema ORDER BY name', []);
  return rows.map(({ sql }) => sql?.replace(/\s+/g, ' '));
}

describe('a database of schema version 1', () => {
  it.each(Object.values(tables))('has only readable records in $name', async (table) => {
    const storage = await openFixture();

    const { ids, rowCount } = await storage.loadRecords(table);

    expect(rowCount).toBeGreaterThan(0);
    expect(ids).toHaveLength(rowCount);
  });

  it('has the schema of a new database once it is open', async () => {
    const { storage: newStorage } = await openTestStorage();

    expect(await readSchema(await openFixture())).toEqual(await readSchema(newStorage));
  });

  it('can be searched', async () => {
    const storage = await openFixture();
    const selection = selectEntries('saved', { searchText: 'cafe' });

    expect(await storage.readRecords(tables.entries, selection)).toMatchObject([
      { situation: 'I left the café early. 😞' },
    ]);
  });

  it('continues its streak with a new entry', async () => {
    const storage = await openFixture();

    await saveJournalEntry(storage, buildEntry());

    expect(await loadActivity(storage, TEST_TODAY)).toMatchObject({ streakDayCount: 3 });
  });
});
