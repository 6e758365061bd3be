import { describe, expect, it } from 'vitest';

import { readEngineConfig } from '../../src/config/engine-config';
import { ConfigError } from '../../src/config/parse-environment';
import { readServerConfig } from '../../src/config/server-config';
import { readAppleConfig, readGoogleConfig } from '../../src/config/store-config';
import { createStoreVariables } from '../support/store-variables';

const DATABASE_URL = 'postgres://cbt@localhost/cbt';

function readEveryConfig(overrides: NodeJS.ProcessEnv) {
  const environment = {
    DATABASE_URL,
    MODEL_BASE_URL: 'http://localhost:8080/v1',
    MODEL_NAME: 'guide',
    ...createStoreVariables(),
    ...overrides,
  };
  return {
    server: readServerConfig(environment),
    engine: readEngineConfig(environment),
    apple: readAppleConfig(environment),
    google: readGoogleConfig(environment),
  };
}

describe('the configuration', () => {
  it('reads the credentials of both stores', () => {
    expect(readEveryConfig({})).toMatchObject({
      apple: { appAppleId: 1234567890, privateKey: expect.stringContaining('PRIVATE KEY') },
      google: { serviceAccount: { email: 'server@example.com' } },
    });
  });

  it('reads the limits of the engine queue', () => {
    const { server } = readEveryConfig({ MODEL_CONCURRENCY: '2', MODEL_QUEUE_SIZE: '7' });

    expect(server.settings.aiLimits).toEqual({ concurrency: 2, maxQueueSize: 7 });
  });

  it('reads the reasoning effort', () => {
    const { engine } = readEveryConfig({ MODEL_REASONING_EFFORT: 'low' });

    expect(engine.reasoningEffort).toBe('low');
  });

  it.each([readAppleConfig, readGoogleConfig])(
    'has no store when its variables are empty (%#)',
    (readConfig) => {
      expect(readConfig({ APP_STORE_KEY_ID: '', GOOGLE_PLAY_KEY_FILE: '' })).toBeUndefined();
    },
  );

  it.each([
    [undefined, []],
    ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ])('reads TRUSTED_PROXIES=%s', (value, expectedProxies) => {
    const { settings } = readServerConfig({ DATABASE_URL, TRUSTED_PROXIES: value });

    expect(settings.trustedProxies).toEqual(expectedProxies);
  });

  it.each([
    ['DATABASE_URL', ''],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['LOG_LEVEL', 'trace'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '1'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['FREE_REQUESTS_PER_HOUR', '0'],
    ['MODEL_BASE_URL', ''],
    ['MODEL_BASE_URL', 'http://localhost:8080'],
    ['MODEL_NAME', ''],
    ['APP_STORE_KEY_ID', ''],
    ['APP_STORE_APP_ID', 'com.example.journal'],
    ['APP_STORE_PRIVATE_KEY_FILE', 'missing.p8'],
    ['APP_STORE_ROOT_CERTIFICATE_FILE', import.meta.filename],
    ['GOOGLE_PLAY_KEY_FILE', import.meta.filename],
    ['GOOGLE_PLAY_PUSH_AUDIENCE', ''],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => readEveryConfig({ [name]: value })).toThrow(`${name} must be`);
  });

  it('does not quote a value, which can hold a password', () => {
    expect(() => readServerConfig({ DATABASE_URL: 'mysql://cbt:secret@localhost' })).toThrow(
      new ConfigError('DATABASE_URL must be a postgres:// URL'),
    );
  });
});
