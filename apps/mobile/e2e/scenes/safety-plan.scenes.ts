import { buildCrisisContact, buildSafetyPlan } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

defineScenes('safety-plan not started', { url: '/safety-plan' }, async (page, recordScene) => {
  await waitForText(page, 'My warning signs');
  await recordScene('safety-plan-empty');

  await pressButton(page, /^Add someone to call/);
  await pressButton(page, 'Save contact');
  await recordScene('safety-plan-contact-invalid');

  await pressButton(page, 'Close');
  await pressButton(page, /^What helps me/);
  await pressButton(page, 'A short walk');
  await waitForText(page, 'Saved');
  await recordScene('safety-plan-editor');

  await page.evaluate(() => (globalThis.fakes.databaseFile.faults.write = 'fail'));
  await pressButton(page, 'Music I love');
  await waitForText(page, 'Not saved yet');
  await recordScene('safety-plan-save-failed');
});

defineScenes(
  'safety-plan written',
  {
    url: '/safety-plan',
    records: {
      crisisContacts: [buildCrisisContact()],
      safetyPlans: [
        buildSafetyPlan({
          warningSigns: 'I stop replying\nI barely sleep',
          saferSpace: 'Ask Maya to look after my medication and stay at hers for a night. '.repeat(
            5,
          ),
          reasonsToKeepGoing: 'Seeing my niece grow up',
        }),
      ],
    },
  },
  async (page, recordScene) => {
    await waitForText(page, 'I stop replying');
    await recordScene('safety-plan-written');

    await page.getByRole('switch').click();
    await recordScene('safety-plan-lock-switch');

    await pressButton(page, /^Maya/);
    await recordScene('safety-plan-contact-edit');
  },
);

for (const [state, fault] of [
  ['loading', 'hang'],
  ['load-failed', 'fail'],
] as const) {
  defineScenes(`safety-plan ${state}`, { url: '/settings' }, async (page, recordScene) => {
    await waitForText(page, 'Safety plan and contacts');
    await page.evaluate((read) => (globalThis.fakes.databaseFile.faults.read = read), fault);
    await pressButton(page, 'Safety plan and contacts');
    await page.getByText('Seven steps, in my words').scrollIntoViewIfNeeded();
    await recordScene(`safety-plan-${state}`);
  });
}
