import { formatCount } from '@cbt/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportFileStep } from './import-file-step';
import { ImportPreviewStep } from './import-preview-step';
import { useImport } from './use-import';
import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';

function ImportDoneStep({ importedCount }: { importedCount: number }): ReactElement {
  const title = `${formatCount(importedCount, 'entry', 'entries')} imported`;
  useAnnouncement(title);
  return (
    <Screen
      header={<Header title="Import" exit="close" />}
      footer={<Button label="Open journal" onPress={() => router.dismissTo('/journal')} />}
    >
      <EmptyState
        scene="journal"
        title={title}
        message="You’ll find your writing in the journal, under the dates when you wrote it."
      />
    </Screen>
  );
}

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
      return <ImportDoneStep importedCount={step.importedCount} />;
  }
}
