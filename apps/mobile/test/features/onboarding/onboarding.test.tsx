import { exerciseCatalogue } from '@cbt/core';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { tables } from '../../../src/storage/tables';
import { applyChange, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const STEP_BUTTONS = ['Continue', 'Continue', 'Continue', 'I understand'];
const SAFETY_STEP_INDEX = 3;
const FOCUS_STEP_INDEX = 4;
const PAGE_WIDTH = 390;

async function renderOnboarding(stepIndex: number) {
  const app = await renderApp({ settings: { onboarded: false } });
  for (const name of STEP_BUTTONS.slice(0, stepIndex)) await pressButton(name);
  return app;
}

function scrollPager(pageOffset: number) {
  const nativeEvent = {
    contentOffset: { x: pageOffset * PAGE_WIDTH },
    contentSize: { width: 3 * PAGE_WIDTH },
    layoutMeasurement: { width: PAGE_WIDTH },
  };
  fireEvent.scroll(screen.getByRole('header'), { nativeEvent });
}

describe('acceptance check 1: a fresh install with two focus areas', () => {
  beforeEach(async () => {
    await renderOnboarding(FOCUS_STEP_INDEX);
    await pressControl('checkbox', /Adapting to change/);
    await pressControl('checkbox', /Mindfulness/);
    await pressButton('Continue');
  });

  it('recommends exercises from those two categories on Home', () => {
    const recommendations = within(screen.getByLabelText('Recommended exercises'));

    const categories = exerciseCatalogue
      .filter(({ title }) => recommendations.queryByText(title))
      .map(({ category }) => category);

    expect(new Set(categories)).toEqual(new Set(['change', 'mindfulness']));
  });

  it('shows the journal’s empty state', async () => {
    await pressControl('tab', 'Journal');

    expect(screen.getByRole('button', { name: 'Write first entry' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it.each([0, 1, 2, 3, 4])('opens Panic help from step %i', async (stepIndex) => {
    const app = await renderOnboarding(stepIndex);

    await pressButton('I need help now');

    expect(app.getPathname()).toBe('/panic');
  });

  it('returns to the same step after Panic help', async () => {
    await renderOnboarding(SAFETY_STEP_INDEX);

    await pressButton('I need help now');
    await pressButton('Close panic help');

    expect(screen.getByText('This app is not emergency care')).toBeOnTheScreen();
  });

  it('moves to the next card on a swipe', async () => {
    await renderOnboarding(0);

    scrollPager(0.8);

    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('does not mistake the scrolling that Continue starts for a swipe', async () => {
    await renderOnboarding(2);

    scrollPager(0.8);

    expect(screen.getByLabelText('Page 3 of 3')).toBeOnTheScreen();
  });

  it('goes to the previous step on Android Back', async () => {
    const { fakes } = await renderOnboarding(SAFETY_STEP_INDEX);

    await applyChange(fakes.backButton.emitPress);

    expect(screen.getByLabelText('Page 3 of 3')).toBeOnTheScreen();
  });

  it('offers to restore a backup', async () => {
    const app = await renderOnboarding(0);

    await pressButton('Restore a backup');

    expect(app.getPathname()).toBe('/restore');
  });

  it('opens Home with no focus area chosen', async () => {
    const app = await renderOnboarding(FOCUS_STEP_INDEX);

    await pressButton('Continue');

    expect(app.getPathname()).toBe('/');
  });

  it('refuses a fourth focus area', async () => {
    const app = await renderOnboarding(FOCUS_STEP_INDEX);

    for (const name of [/anxiety/, /Stress/, /Motivation/, /Mindfulness/])
      await pressControl('checkbox', name);
    await pressButton('Continue');

    const [settings] = await app.readRecords(tables.settings);
    expect(settings.focusAreas).toEqual(['anxiety', 'stress', 'motivation']);
  });

  it('reports a failed save', async () => {
    const { fakes } = await renderOnboarding(FOCUS_STEP_INDEX);
    fakes.databaseFile.faults.write = 'fail';

    await pressButton('Continue');

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });
});
