import type { ReactElement } from 'react';

import { RestoreCodeStep } from './restore-code-step';
import { RestoreFileStep } from './restore-file-step';
import { RestorePreviewStep } from './restore-preview-step';
import { useRestore } from './use-restore';
import { PanicHelpButton } from '../../components/panic-help-button';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useBackButton } from '../../ui/use-back-button';

/** Also works while storage has failed: it then archives the database and fills a new one. */
export function RestoreScreen({ onClose = navigateBack }: { onClose?: () => void }): ReactElement {
  const { step, failure, progressPercent, chooseFile, unlockFile, confirmRestore } = useRestore();
  useBackButton(onClose);
  const header = <Header exit="close" onExit={onClose} actions={<PanicHelpButton />} />;

  switch (step.name) {
    case 'file':
      return <RestoreFileStep header={header} failure={failure} onChooseFile={chooseFile} />;
    case 'code':
      return (
        <RestoreCodeStep
          header={header}
          fileName={step.fileName}
          failure={failure}
          progressPercent={progressPercent}
          onChooseFile={chooseFile}
          onUnlock={(recoveryCode) => unlockFile(step.bytes, recoveryCode)}
        />
      );
    case 'preview':
      return (
        <RestorePreviewStep
          header={header}
          createdAt={step.backup.manifest.createdAt}
          preview={step.preview}
          progressPercent={progressPercent}
          onChooseFile={chooseFile}
          onRestore={() => confirmRestore(step.backup)}
        />
      );
    case 'done':
      return (
        <Screen header={header} footer={<Button label="Done" onPress={onClose} />}>
          <EmptyState
            scene="journal"
            title="Welcome back"
            message="Your writing is here. On a new phone, set up the app lock and your reminder again in Settings, and restore Premium there if you have it."
          />
        </Screen>
      );
  }
}
