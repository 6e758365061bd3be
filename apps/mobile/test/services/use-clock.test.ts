import { toLocalDate } from '@cbt/core';
import { renderHook } from '@testing-library/react-native';

import { useClockValue } from '../../src/services/use-clock';
import { replayAppStatuses } from '../support/app-status';
import { advanceTime } from '../support/interactions';
import { createServicesWrapper } from '../support/services-wrapper';

const FIVE_SECONDS_BEFORE_MIDNIGHT = new Date(2027, 0, 8, 23, 59, 55);

function renderLocalDate() {
  const { fakes, wrapper } = createServicesWrapper(FIVE_SECONDS_BEFORE_MIDNIGHT);
  return { fakes, ...renderHook(() => useClockValue(toLocalDate), { wrapper }) };
}

describe('useClockValue', () => {
  it.each([
    [4999, '2027-01-08'],
    [5000, '2027-01-09'],
  ])('changes at midnight: after %i ms the date is %s', async (elapsedMs, expectedDate) => {
    const { result } = renderLocalDate();

    await advanceTime(elapsedMs);

    expect(result.current).toBe(expectedDate);
  });

  it('updates on a return from the background, where no timer fired', async () => {
    const { fakes, result } = renderLocalDate();
    await replayAppStatuses(fakes, 'background');

    fakes.clock.setTime(new Date(2027, 0, 9, 7).getTime());
    await replayAppStatuses(fakes, 'active');

    expect(result.current).toBe('2027-01-09');
  });
});
