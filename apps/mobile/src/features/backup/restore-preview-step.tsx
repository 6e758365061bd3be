import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import Flower2 from 'lucide-react-native/icons/flower-2';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement, ReactNode } from 'react';

import { IllustratedIntro } from '../../components/illustrated-intro';
import { SummaryRow } from '../../components/summary-row';
import { TaskButton } from '../../components/task-button';
import { useAnnouncement } from '../../services/use-announcement';
import type { RestoreCounts, RestorePreview } from '../../storage/backup/restore-backup';
import { useStorageState } from '../../storage/storage-provider';
import { tables, type Table } from '../../storage/tables';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import type { Tone } from '../../ui/palettes';
import { Screen } from '../../ui/screen';

interface RestorePreviewStepProps {
  header: ReactNode;
  createdAt: string;
  preview: RestorePreview;
  progressPercent: number | undefined;
  onChooseFile: () => void;
  onRestore: () => void;
}

const TITLE = 'Ready to restore';

const previewRows: { table: Table; title: string; icon: LucideIcon; tone: Tone }[] = [
  { table: tables.entries, title: 'Journal entries', icon: NotebookPen, tone: 'green' },
  { table: tables.sessions, title: 'Practice sessions', icon: Flower2, tone: 'blue' },
  { table: tables.conversations, title: 'Conversations', icon: MessageCircle, tone: 'violet' },
  { table: tables.miniPlans, title: 'Mini-plans', icon: ListChecks, tone: 'primary' },
  { table: tables.checkIns, title: 'Check-ins', icon: Sun, tone: 'amber' },
  { table: tables.safetyPlans, title: 'Safety plan', icon: HeartHandshake, tone: 'rose' },
  { table: tables.crisisContacts, title: 'Contacts', icon: Phone, tone: 'rose' },
];

function describeChanges(counts: RestoreCounts | undefined): string | undefined {
  if (!counts) return 'None in this backup';
  if (counts.changeCount === 0) return 'Already on this phone';
  if (counts.changeCount === counts.recordCount) return undefined;
  return `${counts.changeCount.toLocaleString('en-GB')} to bring back`;
}

export function RestorePreviewStep({
  header,
  createdAt,
  preview,
  progressPercent,
  onChooseFile,
  onRestore,
}: RestorePreviewStepProps): ReactElement {
  const { storage } = useStorageState();
  const rows = previewRows.filter(({ table }) => table === tables.entries || preview.has(table));
  useAnnouncement(TITLE);
  return (
    <Screen
      header={header}
      footer={
        <TaskButton
          label="Restore"
          progressLabel="Restoring"
          progressPercent={progressPercent}
          onPress={onRestore}
        />
      }
    >
      <IllustratedIntro
        title={TITLE}
        message={`Backed up on ${format(createdAt, "d MMMM yyyy 'at' H:mm")}.`}
      />
      <Notice
        tone="primary"
        icon={ShieldCheck}
        title="Nothing is deleted"
        message={
          storage
            ? 'Where this phone and the backup have the same item, the newer one is kept.'
            : 'The journal that won’t open is set aside and kept on this phone.'
        }
      />
      <ListGroup title="In this backup">
        {rows.map(({ table, ...row }) => (
          <SummaryRow
            key={table.name}
            subtitle={describeChanges(preview.get(table))}
            count={preview.get(table)?.recordCount}
            {...row}
          />
        ))}
      </ListGroup>
      <Button label="Choose another file" variant="plain" size="compact" onPress={onChooseFile} />
    </Screen>
  );
}
