import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { createRandomModel } from './random-model';

// A token is one byte, so the system prompt is about four times as long as with a real model.
const CONTEXT_LENGTH = 24_576;

/** Starts llama-server on a free loopback port, with one slot and the flags of docs/engine.md. */
export async function startLlamaServer() {
  const directory = await mkdtemp(join(tmpdir(), 'cbt-engine-'));
  const apiKey = randomUUID();
  await writeFile(join(directory, 'model.gguf'), createRandomModel(CONTEXT_LENGTH));
  await writeFile(join(directory, 'engine.key'), apiKey);

  const flags = `--model model.gguf --host 127.0.0.1 --port 0 --api-key-file engine.key
    --parallel 1 --ctx-size ${CONTEXT_LENGTH} --offline --no-ui --no-slots --reasoning off
    --metrics --threads 1`.split(/\s+/);
  const child = spawn('llama-server', flags, {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exitPromise = once(child, 'exit');
  const origin = await waitForOrigin(child.stderr);

  return {
    config: { baseUrl: `${origin}/v1`, modelName: 'random', apiKey },

    async fetchRoute(path: string, body?: object) {
      const headers = { authorization: `Bearer ${apiKey}` };
      const method = body ? 'POST' : 'GET';
      return fetch(origin + path, { method, headers, body: JSON.stringify(body) });
    },

    async close() {
      child.kill('SIGKILL');
      await exitPromise;
      await rm(directory, { recursive: true });
    },
  };
}

/** Resolves with the address that llama-server logs once it has loaded the model. */
function waitForOrigin(log: Readable) {
  return new Promise<string>((resolve, reject) => {
    const lines: string[] = [];
    createInterface(log)
      .on('line', (line) => {
        lines.push(line);
        const origin = /listening on (http:\S+)/.exec(line)?.[1];
        if (origin) resolve(origin);
      })
      .on('close', () => reject(new Error(`llama-server exited:\n${lines.join('\n')}`)));
  });
}
