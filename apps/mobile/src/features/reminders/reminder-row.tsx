import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useReminder } from './reminder-provider';
import { ListRow } from '../../ui/list-row';

export function ReminderRow(): ReactElement {
  const { activeTime = 'Off', isPermissionDenied, hasFailed } = useReminder();
  const failure = hasFailed ? 'Your phone didn’t accept the change' : undefined;
  const problem = isPermissionDenied ? 'Notifications are off on this phone' : failure;
  return (
    <ListRow
      icon={Bell}
      title="Daily reminder"
      subtitle={problem}
      value={problem ? undefined : activeTime}
      onPress={() => router.navigate('/reminder')}
    />
  );
}
