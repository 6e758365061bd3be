import { formatRecordTime, generateRecoveryCode } from '@cbt/core';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { CreateBackupStep } from './create-backup-step';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { SummaryRow } from '../../components/summary-row';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useToday } from '../../services/use-clock';
import { useSettings } from '../../storage/settings';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { IconBadge } from '../../ui/icon-badge';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

export function BackupScreen(): ReactElement {
  const { lastBackupAt, recoveryCode: storedCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const [isCreating, setIsCreating] = useState(false);
  // A replacement code is stored only with its first backup, and is held here until then.
  const [recoveryCode, setRecoveryCode] = useState(() => storedCode ?? generateRecoveryCode());

  function startBackup(): void {
    // A code that the user has written down must not change if they leave before the backup.
    if (!storedCode) void updateSettings({ recoveryCode });
    setIsCreating(true);
  }

  if (isCreating) {
    return (
      <CreateBackupStep
        key={recoveryCode}
        recoveryCode={recoveryCode}
        isPreviousCode={lastBackupAt !== undefined && recoveryCode === storedCode}
        onReplaceCode={() => setRecoveryCode(generateRecoveryCode())}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Screen
      header={<Header title="Back up or restore" />}
      footer={<Button label="Make a backup" onPress={startBackup} />}
    >
      <IllustratedIntro
        scene="backup"
        title="Keep a safe copy"
        message="Your journal, practice and conversations live only on this phone. A backup puts them in one file, to keep wherever you choose."
      />
      <ListGroup>
        <SummaryRow
          icon={CalendarCheck}
          tone={lastBackupAt ? 'green' : 'amber'}
          title={lastBackupAt ? 'Last backup' : 'No backup yet'}
          subtitle={
            lastBackupAt ? formatRecordTime(lastBackupAt, today) : 'It takes about a minute'
          }
        />
        <SummaryRow
          icon={KeyRound}
          tone="violet"
          title="Only you can open it"
          subtitle="It’s encrypted with your recovery code"
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          leading={<IconBadge icon={ArchiveRestore} size={40} />}
          title="Restore a backup"
          subtitle="From this phone or an earlier one"
          onPress={() => router.navigate('/restore')}
        />
      </ListGroup>
    </Screen>
  );
}
