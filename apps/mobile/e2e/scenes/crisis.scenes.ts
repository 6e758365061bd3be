import { buildCrisisContact, buildSafetyPlan } from '@cbt/core/test/builders';

import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

const records = {
  crisisContacts: [
    buildCrisisContact({ name: 'my sister' }),
    buildCrisisContact({
      name: 'Northside out-of-hours team',
      phoneNumber: '020 7946 0018 ext. 204',
    }),
  ],
  safetyPlans: [
    buildSafetyPlan({
      warningSigns: 'I stop replying\nI barely sleep',
      copingStrategies: 'A walk along the canal with my headphones on',
      reasonsToKeepGoing: 'Seeing my niece grow up',
    }),
  ],
};

defineScenes(
  'crisis sheet with contacts',
  { url: '/settings', records },
  async (page, recordScene) => {
    await pressButton(page, 'Crisis resources');
    await waitForText(page, 'Call my sister');
    await recordScene('crisis-contacts');

    await page.evaluate(() => {
      window.open = () => {
        throw new Error('No app handles the URL');
      };
    });
    await pressButton(page, /^Call my sister/);
    await waitForText(page, 'The call didn’t start');
    await recordScene('crisis-call-failed');

    await pressButton(page, 'Open my safety plan');
    await waitForText(page, 'My warning signs');
    await recordScene('crisis-plan');
  },
);

defineScenes('crisis sheet without contacts', { url: '/panic' }, async (page, recordScene) => {
  await pressButton(page, 'Crisis resources');
  await waitForText(page, 'Add someone to call');
  await recordScene('crisis-no-contacts');

  await page.evaluate(() => globalThis.fakes.isOnline.setValue(false));
  await recordScene('crisis-offline');

  await pressButton(page, 'Open my safety plan');
  await waitForText(page, /calmer day/);
  await recordScene('crisis-plan-empty');

  await pressButton(page, 'More ways to get help');
  await pressButton(page, 'Add someone to call');
  await page.getByLabel('Name').fill('Maya');
  await pressButton(page, 'Close');
  await recordScene('crisis-discard-contact');
});

defineScenes(
  'crisis sheet while locked',
  { url: '/panic', records, settings: { appLock: true } },
  async (page, recordScene) => {
    await pressButton(page, 'Crisis resources');
    await waitForText(page, 'Unlock contacts and plan');
    await recordScene('crisis-locked');
  },
);
