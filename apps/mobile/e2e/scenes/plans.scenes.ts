import { buildMiniPlan } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

const miniPlans = [
  buildMiniPlan({
    title: 'Getting back to the swimming pool after a long winter away from it',
    steps: [
      { text: 'Find the bag, and put it by the door where I will see it on Saturday', done: false },
      { text: 'Swim two lengths', done: false },
    ],
  }),
  buildMiniPlan({
    steps: [
      { text: 'Write your first two sentences', done: true },
      { text: 'Breathe for three minutes', exerciseId: 'anx-box-breath', done: false },
      { text: 'Close the slides by nine', done: false },
    ],
  }),
  buildMiniPlan({ title: 'Ring the dentist', steps: [{ text: 'Find the number', done: true }] }),
];

defineScenes(
  'plans saved',
  { url: '/plans', records: { miniPlans } },
  async (page, recordScene) => {
    await waitForText(page, 'Ring the dentist');
    await recordScene('plans-list');
    await pressButton(page, /^Ready enough for tomorrow/);
    await waitForText(page, 'Go at your own pace.');
    await recordScene('plans-checklist');
    await page.getByRole('checkbox', { name: 'Breathe for three minutes' }).click();
    await page.getByRole('checkbox', { name: 'Close the slides by nine' }).click();
    await waitForText(page, 'Every step done');
    await recordScene('plans-finished');
    await pressButton(page, 'Delete plan');
    await recordScene('plans-delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Edit plan');
    await waitForText(page, 'What is this plan for?');
    await recordScene('plans-edit');
    await pressButton(page, 'Box breathing, linked to step 2');
    await recordScene('plans-exercise-picker');
  },
);

defineScenes('plans first use', { url: '/plan/unknown' }, async (page, recordScene) => {
  await waitForText(page, 'This plan isn’t here');
  await recordScene('plans-missing');
  await pressButton(page, 'See all plans');
  await waitForText(page, 'Make it smaller');
  await recordScene('plans-empty');
  await pressButton(page, 'Write a plan');
  await waitForText(page, 'What is this plan for?');
  await recordScene('plans-new');
  await pressButton(page, 'Done');
  await recordScene('plans-invalid');
  await page.evaluate(() => (fakes.databaseFile.faults.write = 'fail'));
  await page.getByRole('textbox', { name: 'What is this plan for?' }).fill('A slower morning');
  await waitForText(page, 'Not saved yet');
  await recordScene('plans-save-failure');
});
