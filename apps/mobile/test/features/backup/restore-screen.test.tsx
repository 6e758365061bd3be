import { screen } from '@testing-library/react-native';

import { waitForTask } from './wait-for-task';
import { createPickedFile } from '../../../dev/fakes/fake-file-service';
import { tables } from '../../../src/storage/tables';
import { readBackupFixture, RECOVERY_CODE } from '../../fixtures/backup-fixture';
import { enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const VERSION_BYTE_OFFSET = 21;
const CHUNK_BYTE_OFFSET = 1000;
const validBytes = Uint8Array.from(readBackupFixture());
const damagedBytes = validBytes.with(CHUNK_BYTE_OFFSET, validBytes[CHUNK_BYTE_OFFSET] ^ 1);

async function chooseFile({ files }, bytes: Uint8Array) {
  files.pickedFile = createPickedFile('journal.cbtbackup', bytes);
  await pressButton('Choose backup file');
}

async function unlockFile(fakes, bytes = validBytes, typedCode = RECOVERY_CODE) {
  await chooseFile(fakes, bytes);
  await enterText('Recovery code', typedCode);
  await pressButton('Open backup');
  await waitForTask();
}

async function confirmRestore() {
  await pressButton('Restore');
  await waitForTask();
}

describe('Restore', () => {
  it('previews without writing', async () => {
    const { fakes, readRecords } = await renderApp({ url: '/restore' });

    await unlockFile(fakes);

    expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
    expect(await readRecords(tables.entries)).toEqual([]);
  });

  it('brings the records back with a loosely typed code', async () => {
    const { fakes, readRecords } = await renderApp({ url: '/restore' });
    await unlockFile(fakes, validBytes, ` ${RECOVERY_CODE.toLowerCase().replaceAll('0', 'o')}`);

    await confirmRestore();

    expect(await readRecords(tables.entries)).toHaveLength(3);
  });

  it.each([
    [undefined, RECOVERY_CODE],
    ['A'.repeat(32), 'A'.repeat(32)],
  ])(
    'on a phone with the code %s leaves %s for the next backup',
    async (recoveryCode, expectedCode) => {
      const { fakes, readRecords } = await renderApp({
        url: '/restore',
        settings: { recoveryCode },
      });
      await unlockFile(fakes);

      await confirmRestore();

      expect(await readRecords(tables.settings)).toMatchObject([{ recoveryCode: expectedCode }]);
    },
  );

  it('leads from onboarding to Home', async () => {
    const { fakes, getPathname } = await renderApp({ settings: { onboarded: false } });
    await pressButton(/backup/);
    await unlockFile(fakes);

    await confirmRestore();
    await pressButton('Done');

    expect(getPathname()).toBe('/');
  });

  it.each([
    ['That file isn’t a backup', Buffer.from('Date,Automatic thoughts')],
    ['That backup is from a newer version', validBytes.with(VERSION_BYTE_OFFSET, 2)],
    ['That backup is damaged or incomplete', validBytes.subarray(0, CHUNK_BYTE_OFFSET)],
  ])('says "%s" before asking for the code', async (expectedTitle, bytes) => {
    const { fakes } = await renderApp({ url: '/restore' });

    await chooseFile(fakes, bytes);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['0'.repeat(32), /That code doesn’t open this backup/],
    ['7C41', /has 32 characters, and this has 4/],
  ])('explains the code %s and keeps it for correction', async (typedCode, expectedMessage) => {
    const { fakes } = await renderApp({ url: '/restore' });

    await unlockFile(fakes, validBytes, typedCode);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(typedCode);
  });
});

describe('Restore from the recovery screen', () => {
  async function renderRecovery() {
    const app = await renderApp({
      configureFakes: (fakes) => (fakes.databaseFile.faults.open = 'fail'),
    });
    await pressButton(/Restore/);
    return app;
  }

  it('archives the old database and opens Home with the restored records', async () => {
    const { fakes, databaseFile, getPathname, readRecords } = await renderRecovery();
    await unlockFile(fakes);

    await confirmRestore();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(getPathname()).toBe('/');
    expect(databaseFile.archiveDirectories).toHaveLength(1);
    expect(await readRecords(tables.entries)).toHaveLength(3);
  });

  it('leaves the old database in place when the backup is damaged', async () => {
    const { fakes, databaseFile } = await renderRecovery();

    await unlockFile(fakes, damagedBytes);

    expect(screen.getByText('That backup is damaged or incomplete')).toBeOnTheScreen();
    expect(databaseFile.archiveDirectories).toEqual([]);
  });

  it('reports a failed write', async () => {
    const { fakes } = await renderRecovery();
    await unlockFile(fakes);
    fakes.databaseFile.faults.write = 'fail';

    await confirmRestore();

    expect(screen.getByText(/Nothing was restored/)).toBeOnTheScreen();
  });
});
