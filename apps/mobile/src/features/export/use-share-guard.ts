import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/**
 * The returned function tells whether the caller is still mounted and focused. A file that becomes
 * ready after the user has left must not be offered above another screen, such as Panic help.
 */
export function useShareGuard(): () => boolean {
  const isFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );
  return () => isFocused.current;
}
