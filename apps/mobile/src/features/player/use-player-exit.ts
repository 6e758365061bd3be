import { useRef, useState } from 'react';

import type { Autosaver } from '../../storage/autosaver';
import { navigateBack } from '../../ui/navigate-back';

interface PlayerExit {
  /** True while the user is asked whether to leave without the changes that failed to save. */
  isConfirming: boolean;
  requestExit: () => void;
  confirmExit: () => void;
  cancelExit: () => void;
}

/** Leaves the player once its changes are committed. */
export function usePlayerExit(autosaver: Pick<Autosaver<never>, 'flush' | 'cancel'>): PlayerExit {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasExited = useRef(false);

  function exitOnce(): void {
    if (!hasExited.current) navigateBack();
    hasExited.current = true;
  }

  async function saveAndExit(): Promise<void> {
    if (await autosaver.flush()) exitOnce();
    else setIsConfirming(true);
  }

  return {
    isConfirming,
    requestExit: () => void saveAndExit(),
    confirmExit() {
      setIsConfirming(false);
      // A retry that outlived the player could overwrite a later version of the session.
      autosaver.cancel();
      exitOnce();
    },
    cancelExit: () => setIsConfirming(false),
  };
}
