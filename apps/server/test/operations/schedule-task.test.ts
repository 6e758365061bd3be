import Fastify from 'fastify';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { scheduleTask } from '../../src/maintenance/schedule-task';
import { POLL_OPTIONS } from '../support/wait-until';

async function startWithTask(run: (signal: AbortSignal) => Promise<void>) {
  const server = Fastify();
  onTestFinished(() => server.close());
  scheduleTask(server, { name: 'test', intervalMs: 1, run });
  await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

describe('scheduleTask', () => {
  it('runs the task again after it fails', async () => {
    const run = vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(undefined);

    await startWithTask(run);

    await expect.poll(() => run.mock.calls.length, POLL_OPTIONS).toBeGreaterThan(1);
  });

  it('aborts a running task when the server closes', async () => {
    const run = vi.fn(async (signal: AbortSignal) => void (await once(signal, 'abort')));
    const server = await startWithTask(run);

    await server.close();

    expect(run).toHaveResolvedTimes(1);
  });
});
