import { formatCount } from '@cbt/core';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ImportErrorList } from './import-error-list';
import type { ImportPreview } from './use-import';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { SummaryRow } from '../../components/summary-row';
import { TaskButton } from '../../components/task-button';
import { useAnnouncement } from '../../services/use-announcement';
import { useToday } from '../../services/use-clock';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { GroupTitle, ListGroup } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { useBackButton } from '../../ui/use-back-button';
import { EntryExcerpt } from '../export/entry-excerpt';

interface ImportPreviewStepProps {
  preview: ImportPreview;
  progressPercent: number | undefined;
  onImport: () => void;
  onChooseFile: () => void;
  onBack: () => void;
}

const SAMPLE_ENTRY_COUNT = 3;

export function ImportPreviewStep({
  preview: { fileName, entries, errors, addedEntries, updatedEntries },
  progressPercent,
  onImport,
  onChooseFile,
  onBack,
}: ImportPreviewStepProps): ReactElement {
  const today = useToday();
  const changeCount = addedEntries.length + updatedEntries.length;
  const unchangedCount = entries.length - changeCount;
  const sampleEntries = addedEntries.slice(0, SAMPLE_ENTRY_COUNT);
  const title = changeCount > 0 ? 'Ready to import' : 'Nothing to add';
  const countRows = [
    { icon: CirclePlus, tone: 'green', title: 'New entries', count: addedEntries.length },
    {
      icon: RefreshCw,
      tone: 'blue',
      title: 'Newer versions',
      subtitle: 'These update entries you have',
      count: updatedEntries.length,
    },
    { icon: CopyCheck, tone: 'neutral', title: 'Already in your journal', count: unchangedCount },
    { icon: TriangleAlert, tone: 'amber', title: 'Can’t be read', count: errors.length },
  ] as const;
  useAnnouncement(title);
  useBackButton(onBack);

  return (
    <Screen
      header={<Header title="Import" onExit={onBack} />}
      footer={
        changeCount > 0 ? (
          <TaskButton
            label={`Import ${formatCount(changeCount, 'entry', 'entries')}`}
            progressLabel="Importing"
            progressPercent={progressPercent}
            onPress={onImport}
          />
        ) : (
          <Button label="Choose another file" onPress={onChooseFile} />
        )
      }
    >
      <IllustratedIntro
        scene={changeCount + errors.length === 0 ? 'search' : undefined}
        title={title}
        message={`From ${fileName}`}
      />
      <ListGroup>
        {countRows.map((row) => row.count > 0 && <SummaryRow key={row.title} {...row} />)}
      </ListGroup>
      {errors.length > 0 && <ImportErrorList errors={errors} />}
      {sampleEntries.length > 0 && <GroupTitle>A first look</GroupTitle>}
      {sampleEntries.map((entry) => (
        <Card key={entry.id} accessible>
          <EntryExcerpt entry={entry} today={today} />
        </Card>
      ))}
      {changeCount > 0 && (
        <Button label="Choose another file" variant="plain" size="compact" onPress={onChooseFile} />
      )}
    </Screen>
  );
}
