import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
// Allows for a loaded machine, unlike Vitest's default of 1 s.
export const POLL_OPTIONS = { timeout: 20_000 };

/** Polls `condition`, and rejects if it is still false after `timeoutMs`. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = POLL_OPTIONS.timeout,
) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) throw new Error(`condition is false after ${timeoutMs} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
