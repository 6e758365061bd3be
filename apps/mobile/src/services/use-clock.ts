import { toLocalDate, type LocalDate } from '@cbt/core';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './services';

const POLL_INTERVAL_MS = 30_000;

/** Renders again when a value derived from the time changes, also after a return to the app. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock, appStatus } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appStatus.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appStatus],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
