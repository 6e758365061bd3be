import { defineConfig } from 'vitest/config';

// Code that runs on Node. The phone app's screens and storage run under Jest's phone presets.
const testPatterns = {
  core: 'packages/core/test/**/*.test.ts',
  server: 'apps/server/test/**/*.test.ts',
  integration: 'apps/mobile/test/integration/**/*.test.ts',
};

export default defineConfig({
  test: {
    projects: Object.entries(testPatterns).map(([name, pattern]) => ({
      test: {
        name,
        include: [pattern],
        setupFiles: ['packages/core/test/seed-properties.ts'],
        testTimeout: 60_000,
        hookTimeout: 60_000,
      },
    })),
  },
});
