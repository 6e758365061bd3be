import type { DailyReminder, NotificationPermission, Reminders } from '../../src/services/device';
import { createEmitter } from '../../src/services/observable';

export interface FakeReminders extends Reminders {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission;
  scheduledReminder?: DailyReminder;
  emitTap: () => void;
}

export function createFakeReminders(): FakeReminders {
  const taps = createEmitter();
  const reminders: FakeReminders = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    addTapListener: taps.subscribe,
    emitTap: taps.emit,
    getPermission: () => Promise.resolve(reminders.permission),
    requestPermission() {
      if (reminders.permission === 'undetermined') reminders.permission = reminders.promptAnswer;
      return Promise.resolve(reminders.permission);
    },
    scheduleReminder(reminder) {
      reminders.scheduledReminder = reminder;
      return Promise.resolve();
    },
    cancelReminder() {
      reminders.scheduledReminder = undefined;
      return Promise.resolve();
    },
  };
  return reminders;
}
