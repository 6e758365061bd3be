import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createEngineQueue, type QueueLimits } from '../../src/ai/engine-queue';

const TASK_DURATION_MS = 1000;

/** Creates a queue whose only slot is taken. */
function createOccupiedQueue(overrides: Partial<QueueLimits> = {}) {
  const queue = createEngineQueue({
    concurrency: 1,
    maxQueueSize: 1,
    maxWaitMs: 5000,
    ...overrides,
  });
  const startedTasks: string[] = [];

  /** Resolves with `completed`, or with the reason for the rejection. */
  function addTask(name: string, signal = new AbortController().signal) {
    function runTask() {
      startedTasks.push(name);
      return new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS, 'completed'));
    }
    return queue
      .enqueueTask(runTask, { isSubscriber: name === 'subscriber', signal })
      .catch((error) => error.reason);
  }

  return { startedTasks, addTask, firstOutcome: addTask('first') };
}

describe('createEngineQueue', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('starts a subscriber before an earlier free request that filled the queue', async () => {
    const { addTask, startedTasks } = createOccupiedQueue();

    await Promise.all([addTask('free'), addTask('subscriber'), vi.runAllTimersAsync()]);

    expect(startedTasks).toEqual(['first', 'subscriber', 'free']);
  });

  it.each(['free', 'subscriber'])('refuses a %s request beyond maxQueueSize', async (tier) => {
    const { addTask } = createOccupiedQueue();
    void addTask(tier);

    expect(await addTask(tier)).toBe('busy');
  });

  it('refuses a request that has waited for maxWaitMs', async () => {
    const { addTask } = createOccupiedQueue({ maxWaitMs: TASK_DURATION_MS / 2 });

    const outcome = addTask('free');
    await vi.runAllTimersAsync();

    expect(await outcome).toBe('busy');
  });

  it('lets a started task run beyond maxWaitMs', async () => {
    const { firstOutcome } = createOccupiedQueue({ maxWaitMs: TASK_DURATION_MS / 2 });

    await vi.runAllTimersAsync();

    expect(await firstOutcome).toBe('completed');
  });

  it('removes a request that is aborted while it waits', async () => {
    const { addTask, startedTasks } = createOccupiedQueue();
    const controller = new AbortController();
    void addTask('aborted', controller.signal);

    controller.abort();
    await Promise.all([addTask('free'), vi.runAllTimersAsync()]);

    expect(startedTasks).toEqual(['first', 'free']);
  });
});
