import { vi } from 'vitest';

import { createAiTestServer, TEST_ENTRY } from '../../../server/test/support/create-ai-test-server';
import { TEST_ANON_ID } from '../../../server/test/support/create-test-server';
import type { EngineScript } from '../../../server/test/support/mock-engine';
import { createTestClock } from '../../../server/test/support/test-clock';
import { createFakeStore } from '../../dev/fakes/fake-store';
import { createHttpServices } from '../../src/adapters/http/create-http-services';

type ClientOptions = Partial<Parameters<typeof createHttpServices>[0]>;

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => void values.set(key, value),
  };
}

/** The app's real HTTP adapters, with the fake store. */
export function createTestClient(options: ClientOptions) {
  const store = createFakeStore(createMemoryStorage());
  const clock = createTestClock();
  const services = createHttpServices({ serverUrl: '', fetch, clock, store, ...options });
  const listeners = { onCrisis: vi.fn(), onText: vi.fn() };
  const anonId = TEST_ANON_ID;
  return {
    ...services,
    ...listeners,
    store,
    sendMessage: (content = 'I feel tense', signal?: AbortSignal) =>
      services.aiClient.chat([{ role: 'user', content }], { anonId, signal, ...listeners }),
    analyseEntry: () => services.aiClient.analyse(TEST_ENTRY, { anonId }),
  };
}

/** Connects a client to the real server, which runs on PostgreSQL in front of a mock engine. */
export async function connectToServer(
  script?: EngineScript,
  { aiLimits, ...options }: ClientOptions & { aiLimits?: object } = {},
) {
  const server = await createAiTestServer(script, aiLimits);
  const client = createTestClient({ serverUrl: server.url, clock: server.clock, ...options });
  return { ...client, server, engine: server.engine };
}
