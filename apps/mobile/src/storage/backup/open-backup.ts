import { BackupError, decodeBackupFile, type BaseRecord, type RecoveryCode } from '@cbt/core';

import type { Cipher } from '../../services/files';
import { reportProgress, type ProgressListener } from '../batches';
import type { Table } from '../tables';
import {
  backupTables,
  chunkSchema,
  createFrameCipher,
  getChunkLabel,
  KEY_CHECK_LABEL,
  MANIFEST_LABEL,
  manifestSchema,
  type BackupManifest,
} from './backup-contents';

export type ChunkVisitor = (table: Table, records: BaseRecord[]) => Promise<void>;

export interface OpenedBackup {
  manifest: BackupManifest;
  /** Decrypts and validates one chunk at a time. Rejects with `BackupError` at a damaged one. */
  visitChunks: (
    onProgress: ProgressListener | undefined,
    visitChunk: ChunkVisitor,
  ) => Promise<void>;
}

function parseChunk(chunk: unknown): { table: Table; records: BaseRecord[] } {
  if (!chunkSchema.allows(chunk)) throw new BackupError('damaged');
  const { records } = chunk;
  const table = backupTables.find(({ name }) => name === chunk.table);
  if (!table || !records.every((record) => table.isValidRecord(record)))
    throw new BackupError('damaged');
  return { table, records };
}

/** Rejects with `BackupError`. */
export async function openBackup(
  bytes: Uint8Array,
  recoveryCode: RecoveryCode,
  cipher: Cipher,
): Promise<OpenedBackup> {
  const frames = decodeBackupFile(bytes);
  const { decryptFrame } = createFrameCipher(cipher, recoveryCode);
  const manifest = await decryptFrame(MANIFEST_LABEL, frames.manifest);
  const keyCheck = await decryptFrame(KEY_CHECK_LABEL, frames.keyCheck);
  // AES-GCM fails alike for a wrong key and for damage, but only a wrong key fails at both ends.
  if (!manifest && !keyCheck) throw new BackupError('wrong-code');
  if (!keyCheck || !manifestSchema.allows(manifest) || manifest.chunkCount !== frames.chunks.length)
    throw new BackupError('damaged');

  return {
    manifest,
    async visitChunks(onProgress, visitChunk) {
      for (const [chunkIndex, frame] of frames.chunks.entries()) {
        const chunk = await decryptFrame(getChunkLabel(manifest.backupId, chunkIndex), frame);
        const { table, records } = parseChunk(chunk);
        await visitChunk(table, records);
        await reportProgress(onProgress, (chunkIndex + 1) / manifest.chunkCount);
      }
    },
  };
}
