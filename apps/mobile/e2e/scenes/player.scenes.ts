import { buildSession } from '@cbt/core/test/builders';
import type { Page } from '@playwright/test';

import { defineScenes } from '../support/define-scenes';
import { pressButton, setSlider, waitForText } from '../support/open-app';

function advanceClock(page: Page, seconds: number) {
  return page.evaluate((durationMs) => {
    const { clock } = globalThis.fakes;
    clock.setTime(clock.now().getTime() + durationMs);
  }, seconds * 1000);
}

function buildResumeOptions(exerciseId: string, stepIndex: number, answers = []) {
  const sessions = [buildSession({ exerciseId, stepIndex, answers, finishedAt: undefined })];
  return { url: `/exercise/${exerciseId}/play`, records: { sessions } };
}

defineScenes(
  'player from start to finish',
  { url: '/exercise/anx-box-breath/play' },
  async (page, recordScene) => {
    await waitForText(page, 'Begin');
    await recordScene('player-introduction');
    await setSlider(page, 'How’s your mood?', 3);
    await pressButton(page, 'Begin');
    await recordScene('player-text');
    await pressButton(page, 'Next');
    await page.getByRole('radio', { name: 'Chest' }).click();
    await recordScene('player-choice');
    await pressButton(page, 'Next');
    await recordScene('player-breathing');
    await pressButton(page, 'Next');
    await waitForText(page, 'Drop the count');
    await advanceClock(page, 20);
    await waitForText(page, 'Ready when you are');
    await recordScene('player-timer-ended');
    await pressButton(page, 'Next');
    await recordScene('player-input');
    await page.getByRole('textbox').fill('Still tight, but my shoulders dropped.');
    await pressButton(page, 'Next');
    await setSlider(page, 'How’s your mood now?', 6);
    await recordScene('player-summary');
    await pressButton(page, 'Finish');
    await waitForText(page, 'You made time for this');
    await recordScene('player-completion');
  },
);

defineScenes(
  'player timer',
  buildResumeOptions('mnd-five-senses', 0),
  async (page, recordScene) => {
    await pressButton(page, 'Next');
    await page.getByRole('timer').waitFor();
    await advanceClock(page, 12);
    await waitForText(page, /^0:[12]/);
    await pressButton(page, 'Pause');
    await recordScene('player-timer-paused');
  },
);

defineScenes(
  'player resumed at a quote',
  buildResumeOptions('anx-leaves-on-a-stream', 2, [
    {
      answerId: 'thought',
      label: 'The circling thought',
      text: 'What if I’ve made a huge mistake? '.repeat(117),
    },
  ]),
  async (page, recordScene) => {
    await waitForText(page, 'You left off here');
    await recordScene('player-long-quote');
    await pressButton(page, 'Start again');
    await recordScene('player-restart-dialog');
  },
);

defineScenes(
  'player errors',
  buildResumeOptions('anx-box-breath', 3),
  async (page, recordScene) => {
    await pressButton(page, 'Next');
    await page.getByRole('textbox').fill('It keeps coming back. '.repeat(185));
    await page.getByText('Nothing has been cut').scrollIntoViewIfNeeded();
    await recordScene('player-over-limit');
    await page.getByRole('textbox').clear();
    await pressButton(page, 'Next');
    await recordScene('player-summary-no-answers');
    await page.evaluate(() => (globalThis.fakes.databaseFile.faults.write = 'fail'));
    await pressButton(page, 'Finish');
    await waitForText(page, 'Not saved yet');
    await recordScene('player-save-failed');
    await pressButton(page, 'Exit');
    await waitForText(page, 'Leave without saving?');
    await recordScene('player-exit-dialog');
  },
);

defineScenes(
  'player after a crisis answer',
  buildResumeOptions('anx-box-breath', 4),
  async (page, recordScene) => {
    await page.getByRole('textbox').fill('I don’t want to be alive any more');
    await pressButton(page, 'Next');
    await pressButton(page, 'Close');
    await recordScene('player-crisis');
    await pressButton(page, 'Finish');
    await waitForText(page, 'You made time for this');
    await recordScene('player-completion-crisis');
  },
);
