import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';

import { updatePracticeSession } from '../../src';
import { buildSession, TEST_NOW } from '../builders';

describe('updatePracticeSession', () => {
  const session = buildSession({ finishedAt: undefined, moodBefore: 2 });

  it.each([
    [120, 2],
    [121, undefined],
  ])('after %i idle minutes has moodBefore %s', (idleMinutes, expectedMood) => {
    const now = addMinutes(TEST_NOW, idleMinutes);

    expect(updatePracticeSession(session, { stepIndex: 1 }, now).moodBefore).toBe(expectedMood);
  });

  it('keeps a moodBefore that is rated again after the timeout', () => {
    const now = addMinutes(TEST_NOW, 121);

    expect(updatePracticeSession(session, { moodBefore: 5 }, now).moodBefore).toBe(5);
  });
});
