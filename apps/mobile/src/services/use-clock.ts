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
      let timer: ReturnType<typeof setTimeout>;
      // Polls are aligned with the clock, so that one of them falls on midnight.
      function schedulePoll(): void {
        const delayMs = POLL_INTERVAL_MS - (clock.now().getTime() % POLL_INTERVAL_MS);
        timer = setTimeout(() => {
          schedulePoll();
          onChange();
        }, delayMs);
      }
      schedulePoll();
      const unsubscribe = appStatus.subscribe(onChange);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [appStatus, clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
