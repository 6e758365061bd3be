import { buildEntitlement, TEST_NOW } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';
import { sampleSessions } from '../support/sample-sessions';

const favourites = [{ id: 'anx-box-breath', isFavourite: true, updatedAt: TEST_NOW.toISOString() }];

defineScenes(
  'exercises library',
  { url: '/exercises', records: { favourites } },
  async (page, recordScene) => {
    await waitForText(page, 'Box breathing');
    await recordScene('exercises-library');
    await page.getByRole('searchbox').fill('zebra');
    await waitForText(page, 'No exercises found');
    await recordScene('exercises-no-results');
  },
);

defineScenes('exercises without favourites', { url: '/exercises' }, async (page, recordScene) => {
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await waitForText(page, 'Keep what helps close');
  await recordScene('exercises-no-favourites');
});

defineScenes(
  'exercises detail',
  { url: '/exercise/anx-look-outwards', records: { entitlements: [buildEntitlement()] } },
  async (page, recordScene) => {
    await waitForText(page, 'Why it helps');
    await recordScene('exercises-detail-long-title');
  },
);

defineScenes(
  'exercises detail with sessions',
  { url: '/exercise/anx-box-breath', records: { favourites, sessions: sampleSessions } },
  async (page, recordScene) => {
    await waitForText(page, 'Past sessions');
    await recordScene('exercises-detail');
    await page.getByText('Past sessions').scrollIntoViewIfNeeded();
    await recordScene('exercises-past-sessions');
    await pressButton(page, 'See all sessions');
    await waitForText(page, /December 2026/);
    await recordScene('exercises-history');
  },
);

defineScenes(
  'exercises detail after a failed read',
  { url: '/exercises' },
  async (page, recordScene) => {
    await waitForText(page, 'Box breathing');
    await page.evaluate(() => (globalThis.fakes.databaseFile.faults.read = 'fail'));
    await pressButton(page, /^Box breathing/);
    await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
    await recordScene('exercises-detail-error');
  },
);

defineScenes(
  'exercises empty history',
  { url: '/exercise/mnd-five-senses/history' },
  async (page, recordScene) => {
    await waitForText(page, 'No sessions yet');
    await recordScene('exercises-history-empty');
  },
);

defineScenes('exercises unknown id', { url: '/exercise/unknown' }, async (page, recordScene) => {
  await waitForText(page, 'This exercise isn’t here');
  await recordScene('exercises-missing');
});
