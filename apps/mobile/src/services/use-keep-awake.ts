import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './services';

/** Keeps the screen on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.keepAwake(), [display]));
}
