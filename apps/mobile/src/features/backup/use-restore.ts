import { assertBackupSize, decodeBackupFile, type RecoveryCode } from '@cbt/core';
import { useState } from 'react';

import { formatRestoreFailure, getReadFailure, type RestoreFailure } from './restore-failures';
import { useTask } from '../../components/use-task';
import { useServices } from '../../services/services';
import { openBackup, type OpenedBackup } from '../../storage/backup/open-backup';
import {
  previewRestore,
  restoreBackup,
  type RestorePreview,
} from '../../storage/backup/restore-backup';
import type { ProgressListener } from '../../storage/batches';
import type { Storage } from '../../storage/storage';
import { useStorageController, useStorageState } from '../../storage/storage-provider';
import { showToast } from '../../ui/toast';
import { useHaptics } from '../../ui/use-haptics';

type RestoreStep =
  | { name: 'file' }
  | { name: 'code'; fileName: string; bytes: Uint8Array }
  | { name: 'preview'; backup: OpenedBackup; preview: RestorePreview }
  | { name: 'done' };

interface RestoreFlow {
  step: RestoreStep;
  failure: RestoreFailure | undefined;
  progressPercent: number | undefined;
  chooseFile: () => void;
  unlockFile: (bytes: Uint8Array, recoveryCode: RecoveryCode) => void;
  confirmRestore: (backup: OpenedBackup) => void;
}

export function useRestore(): RestoreFlow {
  const { cipher, clock, files } = useServices();
  const controller = useStorageController();
  const { storage } = useStorageState();
  const playCue = useHaptics();
  const { progressPercent, startTask } = useTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });
  const [failure, setFailure] = useState<RestoreFailure>();

  async function readFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    setFailure(undefined);
    assertBackupSize(file.sizeBytes);
    const bytes = await file.readBytes();
    // Refuses an unusable file before the user types a code for it.
    decodeBackupFile(bytes);
    setStep({ name: 'code', fileName: file.name, bytes });
  }

  function handleReadError(error: unknown): void {
    const readFailure = getReadFailure(error);
    setFailure(readFailure);
    if (readFailure !== 'wrong-code') setStep({ name: 'file' });
  }

  function unlockFile(bytes: Uint8Array, recoveryCode: RecoveryCode): void {
    startTask(async (onProgress) => {
      setFailure(undefined);
      onProgress(0);
      const backup = await openBackup(bytes, recoveryCode, cipher);
      const preview = await previewRestore(storage, backup, onProgress);
      setStep({ name: 'preview', backup, preview });
    }, handleReadError);
  }

  // Both outcomes are toasts, because reopening the database unmounts the recovery screen.
  async function mergeBackup(backup: OpenedBackup, onProgress: ProgressListener): Promise<void> {
    const mergeInto = (target: Storage): Promise<void> =>
      restoreBackup(target, backup, clock.now(), onProgress);
    onProgress(0);
    await (storage ? mergeInto(storage) : controller.archiveAndReopen(mergeInto));
    playCue('success');
    showToast('success', 'Backup restored');
    setStep({ name: 'done' });
  }

  return {
    step,
    failure,
    progressPercent,
    unlockFile,
    chooseFile: () => startTask(readFile, handleReadError),
    confirmRestore: (backup) =>
      startTask(
        (onProgress) => mergeBackup(backup, onProgress),
        () => showToast('error', formatRestoreFailure('write-failed')),
      ),
  };
}
