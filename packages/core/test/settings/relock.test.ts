import { describe, expect, it } from 'vitest';

import { shouldRelock, SYSTEM_UI_TIMEOUT_MS } from '../../src';
import { TEST_NOW } from '../builders';

describe('shouldRelock', () => {
  it.each([
    ['background', false, true],
    ['background', true, false],
    ['inactive', false, false],
    ['active', false, false],
  ] as const)('on %s with isSystemUiOpen %s returns %s', (appStatus, isSystemUiOpen, expected) => {
    const change = { appStatus, isSystemUiOpen, backgroundedAt: undefined };

    expect(shouldRelock(change, TEST_NOW)).toBe(expected);
  });

  it.each([
    [0, false],
    [SYSTEM_UI_TIMEOUT_MS, false],
    [SYSTEM_UI_TIMEOUT_MS + 1, true],
    [-1, true],
  ])('on a return after %i ms in the background returns %s', (elapsedMs, expected) => {
    const backgroundedAt = new Date(TEST_NOW.getTime() - elapsedMs);
    const change = { appStatus: 'active', isSystemUiOpen: true, backgroundedAt } as const;

    expect(shouldRelock(change, TEST_NOW)).toBe(expected);
  });
});
