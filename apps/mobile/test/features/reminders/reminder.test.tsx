import { screen } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../dev/fakes/fake-device';
import type { NotificationPermission } from '../../../src/services/device';
import { replayAppStatuses } from '../../support/app-status';
import { enterText, pressButton, setSwitch } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const SWITCH_NAME = 'Remind me each day';

function renderReminder(permission: NotificationPermission, reminderTime?: string) {
  return renderApp({
    url: '/reminder',
    settings: { reminderTime },
    configureFakes: ({ reminders }) => (reminders.permission = permission),
  });
}

describe('the daily reminder', () => {
  it('is scheduled with neutral wording once permission is given', async () => {
    const { fakes } = await renderReminder('undetermined');

    await setSwitch(SWITCH_NAME, true);

    expect(fakes.reminders.scheduledReminder).toEqual({
      hour: 20,
      minute: 0,
      title: 'A moment for you',
      body: 'A few minutes, if you’d like.',
    });
  });

  it('moves to the picked time', async () => {
    const { fakes } = await renderReminder('granted', '20:30');
    await pressButton(/^Time/);

    await enterText('Time (HH:MM)', '07:05');
    await pressButton('Done');

    expect(fakes.reminders.scheduledReminder).toMatchObject({ hour: 7, minute: 5 });
  });

  it('stays off after it is turned off and the app restarts', async () => {
    const app = await renderReminder('granted', '20:30');

    await setSwitch(SWITCH_NAME, false);
    await app.restartApp();

    expect(app.fakes.reminders.scheduledReminder).toBeUndefined();
  });

  it('stays off, with an explanation, when permission is refused', async () => {
    const { fakes } = await renderReminder('undetermined');
    fakes.reminders.promptAnswer = 'denied';

    await setSwitch(SWITCH_NAME, true);

    expect(fakes.reminders.scheduledReminder).toBeUndefined();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('links to the system settings while permission is denied', async () => {
    const { fakes } = await renderReminder('denied');

    await pressButton('Open phone settings');

    expect(fakes.deviceLog.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  it('turns off on a return after permission is revoked', async () => {
    const { fakes } = await renderReminder('granted', '20:30');
    fakes.reminders.permission = 'denied';

    await replayAppStatuses(fakes, 'background', 'active');

    expect(fakes.reminders.scheduledReminder).toBeUndefined();
  });

  it('resumes on a return after permission is given again', async () => {
    const { fakes } = await renderReminder('denied', '20:30');
    fakes.reminders.permission = 'granted';

    await replayAppStatuses(fakes, 'background', 'active');

    expect(fakes.reminders.scheduledReminder).toMatchObject({ hour: 20, minute: 30 });
  });

  it('can be retried after scheduling fails', async () => {
    const { fakes } = await renderApp({
      url: '/reminder',
      configureFakes: ({ reminders }) =>
        jest.spyOn(reminders, 'scheduleReminder').mockRejectedValueOnce(new Error('Refused')),
    });
    await setSwitch(SWITCH_NAME, true);

    await pressButton('Try again');

    expect(fakes.reminders.scheduledReminder).toBeDefined();
  });
});
