import { formatCount } from '@cbt/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { TaskResultScreen } from '../../components/task-result-screen';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';

interface BackupResultProps {
  unreadableCount: number;
  onClose: () => void;
}

export function BackupResult({ unreadableCount, onClose }: BackupResultProps): ReactElement {
  return (
    <TaskResultScreen
      header={<Header title="New backup" exit="close" onExit={onClose} />}
      scene="backup"
      title="Your backup is made"
      // The share sheet does not report whether the user saved the file or cancelled.
      message="Check that the file arrived where you sent it. If you closed the share options without saving, make the backup again."
      action={{ label: 'Done', onPress: onClose }}
    >
      {unreadableCount > 0 && (
        <Notice
          tone="amber"
          icon={TriangleAlert}
          title={`${formatCount(unreadableCount, 'item was', 'items were')} left out`}
          message="Damaged items on this phone can’t be copied. Everything else is in the file. Keep your older backups too."
        />
      )}
    </TaskResultScreen>
  );
}
