import { BackupError } from './backup-error';

// docs/file-formats.md describes the layout.

export const MAX_BACKUP_MEGABYTES = 300;
// More than a valid file of that size holds. It bounds the memory that a corrupt one can take.
const MAX_FRAME_COUNT = 100_000;
const BACKUP_VERSION = 1;
const SIGNATURE = Uint8Array.from('CBT-JOURNAL-BACKUP', (character) => character.charCodeAt(0));
const UINT32_LENGTH = 4;
const HEADER_LENGTH = SIGNATURE.length + UINT32_LENGTH;

/** The encrypted parts of a backup file, in file order. */
export interface BackupFrames {
  manifest: Uint8Array;
  chunks: Uint8Array[];
  keyCheck: Uint8Array;
}

export function hasBackupSignature(bytes: Uint8Array): boolean {
  return SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * 1_000_000) throw new BackupError('too-large');
}

export function encodeBackupFile({ manifest, chunks, keyCheck }: BackupFrames): Uint8Array {
  const frames = [manifest, ...chunks, keyCheck];
  const sizeBytes = frames.reduce(
    (sum, frame) => sum + UINT32_LENGTH + frame.length,
    HEADER_LENGTH,
  );
  assertBackupSize(sizeBytes);

  const bytes = new Uint8Array(sizeBytes);
  const view = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);
  view.setUint32(SIGNATURE.length, BACKUP_VERSION);
  let offset = HEADER_LENGTH;
  for (const frame of frames) {
    view.setUint32(offset, frame.length);
    bytes.set(frame, offset + UINT32_LENGTH);
    offset += UINT32_LENGTH + frame.length;
  }
  return bytes;
}

function readUint32(bytes: Uint8Array, offset: number): number {
  if (offset + UINT32_LENGTH > bytes.length) throw new BackupError('damaged');
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset);
}

/** Checks everything that needs no key. The frames are views of `bytes`. */
export function decodeBackupFile(bytes: Uint8Array): BackupFrames {
  if (!hasBackupSignature(bytes)) throw new BackupError('not-a-backup');
  const version = readUint32(bytes, SIGNATURE.length);
  if (version > BACKUP_VERSION) throw new BackupError('newer-version');
  if (version === 0) throw new BackupError('damaged');

  const frames: Uint8Array[] = [];
  for (let offset = HEADER_LENGTH; offset < bytes.length;) {
    const start = offset + UINT32_LENGTH;
    const end = start + readUint32(bytes, offset);
    if (end > bytes.length || frames.length === MAX_FRAME_COUNT) throw new BackupError('damaged');
    frames.push(bytes.subarray(start, end));
    offset = end;
  }
  const manifest = frames.shift();
  const keyCheck = frames.pop();
  if (!manifest || !keyCheck) throw new BackupError('damaged');
  return { manifest, chunks: frames, keyCheck };
}
