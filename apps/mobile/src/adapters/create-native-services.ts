import Constants from 'expo-constants';

import { createDeviceServices } from './create-device-services';
import { createHttpServices } from './http/create-http-services';
import { createIapStore } from './iap-store';
import type { Services } from '../services/services';

function readServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('The app config has no extra.serverUrl');
  return serverUrl;
}

export function createNativeServices(): Services {
  const device = createDeviceServices();
  const backend = createHttpServices({
    serverUrl: readServerUrl(),
    // Expo replaces the global with expo/fetch, which streams.
    fetch,
    clock: device.clock,
    store: createIapStore(),
  });
  return { ...device, ...backend };
}
