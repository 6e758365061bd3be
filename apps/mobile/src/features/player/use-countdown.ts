import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useStopwatch, type Stopwatch } from '../../components/use-stopwatch';
import { useIsCrisisSheetOpen } from '../crisis/crisis-sheet-provider';

export interface Countdown extends Stopwatch {
  remainingSeconds: number;
  isComplete: boolean;
}

/** Starts on mount. It runs in the background, but pauses under a screen or the Crisis sheet. */
export function useCountdown(durationSeconds: number): Countdown {
  const stopwatch = useStopwatch();
  const isFocused = useIsFocused();
  const isCrisisSheetOpen = useIsCrisisSheetOpen();
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor(stopwatch.elapsedMs / 1000));
  const isComplete = remainingSeconds === 0;
  const { pause } = stopwatch;

  useEffect(() => {
    if (isComplete || !isFocused || isCrisisSheetOpen) pause();
  }, [isComplete, isFocused, isCrisisSheetOpen, pause]);

  return { ...stopwatch, remainingSeconds, isComplete };
}
