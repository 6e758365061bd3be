import {
  hasBackupSignature,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  parseImportFileInSteps,
  type ImportResult,
} from '@cbt/core';

import type { PickedFile } from '../../services/files';
import { reportProgress, scaleProgress, type ProgressListener } from '../../storage/batches';

export type ImportRefusal = { outcome: 'backup' } | { outcome: 'refused'; message: string };
type ImportReading = ImportRefusal | ({ outcome: 'parsed' } & ImportResult);

// The phone's TextDecoder is written in JavaScript, so a large file is decoded in parts.
const DECODE_CHUNK_BYTES = 250_000;

/** Resolves to `undefined` unless `bytes` is UTF-8, so that no character is silently replaced. */
async function decodeUtf8(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<string | undefined> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  try {
    for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
      const end = offset + DECODE_CHUNK_BYTES;
      parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
      await reportProgress(onProgress, end / bytes.length);
    }
  } catch {
    return undefined;
  }
  return parts.join('');
}

function refuseFile(message: string): ImportRefusal {
  return { outcome: 'refused', message };
}

export async function readImportFile(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<ImportReading> {
  if (file.sizeBytes > MAX_IMPORT_BYTES)
    return refuseFile(`It’s over ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`);
  const bytes = await file.readBytes();
  if (hasBackupSignature(bytes)) return { outcome: 'backup' };
  const text = await decodeUtf8(bytes, scaleProgress(onProgress, 0, 0.2));
  if (text === undefined)
    return refuseFile('It isn’t UTF-8 text. If it’s a spreadsheet, save it as “CSV UTF-8” first.');

  const steps = parseImportFileInSteps(text);
  let step = steps.next();
  while (!step.done) {
    await reportProgress(scaleProgress(onProgress, 0.2, 1), step.value);
    step = steps.next();
  }
  const { entries, errors } = step.value;
  const fileError = errors.find(({ rowNumber }) => rowNumber === undefined);
  if (fileError) return refuseFile(fileError.message);
  if (entries.length + errors.length === 0) return refuseFile('It has no entries in it.');
  return { outcome: 'parsed', entries, errors };
}
