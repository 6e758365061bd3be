import { parseReminderTime } from '@cbt/core';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useUpdateSettings } from '../../components/use-update-settings';
import { useServices } from '../../services/services';
import { useForegroundQuery } from '../../services/use-foreground-query';
import { useRequiredContext } from '../../services/use-required-context';
import { useSettings } from '../../storage/settings';

/** Neutral, because other people may see the phone's lock screen. */
export const reminderText = { title: 'A moment for you', body: 'A few minutes, if you’d like.' };

interface Reminder {
  /** `undefined` unless the user has set a time and the phone allows notifications. */
  activeTime: string | undefined;
  isPermissionDenied: boolean;
  hasFailed: boolean;
  /** Asks for permission first, and leaves the reminder off without it. */
  enableReminder: (reminderTime: string) => Promise<void>;
  disableReminder: () => Promise<void>;
  retryScheduling: () => void;
}

const ReminderContext = createContext<Reminder | undefined>(undefined);

/** Keeps the phone's schedule in step with the setting, which a restored backup can also change. */
export function ReminderProvider({ children }: PropsWithChildren): ReactElement {
  const { reminders } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [permission, setPermission] = useForegroundQuery(reminders.getPermission);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const isPermissionKnown = permission !== undefined;
  const activeTime = permission === 'granted' ? settings.reminderTime : undefined;

  useEffect(() => {
    if (!isPermissionKnown) return;
    const update = activeTime
      ? reminders.scheduleReminder({ ...parseReminderTime(activeTime), ...reminderText })
      : reminders.cancelReminder();
    update.then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [reminders, isPermissionKnown, activeTime, retryCount]);

  const reminder: Reminder = {
    activeTime,
    hasFailed,
    isPermissionDenied: permission === 'denied',
    async enableReminder(reminderTime) {
      const answer = await reminders.requestPermission().catch(() => 'denied' as const);
      setPermission(answer);
      if (answer === 'granted') await updateSettings({ reminderTime });
    },
    async disableReminder() {
      await updateSettings({ reminderTime: undefined });
    },
    retryScheduling: () => setRetryCount((count) => count + 1),
  };
  return <ReminderContext value={reminder}>{children}</ReminderContext>;
}

export function useReminder(): Reminder {
  return useRequiredContext(ReminderContext, 'ReminderProvider');
}
