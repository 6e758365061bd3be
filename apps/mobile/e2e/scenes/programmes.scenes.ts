import { buildProgrammeProgress } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';
import { scrollToText } from '../support/scroll-to-text';

const records = {
  programmeProgress: [buildProgrammeProgress('stress', 2), buildProgrammeProgress('anxiety', 7)],
};

defineScenes(
  'programmes in progress',
  { url: '/programmes', records },
  async (page, recordScene) => {
    await waitForText(page, 'Back from burnout');
    await recordScene('programmes');
    await pressButton(page, /Back from burnout/);
    await waitForText(page, 'Start day 3');
    await recordScene('programmes-overview');
    await pressButton(page, 'Start day 3');
    await scrollToText(page, 'Take this with you');
    await recordScene('programmes-locked-exercise');
    await pressButton(page, 'Mark as done');
    await waitForText(page, 'That’s enough for today');
    await recordScene('programmes-day-done');
  },
);

defineScenes('programmes lesson', { url: '/programme/change/1' }, async (page, recordScene) => {
  await waitForText(page, 'Day 1 of 7');
  await recordScene('programmes-lesson');
  await scrollToText(page, 'Take this with you');
  await recordScene('programmes-lesson-end');
});

defineScenes(
  'programmes finished',
  { url: '/programme/anxiety', records },
  async (page, recordScene) => {
    await waitForText(page, '7 of 7 days done');
    await recordScene('programmes-finished');
    await pressButton(page, 'Do it again');
    await recordScene('programmes-restart');
  },
);

defineScenes(
  'programmes unknown link',
  { url: '/programme/stress/9' },
  async (page, recordScene) => {
    await waitForText(page, 'That page isn’t here');
    await recordScene('programmes-not-found');
  },
);
