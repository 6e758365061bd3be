import { expect, type Page } from '@playwright/test';

import { completeOnboarding } from './support/onboarding';
import { openApp, pressButton, setSlider, waitForText } from './support/open-app';
import { test } from './support/server-fixture';

async function completePanicHelp(page: Page) {
  await pressButton(page, /^Panic help/);
  await pressButton(page, 'Next: grounding');
  for (let senseIndex = 0; senseIndex < 5; senseIndex += 1) await pressButton(page, 'Next');
  await setSlider(page, 'When you started', 9);
  await setSlider(page, 'Right now', 4);
  await pressButton(page, 'Finish');
}

async function writeEntry(page: Page) {
  await pressButton(page, 'New journal entry');
  await page.getByLabel('What happened?').fill('My manager moved our meeting.');
  await page.getByLabel('What went through your mind?').fill('They think I can’t do this job.');
  await page.getByRole('checkbox', { name: 'Anxious' }).click();
  await setSlider(page, 'Anxious', 80);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Close editor' })).toBeHidden();
}

async function analyseEntry(page: Page) {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await pressButton(page, /They think I can’t do this job/);
  await pressButton(page, 'Analyse with AI');
  await pressButton(page, 'I’m 18 or over and I agree');
  // This sentence is the server's. The app's fake client has another.
  await waitForText(page, 'Something uncertain happened');
}

async function completeRecommendedExercise(page: Page) {
  await pressButton(page, /^Box breathing/);
  await pressButton(page, 'Begin');
  for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await pressButton(page, 'Next');
  await pressButton(page, 'Finish');
  await waitForText(page, 'You made time for this');
}

test('a new user gets from onboarding to a recommended exercise', async ({ page, server }) => {
  await openApp(page, { serverUrl: server.url, settings: { onboarded: false } });

  await test.step('onboarding', () => completeOnboarding(page));
  await test.step('panic help', () => completePanicHelp(page));
  await test.step('journal entry', () => writeEntry(page));
  await test.step('restart', () => page.goto('/'));
  await test.step('analysis', () => analyseEntry(page));
  await test.step('exercise', () => completeRecommendedExercise(page));

  await page.goto('/history');
  await expect(page.getByRole('button', { name: /^Box breathing/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Panic help.*9.*4/ })).toBeVisible();
});
