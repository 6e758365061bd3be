import { expect } from '@playwright/test';

import { defineScenes } from '../support/define-scenes';
import { longEntry, shortEntry } from '../support/journal-samples';
import { pressButton, setSlider, waitForText } from '../support/open-app';

defineScenes('entry-editor: new entry', { url: '/entry/new' }, async (page, recordScene) => {
  await waitForText(page, 'What happened?');
  await recordScene('entry-editor-empty');
  await pressButton(page, 'Analyse with AI');
  await recordScene('entry-editor-invalid');
  await page
    .getByLabel('What happened?')
    .fill('My manager moved our one-to-one without saying why.');
  await page.getByLabel('What went through your mind?').fill('They think I can’t do this job.');
  await page.getByRole('checkbox', { name: 'Anxious' }).click();
  await setSlider(page, 'Anxious', 80);
  await waitForText(page, 'Draft saved');
  await recordScene('entry-editor-notice');
  await pressButton(page, 'More');
  await recordScene('entry-editor-emotions');
  await page.getByLabel('Add your own emotion').fill('Homesick');
  await page.keyboard.press('Enter');
  await page.getByLabel('Add your own emotion').scrollIntoViewIfNeeded();
  await recordScene('entry-editor-own-emotion');
  await pressButton(page, 'Done');
  await pressButton(page, 'Next');
  await page.getByLabel('What supports the thought?').fill('She gave no reason.');
  await pressButton(page, 'Choose patterns');
  await page.getByRole('checkbox', { name: /Mind reading/ }).click();
  await recordScene('entry-editor-patterns');
  await pressButton(page, 'Done');
  await recordScene('entry-editor-examine');
  await pressButton(page, 'Next');
  await setSlider(page, 'Anxious', 45);
  await recordScene('entry-editor-reframe');
});

defineScenes(
  'entry-editor: saved entry',
  { url: '/journal', records: { entries: [shortEntry] } },
  async (page, recordScene) => {
    await pressButton(page, /I always let people down/);
    await pressButton(page, 'Edit');
    await page.evaluate(() => (fakes.databaseFile.faults.write = 'fail'));
    await page.getByLabel('What happened?').fill('Cancelled dinner with Sam.');
    await waitForText(page, 'Not saved yet');
    await recordScene('entry-editor-save-failed');
    await pressButton(page, 'Close editor');
    await recordScene('entry-editor-unsaved-edits');
    await pressButton(page, 'Keep them for later');
    await pressButton(page, 'Back');
    await page.getByText('It’s waiting for you in Journal').waitFor({ state: 'hidden' });
    await recordScene('entry-editor-left-unsaved');
  },
);

defineScenes(
  'entry-editor: longest text',
  { url: '/entry/long/edit', records: { entries: [longEntry] } },
  async (page, recordScene) => {
    await page.getByLabel('What did your body do?').fill(longEntry.situation.repeat(2));
    await pressButton(page, 'Next');
    await pressButton(page, 'Save');
    await expect(page.getByText(/characters too long/).first()).toBeInViewport();
    await recordScene('entry-editor-over-limit');
    await pressButton(page, 'Next');
    await recordScene('entry-editor-long-thought');
    await pressButton(page, /^Your thought/);
    await recordScene('entry-editor-whole-thought');
  },
);
