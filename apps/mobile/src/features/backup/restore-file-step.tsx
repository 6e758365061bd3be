import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileLock from 'lucide-react-native/icons/file-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement, ReactNode } from 'react';

import { restoreFailureTexts, type RestoreFailure } from './restore-failures';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { SummaryRow } from '../../components/summary-row';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';

interface RestoreFileStepProps {
  header: ReactNode;
  failure: RestoreFailure | undefined;
  onChooseFile: () => void;
}

export function RestoreFileStep({
  header,
  failure,
  onChooseFile,
}: RestoreFileStepProps): ReactElement {
  return (
    // The key resets the scroll position, which brings a new failure into view.
    <Screen
      key={failure}
      header={header}
      footer={<Button label="Choose backup file" icon={FolderOpen} onPress={onChooseFile} />}
    >
      {failure && <Notice tone="danger" icon={CircleAlert} {...restoreFailureTexts[failure]} />}
      <IllustratedIntro
        scene={failure ? undefined : 'backup'}
        title="Restore a backup"
        message="Bring your writing back. You’ll see what’s in the file before anything changes."
      />
      <ListGroup title="What you’ll need">
        <SummaryRow
          icon={FileLock}
          tone="blue"
          title="Your backup file"
          subtitle="Its name ends in .cbtbackup"
        />
        <SummaryRow
          icon={KeyRound}
          tone="violet"
          title="Your recovery code"
          subtitle="You kept it when you made the backup"
        />
      </ListGroup>
    </Screen>
  );
}
