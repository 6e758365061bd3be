import type { Services } from '../../src/services/services';
import { createDevBackend } from '../create-dev-backend';
import { FAKE_REQUEST_DELAY_MS, readDevOptions, type DevOptions } from '../dev-options';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { createSeededDatabaseFile } from '../seed-records';
import { createBrowserDevice, observeBrowserState } from './browser-device';
import { createPreviewDatabaseFile } from './preview-database-file';

interface PreviewOptions extends DevOptions {
  nowMs?: number;
  configureFakes?: (fakes: FakeServices) => void;
}

declare global {
  /** Set by a browser test before the page loads. It replaces the options of `npm run dev`. */
  var previewOptions: PreviewOptions | undefined;
  /** Lets browser tests and the developer console control the fakes. */
  var fakes: FakeServices;
}

export function createPreviewServices(): Services {
  const options: PreviewOptions = globalThis.previewOptions ?? readDevOptions(location.hostname);
  const { serverUrl, seed, nowMs = Date.now(), configureFakes } = options;
  const databaseFile = createPreviewDatabaseFile();
  const fakes = createFakeServices({
    databaseFile: seed
      ? createSeededDatabaseFile(databaseFile, seed, new Date(nowMs))
      : databaseFile,
    requestDelayMs: FAKE_REQUEST_DELAY_MS,
    seed,
  });
  const backend = createDevBackend(fakes, serverUrl);
  fakes.clock.setTime(nowMs);
  observeBrowserState(fakes);
  configureFakes?.(fakes);
  globalThis.fakes = fakes;
  return { ...fakes, ...createBrowserDevice(fakes), ...backend };
}
