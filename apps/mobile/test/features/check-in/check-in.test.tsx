import { buildCheckIn, TEST_TODAY } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import { advanceTime, enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp, type RenderAppOptions } from '../../support/render-app';

const CRISIS_SHEET_TITLE = 'You don’t have to face this alone';

async function typeNote(note: string, options: RenderAppOptions = {}) {
  const app = await renderApp({ records: { checkIns: [buildCheckIn()] }, ...options });
  await pressButton('Add a note');
  await enterText('Note', note);
  return app;
}

describe('check-in', () => {
  it('records today’s mood in one tap', async () => {
    const app = await renderApp();

    await pressControl('radio', 'Good');

    expect(await app.readRecords(tables.checkIns)).toMatchObject([
      { localDate: TEST_TODAY, mood: 4 },
    ]);
  });

  it('keeps the note when the mood is changed', async () => {
    const app = await renderApp({ records: { checkIns: [buildCheckIn({ note: 'Tired' })] } });

    await pressControl('radio', 'Low');

    expect(await app.readRecords(tables.checkIns)).toMatchObject([{ mood: 2, note: 'Tired' }]);
  });

  it('leaves the face unselected if the mood was not saved', async () => {
    const { fakes } = await renderApp();
    fakes.databaseFile.faults.write = 'fail';

    await pressControl('radio', 'Good');

    expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });

  it.each([
    ['Okay', /A short pause/, '/exercise/mnd-breathing-space/play'],
    ['Low', /Write it down/, '/entry/'],
  ])('answers %s with a next step', async (moodLabel, stepName, expectedPath) => {
    const app = await renderApp();
    await pressControl('radio', moodLabel);

    await pressButton(stepName);

    expect(app.getPathname()).toContain(expectedPath);
  });

  it('offers the way to help for the lowest mood', async () => {
    await renderApp();
    await pressControl('radio', 'Awful');

    await pressButton('Get help from a person now');

    expect(screen.getByText(CRISIS_SHEET_TITLE)).toBeOnTheScreen();
  });

  it('is removed at once if it has no note', async () => {
    const app = await typeNote('');

    await pressButton('Remove check-in');

    expect(await app.readRecords(tables.checkIns)).toEqual([]);
  });

  it('stays removed although its note was waiting to be saved', async () => {
    const app = await typeNote('Never mind');
    await pressButton('Remove check-in');

    await pressButton('Remove');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(await app.readRecords(tables.checkIns)).toEqual([]);
  });

  it('can be changed for an earlier day from the history', async () => {
    const checkIns = [buildCheckIn({ localDate: '2026-12-01' })];
    const app = await renderApp({ url: '/check-ins', records: { checkIns } });
    await pressButton(/1 December 2026/);

    await pressControl('radio', 'Great');

    expect(await app.readRecords(tables.checkIns)).toMatchObject([
      { localDate: '2026-12-01', mood: 5 },
    ]);
  });
});

describe('check-in note', () => {
  it('survives a process kill without a press of Done', async () => {
    const app = await typeNote('Slept badly');
    await advanceTime(AUTOSAVE_DELAY_MS);

    await app.restartApp();
    await pressButton('Edit note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
  });

  it('stays with its own day when it is finished after midnight', async () => {
    const app = await typeNote('Still', { now: new Date(2027, 0, 8, 23, 59, 45) });
    await advanceTime(30_000);

    await enterText('Note', 'Still awake');
    await pressButton('Done');

    expect(await app.readRecords(tables.checkIns)).toMatchObject([
      { localDate: '2027-01-08', note: 'Still awake' },
    ]);
  });

  it.each([undefined, 'fail'])('passes the crisis guard with the write fault %s', async (fault) => {
    const { fakes } = await typeNote('I want to kill myself');
    fakes.databaseFile.faults.write = fault;

    await pressButton('Done');

    expect(screen.getByText(CRISIS_SHEET_TITLE)).toBeOnTheScreen();
  });

  it('is kept through a failed save and written on retry', async () => {
    const app = await typeNote('Slept badly');
    app.fakes.databaseFile.faults.write = 'fail';
    await pressButton('Done');
    await pressButton('Keep it open');

    app.fakes.databaseFile.faults.write = undefined;
    await pressButton('Try again');

    expect(await app.readRecords(tables.checkIns)).toMatchObject([{ note: 'Slept badly' }]);
  });

  it('does not keep the user from Panic help when it cannot be saved', async () => {
    const { fakes } = await typeNote('Slept badly');
    fakes.databaseFile.faults.write = 'fail';
    await pressButton('Done');

    await pressButton('Close anyway');

    expect(screen.getByRole('button', { name: /^Panic help/ })).toBeOnTheScreen();
  });
});
