import { spawnSync } from 'node:child_process';
import { defineConfig } from 'vitest/config';

if (spawnSync('llama-server', ['--version']).error) {
  console.error('llama-server is not on PATH: install llama.cpp (see docs/engine.md).');
  process.exit(1);
}

export default defineConfig({
  test: { root: import.meta.dirname, testTimeout: 120_000, hookTimeout: 120_000 },
});
