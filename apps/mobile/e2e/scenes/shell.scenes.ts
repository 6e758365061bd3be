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
