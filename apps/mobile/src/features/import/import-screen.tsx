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
  const message = `${formatCount(importedCount, 'entry is', 'entries are')} now in your journal, in date order.`;
  useAnnouncement(message);
  return (
    <Screen
      header={<Header title="Import" exit="close" />}
      footer={<Button label="Open journal" onPress={() => router.dismissTo('/journal')} />}
    >
      <EmptyState scene="journal" title="Your writing is here" message={message} />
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
