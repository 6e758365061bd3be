import { TEST_NOW } from '@cbt/core/test/builders';

import { createWebCryptoCipher } from '../../../dev/fakes/web-crypto-cipher';
import type { Seed } from '../../../dev/seed-records';
import { createBackup } from '../../../src/storage/backup/create-backup';
import { openBackup } from '../../../src/storage/backup/open-backup';
import { restoreBackup } from '../../../src/storage/backup/restore-backup';
import type { Storage } from '../../../src/storage/storage';
import { RECOVERY_CODE } from '../../fixtures/backup-fixture';
import { openTestStorage } from '../../support/open-test-storage';

export const backupOptions = {
  cipher: createWebCryptoCipher(),
  recoveryCode: RECOVERY_CODE,
  now: TEST_NOW,
};

export async function createBackupBytes(seed: Seed) {
  const { storage } = await openTestStorage(seed);
  const { bytes } = await createBackup(storage, backupOptions);
  await storage.close();
  return bytes;
}

export function openBackupBytes(bytes: Uint8Array, recoveryCode = RECOVERY_CODE) {
  return openBackup(bytes, recoveryCode, backupOptions.cipher);
}

export async function restoreBackupBytes(storage: Storage, bytes: Uint8Array) {
  await restoreBackup(storage, await openBackupBytes(bytes), TEST_NOW);
}
