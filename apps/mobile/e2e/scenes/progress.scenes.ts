import { PANIC_HELP_ID } from '@cbt/core';
import { buildCheckIn, buildEntry, buildSession, TEST_NOW } from '@cbt/core/test/builders';

import { createSampleSeed } from '../../dev/sample-data';
import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';
import { scrollToText } from '../support/scroll-to-text';

const url = '/progress';

const firstWeekRecords = {
  sessions: [
    buildSession({ moodBefore: 4, moodAfter: 6 }),
    buildSession({ exerciseId: PANIC_HELP_ID }),
  ],
  checkIns: [
    buildCheckIn({ localDate: '2027-01-04', mood: 2 }),
    buildCheckIn({ localDate: '2027-01-05', mood: 3 }),
    buildCheckIn({ localDate: '2027-01-07', mood: 2 }),
    buildCheckIn({ localDate: '2027-01-08', mood: 4 }),
  ],
};

const mixedSessions = Object.entries({
  '2026-12-15': 7,
  '2026-12-22': 3,
  '2026-12-29': 5,
  '2027-01-05': 4,
}).flatMap(([localDate, moodAfter]) =>
  Array.from({ length: 21 }, () => buildSession({ localDate, moodBefore: 5, moodAfter })),
);

defineScenes(
  'progress over eight weeks',
  { url, ...createSampleSeed(TEST_NOW) },
  async (page, recordScene) => {
    await waitForText(page, 'Sessions per week');
    await recordScene('progress');
    await scrollToText(page, 'Mood over time');
    await recordScene('progress-mood');
    await scrollToText(page, 'Most frequent thinking patterns');
    await recordScene('progress-patterns');
    await scrollToText(page, 'What helps you most');
    await recordScene('progress-helpful');
    await pressButton(page, 'Mood over time: show as text');
    await scrollToText(page, 'Mood over time');
    await recordScene('progress-as-text');
    await pressButton(page, 'All check-ins');
    await waitForText(page, 'Tired, but the ordinary kind.');
    await recordScene('check-in-history');
  },
);

defineScenes(
  'progress in the first week',
  { url, records: firstWeekRecords },
  async (page, recordScene) => {
    await waitForText(page, 'Sessions per week');
    await recordScene('progress-first-week');
    await scrollToText(page, 'Still to come');
    await recordScene('progress-pending');
  },
);

defineScenes(
  'progress with a fall in mood',
  { url, records: { sessions: mixedSessions } },
  async (page, recordScene) => {
    await scrollToText(page, 'Average mood change');
    await recordScene('progress-mixed');
  },
);

defineScenes('progress with no records', { url }, async (page, recordScene) => {
  await waitForText(page, 'See what helps you');
  await recordScene('progress-empty');
});

defineScenes(
  'progress with only older records',
  { url, records: { entries: [buildEntry({ localDate: '2025-03-01' })] } },
  async (page, recordScene) => {
    await waitForText(page, 'Ready when you are');
    await recordScene('progress-lapsed');
    await pressButton(page, 'All check-ins');
    await waitForText(page, 'No check-ins yet');
    await recordScene('check-in-history-empty');
  },
);

defineScenes('progress when storage fails', {}, async (page, recordScene) => {
  await waitForText(page, 'Fresh start');
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'fail'));
  await pressButton(page, /^Your week/);
  await waitForText(page, 'This didn’t load');
  await recordScene('progress-load-failure');
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'hang'));
  await pressButton(page, 'Back');
  await pressButton(page, /^Your week/);
  await recordScene('progress-loading');
});
