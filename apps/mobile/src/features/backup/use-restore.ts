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
import { getSettings, updateSettings } from '../../storage/settings';
import type { Storage } from '../../storage/storage';
import { useStorageController, useStorageState } from '../../storage/storage-provider';
import { showToast } from '../../ui/toast';
import { useHaptics } from '../../ui/use-haptics';

interface PreviewStep {
  name: 'preview';
  backup: OpenedBackup;
  preview: RestorePreview;
  recoveryCode: RecoveryCode;
}

type RestoreStep =
  | { name: 'file' }
  | { name: 'code'; fileName: string; bytes: Uint8Array }
  | PreviewStep
  | { name: 'done' };

interface RestoreFlow {
  step: RestoreStep;
  failure: RestoreFailure | undefined;
  progressPercent: number | undefined;
  chooseFile: () => void;
  unlockFile: (bytes: Uint8Array, recoveryCode: RecoveryCode) => void;
  confirmRestore: (previewStep: PreviewStep) => void;
}

/** Lets later backups use the code that the user already has, unless this phone has its own. */
async function adoptRecoveryCode(
  storage: Storage,
  recoveryCode: RecoveryCode,
  now: Date,
): Promise<void> {
  if (getSettings(storage).recoveryCode) return;
  // The records are already restored, and after a failure the next backup offers a new code.
  await updateSettings(storage, { recoveryCode }, now).catch(() => undefined);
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
      setStep({ name: 'preview', backup, preview, recoveryCode });
    }, handleReadError);
  }

  async function mergeBackup(
    { backup, recoveryCode }: PreviewStep,
    onProgress: ProgressListener,
  ): Promise<void> {
    async function mergeInto(target: Storage): Promise<void> {
      await restoreBackup(target, backup, clock.now(), onProgress);
      await adoptRecoveryCode(target, recoveryCode, clock.now());
    }

    onProgress(0);
    await (storage ? mergeInto(storage) : controller.archiveAndReopen(mergeInto));
    playCue('success');
    // Reopening the database unmounts the recovery screen, so only a toast can report from there.
    if (storage) setStep({ name: 'done' });
    else showToast('success', 'Backup restored');
  }

  return {
    step,
    failure,
    progressPercent,
    unlockFile,
    chooseFile: () => startTask(readFile, handleReadError),
    confirmRestore: (previewStep) =>
      startTask(
        (onProgress) => mergeBackup(previewStep, onProgress),
        () => showToast('error', formatRestoreFailure('write-failed')),
      ),
  };
}
