import { BackupError, decodeBackupFile, encodeBackupFile } from '@cbt/core';
import fc from 'fast-check';

import { backupOptions, openBackupBytes } from './backup-helpers';
import { createFrameCipher, getChunkLabel } from '../../../src/storage/backup/backup-contents';
import { previewRestore } from '../../../src/storage/backup/restore-backup';
import { readBackupFixture, RECOVERY_CODE } from '../../fixtures/backup-fixture';

const HEADER_LENGTH = 22;
const validBytes = Uint8Array.from(readBackupFixture());
const frames = decodeBackupFile(validBytes);
const anyBodyOffset = fc.integer({ min: HEADER_LENGTH, max: validBytes.length - 1 });

async function getFailureReason(bytes: Uint8Array, recoveryCode?: string) {
  try {
    await previewRestore(undefined, await openBackupBytes(bytes, recoveryCode));
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    return error.reason;
  }
}

describe('a backup that cannot be restored', () => {
  it('has the reason wrong-code when one digit of the code differs', async () => {
    expect(await getFailureReason(validBytes, `0${RECOVERY_CODE.slice(1)}`)).toBe('wrong-code');
  });

  it('has the reason newer-version when its version is 2', async () => {
    expect(await getFailureReason(validBytes.with(HEADER_LENGTH - 1, 2))).toBe('newer-version');
  });

  it('has the reason not-a-backup for arbitrary bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ size: 'medium' }), async (bytes) => {
        expect(await getFailureReason(bytes)).toBe('not-a-backup');
      }),
    );
  });

  it('is damaged wherever a byte is changed', async () => {
    await fc.assert(
      fc.asyncProperty(anyBodyOffset, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
        const bytes = validBytes.with(offset, validBytes[offset] ^ mask);

        expect(await getFailureReason(bytes)).toBe('damaged');
      }),
    );
  });

  it('is damaged wherever it is truncated', async () => {
    await fc.assert(
      fc.asyncProperty(anyBodyOffset, async (length) => {
        expect(await getFailureReason(validBytes.subarray(0, length))).toBe('damaged');
      }),
    );
  });

  it.each([
    ['removed', frames.chunks.slice(0, -1)],
    ['reordered', frames.chunks.toReversed()],
  ])('is damaged when chunks are %s', async (_change, chunks) => {
    expect(await getFailureReason(encodeBackupFile({ ...frames, chunks }))).toBe('damaged');
  });

  it('is damaged when an authentic chunk holds an invalid record', async () => {
    const { manifest } = await openBackupBytes(validBytes);
    const { encryptFrame } = createFrameCipher(backupOptions.cipher, RECOVERY_CODE);
    const anyTable = fc.constantFrom('entries', 'messages', 'entitlements', 'unknown');

    await fc.assert(
      fc.asyncProperty(anyTable, fc.jsonValue(), async (table, record) => {
        const label = getChunkLabel(manifest.backupId, 0);
        const chunks = frames.chunks.with(
          0,
          await encryptFrame(label, { table, records: [record] }),
        );

        expect(await getFailureReason(encodeBackupFile({ ...frames, chunks }))).toBe('damaged');
      }),
    );
  });
});
