import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useStopwatch, type Stopwatch } from '../../components/use-stopwatch';

export interface Countdown extends Stopwatch {
  remainingSeconds: number;
  isComplete: boolean;
}

/** Starts on mount. It runs on in the background, but pauses beneath another screen. */
export function useCountdown(durationSeconds: number): Countdown {
  const stopwatch = useStopwatch();
  const isFocused = useIsFocused();
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor(stopwatch.elapsedMs / 1000));
  const isComplete = remainingSeconds === 0;
  const { pause } = stopwatch;

  useEffect(() => {
    if (isComplete || !isFocused) pause();
  }, [isComplete, isFocused, pause]);

  return { ...stopwatch, remainingSeconds, isComplete };
}
