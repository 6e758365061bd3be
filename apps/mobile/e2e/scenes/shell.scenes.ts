import { defineScenes } from '../support/define-scenes';
import { waitForText } from '../support/open-app';

defineScenes(
  'start-up',
  { configureFakes: (fakes) => (fakes.databaseFile.faults.open = 'hang') },
  async (page, recordScene) => {
    await waitForText(page, 'Panic help');
    await recordScene('startup');
  },
);

defineScenes('shell not found', { url: '/no-such-page' }, async (page, recordScene) => {
  await waitForText(page, 'This page isn’t here');
  await recordScene('shell-not-found');
});
