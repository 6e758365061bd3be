import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

import { TEST_HEADERS } from './create-test-server';
import { createTestDatabase } from './test-database';

/** Runs an entry point as a process with its own database, until it listens or exits. */
export async function startEntryProcess(entryPath: string, variables: NodeJS.ProcessEnv = {}) {
  const testDatabase = await createTestDatabase();
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: { DATABASE_URL: testDatabase.url, HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
    await testDatabase.drop();
  });

  let output = '';
  const url = await new Promise<string | undefined>((resolve) => {
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      const match = /listening at (http:[^"]+)"/.exec(output);
      if (match) resolve(match[1]);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', () => resolve(undefined));
  });

  function post(path: string, body: object, headers = {}) {
    return fetch(`${url}${path}`, {
      method: 'POST',
      headers: { ...TEST_HEADERS, origin: 'http://localhost:8081', ...headers },
      body: JSON.stringify(body),
    });
  }

  return { child, url, exitCode, post, getOutput: () => output };
}
