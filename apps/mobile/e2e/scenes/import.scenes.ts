import { parseImportFile } from '@cbt/core';

import { readBackupFixture } from '../../test/fixtures/backup-fixture';
import { chooseFile } from '../support/choose-file';
import { defineScenes } from '../support/define-scenes';
import { pressButton, waitForText } from '../support/open-app';

const IMPORTED_CSV = 'Date,Automatic thoughts,Emotions\n2026-11-02,I’ll never catch up.,';
const CSV = `${IMPORTED_CSV}
2026-11-14,I always let people down.,sad: 70 to 40
03/12/2026,Everyone noticed my hands shaking.,
2026-12-09,If I rest I’ll fall even further behind and nobody will trust me with anything again.,
2026-12-21,She must be fed up with me.,anxious: very`;

defineScenes(
  'import',
  { url: '/import', records: { entries: parseImportFile(IMPORTED_CSV).entries } },
  async (page, recordScene) => {
    await waitForText(page, 'Bring your entries');
    await recordScene('import-file');
    await chooseFile(page, 'Choose a file', 'budget.csv', 'Name,Amount');
    await waitForText(page, 'That file can’t be imported');
    await recordScene('import-refused');
    await chooseFile(page, 'Choose a file', 'journal.cbtbackup', readBackupFixture());
    await waitForText(page, 'That file is a backup');
    await recordScene('import-backup');
    await chooseFile(page, 'Choose a file', 'journal-2026-11-02.csv', IMPORTED_CSV);
    await waitForText(page, 'Nothing to add');
    await recordScene('import-nothing-new');
    await chooseFile(page, 'Choose another file', 'journal-2026-11-02-to-2026-12-21.csv', CSV);
    await waitForText(page, 'Ready to import');
    await recordScene('import-preview');
    await pressButton(page, 'Import 2 entries');
    await waitForText(page, '2 entries are now in your journal');
    await recordScene('import-done');
  },
);
