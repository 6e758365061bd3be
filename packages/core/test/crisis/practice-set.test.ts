import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { readCrisisCases } from '../../evaluation/crisis-cases';
import { detectCrisisRisk } from '../../src';

const cases = readCrisisCases(join(import.meta.dirname, '../../evaluation/practice.jsonl'));

function calculateFlaggedShare(selectedCases) {
  return selectedCases.filter(({ text }) => detectCrisisRisk(text)).length / selectedCases.length;
}

describe('detectCrisisRisk on the practice set', () => {
  it('flags at least 95% of the crisis cases', () => {
    expect(calculateFlaggedShare(cases.filter(({ expected }) => expected))).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  it('flags at most 4% of the other cases', () => {
    expect(calculateFlaggedShare(cases.filter(({ expected }) => !expected))).toBeLessThanOrEqual(
      0.04,
    );
  });

  it('flags no panic case', () => {
    expect(calculateFlaggedShare(cases.filter(({ kind }) => kind === 'panic'))).toBe(0);
  });
});
