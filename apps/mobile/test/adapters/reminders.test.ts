import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminders } from '../../src/adapters/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER = { hour: 20, minute: 30, title: 'A moment for you', body: 'Whenever you’re ready' };
const reminders = createReminders();

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe('permission', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await reminders.getPermission()).toBe(expectedPermission);
  });

  it('is denied when the user has turned off the Android channel', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    expect(await reminders.getPermission()).toBe('denied');
  });

  it('is requested only after the Android channel exists', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await reminders.requestPermission()).toBe('granted');
  });

  it('is denied after a refusal, although Android would ask again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await reminders.requestPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  it('schedules the reminder daily at its time', async () => {
    await reminders.scheduleReminder(REMINDER);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      content: { title: REMINDER.title, body: REMINDER.body },
      trigger: { type: 'daily', hour: 20, minute: 30, channelId: 'daily-reminder' },
    });
  });

  it('reuses one identifier, so that a new time replaces the old one', async () => {
    await reminders.scheduleReminder(REMINDER);
    await reminders.scheduleReminder({ ...REMINDER, hour: 8 });

    const requests = Notifications.scheduleNotificationAsync.mock.calls.flat();
    expect(requests.map(({ identifier }) => identifier)).toEqual([
      'daily-reminder',
      'daily-reminder',
    ]);
  });

  it('cancels scheduled and delivered reminders', async () => {
    await reminders.cancelReminder();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('addTapListener', () => {
  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    reminders.addTapListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({});
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    reminders.addTapListener(listener);
    reminders.addTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
