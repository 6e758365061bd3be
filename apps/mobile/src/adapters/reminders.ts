import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from '../services/device';

const CHANNEL_ID = 'daily-reminder';
const NOTIFICATION_ID = 'daily-reminder';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createReminders(): Reminders {
  return {
    async getPermission() {
      if (await isChannelBlocked()) return 'denied';
      // `status` is not read, because Android 13 reports "denied" before it has ever asked.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted && !(await isChannelBlocked()) ? 'granted' : 'denied';
    },
    async scheduleReminder({ hour, minute, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour,
          minute,
        },
      });
    },
    async cancelReminder() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener(listener) {
      function handleTap(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      // The tap that launched the app happened before any listener existed.
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
