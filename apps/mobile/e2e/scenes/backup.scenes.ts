import { buildEntry } from '@cbt/core/test/builders';

import { readBackupFixture, RECOVERY_CODE } from '../../test/fixtures/backup-fixture';
import { chooseFile } from '../support/choose-file';
import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

const records = { entries: [buildEntry()] };

defineScenes('backup: first', { url: '/backup', records }, async (page, recordScene) => {
  await waitForText(page, 'No backup yet');
  await recordScene('backup-overview');
  await pressButton(page, 'Make a backup');
  await recordScene('backup-code');
  await pressButton(page, 'Save backup file');
  await recordScene('backup-unconfirmed');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Save backup file');
  await waitForText(page, 'Your backup is made');
  await recordScene('backup-done');
});

defineScenes(
  'backup: later',
  {
    url: '/backup',
    records,
    settings: { lastBackupAt: '2026-12-20T18:05:00.000Z', recoveryCode: RECOVERY_CODE },
  },
  async (page, recordScene) => {
    await pressButton(page, 'Make a backup');
    await page.getByRole('checkbox').click();
    await page.evaluate(() => (fakes.databaseFile.faults.read = 'fail'));
    await pressButton(page, 'Save backup file');
    await waitForText(page, 'The backup wasn’t made');
    await recordScene('backup-failed');
    await page.evaluate(() => (fakes.databaseFile.faults.read = 'hang'));
    await pressButton(page, 'Save backup file');
    await recordScene('backup-progress');
  },
);

defineScenes('backup: restore', { url: '/restore' }, async (page, recordScene) => {
  const chooseBackup = (bytes: Buffer) =>
    chooseFile(page, 'Choose backup file', 'journal-2027-01-08.cbtbackup', bytes);
  const submitCode = async (code: string) => {
    await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
    await pressButton(page, 'Open backup');
  };

  await waitForText(page, 'Restore a backup');
  await recordScene('restore-file');
  await chooseBackup(readBackupFixture().subarray(0, 1000));
  await waitForText(page, 'damaged or incomplete');
  await recordScene('restore-damaged');
  await chooseBackup(readBackupFixture());
  await waitForText(page, 'Enter your code');
  await recordScene('restore-code');
  await submitCode('7C41-E09B-52DA-36F8-A1B4-9D0C-68E3-27F6');
  await waitForText(page, 'That code doesn’t open');
  await recordScene('restore-wrong-code');
  await submitCode(RECOVERY_CODE);
  await waitForText(page, 'Ready to restore');
  await recordScene('restore-preview');
  await pressButton(page, 'Restore');
  await waitForText(page, 'Welcome back');
  await recordScene('restore-done');
});
