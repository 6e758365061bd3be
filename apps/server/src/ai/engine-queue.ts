import PQueue from 'p-queue';

import { ModelError } from './model-client';

export interface QueueLimits {
  /** The number of generations that this instance runs on the engine at once. */
  concurrency: number;
  /** The number of requests of each tier that may wait. */
  maxQueueSize: number;
  maxWaitMs: number;
}

interface EngineQueue {
  /** Runs `task` when a slot is free, subscribers first, or rejects with the reason `busy`. */
  enqueueTask<Result>(
    task: () => Promise<Result>,
    options: { isSubscriber: boolean; signal: AbortSignal },
  ): Promise<Result>;
}

/** Engines queue without a bound and without priorities, so requests wait here instead. */
export function createEngineQueue(limits: QueueLimits): EngineQueue {
  const { concurrency, maxQueueSize, maxWaitMs } = limits;
  const queue = new PQueue({ concurrency });

  return {
    async enqueueTask(task, { isSubscriber, signal }) {
      const priority = isSubscriber ? 1 : 0;
      // Each tier has its own bound, so that free requests cannot cause a subscriber's refusal.
      if (queue.pending >= concurrency && queue.sizeBy({ priority }) >= maxQueueSize) {
        throw new ModelError('busy', `the engine queue is at its limit of ${maxQueueSize}`);
      }
      const waitController = new AbortController();
      const waitTimer = setTimeout(() => {
        waitController.abort(new ModelError('busy', `no engine slot was free in ${maxWaitMs} ms`));
      }, maxWaitMs);
      try {
        return await queue.add(
          () => {
            clearTimeout(waitTimer);
            return task();
          },
          { priority, signal: AbortSignal.any([signal, waitController.signal]) },
        );
      } finally {
        clearTimeout(waitTimer);
      }
    },
  };
}
