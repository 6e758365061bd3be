import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { awaitStoreResponse, STORE_TIMEOUT_MS } from '../../src/subscriptions/await-store-response';

describe('awaitStoreResponse', () => {
  it('fails with a 503 when the store does not answer', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());

    const response = awaitStoreResponse(new Promise(() => {}));
    vi.advanceTimersByTime(STORE_TIMEOUT_MS);

    await expect(response).rejects.toMatchObject({ statusCode: 503 });
  });
});
