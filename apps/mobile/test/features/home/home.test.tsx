import { exerciseCatalogue } from '@cbt/core';
import { buildEntry, buildRatedSessions, buildSession } from '@cbt/core/test/builders';
import { screen, within } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const twoActiveDays = {
  entries: [buildEntry({ localDate: '2027-01-06' })],
  sessions: [buildSession({ localDate: '2027-01-07' })],
};

function listRecommendedCategories() {
  const recommendations = within(screen.getByLabelText('Recommended exercises'));
  const exercises = exerciseCatalogue.filter(({ title }) => recommendations.queryByText(title));
  return new Set(exercises.map(({ category }) => category));
}

describe('Home', () => {
  it.each([
    ['Talk to AI', '/chat/'],
    ['New journal entry', '/entry/'],
    ['See all programmes', '/programmes'],
    ['See all exercises', '/exercises'],
    [/^Your week/, '/progress'],
  ])('leads from %s to %s', async (buttonName, expectedPath) => {
    const app = await renderApp();

    await pressButton(buttonName);

    expect(app.getPathname()).toContain(expectedPath);
  });

  it('welcomes back someone who was away for two weeks', async () => {
    await renderApp({ records: { entries: [buildEntry({ localDate: '2026-12-25' })] } });

    expect(screen.getByRole('header', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  it('keeps the welcome after a check-in', async () => {
    await renderApp({ records: { entries: [buildEntry({ localDate: '2026-12-25' })] } });

    await pressControl('radio', 'Low');

    expect(screen.getByRole('header', { name: 'Welcome back' })).toBeOnTheScreen();
  });

  it('resumes an interrupted exercise at its step', async () => {
    const sessions = [buildSession({ finishedAt: undefined, stepIndex: 4 })];
    await renderApp({ records: { sessions } });

    await pressButton('Box breathing, Pick up where you left off');

    expect(screen.getByText('Look again')).toBeOnTheScreen();
  });

  it('moves to the next date at midnight', async () => {
    await renderApp({ now: new Date(2027, 0, 8, 23, 59, 45) });

    await advanceTime(30_000);

    expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
  });

  it('names the active days of the week', async () => {
    await renderApp({ records: twoActiveDays });

    expect(
      screen.getByRole('button', { name: /You practised on Wednesday, Thursday\./ }),
    ).toBeOnTheScreen();
  });
});

describe('the streak on Home', () => {
  it('is current if it reached yesterday', async () => {
    await renderApp({ records: twoActiveDays });

    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });

  it('is an invitation at zero', async () => {
    await renderApp();

    expect(screen.getByLabelText('Streak: Fresh start')).toBeOnTheScreen();
  });

  it('can be hidden', async () => {
    await renderApp({ records: twoActiveDays, settings: { hideStreak: true } });

    expect(screen.queryByLabelText(/^Streak/)).not.toBeOnTheScreen();
  });
});

describe('recommendations on Home', () => {
  it('open the exercise that has helped most', async () => {
    const sessions = buildRatedSessions('mnd-five-senses', [2, 3, 2]);
    const app = await renderApp({ records: { sessions }, now: new Date(2027, 0, 9, 9) });

    await pressButton(/Helps you/);

    expect(app.getPathname()).toBe('/exercise/mnd-five-senses');
  });

  it('still appear when the sessions cannot be read', async () => {
    const { fakes } = await renderApp({ url: '/settings', settings: { focusAreas: ['stress'] } });
    fakes.databaseFile.faults.read = 'fail';

    await pressControl('tab', 'Home');

    expect(listRecommendedCategories()).toEqual(new Set(['stress']));
  });
});
