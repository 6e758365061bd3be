import { AI_TIMEOUT_MS } from '@cbt/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createAiService } from '../../src/ai/ai-service';
import { TEST_ENTRY } from '../support/create-ai-test-server';
import { TEST_ANON_ID } from '../support/create-test-server';
import { buildAnalysisOutput, buildChatOutput } from '../support/generation';
import { TEST_DATE } from '../support/test-clock';

const REQUEST = {
  anonId: TEST_ANON_ID,
  localDate: TEST_DATE,
  disconnectSignal: new AbortController().signal,
};

/** Creates a service whose model yields one word of `output` every `wordDelayMs`. */
function createSlowService(output: string, wordDelayMs: number) {
  const reservation = { isSubscriber: false, releaseUsage: vi.fn(), releaseBudget: vi.fn() };
  return createAiService({
    quotaService: { reserveQuota: async () => reservation, waitForPendingReleases: vi.fn() },
    modelClient: {
      async *streamCompletion() {
        for (const word of output.split(/(?<= )/)) {
          await new Promise((resolve) => setTimeout(resolve, wordDelayMs));
          yield word;
        }
      },
    },
  });
}

async function runUntilSettled(promise: Promise<unknown>) {
  const [outcome] = await Promise.allSettled([promise, vi.runAllTimersAsync()]);
  return outcome;
}

function streamSlowReply(reply: string, wordDelayMs: number) {
  const service = createSlowService(buildChatOutput({ reply }), wordDelayMs);
  return runUntilSettled(service.streamReply([{ role: 'user', content: 'Hi' }], REQUEST, () => {}));
}

describe('the timeout', () => {
  const timeoutOutcome = { status: 'rejected', reason: { code: 'engine_timeout' } };

  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('ends a reply that does not start', async () => {
    expect(await streamSlowReply('One.', AI_TIMEOUT_MS + 1)).toMatchObject(timeoutOutcome);
  });

  it('ends a reply whose tokens complete no further sentence', async () => {
    const outcome = await streamSlowReply('One. Two and more.', AI_TIMEOUT_MS - 1);

    expect(outcome).toMatchObject(timeoutOutcome);
  });

  it('restarts at each sentence', async () => {
    const outcome = await streamSlowReply('One. Two. Three.', AI_TIMEOUT_MS - 1);

    expect(outcome.status).toBe('fulfilled');
  });

  it('limits an analysis as a whole', async () => {
    const service = createSlowService(buildAnalysisOutput(), AI_TIMEOUT_MS / 4);

    const outcome = await runUntilSettled(service.analyseEntry(TEST_ENTRY, REQUEST));

    expect(outcome).toMatchObject(timeoutOutcome);
  });
});
