import { focusAreas } from '@cbt/core';
import {
  buildEntry,
  buildProgrammeProgress,
  buildSession,
  TEST_NOW,
} from '@cbt/core/test/builders';

import { createSampleSeed } from '../../dev/sample-data';
import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';
import { scrollToText } from '../support/scroll-to-text';

defineScenes('home in use', createSampleSeed(TEST_NOW), async (page, recordScene) => {
  await waitForText(page, '6 days');
  await recordScene('home');
  await scrollToText(page, 'For you today');
  await recordScene('home-scrolled');
});

defineScenes(
  'home on the first day',
  { now: new Date(2027, 8, 22, 15), settings: { focusAreas: ['stress', 'change'] } },
  async (page, recordScene) => {
    await waitForText(page, 'Fresh start');
    await recordScene('home-first-day');
    await scrollToText(page, 'For you today');
    await recordScene('home-first-day-scrolled');
  },
);

defineScenes(
  'home after time away',
  { records: { entries: [buildEntry({ localDate: '2026-12-20' })] } },
  async (page, recordScene) => {
    await waitForText(page, 'Welcome back');
    await recordScene('home-returning');
  },
);

defineScenes(
  'home after an interrupted exercise',
  { records: { sessions: [buildSession({ finishedAt: undefined, stepIndex: 2 })] } },
  async (page, recordScene) => {
    await waitForText(page, 'Pick up where you left off');
    await recordScene('home-interrupted');
  },
);

defineScenes(
  'home after every programme',
  { records: { programmeProgress: focusAreas.map((area) => buildProgrammeProgress(area, 7)) } },
  async (page, recordScene) => {
    await scrollToText(page, 'Today’s step');
    await recordScene('home-programmes-finished');
  },
);

defineScenes('home when storage fails', { url: '/settings' }, async (page, recordScene) => {
  await waitForText(page, 'Home');
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'fail'));
  await page.getByRole('tab', { name: 'Home' }).click();
  await scrollToText(page, 'Today’s step');
  await recordScene('home-load-failure');
});

defineScenes('home while loading', { url: '/settings' }, async (page, recordScene) => {
  await waitForText(page, 'Home');
  await page.evaluate(() => (fakes.databaseFile.faults.read = 'hang'));
  await page.getByRole('tab', { name: 'Home' }).click();
  await scrollToText(page, 'Today’s step');
  await recordScene('home-loading');
});

defineScenes('home check-in', {}, async (page, recordScene) => {
  await page.getByRole('radio', { name: 'Great' }).click();
  await waitForText(page, 'Write it down');
  await scrollToText(page, 'How are you today?');
  await recordScene('check-in-great');
  await page.getByRole('radio', { name: 'Awful' }).click();
  await waitForText(page, 'Get help from a person now');
  await recordScene('check-in-awful');
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Awake from three again.');
  await recordScene('check-in-note');
  await pressButton(page, 'Remove check-in');
  await recordScene('check-in-removal');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => (fakes.databaseFile.faults.write = 'fail'));
  await page.getByRole('textbox', { name: 'Note' }).fill('Awake from three again. '.repeat(40));
  await waitForText(page, 'Not saved yet');
  await recordScene('check-in-save-failure');
  await pressButton(page, 'Done');
  await recordScene('check-in-unsaved-note');
});
