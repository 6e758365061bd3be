import { describe, expect, it } from 'vitest';

import { findInterruptedExercise } from '../../src';
import { buildSession, TEST_TODAY } from '../builders';

describe('findInterruptedExercise', () => {
  const session = buildSession({ finishedAt: undefined, stepIndex: 2 });

  it.each([
    ['2027-01-09', 'anx-box-breath'],
    ['2027-01-10', undefined],
  ])('on %s, for a session left on 8 January, finds %s', (today, expectedId) => {
    expect(findInterruptedExercise([session], today)?.id).toBe(expectedId);
  });

  it('prefers the session that was updated last', () => {
    const updatedAt = new Date(2027, 0, 8, 23).toISOString();
    const laterSession = { ...session, exerciseId: 'mnd-five-senses', updatedAt };

    expect(findInterruptedExercise([session, laterSession], TEST_TODAY).id).toBe('mnd-five-senses');
  });

  it('ignores a session that was left at its first step with no answer', () => {
    expect(findInterruptedExercise([{ ...session, stepIndex: 0 }], TEST_TODAY)).toBeUndefined();
  });
});
