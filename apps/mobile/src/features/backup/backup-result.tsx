import { formatCount } from '@cbt/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';

interface BackupResultProps {
  unreadableCount: number;
  onClose: () => void;
}

const TITLE = 'Your backup is made';

export function BackupResult({ unreadableCount, onClose }: BackupResultProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Screen
      header={<Header title="New backup" exit="close" onExit={onClose} />}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {unreadableCount > 0 && (
        <Notice
          tone="amber"
          icon={TriangleAlert}
          title={`${formatCount(unreadableCount, 'item was', 'items were')} left out`}
          message="Damaged items on this phone can’t be copied. Everything else is in the file. Keep your older backups too."
        />
      )}
      {/* The share sheet does not report whether the user saved the file or cancelled. */}
      <EmptyState
        scene="backup"
        title={TITLE}
        message="Check that the file arrived where you sent it. If you closed the share options without saving, make the backup again."
      />
    </Screen>
  );
}
