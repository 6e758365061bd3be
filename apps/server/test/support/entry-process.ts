import { onTestFinished } from 'vitest';

import { TEST_HEADERS } from './create-test-server';
import { spawnEntry } from './spawn-entry';
import { createTestDatabase } from './test-database';

/** Runs an entry point as a process with its own database, until the current test ends. */
export async function startEntryProcess(entryPath: string, variables: NodeJS.ProcessEnv = {}) {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const entry = await spawnEntry(entryPath, { DATABASE_URL: testDatabase.url, ...variables });
  onTestFinished(entry.kill);

  function post(path: string, body: object, headers = {}) {
    return fetch(`${entry.url}${path}`, {
      method: 'POST',
      headers: { ...TEST_HEADERS, origin: 'http://localhost:8081', ...headers },
      body: JSON.stringify(body),
    });
  }

  return { ...entry, post };
}
