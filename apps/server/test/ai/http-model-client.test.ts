import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createHttpModelClient, type EngineConfig } from '../../src/ai/http-model-client';
import type { CompletionRequest } from '../../src/ai/model-client';
import { startMockEngine, type EngineScript } from '../support/mock-engine';

const REQUEST: CompletionRequest = {
  systemPrompt: 'Be brief.',
  turns: [{ role: 'user', content: 'Hello' }],
  outputName: 'chat_reply',
  outputSchema: { type: 'object' },
  maxTokens: 100,
};

async function createEngine(script?: EngineScript) {
  const engine = await startMockEngine(script);
  onTestFinished(engine.close);
  return engine;
}

function readCompletion(config: EngineConfig) {
  const { signal } = new AbortController();
  return readText(createHttpModelClient(config).streamCompletion(REQUEST, signal));
}

describe('createHttpModelClient', () => {
  it('yields the content and skips the role and usage chunks', async () => {
    const { config } = await createEngine({ output: 'Let’s begin.' });

    expect(await readCompletion(config)).toBe('Let’s begin.');
  });

  it('requests a stream that the schema constrains', async () => {
    const { config, requests } = await createEngine();

    await readCompletion(config);

    expect(requests[0].body).toMatchObject({
      stream: true,
      max_tokens: 100,
      response_format: { type: 'json_schema', json_schema: { schema: REQUEST.outputSchema } },
    });
  });

  it('sends the API key', async () => {
    const { config, requests } = await createEngine();

    await readCompletion({ ...config, apiKey: 'test-key' });

    expect(requests[0].headers.authorization).toBe('Bearer test-key');
  });

  it.each([
    [{ refusal: 'loading' }, 'unavailable'],
    [{ refusal: 'overflow' }, 'context_overflow'],
    [{ refusal: 'server-error' }, 'failed'],
    [{ fault: 'error' }, 'failed'],
    [{ fault: 'truncation' }, 'truncated'],
    [{ fault: 'disconnect' }, 'unavailable'],
  ] as const)('reports %o as %s', async (script, reason) => {
    const { config } = await createEngine(script);

    await expect(readCompletion(config)).rejects.toMatchObject({ reason });
  });

  it('does not follow a redirect', async () => {
    const { config } = await createEngine();
    const location = `${config.baseUrl}/chat/completions`;
    const redirector = createServer((_, response) => response.writeHead(307, { location }).end());
    await once(redirector.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => redirector.close().closeAllConnections());
    const { port } = redirector.address() as AddressInfo;

    const completion = readCompletion({ ...config, baseUrl: `http://127.0.0.1:${port}/v1` });

    await expect(completion).rejects.toThrow('status 307');
  });
});
