import { normaliseRecoveryCode } from '@cbt/core';
import { buildEntry, TEST_NOW } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { waitForTask } from './wait-for-task';
import { tables } from '../../../src/storage/tables';
import { RECOVERY_CODE } from '../../fixtures/backup-fixture';
import { openBackupBytes } from '../../storage/backup/backup-helpers';
import { pressButton, pressControl } from '../../support/interactions';
import { renderApp, type RenderAppOptions } from '../../support/render-app';

async function startBackup(options: RenderAppOptions = {}) {
  const app = await renderApp({ url: '/backup', records: { entries: [buildEntry()] }, ...options });
  await pressButton('Make a backup');
  return app;
}

async function saveBackup() {
  await pressControl('checkbox', /I’ve kept this code/);
  await pressButton('Save backup file');
  await waitForTask();
}

async function copyCode({ deviceLog }) {
  await pressButton('Copy code');
  return normaliseRecoveryCode(deviceLog.copiedTexts.at(-1));
}

describe('Backup', () => {
  it('cannot be saved until the user confirms that they have kept the code', async () => {
    const { fakes } = await startBackup();

    await pressButton('Save backup file');
    await waitForTask();

    expect(screen.getByText(/Keep your code, then tick this/)).toBeOnTheScreen();
    expect(fakes.files.sharedFiles).toEqual([]);
  });

  it('shares a file that the copied code opens', async () => {
    const { fakes } = await startBackup();
    const recoveryCode = await copyCode(fakes);

    await saveBackup();

    const backup = await openBackupBytes(fakes.files.sharedFiles[0].content, recoveryCode);
    expect(backup.manifest.chunkCount).toBe(1);
  });

  it('shows the date of the last backup', async () => {
    await startBackup();

    await saveBackup();
    await pressButton('Done');

    expect(screen.getByText('Today, 9:41')).toBeOnTheScreen();
  });

  it('offers the same code for the next backup', async () => {
    const { fakes, restartApp } = await startBackup();
    const recoveryCode = await copyCode(fakes);
    await saveBackup();

    await restartApp('/backup');
    await pressButton('Make a backup');

    expect(await copyCode(fakes)).toBe(recoveryCode);
  });

  it('offers the same code after a restart before the first backup', async () => {
    const { fakes, restartApp } = await startBackup();
    const recoveryCode = await copyCode(fakes);

    await restartApp('/backup');
    await pressButton('Make a backup');

    expect(await copyCode(fakes)).toBe(recoveryCode);
  });

  it('asks for confirmation again when the code is replaced', async () => {
    const { fakes } = await startBackup({
      settings: { recoveryCode: RECOVERY_CODE, lastBackupAt: TEST_NOW.toISOString() },
    });
    await pressControl('checkbox', /I’ve kept this code/);

    await pressButton('Use a new code');

    expect(await copyCode(fakes)).not.toBe(RECOVERY_CODE);
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('says how many unreadable records were left out', async () => {
    const { databaseFile } = await startBackup();
    const connection = await databaseFile.open();
    await connection.execute("UPDATE entries SET json = '{'");

    await saveBackup();

    expect(screen.getByText('1 item was left out')).toBeOnTheScreen();
  });

  it('says so when the file cannot be shared', async () => {
    const { fakes } = await startBackup();
    fakes.files.shareFile = () => Promise.reject(new Error('Disk is full'));

    await saveBackup();

    expect(screen.getByText('The backup wasn’t made')).toBeOnTheScreen();
  });

  it('records no backup when the file cannot be shared', async () => {
    const { fakes, readRecords } = await startBackup();
    fakes.files.shareFile = () => Promise.reject(new Error('Disk is full'));

    await saveBackup();

    expect((await readRecords(tables.settings))[0].lastBackupAt).toBeUndefined();
  });
});
