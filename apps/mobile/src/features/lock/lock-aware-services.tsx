import type { ReactElement } from 'react';

import type { LockController } from './lock-controller';
import { useIsLocked } from './use-is-locked';
import type { DateTimePickerProps } from '../../services/device';
import type { Services } from '../../services/services';

// On Android a share call can resolve before its sheet sends the app to the background.
const SHARE_SHEET_GRACE_MS = 1000;

/**
 * Wraps the services of the screens beneath the lock, which stay mounted while it is shown. The
 * system UI that they open does not lock the app, and they cannot be heard or operated through it.
 */
export function createLockAwareServices(services: Services, lock: LockController): Services {
  const { accessibility, backButton, files, reminders, speech, subscriptionService } = services;

  function runIfUnlocked(action: () => void): void {
    if (!lock.isLocked()) action();
  }

  async function shareOnceUnlocked(openShareSheet: () => Promise<void>): Promise<void> {
    await lock.waitUntilUnlocked();
    await lock.suppressRelock(openShareSheet, SHARE_SHEET_GRACE_MS);
  }

  // Android's picker is a native dialog, which would be drawn above the lock.
  function DateTimePicker(props: DateTimePickerProps): ReactElement | null {
    return useIsLocked() ? null : <services.DateTimePicker {...props} />;
  }

  return {
    ...services,
    DateTimePicker,
    accessibility: {
      ...accessibility,
      announceText: (text) => runIfUnlocked(() => accessibility.announceText(text)),
      moveFocus: (view) => runIfUnlocked(() => accessibility.moveFocus(view)),
    },
    backButton: {
      interceptPress: (listener) => backButton.interceptPress(() => runIfUnlocked(listener)),
    },
    files: {
      ...files,
      shareFile: (file) => shareOnceUnlocked(() => files.shareFile(file)),
      sharePdf: (name, html) => shareOnceUnlocked(() => files.sharePdf(name, html)),
      pickFile: () => lock.suppressRelock(files.pickFile),
    },
    reminders: {
      ...reminders,
      requestPermission: () => lock.suppressRelock(reminders.requestPermission),
    },
    speech: {
      ...speech,
      speakText: (text, onDone) => runIfUnlocked(() => speech.speakText(text, onDone)),
    },
    subscriptionService: {
      ...subscriptionService,
      purchase: (anonId, planId) =>
        lock.suppressRelock(() => subscriptionService.purchase(anonId, planId)),
    },
  };
}
