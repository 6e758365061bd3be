import { buildEntry } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';
import { join } from 'node:path';

import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { openTestConnection } from '../../support/test-database-file';

const TITLE = 'Your journal didn’t open';
const entry = buildEntry();

function renderRecovery() {
  return renderApp({
    url: '/journal',
    settings: { appLock: true },
    records: { entries: [entry] },
    configureFakes: ({ databaseFile }) => (databaseFile.faults.open = 'fail'),
  });
}

async function startAfresh() {
  await pressButton('Start afresh');
  await pressButton('Start a new journal');
}

describe('the recovery screen', () => {
  it('is shown instead of onboarding when the settings are unreadable', async () => {
    await renderApp({
      configureFakes: async (_fakes, databaseFile) =>
        (await databaseFile.open()).execute("UPDATE settings SET json = '{'"),
    });

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('opens Panic help without authentication', async () => {
    const { fakes } = await renderRecovery();
    fakes.authenticator.result = 'failed';

    await pressButton('Panic help');

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it.each([
    ['Try again', () => pressButton('Try again')],
    ['Restore a backup', () => pressButton('Restore a backup')],
    ['Start afresh', startAfresh],
  ])('refuses "%s" when authentication fails', async (_name, runAction) => {
    const { fakes } = await renderRecovery();
    fakes.databaseFile.faults.open = undefined;
    fakes.authenticator.result = 'failed';

    await runAction();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it.each(['success', 'no-credentials'] as const)(
    'opens the journal on a retry with the result %s',
    async (result) => {
      const { fakes } = await renderRecovery();
      fakes.databaseFile.faults.open = undefined;
      fakes.authenticator.result = result;

      await pressButton('Try again');

      expect(await screen.findByText(entry.situation)).toBeOnTheScreen();
    },
  );

  it('says when a retry fails', async () => {
    await renderRecovery();

    await pressButton('Try again');

    expect(screen.getByText(/It still won’t open/)).toBeOnTheScreen();
  });

  it('returns from Restore a backup', async () => {
    await renderRecovery();
    await pressButton('Restore a backup');

    await pressButton('Close');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

describe('starting afresh', () => {
  it('leads to onboarding', async () => {
    const app = await renderRecovery();

    await startAfresh();

    expect(app.getPathname()).toBe('/onboarding');
  });

  it('keeps the old file', async () => {
    const { databaseFile } = await renderRecovery();

    await startAfresh();

    const archive = openTestConnection(join(databaseFile.archiveDirectories[0], 'journal.db'));
    expect(await archive.query('SELECT id FROM entries', [])).toEqual([{ id: entry.id }]);
  });

  it('says when the old file could not be set aside', async () => {
    const { fakes } = await renderRecovery();
    jest.spyOn(fakes.databaseFile, 'archive').mockRejectedValue(new Error('Disk is full'));

    await startAfresh();

    expect(screen.getByText(/We couldn’t start a new journal/)).toBeOnTheScreen();
  });
});
