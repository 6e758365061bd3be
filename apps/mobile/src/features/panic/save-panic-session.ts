import type { PracticeSession } from '@cbt/core';

import { waitUntil } from '../../services/observable';
import { createAutosaver } from '../../storage/autosaver';
import { savePracticeSession } from '../../storage/sessions';
import type { StorageController } from '../../storage/storage-controller';
import { showToast } from '../../ui/toast';

/** Outlives the screen, which closes without waiting, so the outcome is reported in a toast. */
export async function savePanicSession(
  controller: StorageController,
  session: PracticeSession,
): Promise<void> {
  const { storage } = await waitUntil(controller.state, ({ status }) => status !== 'opening');
  if (!storage) {
    showToast('info', 'This session wasn’t saved, because your journal didn’t open.');
    return;
  }
  const autosaver = createAutosaver((value: PracticeSession) =>
    savePracticeSession(storage, value),
  );
  autosaver.schedule(session);
  if (await autosaver.flush()) showToast('success', 'Session saved. Go gently.');
  else showToast('error', 'This session isn’t saved yet. We’ll keep trying while the app is open.');
}
