import {
  buildCheckIn,
  buildConversation,
  buildEntry,
  buildMessage,
  buildSession,
} from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { deleteAllData } from './delete-all-data';
import { tables, type Table } from '../../../src/storage/tables';
import { pressButton, setSwitch } from '../../support/interactions';
import { renderApp, type RenderAppOptions } from '../../support/render-app';

function renderWithRecords(configureFakes?: RenderAppOptions['configureFakes']) {
  return renderApp({
    url: '/settings',
    settings: { reminderTime: '20:30' },
    records: {
      entries: [buildEntry()],
      conversations: [buildConversation()],
      messages: [buildMessage()],
      sessions: [buildSession()],
      checkIns: [buildCheckIn()],
    },
    configureFakes,
  });
}

describe('Delete all data (acceptance check 11)', () => {
  it('empties every table but the settings', async () => {
    const app = await renderWithRecords();

    await deleteAllData();

    const { settings, ...recordTables } = tables;
    for (const table of Object.values<Table>(recordTables))
      expect(await app.readRecords(table)).toEqual([]);
    expect(await app.readRecords(settings)).toHaveLength(1);
  });

  it('shows onboarding again', async () => {
    const app = await renderWithRecords();

    await deleteAllData();

    expect(app.getPathname()).toBe('/onboarding');
  });

  it('starts from Home after that onboarding', async () => {
    const app = await renderWithRecords();
    await deleteAllData();

    for (const name of ['Continue', 'Continue', 'Continue', 'I understand', 'Continue'])
      await pressButton(name);

    expect(app.getPathname()).toBe('/');
  });

  it('makes a new anonId', async () => {
    const app = await renderWithRecords();
    const [{ anonId: previousAnonId }] = await app.readRecords(tables.settings);

    await deleteAllData();

    const [{ anonId }] = await app.readRecords(tables.settings);
    expect(anonId).not.toBe(previousAnonId);
  });

  it('cancels the reminder', async () => {
    const { fakes } = await renderWithRecords(
      ({ reminders }) => (reminders.permission = 'granted'),
    );

    await deleteAllData();

    expect(fakes.reminders.scheduledReminder).toBeUndefined();
  });

  it('deletes cached exports', async () => {
    const { fakes } = await renderWithRecords();
    await fakes.files.sharePdf('report.pdf', 'Private');

    await deleteAllData();

    expect(fakes.files.sharedFiles).toEqual([]);
  });

  it('says beforehand that a subscription continues', async () => {
    await renderWithRecords();

    await pressButton('Delete all data');

    expect(screen.getByText(/subscription, it continues.*you can restore it/)).toBeOnTheScreen();
  });

  it('deletes nothing without the acknowledgement', async () => {
    const app = await renderWithRecords();
    await pressButton('Delete all data');

    await pressButton('Delete everything');

    expect(await app.readRecords(tables.entries)).toHaveLength(1);
  });

  it('needs a new acknowledgement after it was closed', async () => {
    await renderWithRecords();
    await pressButton('Delete all data');
    await setSwitch('I know this can’t be undone', true);
    await pressButton('Close');

    await pressButton('Delete all data');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('says when the database could not be deleted', async () => {
    const { fakes } = await renderWithRecords();
    jest.spyOn(fakes.databaseFile, 'deleteAll').mockRejectedValue(new Error('File is busy'));

    await deleteAllData();

    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });

  it('says when the cached exports could not be deleted', async () => {
    await renderWithRecords(({ files }) =>
      jest.spyOn(files, 'deleteCachedFiles').mockRejectedValue(new Error('File is busy')),
    );

    await deleteAllData();

    expect(screen.getByText(/Your journal is deleted. Restart the app/)).toBeOnTheScreen();
  });
});
