import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useReminder } from './reminder-provider';
import { ListRow } from '../../ui/list-row';

export function ReminderRow(): ReactElement {
  const { activeTime = 'Off', isPermissionDenied, hasFailed } = useReminder();
  return (
    <ListRow
      icon={Bell}
      title="Daily reminder"
      subtitle={isPermissionDenied ? 'Notifications are off in your phone’s settings.' : undefined}
      value={hasFailed ? 'Needs a look' : activeTime}
      onPress={() => router.navigate('/reminder')}
    />
  );
}
