import { DEFAULT_REMINDER_TIME, formatReminderTime, parseReminderTime } from '@cbt/core';
import { set } from 'date-fns/set';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';

import { ReminderPreview } from './reminder-preview';
import { useReminder } from './reminder-provider';
import { useServices } from '../../services/services';
import { useAnnouncement } from '../../services/use-announcement';
import { useSettings } from '../../storage/settings';
import { Header } from '../../ui/header';
import { ListGroup } from '../../ui/list-group';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

function PermissionNotice(): ReactElement {
  const { links } = useServices();
  const title = 'Notifications are off';
  useAnnouncement(title);

  function openSystemSettings(): void {
    links.openSystemSettings().catch(() => showToast('error', 'We couldn’t open the settings.'));
  }

  return (
    <Notice
      icon={BellOff}
      tone="amber"
      title={title}
      message="The reminder stays off until you allow notifications for this app in your phone’s settings."
      action={{ label: 'Open phone settings', onPress: openSystemSettings }}
    />
  );
}

export function ReminderScreen(): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const { reminderTime = DEFAULT_REMINDER_TIME } = useSettings();
  const reminder = useReminder();
  const [pickerValue, setPickerValue] = useState<Date>();

  function openPicker(): void {
    const { hour, minute } = parseReminderTime(reminderTime);
    setPickerValue(set(clock.now(), { hours: hour, minutes: minute }));
  }

  function confirmTime(value: Date): void {
    setPickerValue(undefined);
    void reminder.enableReminder(formatReminderTime(value));
  }

  function toggleReminder(isOn: boolean): void {
    if (isOn) void reminder.enableReminder(reminderTime);
    else void reminder.disableReminder();
  }

  return (
    <Screen header={<Header title="Daily reminder" />}>
      {reminder.isPermissionDenied && <PermissionNotice />}
      {reminder.hasFailed && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title="The reminder wasn’t updated"
          message="Your phone didn’t accept the change."
          action={{ label: 'Try again', icon: RotateCw, onPress: reminder.retryScheduling }}
        />
      )}
      <ReminderPreview />
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title="Remind me each day"
          isOn={reminder.activeTime !== undefined}
          onChange={toggleReminder}
        />
        {reminder.activeTime && (
          <ListRow icon={Clock} title="Time" value={reminder.activeTime} onPress={openPicker} />
        )}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        One quiet nudge a day. It never mentions how you feel or what you wrote.
      </Text>
      {pickerValue && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          value={pickerValue}
          onConfirm={confirmTime}
          onDismiss={() => setPickerValue(undefined)}
        />
      )}
    </Screen>
  );
}
