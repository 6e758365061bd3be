import { render, renderHook, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/create-fake-services';
import { BreathingPacer } from '../../src/components/breathing-pacer';
import { useStopwatch } from '../../src/components/use-stopwatch';
import { ServicesContext } from '../../src/services/services';
import { advanceTime, applyChange } from '../support/interactions';
import { createTestDatabaseFile } from '../support/test-database-file';

const BOX_PATTERN = { in: 4, hold: 4, out: 4, holdAfterExhale: 4 };

let fakes: FakeServices;

function ServicesWrapper({ children }) {
  return <ServicesContext value={fakes}>{children}</ServicesContext>;
}

/** Renders the pacer at each of `elapsedTimes` in turn. */
function renderPacer(elapsedTimes: number[], props = {}) {
  render(<></>, { wrapper: ServicesWrapper });
  for (const elapsedMs of elapsedTimes)
    screen.rerender(<BreathingPacer pattern={BOX_PATTERN} elapsedMs={elapsedMs} {...props} />);
}

function renderStopwatch() {
  return renderHook(useStopwatch, { wrapper: ServicesWrapper }).result;
}

beforeEach(() => {
  jest.useFakeTimers();
  fakes = createFakeServices({ databaseFile: createTestDatabaseFile(), requestDelayMs: 0 });
});

describe('BreathingPacer', () => {
  const cycleTimes = [0, 1000, 4000, 8000, 12_000];
  const expectedTitles = ['Breathe in', 'Hold', 'Breathe out', 'Hold'];

  it('plays one haptic cue for each phase', () => {
    renderPacer(cycleTimes);

    expect(fakes.deviceLog.hapticCues).toEqual(['inhale', 'hold', 'exhale', 'hold']);
  });

  it('announces each phase', () => {
    renderPacer(cycleTimes);

    expect(fakes.deviceLog.announcements).toEqual(expectedTitles);
  });

  it('reports each phase to onPhaseChange', () => {
    const onPhaseChange = jest.fn();

    renderPacer(cycleTimes, { onPhaseChange });

    expect(onPhaseChange.mock.calls.flat()).toEqual(expectedTitles);
  });

  it('still counts with Reduce Motion', () => {
    fakes.accessibility.reduceMotion.setValue(true);

    renderPacer([0, 1000]);

    expect(screen.getByText('3')).toBeOnTheScreen();
  });

  it('plays no cue in the background', () => {
    fakes.appStatus.setValue('background');

    renderPacer(cycleTimes);

    expect(fakes.deviceLog.hapticCues).toEqual([]);
  });
});

describe('useStopwatch', () => {
  it('leaves out the time spent paused', async () => {
    const stopwatch = renderStopwatch();
    await advanceTime(1500);

    await applyChange(stopwatch.current.pause);
    await advanceTime(60_000);
    await applyChange(stopwatch.current.resume);
    await advanceTime(500);

    expect(stopwatch.current.elapsedMs).toBe(2000);
  });

  it('catches up on a return from the background, where no timer fired', async () => {
    const stopwatch = renderStopwatch();
    await applyChange(() => fakes.appStatus.setValue('background'));

    fakes.clock.setTime(Date.now() + 90_000);
    await applyChange(() => fakes.appStatus.setValue('active'));

    expect(stopwatch.current.elapsedMs).toBe(90_000);
  });

  it('keeps counting after the clock is set back', async () => {
    const stopwatch = renderStopwatch();
    await advanceTime(5000);

    fakes.clock.setTime(Date.now() - 3_600_000);
    await advanceTime(2000);

    expect(stopwatch.current.elapsedMs).toBeGreaterThan(5000);
  });
});
