import { toLocalDate } from '@cbt/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { TEST_CHAT_BODY } from '../support/create-test-server';
import { startEntryProcess } from '../support/entry-process';
import { startMockEngine, type EngineScript } from '../support/mock-engine';
import { createStoreVariables } from '../support/store-variables';
import { waitUntil } from '../support/wait-until';

// Each test starts a process that loads the whole server.
vi.setConfig({ testTimeout: 180_000 });

const FAKE_PURCHASE = { store: 'apple', purchaseToken: 'fake:yearly:1' };
const ALLOW_ORIGIN_HEADER = 'access-control-allow-origin';
const chatBody = { ...TEST_CHAT_BODY, localDate: toLocalDate(new Date()) };

async function startProductionEntry(variables: NodeJS.ProcessEnv = {}, script?: EngineScript) {
  const engine = await startMockEngine(script);
  onTestFinished(engine.close);
  const engineVariables = { MODEL_BASE_URL: engine.config.baseUrl, MODEL_NAME: 'mock' };
  return {
    engine,
    ...(await startEntryProcess('src/main.ts', { ...engineVariables, ...variables })),
  };
}

describe('the production entry', () => {
  it('exits with one line that names MODEL_BASE_URL when it is unset', async () => {
    const { exitCode, getOutput } = await startEntryProcess('src/main.ts', { MODEL_NAME: 'guide' });

    expect(await exitCode).toBe(1);
    expect(getOutput()).toBe('MODEL_BASE_URL must be set\n');
  });

  it('refuses a purchase from the fake store', async () => {
    const { post } = await startProductionEntry(createStoreVariables());

    const response = await post('/v1/purchases', FAKE_PURCHASE);

    expect(await response.json()).toMatchObject({ code: 'purchase_refused' });
  });

  it('finishes the reply in progress before it exits on SIGTERM', async () => {
    const { engine, child, exitCode, post, getOutput } = await startProductionEntry(
      {},
      { fault: 'stall' },
    );
    const response = post('/v1/chat', chatBody);
    await waitUntil(() => engine.requests.length === 1);

    child.kill('SIGTERM');
    await waitUntil(() => getOutput().includes('shutting down'));
    engine.resumeStreams();

    expect(await (await response).text()).toContain('event: done');
    expect(await exitCode).toBe(0);
  });
});

describe('the dev entry', () => {
  it('accepts a purchase from the fake store', async () => {
    const { post } = await startEntryProcess('dev/main.ts');

    const response = await post('/v1/purchases', FAKE_PURCHASE);

    expect(await response.json()).toMatchObject({ active: true, plan: 'yearly' });
  });

  it.each([
    ['a streamed reply', {}, 200],
    ['a refusal', { authorization: '' }, 401],
  ])('lets the browser preview read %s', async (_description, headers, expectedStatus) => {
    const { post } = await startEntryProcess('dev/main.ts');

    const response = await post('/v1/chat', chatBody, headers);

    expect([response.status, response.headers.get(ALLOW_ORIGIN_HEADER)]).toEqual([
      expectedStatus,
      '*',
    ]);
  });
});
