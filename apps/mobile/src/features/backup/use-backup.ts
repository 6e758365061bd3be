import { BackupError, MAX_BACKUP_MEGABYTES, toLocalDate, type RecoveryCode } from '@cbt/core';
import { useState } from 'react';

import { useTask } from '../../components/use-task';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useServices } from '../../services/services';
import { createBackup } from '../../storage/backup/create-backup';
import type { ProgressListener } from '../../storage/batches';
import { useStorage } from '../../storage/storage-provider';
import { useHaptics } from '../../ui/use-haptics';
import { useShareGuard } from '../export/use-share-guard';

interface BackupTask {
  progressPercent: number | undefined;
  /** Set once the file has been handed to the share sheet. */
  result: { unreadableCount: number } | undefined;
  /** Says what to do about the last attempt, if it failed. */
  failureMessage: string | undefined;
  saveBackup: () => void;
}

function describeFailure(error: unknown): string {
  if (error instanceof BackupError && error.reason === 'too-large')
    return `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB, and you have more. Export your journal instead, or delete some old conversations.`;
  return 'Your writing is safe. Check your phone’s free space and try again.';
}

export function useBackup(recoveryCode: RecoveryCode): BackupTask {
  const storage = useStorage();
  const { cipher, clock, files } = useServices();
  const updateSettings = useUpdateSettings();
  const canShare = useShareGuard();
  const playCue = useHaptics();
  const { progressPercent, startTask } = useTask();
  const [result, setResult] = useState<BackupTask['result']>();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function shareBackup(onProgress: ProgressListener): Promise<void> {
    setFailureMessage(undefined);
    onProgress(0);
    const now = clock.now();
    const backup = await createBackup(storage, { cipher, recoveryCode, now, onProgress });
    if (!canShare()) return;
    await files.shareFile({
      name: `journal-${toLocalDate(now)}.cbtbackup`,
      mimeType: 'application/octet-stream',
      content: backup.bytes,
    });
    await updateSettings({ lastBackupAt: now.toISOString(), recoveryCode });
    playCue('success');
    setResult({ unreadableCount: backup.unreadableCount });
  }

  return {
    progressPercent,
    result,
    failureMessage,
    saveBackup: () => startTask(shareBackup, (error) => setFailureMessage(describeFailure(error))),
  };
}
