import { PANIC_HELP_ID } from '@cbt/core';
import {
  buildCheckIn,
  buildEntry,
  buildRatedSessions,
  buildSession,
} from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function renderProgress(records = {}) {
  return renderApp({ url: '/progress', records });
}

describe('Progress', () => {
  it('invites a user with no records to find an exercise', async () => {
    const app = await renderApp();
    await pressButton(/^Your week/);

    await pressButton('Find an exercise');

    expect(app.getPathname()).toBe('/exercises');
  });

  it('leads to the history when every session is older than eight weeks', async () => {
    const app = await renderProgress({ sessions: [buildSession({ localDate: '2024-05-01' })] });

    await pressButton('All sessions');

    expect(app.getPathname()).toBe('/history');
  });

  it.each([
    [[1, 2], 'Mood change: –, 2 of 3 rated'],
    [[1, 2, 4], 'Mood change: +2.3, from 3 rated'],
  ])('reports the mood changes %j as "%s"', async (moodChanges, expectedLabel) => {
    await renderProgress({ sessions: buildRatedSessions('anx-box-breath', moodChanges) });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('describes each weekly chart to screen readers', async () => {
    await renderProgress({
      sessions: buildRatedSessions('anx-box-breath', [1, 2, 3]),
      entries: [buildEntry()],
      checkIns: ['2027-01-04', '2027-01-05', '2027-01-06'].map((localDate) =>
        buildCheckIn({ localDate }),
      ),
    });

    expect(screen.getAllByRole('img').map((chart) => chart.props['aria-label'])).toEqual([
      expect.stringMatching(/^Sessions per week\..*Week of 4 Jan: 3 sessions$/),
      expect.stringMatching(/^Average mood change\..*Week of 4 Jan: \+2\.0 across 3 sessions$/),
      expect.stringMatching(/^Journal entries per week\..*Week of 4 Jan: 1 entry$/),
      'Mood over time. Week of 4 Jan: 3.0 of 5 across 3 check-ins',
    ]);
  });

  it('draws no chart that would hold only zeros', async () => {
    await renderProgress({ sessions: [buildSession()] });

    expect(screen.queryByText('Journal entries per week')).not.toBeOnTheScreen();
  });

  it('shows a chart as text on request', async () => {
    await renderProgress({ sessions: [buildSession()] });

    await pressButton('Sessions per week: show as text');

    expect(screen.getByText('1 session')).toBeOnTheScreen();
  });

  it.each([
    [3, 'fell by 5.0'],
    [8, 'held steady'],
    [9, 'rose by 1.0'],
  ])('says that panic which went from 8 to %i %s', async (intensityAfter, expectedChange) => {
    const episode = { exerciseId: PANIC_HELP_ID, intensityBefore: 8, intensityAfter };

    await renderProgress({ sessions: [episode, episode, episode].map(buildSession) });

    expect(
      screen.getByText(`Intensity ${expectedChange} on average across 3 rated episodes.`),
    ).toBeOnTheScreen();
  });

  it.each(['Sad, 3 entries', 'Mind reading, 3 entries'])(
    'opens exactly the entries that were counted in "%s"',
    async (rowName) => {
      const fields = { emotions: [{ name: 'sad', before: 50 }], distortions: ['mind-reading'] };
      const olderFields = { ...fields, localDate: '2026-11-15' };
      const entries = [fields, fields, fields, olderFields, {}].map(buildEntry);
      await renderProgress({ entries });

      await pressButton(rowName);

      expect(screen.getAllByText(entries[0].situation)).toHaveLength(3);
    },
  );

  it('names the exercise that helps most with its evidence', async () => {
    await renderProgress({ sessions: buildRatedSessions('anx-box-breath', [1, 2, 3]) });

    expect(
      screen.getByRole('button', { name: 'Box breathing, 3 rated sessions, Mood +2.0' }),
    ).toBeOnTheScreen();
  });

  it('loads on retry after a failed read', async () => {
    const { fakes } = await renderApp({ records: { sessions: [buildSession()] } });
    fakes.databaseFile.faults.read = 'fail';
    await pressButton(/^Your week/);

    fakes.databaseFile.faults.read = undefined;
    await pressButton('Try again');

    expect(screen.getByText('Sessions per week')).toBeOnTheScreen();
  });
});
