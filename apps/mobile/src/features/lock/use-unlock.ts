import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLockController } from './lock-provider';
import { useAppStatus, useObservable } from '../../services/use-device-state';
import { showToast } from '../../ui/toast';

/** Lets a shortcut or link that resumed the app open Panic help before a prompt could cover it. */
export const PROMPT_DELAY_MS = 300;

/** Prompts by itself once for each locking, when the lock screen is the one in view. */
export function useUnlock(): { hasFailed: boolean; unlockApp: () => Promise<void> } {
  const { status, authenticateUser } = useLockController();
  const isAppActive = useAppStatus() === 'active';
  const isPromptDue = useObservable(status) === 'locked' && isAppActive;
  const [hasFailed, setHasFailed] = useState(false);

  const unlockApp = useCallback(async () => {
    setHasFailed(false);
    const result = await authenticateUser('Unlock your journal');
    setHasFailed(result === 'failed');
    if (result === 'no-credentials')
      showToast('info', 'App lock needs a passcode. Set one in your phone’s settings.');
  }, [authenticateUser]);

  useFocusEffect(
    useCallback(() => {
      if (!isPromptDue) return;
      const timer = setTimeout(() => void unlockApp(), PROMPT_DELAY_MS);
      return () => clearTimeout(timer);
    }, [isPromptDue, unlockApp]),
  );

  return { hasFailed, unlockApp };
}
