import type { ImportResult, JournalEntry } from '@cbt/core';
import { useState } from 'react';

import { readImportFile, type ImportRefusal } from './read-import-file';
import { useTask } from '../../components/use-task';
import { useServices } from '../../services/services';
import { scaleProgress, type ProgressListener } from '../../storage/batches';
import { importEntries, previewImport, type ImportChanges } from '../../storage/import';
import { useStorage } from '../../storage/storage-provider';
import { showToast } from '../../ui/toast';
import { useHaptics } from '../../ui/use-haptics';

export interface ImportPreview extends ImportResult, ImportChanges {
  fileName: string;
}

type ImportStep =
  | { name: 'file'; refusal?: ImportRefusal }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'done'; importedCount: number };

interface ImportFlow {
  step: ImportStep;
  progressPercent: number | undefined;
  chooseFile: () => void;
  confirmImport: (entries: JournalEntry[]) => void;
  closePreview: () => void;
}

const READ_FAILURE: ImportRefusal = {
  outcome: 'refused',
  message: 'It didn’t open. If it’s in cloud storage, download it to this phone and try again.',
};

export function useImport(): ImportFlow {
  const storage = useStorage();
  const { clock, files } = useServices();
  const playCue = useHaptics();
  const { progressPercent, startTask } = useTask();
  const [step, setStep] = useState<ImportStep>({ name: 'file' });

  async function readFile(onProgress: ProgressListener): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    setStep({ name: 'file' });
    onProgress(0);
    const reading = await readImportFile(file, scaleProgress(onProgress, 0, 0.8));
    if (reading.outcome !== 'parsed') return setStep({ name: 'file', refusal: reading });
    const { entries, errors } = reading;
    const onPreviewProgress = scaleProgress(onProgress, 0.8, 1);
    const changes = await previewImport(storage, entries, clock.now(), onPreviewProgress);
    setStep({ name: 'preview', preview: { fileName: file.name, entries, errors, ...changes } });
  }

  async function saveEntries(entries: JournalEntry[], onProgress: ProgressListener): Promise<void> {
    onProgress(0);
    const importedCount = await importEntries(storage, entries, clock.now(), onProgress);
    playCue('success');
    setStep({ name: 'done', importedCount });
  }

  return {
    step,
    progressPercent,
    chooseFile: () => startTask(readFile, () => setStep({ name: 'file', refusal: READ_FAILURE })),
    confirmImport: (entries) =>
      startTask(
        (onProgress) => saveEntries(entries, onProgress),
        () =>
          showToast('error', 'Nothing was imported. Check your phone’s free space and try again.'),
      ),
    closePreview: () => setStep({ name: 'file' }),
  };
}
