export type BackupFailure =
  'not-a-backup' | 'newer-version' | 'damaged' | 'wrong-code' | 'too-large';

/** It holds no user text. */
export class BackupError extends Error {
  readonly reason: BackupFailure;

  constructor(reason: BackupFailure) {
    super(`Backup file was rejected with reason "${reason}"`);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
