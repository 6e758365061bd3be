import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import type { ImportRefusal } from './read-import-file';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { SummaryRow } from '../../components/summary-row';
import { TaskButton } from '../../components/task-button';
import { Header } from '../../ui/header';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';

interface ImportFileStepProps {
  refusal: ImportRefusal | undefined;
  progressPercent: number | undefined;
  onChooseFile: () => void;
}

function RefusalNotice({ refusal }: { refusal: ImportRefusal }): ReactElement {
  if (refusal.outcome === 'backup') {
    return (
      <Notice
        tone="danger"
        icon={ArchiveRestore}
        title="That file is a backup"
        message="You can open it with your recovery code in Restore."
        action={{ label: 'Go to Restore', onPress: () => router.navigate('/restore') }}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title="That file can’t be imported"
      message={refusal.message}
    />
  );
}

export function ImportFileStep({
  refusal,
  progressPercent,
  onChooseFile,
}: ImportFileStepProps): ReactElement {
  return (
    // The key resets the scroll position, which brings a refusal into view.
    <Screen
      key={refusal?.outcome}
      header={<Header title="Import" />}
      footer={
        <TaskButton
          label="Choose a file"
          icon={FolderOpen}
          progressLabel="Reading your file"
          progressPercent={progressPercent}
          onPress={onChooseFile}
        />
      }
    >
      {refusal && <RefusalNotice refusal={refusal} />}
      <IllustratedIntro
        scene={refusal ? undefined : 'journal'}
        title="Bring your entries"
        message="You’ll see a preview first, and nothing is ever added twice."
      />
      <ListGroup title="Files that work">
        <SummaryRow
          icon={FileSpreadsheet}
          tone="green"
          title="A CSV from this app"
          subtitle="Even after a spreadsheet has saved it"
        />
        <SummaryRow
          icon={Smartphone}
          tone="blue"
          title="An export from FreeCBT"
          subtitle="Its backup text, JSON or CSV"
        />
      </ListGroup>
    </Screen>
  );
}
