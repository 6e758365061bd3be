import { useRef, useState } from 'react';

import type { ProgressListener } from '../storage/batches';

interface Task {
  /** `undefined` unless a running task has reported progress. */
  progressPercent: number | undefined;
  /** Does nothing while a task is running, so that a double tap starts one task. */
  startTask: (
    runTask: (onProgress: ProgressListener) => Promise<void>,
    onError: (error: unknown) => void,
  ) => void;
}

/** Runs one long task at a time. The task continues if the component unmounts. */
export function useTask(): Task {
  const [progressPercent, setProgressPercent] = useState<number>();
  const isRunningRef = useRef(false);
  return {
    progressPercent,
    startTask(runTask, onError) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      void runTask((fraction) => setProgressPercent(Math.round(fraction * 100)))
        .catch(onError)
        .finally(() => {
          isRunningRef.current = false;
          setProgressPercent(undefined);
        });
    },
  };
}
