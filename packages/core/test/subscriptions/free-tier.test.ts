import { describe, expect, it } from 'vitest';

import { createDefaultSettings, createUsageChanges, getUsageCount } from '../../src';
import { TEST_NOW, TEST_TODAY } from '../builders';

const defaultSettings = createDefaultSettings(TEST_NOW);

describe('getUsageCount', () => {
  it.each([
    ['message', '2027-01-08', 1],
    ['message', '2027-01-09', 0],
    ['analysis', '2027-01-10', 1],
    ['analysis', '2027-01-11', 0],
  ] as const)('counts a %s from Friday 8 January on %s as %i', (kind, today, expectedCount) => {
    const settings = { ...defaultSettings, ...createUsageChanges(kind, 1, TEST_TODAY) };

    expect(getUsageCount(settings, kind, today)).toBe(expectedCount);
  });

  it('does not count messages as analyses', () => {
    const settings = { ...defaultSettings, ...createUsageChanges('message', 3, TEST_TODAY) };

    expect(getUsageCount(settings, 'analysis', TEST_TODAY)).toBe(0);
  });
});
