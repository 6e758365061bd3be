import { BATCH_SIZE, processInBatches } from '../../src/storage/batches';

const items = Array.from({ length: 2.5 * BATCH_SIZE }, (_, index) => index);

describe('processInBatches', () => {
  it('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await processInBatches(items, onProgress, async () => undefined);

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });

  it('lets timers run between batches', async () => {
    const events: string[] = [];

    await processInBatches(items, undefined, async () => {
      events.push('batch');
      setTimeout(() => events.push('timer'), 0);
    });

    expect(events).toEqual(['batch', 'timer', 'batch', 'timer', 'batch', 'timer']);
  });
});
