import { formatCount } from '@cbt/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportFileStep } from './import-file-step';
import { ImportPreviewStep } from './import-preview-step';
import { useImport } from './use-import';
import { TaskResultScreen } from '../../components/task-result-screen';
import { Header } from '../../ui/header';

export function ImportScreen(): ReactElement {
  const { step, progressPercent, chooseFile, confirmImport, closePreview } = useImport();
  switch (step.name) {
    case 'file':
      return (
        <ImportFileStep
          refusal={step.refusal}
          progressPercent={progressPercent}
          onChooseFile={chooseFile}
        />
      );
    case 'preview':
      return (
        <ImportPreviewStep
          preview={step.preview}
          progressPercent={progressPercent}
          onImport={() => confirmImport(step.preview.entries)}
          onChooseFile={chooseFile}
          onBack={closePreview}
        />
      );
    case 'done':
      return (
        <TaskResultScreen
          header={<Header title="Import" exit="close" />}
          scene="journal"
          title="Your writing is here"
          message={`${formatCount(step.importedCount, 'entry is', 'entries are')} now in your journal.`}
          action={{ label: 'Open journal', onPress: () => router.dismissTo('/journal') }}
        />
      );
  }
}
