import { createSampleSeed } from './sample-data';
import type { Seed } from './seed-records';

export interface DevOptions {
  /** Without a server, the AI client and the subscription service are fakes. */
  serverUrl?: string;
  seed?: Seed;
}

export const FAKE_REQUEST_DELAY_MS = 600;

/** Reads what scripts/dev.mts selected. `hostname` is the address at which the app reached Metro. */
export function readDevOptions(hostname: string): DevOptions {
  const serverPort = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  return {
    serverUrl: serverPort ? `http://${hostname}:${serverPort}` : undefined,
    seed: process.env.EXPO_PUBLIC_SAMPLE_DATA ? createSampleSeed(new Date()) : undefined,
  };
}
