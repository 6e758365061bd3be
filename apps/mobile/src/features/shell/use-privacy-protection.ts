import { useEffect, useRef } from 'react';

import { useServices } from '../../services/services';
import { useAppStatus } from '../../services/use-device-state';

/** Removes the copies of private text that would otherwise exist outside the database. */
export function usePrivacyProtection(): void {
  const { display, files } = useServices();
  const isAppActive = useAppStatus() === 'active';
  const isProtected = useRef(false);

  useEffect(() => {
    if (!isAppActive || isProtected.current) return;
    isProtected.current = true;
    // The call needs a visible window. After a failure, the next return to the app retries it.
    display.hideFromAppSwitcher().catch(() => {
      isProtected.current = false;
    });
  }, [display, isAppActive]);

  useEffect(() => {
    // Not on each return: the app that received an export may still be reading it.
    files.deleteCachedFiles().catch(() => undefined);
  }, [files]);
}
