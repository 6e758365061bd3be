import { addLocalDays, PANIC_HELP_ID } from '@cbt/core';
import { buildEntitlement, buildSession, TEST_TODAY } from '@cbt/core/test/builders';
import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { tables } from '../../../src/storage/tables';
import { PAGE_SIZE } from '../../../src/storage/use-records';
import { applyChange, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const EMPTY_TITLE = 'Your sessions will gather here';

function openHistory(sessions = []) {
  return renderApp({ url: '/history', records: { sessions } });
}

describe('session history', () => {
  it('leads to the library from its empty state', async () => {
    const app = await openHistory();

    await pressButton('Find an exercise');

    expect(app.getPathname()).toBe('/exercises');
  });

  it('lists the newest session first', async () => {
    await openHistory([
      buildSession({ localDate: '2027-01-02' }),
      buildSession({ exerciseId: 'mnd-five-senses' }),
    ]);

    expect(screen.getAllByText(/^(Box breathing|Five senses)$/)[0]).toHaveTextContent(
      'Five senses',
    );
  });

  it.each([
    [
      { exerciseId: PANIC_HELP_ID, intensityBefore: 9, intensityAfter: 0 },
      /Intensity 9 before, 0 after$/,
    ],
    [{ moodBefore: 3, moodAfter: 7 }, /Mood 3 before, 7 after$/],
    [{ moodAfter: 7 }, /Mood 7 after$/],
  ])('shows the ratings of %j', async (fields, expectedText) => {
    await openHistory([buildSession(fields)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves an unfinished session out of the finished list', async () => {
    await openHistory([buildSession({ finishedAt: undefined })]);

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('loads one more page at the end of the list', async () => {
    await openHistory(
      Array.from({ length: 3 * PAGE_SIZE }, (_, index) =>
        buildSession({ localDate: addLocalDays(TEST_TODAY, -index) }),
      ),
    );

    await applyChange(screen.UNSAFE_getByType(FlashList).props.onEndReached);

    expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(2 * PAGE_SIZE);
  });

  it('opens a session whose exercise is not in the catalogue', async () => {
    await openHistory([buildSession({ exerciseId: 'removed-exercise', note: 'Still mine' })]);

    await pressButton(/^Exercise/);

    expect(screen.getByText('Still mine')).toBeOnTheScreen();
  });
});

describe('a lapsed subscriber', () => {
  const entitlements = [buildEntitlement({ active: false, plan: 'none' })];
  const session = buildSession({ id: 'past', exerciseId: 'anx-drop-anchor', note: 'Steadier' });

  it.each(['/session/past', '/exercise/anx-drop-anchor/history'])(
    'reads a premium session at %s',
    async (url) => {
      await renderApp({ url, records: { entitlements, sessions: [session] } });

      expect(screen.getByText('Steadier')).toBeOnTheScreen();
    },
  );

  it('reaches an unfinished premium session from the library', async () => {
    const sessions = [{ ...session, finishedAt: undefined }];
    await renderApp({ url: '/exercises', records: { entitlements, sessions } });

    await pressButton('Your sessions');
    await pressControl('tab', 'In progress');
    await pressButton(/^Drop anchor/);

    expect(screen.getByText('Steadier')).toBeOnTheScreen();
  });
});

describe('deleting a session', () => {
  async function requestDeletion() {
    const app = await openHistory([buildSession({ note: 'Steadier' })]);
    await pressButton(/^Box breathing/);
    await pressButton('Delete session');
    return app;
  }

  it('returns to a list without it', async () => {
    await requestDeletion();

    await pressButton('Delete');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('keeps it on Cancel', async () => {
    const app = await requestDeletion();

    await pressButton('Cancel');

    expect(await app.readRecords(tables.sessions)).toHaveLength(1);
  });

  it('reports a failure and still shows the session', async () => {
    const { fakes } = await requestDeletion();
    fakes.databaseFile.faults.write = 'fail';

    await pressButton('Delete');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('Steadier')).toBeOnTheScreen();
  });

  it('says that a deleted session is missing when a link opens it', async () => {
    await renderApp({ url: '/session/deleted' });

    expect(screen.getByText('This session isn’t here')).toBeOnTheScreen();
  });
});
