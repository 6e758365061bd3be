import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateBreathingState } from '../../src';

describe('calculateBreathingState', () => {
  it.each([
    [0, 'in', 4000],
    [3999, 'in', 1],
    [4000, 'hold', 2000],
    [6000, 'out', 6000],
    [12_000, 'in', 4000],
    [-500, 'in', 4000],
  ])('at %i ms of 4-2-6 is in phase %s with %i ms left', (elapsedMs, phase, remainingMs) => {
    const state = calculateBreathingState({ in: 4, hold: 2, out: 6 }, elapsedMs);

    expect(state).toMatchObject({ phase, remainingMs });
  });

  it('never enters a phase of 0 seconds', () => {
    fc.assert(
      fc.property(fc.nat(), (elapsedMs) => {
        const { phase } = calculateBreathingState({ in: 4, hold: 0, out: 6 }, elapsedMs);

        expect(['in', 'out']).toContain(phase);
      }),
    );
  });
});
