import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../services/services';

export interface Stopwatch {
  /** Updated on each whole second and on a return to the app. Time in the background counts. */
  elapsedMs: number;
  isPaused: boolean;
  pause: () => void;
  resume: () => void;
}

const TICK_MS = 1000;

/** Starts on mount. To restart it, remount the calling component with a new `key`. */
export function useStopwatch(): Stopwatch {
  const { clock, appStatus } = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const measuredMs = useRef(0);

  useEffect(() => {
    if (isPaused) return;
    let previousTimeMs = clock.now().getTime();
    let timer = scheduleTick();

    function scheduleTick(): ReturnType<typeof setTimeout> {
      return setTimeout(handleTick, TICK_MS - (measuredMs.current % TICK_MS));
    }

    // Timers stop in the background, so time is read from the clock, which can also be set back.
    function measureTime(): void {
      const timeMs = clock.now().getTime();
      measuredMs.current += Math.max(0, timeMs - previousTimeMs);
      previousTimeMs = timeMs;
    }

    function handleTick(): void {
      measureTime();
      setElapsedMs(measuredMs.current);
      clearTimeout(timer);
      timer = scheduleTick();
    }

    const unsubscribe = appStatus.subscribe(handleTick);
    return () => {
      measureTime();
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appStatus, isPaused]);

  const pause = useCallback(() => setIsPaused(true), []);
  const resume = useCallback(() => setIsPaused(false), []);
  return { elapsedMs, isPaused, pause, resume };
}
