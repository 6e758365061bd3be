import { vi } from 'vitest';

/** Polls `condition`. The timeout allows for a loaded machine, unlike Vitest's default of 1 s. */
export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  await vi.waitUntil(condition, { timeout: 20_000, interval: 10 });
}
