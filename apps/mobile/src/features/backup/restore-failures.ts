import { BackupError, MAX_BACKUP_MEGABYTES, type BackupFailure } from '@cbt/core';

export type RestoreFailure = BackupFailure | 'read-failed' | 'write-failed';

export const restoreFailureTexts: Record<RestoreFailure, { title: string; message: string }> = {
  'not-a-backup': {
    title: 'That file isn’t a backup',
    message:
      'Look for a name that ends in .cbtbackup. For a CSV or a FreeCBT file, use Import in Settings.',
  },
  'newer-version': {
    title: 'That backup is from a newer version',
    message: 'Update the app, then choose the file again.',
  },
  damaged: {
    title: 'That backup is damaged or incomplete',
    message: 'Nothing on this phone has changed. Download the file again, or try another backup.',
  },
  'wrong-code': {
    title: 'That code doesn’t open this backup',
    message: 'Check each character, or try another code.',
  },
  'too-large': {
    title: 'That file is too large to be a backup',
    message: `A backup is at most ${MAX_BACKUP_MEGABYTES} MB, and its name ends in .cbtbackup.`,
  },
  'read-failed': {
    title: 'That file didn’t open',
    message: 'If it’s in cloud storage, download it to this phone first, then try again.',
  },
  'write-failed': {
    title: 'Nothing was restored',
    message: 'Your backup file is safe. Check your phone’s free space and try again.',
  },
};

export function getReadFailure(error: unknown): RestoreFailure {
  return error instanceof BackupError ? error.reason : 'read-failed';
}

export function formatRestoreFailure(failure: RestoreFailure): string {
  const { title, message } = restoreFailureTexts[failure];
  return `${title}. ${message}`;
}
