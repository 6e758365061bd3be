import { formatRelativeDay, toLocalDate } from '@cbt/core';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { DeleteAllRow } from './delete-all-row';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useToday } from '../../services/use-clock';
import { useSettings } from '../../storage/settings';
import { ListGroup } from '../../ui/list-group';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { useRequestAiConsent } from '../consent/consent-provider';
import { AppLockRow } from '../lock/app-lock-row';

export function DataSettings(): ReactElement {
  const { aiConsent, lastBackupAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const requestAiConsent = useRequestAiConsent();
  const today = useToday();
  const backupStatus = lastBackupAt
    ? `Last backup: ${formatRelativeDay(toLocalDate(new Date(lastBackupAt)), today)}`
    : 'No backup yet';

  function changeAiConsent(isOn: boolean): void {
    if (isOn) void requestAiConsent();
    else void updateSettings({ aiConsent: false });
  }

  return (
    <ListGroup title="Privacy and data">
      <AppLockRow />
      <SwitchRow
        icon={Sparkles}
        title="Allow the AI guide"
        subtitle={aiConsent ? 'It gets only what you send it' : 'None of your words are sent'}
        isOn={aiConsent}
        onChange={changeAiConsent}
      />
      <ListRow icon={Share} title="Export journal" onPress={() => router.navigate('/export')} />
      <ListRow
        icon={Archive}
        title="Back up or restore"
        subtitle={backupStatus}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow icon={Download} title="Import entries" onPress={() => router.navigate('/import')} />
      <DeleteAllRow />
    </ListGroup>
  );
}
