import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useIsLocked } from '../lock/use-is-locked';

/**
 * The returned function tells whether the share sheet may open. A file that becomes ready after
 * the user has left must not be offered above Panic help or the lock.
 */
export function useShareGuard(): () => boolean {
  const isLocked = useIsLocked();
  const canShareRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      canShareRef.current = !isLocked;
      return () => {
        canShareRef.current = false;
      };
    }, [isLocked]),
  );
  return () => canShareRef.current;
}
