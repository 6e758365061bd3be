import { categoryLabels } from '@cbt/core';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Sprout from 'lucide-react-native/icons/sprout';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';

import { AppearanceRow } from './appearance-row';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useSettings } from '../../storage/settings';
import { ListGroup } from '../../ui/list-group';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { ReminderRow } from '../reminders/reminder-row';

export function PracticeSettings(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const focusAreaTitles = settings.focusAreas.map((area) => categoryLabels[area].shortTitle);
  return (
    <ListGroup title="Practice">
      <ListRow
        icon={Compass}
        title="Focus areas"
        value={focusAreaTitles.join(', ') || 'A mix'}
        onPress={() => router.navigate('/focus-areas')}
      />
      <ReminderRow />
      <AppearanceRow />
      <SwitchRow
        icon={Vibrate}
        title="Haptics"
        isOn={settings.haptics}
        onChange={(haptics) => void updateSettings({ haptics })}
      />
      <SwitchRow
        icon={Sprout}
        title="Hide the streak"
        isOn={settings.hideStreak}
        onChange={(hideStreak) => void updateSettings({ hideStreak })}
      />
    </ListGroup>
  );
}
