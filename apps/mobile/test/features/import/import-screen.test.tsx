import { MAX_IMPORT_BYTES, parseImportFile } from '@cbt/core';
import { screen } from '@testing-library/react-native';

import { createPickedFile } from '../../../dev/fakes/fake-file-service';
import type { Seed } from '../../../dev/seed-records';
import type { PickedFile } from '../../../src/services/files';
import { tables } from '../../../src/storage/tables';
import { readBackupFixture } from '../../fixtures/backup-fixture';
import { advanceTime, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const CSV = 'Date,Automatic thoughts\n2027-01-05,Café\nsoon,Second\n2027-01-07,Third';
const csvFile = createPickedFile('journal.csv', CSV);

async function chooseFile(file: PickedFile | undefined, records?: Seed['records']) {
  const app = await renderApp({ url: '/import', records });
  app.fakes.files.pickedFile = file;
  await pressButton('Choose a file');
  await advanceTime(50);
  return app;
}

describe('Import', () => {
  it('writes nothing before the preview is confirmed', async () => {
    const app = await chooseFile(csvFile);

    expect(screen.getByText('Ready to import')).toBeOnTheScreen();
    expect(await app.readRecords(tables.entries)).toEqual([]);
  });

  it('names an invalid row in the preview', async () => {
    await chooseFile(csvFile);

    expect(screen.getByText(/^Row 3: “soon” isn’t a date/)).toBeOnTheScreen();
  });

  it('shows the valid rows in the journal', async () => {
    await chooseFile(csvFile);

    await pressButton('Import 2 entries');
    await pressButton('Open journal');

    expect(await screen.findAllByText(/Café|Third/)).toHaveLength(2);
  });

  it('has nothing to add from a file that was imported before', async () => {
    await chooseFile(csvFile, { entries: parseImportFile(CSV).entries });

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const readBytes = jest.fn();

    await chooseFile({ ...csvFile, sizeBytes: MAX_IMPORT_BYTES + 1, readBytes });

    expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('refuses another encoding instead of replacing characters', async () => {
    await chooseFile(createPickedFile('journal.csv', Buffer.from(CSV, 'latin1')));

    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('points a backup to Restore', async () => {
    const app = await chooseFile(createPickedFile('journal.cbtbackup', readBackupFixture()));

    await pressButton('Go to Restore');

    expect(app.getPathname()).toBe('/restore');
  });

  it('shows no error when the picker is cancelled', async () => {
    await chooseFile(undefined);

    expect(screen.queryByText('That file can’t be imported')).toBeNull();
  });

  it('says so when the entries cannot be saved', async () => {
    const { fakes } = await chooseFile(csvFile);
    fakes.databaseFile.faults.write = 'fail';

    await pressButton('Import 2 entries');

    expect(await screen.findByText(/Nothing was imported/)).toBeOnTheScreen();
  });
});
