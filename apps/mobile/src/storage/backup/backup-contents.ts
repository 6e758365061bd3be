import {
  backupSettingsSchema,
  decodeRecoveryCode,
  timestampSchema,
  type RecoveryCode,
} from '@cbt/core';
import { type } from 'arktype';

import type { Cipher } from '../../services/files';
import { tables, type Table } from '../tables';

// Some settings travel in the manifest. The entitlement comes from the store account.
const { settings, entitlements, workingCopies, ...otherTables } = tables;

/** Working copies come first, so that a restore compares them with the phone's own entries. */
export const backupTables: readonly Table[] = [workingCopies, ...Object.values(otherTables)];

export const manifestSchema = type({
  backupId: 'string',
  createdAt: timestampSchema,
  chunkCount: 'number.integer >= 0',
  settings: backupSettingsSchema,
});
export type BackupManifest = typeof manifestSchema.infer;

export const chunkSchema = type({ table: 'string', records: 'unknown[]' });

/** A frame's label is its additional data, so a frame that is moved fails authentication. */
export const MANIFEST_LABEL = 'manifest';
export const KEY_CHECK_LABEL = 'key-check';

export function getChunkLabel(backupId: string, chunkIndex: number): string {
  return `${backupId}/${chunkIndex}`;
}

export interface FrameCipher {
  encryptFrame: (label: string, value: object) => Promise<Uint8Array>;
  /** Resolves to `undefined` if the frame fails authentication or is not JSON. */
  decryptFrame: (label: string, frame: Uint8Array) => Promise<unknown>;
}

export function createFrameCipher(cipher: Cipher, recoveryCode: RecoveryCode): FrameCipher {
  const key = decodeRecoveryCode(recoveryCode);
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  return {
    encryptFrame: (label, value) =>
      cipher.encrypt(encoder.encode(JSON.stringify(value)), key, encoder.encode(label)),
    decryptFrame: (label, frame) =>
      cipher
        .decrypt(frame, key, encoder.encode(label))
        .then((plaintext): unknown => JSON.parse(decoder.decode(plaintext)))
        .catch(() => undefined),
  };
}
