import { PANIC_HELP_ID, toLocalDate, type PracticeSession } from '@cbt/core';
import { buildSession, TEST_NOW } from '@cbt/core/test/builders';
import { subHours } from 'date-fns/subHours';

function buildPastSession(hoursAgo: number, overrides: Partial<PracticeSession> = {}) {
  const instant = subHours(TEST_NOW, hoursAgo);
  const timestamp = instant.toISOString();
  return buildSession({
    startedAt: timestamp,
    finishedAt: timestamp,
    localDate: toLocalDate(instant),
    ...overrides,
  });
}

const answers = [
  { answerId: 'location', label: 'Where I felt it', text: 'Chest' },
  {
    answerId: 'change',
    label: 'How it felt afterwards',
    text: 'Still tight, but my shoulders dropped.',
  },
];

export const sampleSessions = [
  buildPastSession(1, { id: 'unfinished', finishedAt: undefined, stepIndex: 4, answers }),
  buildPastSession(2, {
    id: 'rated',
    moodBefore: 3,
    moodAfter: 6,
    answers,
    note: 'Did this in the car park before going in.',
  }),
  buildPastSession(7, {
    id: 'panic',
    exerciseId: PANIC_HELP_ID,
    intensityBefore: 9,
    intensityAfter: 4,
  }),
  buildPastSession(20, { id: 'unrated', exerciseId: 'anx-look-outwards' }),
  buildPastSession(30, { exerciseId: 'mnd-five-senses', moodAfter: 7 }),
  buildPastSession(40, { exerciseId: 'mot-one-small-thing', moodBefore: 4, moodAfter: 4 }),
  buildPastSession(60, { moodBefore: 4, moodAfter: 6, answers: answers.slice(0, 1) }),
  buildPastSession(200, { moodBefore: 5, moodAfter: 7 }),
  buildPastSession(900),
];
