import { describe, expect, it } from 'vitest';

import { readEngineConfig } from '../../src/config/engine-config';
import { readServerConfig } from '../../src/config/server-config';

describe('the engine settings', () => {
  it('include the queue limits from the environment', () => {
    const { settings } = readServerConfig({
      DATABASE_URL: 'postgres://localhost/cbt',
      MODEL_CONCURRENCY: '2',
      MODEL_QUEUE_SIZE: '7',
    });

    expect(settings.aiLimits).toEqual({ concurrency: 2, maxQueueSize: 7 });
  });

  it('include the reasoning effort from the environment', () => {
    const config = readEngineConfig({
      MODEL_BASE_URL: 'http://localhost/v1',
      MODEL_NAME: 'guide',
      MODEL_REASONING_EFFORT: 'low',
    });

    expect(config.reasoningEffort).toBe('low');
  });
});
