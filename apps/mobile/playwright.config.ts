import { defineConfig } from '@playwright/test';

import { findChromium } from '../../scripts/find-chromium';
import { phones } from './e2e/support/phones';

const previewPort = process.env.PREVIEW_PORT ?? '8091';
const previewUrl = `http://localhost:${previewPort}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../../artifacts/test-results',
  reporter: 'list',
  fullyParallel: true,
  // The first test waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl,
    actionTimeout: 30_000,
    viewport: phones.regular.viewport,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    { name: 'accessibility', testMatch: '*.scenes.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts' },
  ],
  webServer: {
    command: `npx expo start --localhost --port ${previewPort}`,
    cwd: 'dev',
    url: previewUrl,
    // Setting PREVIEW_PORT selects a preview that is already running.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
