import { findExercise } from '@cbt/core';
import { buildProgrammeProgress, buildSession } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { tables } from '../../../src/storage/tables';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { deleteAllData } from '../settings/delete-all-data';

async function readCompletedDayIndexes(app) {
  const [progress] = await app.readRecords(tables.programmeProgress);
  return progress?.completedDays.map(({ dayIndex }) => dayIndex) ?? [];
}

describe('today’s step on Home', () => {
  it('opens the first lesson of a focus area for a new user', async () => {
    await renderApp({ settings: { focusAreas: ['stress'] } });

    await pressButton('Back from burnout, How you got this tired, Day 1 of 7');

    expect(screen.getByText(/^Burnout tends to show in three ways/)).toBeOnTheScreen();
  });

  it('is the next day after two weeks away', async () => {
    const programmeProgress = [buildProgrammeProgress('stress', 2, '2026-12-25')];

    await renderApp({ records: { programmeProgress } });

    expect(screen.getByRole('button', { name: /Day 3 of 7/ })).toBeOnTheScreen();
  });

  it('shows as done once the day is complete', async () => {
    await renderApp();
    await pressButton(/Day 1 of 7/);

    await pressButton('Mark as done');
    await pressButton('Back to Home');

    expect(screen.getByRole('button', { name: /Done for today/ })).toBeOnTheScreen();
  });
});

describe('a programme day', () => {
  const lessonUrl = '/programme/anxiety/1';
  const summaryIndex = findExercise('anx-box-breath').steps.length;
  const records = { sessions: [buildSession({ finishedAt: undefined, stepIndex: summaryIndex })] };

  it('is completed by finishing its exercise', async () => {
    const app = await renderApp({ url: lessonUrl, records });

    await pressButton('Resume the exercise');
    await pressButton('Finish');

    expect(await readCompletedDayIndexes(app)).toEqual([0]);
  });

  it('is completed when its exercise is resumed from Home after a kill', async () => {
    const app = await renderApp({ url: lessonUrl });
    await pressButton('Start the exercise');
    await pressButton('Begin');
    for (let stepIndex = 0; stepIndex < summaryIndex; stepIndex += 1) await pressButton('Next');
    await app.restartApp();

    await pressButton(/Pick up where you left off/);
    await pressButton('Finish');

    expect(await readCompletedDayIndexes(app)).toEqual([0]);
  });

  it('lets its exercise finish although the progress record is unreadable', async () => {
    await renderApp({
      url: lessonUrl,
      records: { ...records, programmeProgress: [buildProgrammeProgress('anxiety', 0)] },
      async configureFakes(_fakes, databaseFile) {
        const connection = await databaseFile.open();
        await connection.execute("UPDATE programme_progress SET json = '{'");
        await connection.close();
      },
    });
    await pressButton('Resume the exercise');

    await pressButton('Finish');

    expect(screen.getByText('You made time for this')).toBeOnTheScreen();
  });

  it('is not completed by a session that no lesson opened', async () => {
    const app = await renderApp({ url: '/exercise/anx-box-breath/play', records });

    await pressButton('Finish');

    expect(await readCompletedDayIndexes(app)).toEqual([]);
  });

  it('does not ask for an exercise that was already finished today', async () => {
    await renderApp({ url: lessonUrl, records: { sessions: [buildSession()] } });

    expect(screen.getByText(/^(Mark as done|Start the exercise)$/)).toHaveTextContent(
      'Mark as done',
    );
  });

  it('is completed by the lesson alone when its exercise is locked', async () => {
    const app = await renderApp({ url: '/programme/stress/3' });
    expect(screen.getByRole('button', { name: /Premium, locked/ })).toBeOnTheScreen();

    await pressButton('Mark as done');

    expect(await readCompletedDayIndexes(app)).toEqual([2]);
  });

  it('stays on the lesson if its completion was not saved', async () => {
    const { fakes } = await renderApp({ url: '/programme/stress/3' });
    fakes.databaseFile.faults.write = 'fail';

    await pressButton('Mark as done');

    expect(screen.getByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
  });

  it.each(['/programme/sleep', '/programme/stress/8', '/programme/stress/first'])(
    'is not found at %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
    },
  );
});

describe('programme progress', () => {
  const records = { programmeProgress: [buildProgrammeProgress('stress', 7)] };

  it('can be started again once it is finished', async () => {
    const app = await renderApp({ url: '/programmes', records });
    await pressButton(/Back from burnout/);

    await pressButton('Do it again');
    await pressButton('Start again');

    expect(await app.readRecords(tables.programmeProgress)).toMatchObject([{ completedDays: [] }]);
  });

  it('is removed by Delete all', async () => {
    const app = await renderApp({ url: '/settings', records });

    await deleteAllData();

    expect(await app.readRecords(tables.programmeProgress)).toEqual([]);
  });
});
