import { createContext, useCallback, useContext } from 'react';

import type { HapticCue } from '../services/device';
import { useServices } from '../services/services';

export const HapticsEnabledContext = createContext(true);

/** Returns a function that plays a cue, unless the user has turned haptics off. */
export function useHaptics(): (cue: HapticCue) => void {
  const { haptics } = useServices();
  const isEnabled = useContext(HapticsEnabledContext);
  return useCallback(
    (cue) => {
      if (isEnabled) haptics.playCue(cue);
    },
    [haptics, isEnabled],
  );
}
