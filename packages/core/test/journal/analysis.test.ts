import { describe, expect, it } from 'vitest';

import { createPendingAnalysis, isAnalysisOutdated } from '../../src';
import { buildEntry, TEST_NOW } from '../builders';

describe('isAnalysisOutdated', () => {
  it.each([
    [{ newPerspective: 'Meetings move.' }, true],
    [{ emotions: [{ name: 'anxious', before: 80, after: 0 }] }, true],
    [{ emotions: [{ before: 80, name: 'anxious' }] }, false],
    [{ localDate: '2027-01-01' }, false],
    [{ distortions: ['labelling'] }, false],
  ])('after the change %j returns %s', (changes, expected) => {
    const analysis = createPendingAnalysis(buildEntry(), TEST_NOW);

    expect(isAnalysisOutdated(analysis, buildEntry(changes))).toBe(expected);
  });
});
