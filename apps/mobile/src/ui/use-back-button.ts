import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '../services/services';

/** Replaces Android's Back while the route is focused. The most recently enabled caller wins. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { backButton } = useServices();
  // The handler is read through a ref, because subscribing again would change its precedence.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) return backButton.interceptPress(() => onBackRef.current());
    }, [backButton, isEnabled]),
  );
}
