import { TEST_NOW } from '@cbt/core/test/builders';
import cors from '@fastify/cors';

import { test as appTest } from './open-app';
import { startTestServer } from '../../../server/test/support/start-test-server';
import { createTestClock } from '../../../server/test/support/test-clock';

/** Gives each test the real server, on its own PostgreSQL database, with the fake model and store. */
export const test = appTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, runTest) => {
    const clock = createTestClock(TEST_NOW);
    const { url, database, close } = await startTestServer({ clock, plugins: [cors] });
    await runTest({ url, database, clock });
    await close();
  },
});
