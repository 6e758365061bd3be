import { PANIC_HELP_ID } from '@cbt/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_RETRY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import {
  advanceTime,
  applyChange,
  pressButton,
  pressControl,
  setSlider,
} from '../../support/interactions';
import { renderApp, type RenderAppOptions } from '../../support/render-app';

async function completeRound() {
  await pressButton('Next: grounding');
  for (let stepCount = 0; stepCount < 5; stepCount += 1) await pressButton('Next');
}

async function renderRatings(options: RenderAppOptions = {}) {
  const app = await renderApp({ url: '/panic', ...options });
  await completeRound();
  return app;
}

describe('acceptance check 2: Panic help in airplane mode', () => {
  it('saves a finished session with both ratings', async () => {
    const app = await renderApp({ configureFakes: (fakes) => fakes.isOnline.setValue(false) });

    await pressButton(/^Panic help/);
    await completeRound();
    await setSlider('When you started', 9);
    await setSlider('Right now', 4);
    await pressButton('Finish');

    expect(await app.readRecords(tables.sessions)).toMatchObject([
      {
        exerciseId: PANIC_HELP_ID,
        finishedAt: expect.any(String),
        intensityBefore: 9,
        intensityAfter: 4,
      },
    ]);
  });
});

describe('Panic help pacer', () => {
  it('paces fifteen breaths in three minutes while the database is still opening', async () => {
    const { fakes } = await renderApp({
      url: '/panic',
      configureFakes: ({ databaseFile }) => (databaseFile.faults.open = 'hang'),
    });

    for (let secondCount = 1; secondCount < 180; secondCount += 1) await advanceTime(1000);

    expect(fakes.deviceLog.hapticCues).toEqual(Array(15).fill(['inhale', 'hold', 'exhale']).flat());
  });

  it('keeps the screen on until it closes', async () => {
    const { fakes } = await renderApp({ url: '/panic' });
    expect(fakes.deviceLog.keepAwakeCount).toBe(1);

    await pressButton('Close panic help');

    expect(fakes.deviceLog.keepAwakeCount).toBe(0);
  });

  it('stops vibrating when the toggle is off', async () => {
    const { fakes } = await renderApp({ url: '/panic' });

    await pressControl('switch', 'Vibration');
    await advanceTime(4000);

    expect(fakes.deviceLog.hapticCues).toEqual(['inhale']);
  });

  it('announces no phase over the Crisis sheet', async () => {
    const { fakes } = await renderApp({ url: '/panic' });

    await pressButton('Crisis resources');
    await advanceTime(4000);

    expect(fakes.deviceLog.announcements).toEqual(['Breathe in']);
  });
});

describe('Panic help steps', () => {
  it('goes to the previous step on Android Back', async () => {
    const { fakes } = await renderRatings();

    await applyChange(fakes.backButton.emitPress);

    expect(screen.getByText('Find one thing you can taste')).toBeOnTheScreen();
  });

  it('starts each grounding step with no circle ticked', async () => {
    await renderApp({ url: '/panic' });
    await pressButton('Next: grounding');
    await pressControl('checkbox', 'Found 1 of 5');

    await pressButton('Next');

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
  });

  it.each([
    [6, 0],
    [7, 2],
  ])('after a rating of %i offers %i more ways to get help', async (rating, expectedCount) => {
    await renderRatings();

    await setSlider('Right now', rating);

    const offers = screen.queryAllByRole('button', { name: /another round|help from a person/ });
    expect(offers).toHaveLength(expectedCount);
  });

  it('asks again for only the second rating after another round', async () => {
    await renderRatings();
    await setSlider('When you started', 9);
    await setSlider('Right now', 8);

    await pressButton('Try another round');
    await completeRound();

    const [before, after] = screen.getAllByRole('adjustable');
    expect(before).toHaveAccessibilityValue({ text: '9 out of 10' });
    expect(after).toHaveAccessibilityValue({ text: 'Not rated' });
  });
});

describe('Panic help session', () => {
  it('stores no rating that was skipped', async () => {
    const app = await renderRatings();

    await pressButton('Finish');

    const [session] = await app.readRecords(tables.sessions);
    expect([session.intensityBefore, session.intensityAfter]).toEqual([undefined, undefined]);
  });

  it('is not saved when closed before the ratings', async () => {
    const app = await renderApp({ url: '/panic' });

    await pressButton('Close panic help');

    expect(await app.readRecords(tables.sessions)).toEqual([]);
  });

  it('is saved when closed at the ratings', async () => {
    const app = await renderRatings();

    await pressButton('Close panic help');

    expect(await app.readRecords(tables.sessions)).toHaveLength(1);
  });

  it('goes back once on a double tap of Finish', async () => {
    const app = await renderApp({ url: '/safety-plan' });
    await pressButton('Panic help');
    await completeRound();
    const finishButton = screen.getByRole('button', { name: 'Finish' });

    act(() => {
      fireEvent.press(finishButton);
      fireEvent.press(finishButton);
    });
    await advanceTime(0);

    expect(app.getPathname()).toBe('/safety-plan');
  });

  it.each([
    ['open', 'hang'],
    ['open', 'fail'],
    ['write', 'hang'],
    ['write', 'fail'],
  ] as const)('closes although the database’s %s has the fault "%s"', async (operation, fault) => {
    const app = await renderRatings({
      configureFakes: (fakes) => (fakes.databaseFile.faults[operation] = fault),
    });

    await pressButton('Finish');

    expect(app.getPathname()).toBe('/');
  });

  it('reports a failed save', async () => {
    const { fakes } = await renderRatings();
    fakes.databaseFile.faults.write = 'fail';

    await pressButton('Finish');

    expect(screen.getByText(/isn’t saved yet/)).toBeOnTheScreen();
  });

  it('retries a failed save after the screen has closed', async () => {
    const app = await renderRatings();
    app.fakes.databaseFile.faults.write = 'fail';
    await pressButton('Finish');

    app.fakes.databaseFile.faults.write = undefined;
    await advanceTime(AUTOSAVE_RETRY_MS);

    expect(await app.readRecords(tables.sessions)).toHaveLength(1);
  });

  it('is saved once a slow database has opened', async () => {
    let finishOpening;
    const opening = new Promise((resolve) => (finishOpening = resolve));
    const app = await renderRatings({
      configureFakes: (fakes, databaseFile) =>
        (fakes.databaseFile.open = () => opening.then(databaseFile.open)),
    });
    await pressButton('Finish');

    await applyChange(finishOpening);

    expect(await app.readRecords(tables.sessions)).toHaveLength(1);
  });
});
