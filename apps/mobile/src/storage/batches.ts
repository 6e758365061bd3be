/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export const BATCH_SIZE = 200;

/** Reports progress, then yields to the event loop so that the screen can draw and take touches. */
export function reportProgress(
  onProgress: ProgressListener | undefined,
  fraction: number,
): Promise<void> {
  onProgress?.(Math.min(fraction, 1));
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps the progress of one phase to the part of the whole task from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}

export async function processInBatches<Item>(
  items: readonly Item[],
  onProgress: ProgressListener | undefined,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    await processBatch(items.slice(offset, offset + BATCH_SIZE));
    await reportProgress(onProgress, (offset + BATCH_SIZE) / items.length);
  }
}
