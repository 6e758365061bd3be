import type { Services } from '../../src/services/services';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { createSeededDatabaseFile, type Seed } from '../seed-records';
import { createBrowserDevice, observeBrowserState } from './browser-device';
import { createPreviewDatabaseFile } from './preview-database-file';

export interface PreviewOptions {
  seed?: Seed;
  nowMs?: number;
  configureFakes?: (fakes: FakeServices) => void;
}

declare global {
  /** Set by a browser test before the page loads. */
  var previewOptions: PreviewOptions | undefined;
  /** Lets browser tests and the developer console control the fakes. */
  var fakes: FakeServices;
}

const REQUEST_DELAY_MS = 600;

export function createPreviewServices(): Services {
  const { seed, nowMs = Date.now(), configureFakes } = globalThis.previewOptions ?? {};
  const databaseFile = createPreviewDatabaseFile();
  const fakes = createFakeServices({
    databaseFile: seed
      ? createSeededDatabaseFile(databaseFile, seed, new Date(nowMs))
      : databaseFile,
    requestDelayMs: REQUEST_DELAY_MS,
    seed,
  });
  fakes.clock.setTime(nowMs);
  observeBrowserState(fakes);
  configureFakes?.(fakes);
  globalThis.fakes = fakes;
  return { ...fakes, ...createBrowserDevice(fakes) };
}
