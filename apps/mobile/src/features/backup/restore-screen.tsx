import type { ReactElement } from 'react';

import { RestoreCodeStep } from './restore-code-step';
import { RestoreFileStep } from './restore-file-step';
import { RestorePreviewStep } from './restore-preview-step';
import { useRestore } from './use-restore';
import { PanicHelpButton } from '../../components/panic-help-button';
import { TaskResultScreen } from '../../components/task-result-screen';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigate-back';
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
          onRestore={() => confirmRestore(step)}
        />
      );
    case 'done':
      return (
        <TaskResultScreen
          header={header}
          scene="journal"
          title="Welcome back"
          message="Your writing is here. The app lock, your reminder and Premium aren’t in a backup, so check them in Settings."
          action={{ label: 'Done', onPress: onClose }}
        />
      );
  }
}
