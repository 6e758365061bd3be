import {
  encodeBackupFile,
  generateId,
  selectBackupSettings,
  type BaseRecord,
  type RecoveryCode,
} from '@cbt/core';

import type { Cipher } from '../../services/files';
import { processInBatches, scaleProgress, type ProgressListener } from '../batches';
import { parseRecord } from '../record-sql';
import { getSettings } from '../settings';
import type { Storage } from '../storage';
import {
  backupTables,
  createFrameCipher,
  getChunkLabel,
  KEY_CHECK_LABEL,
  MANIFEST_LABEL,
  type BackupManifest,
} from './backup-contents';
import { openBackup, type ChunkVisitor } from './open-backup';
import { queryBackupIds, readBackupRows } from './read-backup-rows';

interface BackupOptions {
  cipher: Cipher;
  recoveryCode: RecoveryCode;
  now: Date;
  onProgress?: ProgressListener;
}

export interface CreatedBackup {
  bytes: Uint8Array;
  /** The number of stored records that failed validation and are not in the file. */
  unreadableCount: number;
}

/** A request that is in flight now will never finish on the phone that restores it. */
function failPendingRequest(record: BaseRecord & { state?: string }): typeof record {
  const isPending = record.state === 'pending' || record.state === 'sending';
  return isPending ? { ...record, state: 'failed' } : record;
}

/** Resolves to the number of unreadable records, which are skipped. */
async function visitStoredChunks(
  storage: Storage,
  onProgress: ProgressListener,
  visitChunk: ChunkVisitor,
): Promise<number> {
  const tableIds = await Promise.all(
    backupTables.map(async (table) => ({
      table,
      ids: await queryBackupIds(storage, table),
    })),
  );
  const totalCount = tableIds.reduce((sum, { ids }) => sum + ids.length, 0);
  let visitedCount = 0;
  let unreadableCount = 0;
  for (const { table, ids } of tableIds) {
    await processInBatches(
      ids,
      () => onProgress(visitedCount / totalCount),
      async (batchIds) => {
        const rows = await readBackupRows(storage, table, batchIds);
        const records = rows.flatMap((row) => parseRecord(table, row.json) ?? []);
        await visitChunk(table, records.map(failPendingRequest));
        visitedCount += batchIds.length;
        unreadableCount += rows.length - records.length;
      },
    );
  }
  return unreadableCount;
}

export async function createBackup(
  storage: Storage,
  { cipher, recoveryCode, now, onProgress }: BackupOptions,
): Promise<CreatedBackup> {
  const { encryptFrame } = createFrameCipher(cipher, recoveryCode);
  const backupId = generateId();
  const chunks: Uint8Array[] = [];
  const unreadableCount = await visitStoredChunks(
    storage,
    scaleProgress(onProgress, 0, 0.6),
    async (table, records) => {
      const label = getChunkLabel(backupId, chunks.length);
      chunks.push(await encryptFrame(label, { table: table.name, records }));
    },
  );
  const manifest: BackupManifest = {
    backupId,
    createdAt: now.toISOString(),
    chunkCount: chunks.length,
    settings: selectBackupSettings(getSettings(storage)),
  };
  const bytes = encodeBackupFile({
    manifest: await encryptFrame(MANIFEST_LABEL, manifest),
    chunks,
    keyCheck: await encryptFrame(KEY_CHECK_LABEL, {}),
  });

  // Reading the file back rejects, while the originals still exist, if a restore would refuse it.
  const backup = await openBackup(bytes, recoveryCode, cipher);
  await backup.visitChunks(scaleProgress(onProgress, 0.6, 1), () => Promise.resolve());
  return { bytes, unreadableCount };
}
