import type { DatabaseFile } from '../../src/services/database-file';
import type { AppStatus } from '../../src/services/device';
import { createObservable, type MutableObservable } from '../../src/services/observable';
import type { Services } from '../../src/services/services';
import type { Seed } from '../seed-records';
import { createFakeAiClient, type FakeAiClient } from './fake-ai-client';
import { createFakeAuthenticator, type FakeAuthenticator } from './fake-authenticator';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeFileService, type FakeFileService } from './fake-file-service';
import { createFakeReminders, type FakeReminders } from './fake-reminders';
import {
  createFakeSubscriptionService,
  type FakeSubscriptionService,
} from './fake-subscription-service';
import { createFaultyDatabaseFile, type FaultyDatabaseFile } from './faulty-database-file';
import { createWebCryptoCipher } from './web-crypto-cipher';

export interface FakeServices extends FakeDevice, Pick<Services, 'cipher' | 'DateTimePicker'> {
  aiClient: FakeAiClient;
  appStatus: MutableObservable<AppStatus>;
  authenticator: FakeAuthenticator;
  databaseFile: FaultyDatabaseFile;
  files: FakeFileService;
  isOnline: MutableObservable<boolean>;
  reminders: FakeReminders;
  subscriptionService: FakeSubscriptionService;
}

interface FakeServicesOptions {
  databaseFile: DatabaseFile;
  requestDelayMs: number;
  /** The fake server confirms the seed's entitlement. */
  seed?: Seed;
}

export function createFakeServices({
  databaseFile,
  requestDelayMs,
  seed,
}: FakeServicesOptions): FakeServices {
  const device = createFakeDevice();
  const subscriptionService = createFakeSubscriptionService(device.clock, requestDelayMs);
  const seededEntitlement = seed?.records?.entitlements?.[0];
  if (seededEntitlement) {
    const { id, updatedAt, checkedAt, ...entitlement } = seededEntitlement;
    subscriptionService.entitlement = entitlement;
  }
  return {
    ...device,
    subscriptionService,
    aiClient: createFakeAiClient(requestDelayMs),
    appStatus: createObservable<AppStatus>('active'),
    authenticator: createFakeAuthenticator(),
    cipher: createWebCryptoCipher(),
    databaseFile: createFaultyDatabaseFile(databaseFile),
    DateTimePicker: FakeDateTimePicker,
    files: createFakeFileService(),
    isOnline: createObservable(true),
    reminders: createFakeReminders(),
  };
}
