import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { FADE_DURATION_MS } from './tokens';
import { useServices } from '../services/services';

/** Returns the ref of a view that takes the screen reader's focus once it has faded in. */
export function useInitialFocus(): RefObject<View | null> {
  const { accessibility } = useServices();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) accessibility.moveFocus(viewRef.current);
    }, FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [accessibility]);
  return viewRef;
}
