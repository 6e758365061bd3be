import { mergeBackupSettings, type BaseRecord } from '@cbt/core';

import type { ProgressListener } from '../batches';
import type { SqlReader } from '../record-sql';
import { getSettings } from '../settings';
import type { Storage } from '../storage';
import { readStoredVersions } from '../stored-versions';
import { tables, type Table } from '../tables';
import type { OpenedBackup } from './open-backup';

export interface RestoreCounts {
  recordCount: number;
  /** The records that the phone lacks or has in an older version. */
  changeCount: number;
}

/** Has no key for a table that is empty in the backup. */
export type RestorePreview = ReadonlyMap<Table, RestoreCounts>;

/** An unreadable stored record counts as absent, so that the backup repairs it. */
async function selectNewerRecords(
  reader: SqlReader,
  table: Table,
  records: BaseRecord[],
): Promise<BaseRecord[]> {
  const storedRecords = await readStoredVersions(reader, table, records);
  return records.filter(
    ({ id, updatedAt }) => updatedAt > (storedRecords.get(id)?.updatedAt ?? ''),
  );
}

async function selectChanges(
  reader: SqlReader,
  table: Table,
  records: BaseRecord[],
): Promise<BaseRecord[]> {
  const newerRecords = await selectNewerRecords(reader, table, records);
  // A working copy from before the phone last saved its entry would bring old text to the editor.
  if (table === tables.workingCopies)
    return selectNewerRecords(reader, tables.entries, newerRecords);
  return newerRecords;
}

/** Validates the whole backup and counts what a restore would change. It writes nothing. */
export async function previewRestore(
  storage: Storage | undefined,
  backup: OpenedBackup,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  const preview = new Map<Table, RestoreCounts>();
  await backup.visitChunks(onProgress, async (table, records) => {
    const changes = storage ? await selectChanges(storage, table, records) : records;
    const { recordCount = 0, changeCount = 0 } = preview.get(table) ?? {};
    preview.set(table, {
      recordCount: recordCount + records.length,
      changeCount: changeCount + changes.length,
    });
  });
  return preview;
}

/** Merges by id in one transaction. The newer record wins, and nothing is deleted. */
export function restoreBackup(
  storage: Storage,
  backup: OpenedBackup,
  now: Date,
  onProgress?: ProgressListener,
): Promise<void> {
  return storage.write(async (transaction) => {
    await backup.visitChunks(onProgress, async (table, records) => {
      await transaction.putRecords(table, await selectChanges(transaction, table, records));
    });
    const settings = mergeBackupSettings(getSettings(storage), backup.manifest, now);
    await transaction.putRecord(tables.settings, settings);
  });
}
