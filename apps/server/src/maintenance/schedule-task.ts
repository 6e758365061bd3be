import type { FastifyInstance } from 'fastify';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** `signal` aborts when the server closes. */
  run(signal: AbortSignal): Promise<void>;
}

/** Runs `task` when the server listens and `intervalMs` after each run, until the server closes. */
export function scheduleTask(server: FastifyInstance, task: PeriodicTask): void {
  const controller = new AbortController();
  let currentRun: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  function startRun(): void {
    currentRun = task
      .run(controller.signal)
      .catch((error: unknown) => server.log.error({ err: error, task: task.name }, 'task failed'))
      .finally(() => {
        if (!controller.signal.aborted) timer = setTimeout(startRun, task.intervalMs);
      });
  }

  server.addHook('onListen', (done) => {
    startRun();
    done();
  });
  server.addHook('onClose', async () => {
    controller.abort();
    clearTimeout(timer);
    await currentRun;
  });
}
