import {
  addCompletedDay,
  createProgrammeProgress,
  findExercise,
  PANIC_HELP_ID,
  toLocalDate,
  type PracticeSession,
  type ProgrammeProgress,
  type SessionAnswer,
  type Step,
} from '@cbt/core';

import { getPastInstant } from './past-instant';

type SessionRow = [
  daysAgo: number,
  exerciseId: string,
  before?: number,
  after?: number,
  note?: string,
];

const MS_PER_MINUTE = 60_000;
const PANIC_HELP_MINUTES = 6;
const START_HOURS = [8, 18, 13, 21];

const sessionRows: SessionRow[] = [
  [53, 'anx-box-breath', 3, 4, 'Felt a bit silly, but my shoulders came down.'],
  [51, PANIC_HELP_ID, 9, 6],
  [50, 'pan-understand-an-attack', 3, 4],
  [48, 'anx-box-breath', 3, 5],
  [46, 'str-tense-and-release', 4, 5],
  [44, 'mnd-five-senses', 4, 6],
  [43, 'str-set-one-thing-down', 3, 4],
  [40, PANIC_HELP_ID, 8, 5],
  [36, 'pan-waking-at-night'],
  [33, 'mot-one-small-thing', 3, 4],
  [31, 'anx-box-breath', 4, 6, 'Did this in the stairwell before stand-up.'],
  [29, 'str-tense-and-release', 4, 6],
  [28, 'mnd-breathing-space', 5, 5],
  [26, 'mnd-five-senses', 4, 6],
  [24, PANIC_HELP_ID, 8, 4],
  [23, 'pan-after-an-attack', 3, 5],
  [22, 'chg-letter-from-a-friend', 4, 6, 'I would never speak to Tom the way I speak to myself.'],
  [21, 'anx-box-breath', 4, 7],
  [19, 'str-tense-and-release', 5, 6],
  [16, 'mnd-five-senses', 5, 7],
  [15, 'mot-find-your-north', 6, 7],
  [14, 'anx-box-breath', 3, 6],
  [13, 'mnd-breathing-space', undefined, 6],
  [11, 'str-set-one-thing-down', 4, 7],
  [10, PANIC_HELP_ID, 7, 3],
  [9, 'str-tense-and-release', 5, 7, 'Asleep within half an hour afterwards.'],
  [8, 'chg-in-your-hands', 6, 7],
  [6, 'mnd-five-senses', 5, 7],
  [5, 'anx-box-breath', 5, 8],
  [4, 'mnd-breathing-space', 5, 7],
  [3, 'mot-one-small-thing'],
  [2, 'anx-box-breath', 4, 7],
  [1, 'anx-leaves-on-a-stream', 5, 7, 'The same thought came past five times. It got boring.'],
];

/** Answers each step with its own example, or with one of its options. */
function createAnswers(steps: Step[], optionOffset: number): SessionAnswer[] {
  return steps.flatMap((step) => {
    if (!('answerId' in step)) return [];
    const texts = step.kind === 'choice' ? step.options : [step.placeholder];
    const text = texts[optionOffset % texts.length];
    return text ? { answerId: step.answerId, label: step.label, text } : [];
  });
}

export function createSampleSessions(now: Date): PracticeSession[] {
  return sessionRows.map(([daysAgo, exerciseId, before, after, note], rowIndex) => {
    const { minutes = PANIC_HELP_MINUTES, steps = [] } = findExercise(exerciseId) ?? {};
    const startTime = getPastInstant(now, daysAgo, START_HOURS[rowIndex % START_HOURS.length]);
    const finishedAt = new Date(startTime.getTime() + minutes * MS_PER_MINUTE).toISOString();
    const ratings =
      exerciseId === PANIC_HELP_ID
        ? { intensityBefore: before, intensityAfter: after }
        : { moodBefore: before, moodAfter: after };
    return {
      id: `sample-session-${rowIndex}`,
      exerciseId,
      startedAt: startTime.toISOString(),
      finishedAt,
      updatedAt: finishedAt,
      localDate: toLocalDate(startTime),
      stepIndex: steps.length,
      answers: createAnswers(steps, rowIndex),
      note,
      ...ratings,
    };
  });
}

/** The last two sessions are the exercises of the programme's first two days. */
export function createSampleProgramme(now: Date): ProgrammeProgress {
  const startTime = getPastInstant(now, 2);
  const afterFirstDay = addCompletedDay(
    createProgrammeProgress('anxiety', startTime),
    0,
    startTime,
  );
  return addCompletedDay(afterFirstDay, 1, getPastInstant(now, 1));
}
