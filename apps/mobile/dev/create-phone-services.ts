import 'expo-sqlite/localStorage/install';

import Constants from 'expo-constants';

import { createDevBackend } from './create-dev-backend';
import { FAKE_REQUEST_DELAY_MS, readDevOptions } from './dev-options';
import { createFakeServices } from './fakes/create-fake-services';
import { createSeededDatabaseFile } from './seed-records';
import { createDeviceServices } from '../src/adapters/create-device-services';
import type { Services } from '../src/services/services';

/** The real device adapters, with the dev server or the fakes behind them. */
export function createPhoneServices(): Services {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const { serverUrl, seed } = readDevOptions(metroUrl.hostname);
  const device = createDeviceServices();
  const databaseFile = seed
    ? createSeededDatabaseFile(device.databaseFile, seed, device.clock.now())
    : device.databaseFile;
  const fakes = createFakeServices({ databaseFile, requestDelayMs: FAKE_REQUEST_DELAY_MS, seed });
  return { ...device, ...createDevBackend(fakes, serverUrl), databaseFile };
}
