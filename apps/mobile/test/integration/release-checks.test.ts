import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { parseServerUrl } from '../../config/parse-server-url';
import { readAndroidPermissions } from '../../scripts/read-native-config';
import { listBundleErrors, listConfigErrors } from '../../scripts/release-checks';

const ENTRY_PATH = '/apps/mobile/index.ts';
const validBundle = { platform: 'ios', sizeBytes: 5_500_000, sourcePaths: [ENTRY_PATH] };

const validAttributes = {
  'android:allowBackup': 'false',
  'android:supportsRtl': 'false',
  'android:usesCleartextTraffic': 'false',
  'android:dataExtractionRules': '@xml/rules',
};
const validConfig = {
  androidPermissions: ['android.permission.INTERNET'],
  androidApplicationAttributes: validAttributes,
  gradleProperties: { 'expo.sqlite.useSQLCipher': 'true' },
  podfileProperties: { 'expo.sqlite.useSQLCipher': 'true' },
  infoPlist: {
    NSFaceIDUsageDescription: 'Unlocks the journal',
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  },
  entitlements: {},
  libraryNames: ['expo-sqlite'],
};

describe('listBundleErrors', () => {
  it('accepts a bundle of exactly 5.5 MB', () => {
    expect(listBundleErrors(validBundle)).toEqual([]);
  });

  it('rejects a bundle that is one byte larger', () => {
    const errors = listBundleErrors({ ...validBundle, sizeBytes: 5_500_001 });

    expect(errors).toEqual([expect.stringContaining('5500001 bytes')]);
  });

  it.each([
    '/apps/mobile/dev/fakes/fake-store.ts',
    '/apps/mobile/test/support/setup.ts',
    '/packages/core/test/builders.ts',
  ])('rejects a bundle that contains %s', (path) => {
    const errors = listBundleErrors({ ...validBundle, sourcePaths: [ENTRY_PATH, path] });

    expect(errors).toEqual([expect.stringContaining(path)]);
  });

  it('rejects paths in a format that would hide a dev module', () => {
    const errors = listBundleErrors({ ...validBundle, sourcePaths: ['index.ts', 'dev/index.ts'] });

    expect(errors).toEqual([expect.stringContaining('lacks')]);
  });
});

describe('listConfigErrors', () => {
  it('accepts a private configuration', () => {
    expect(listConfigErrors(validConfig)).toEqual([]);
  });

  it.each([
    ['CAMERA', { androidPermissions: ['android.permission.CAMERA'] }],
    ['useSQLCipher must be true for Android', { gradleProperties: {} }],
    ['useSQLCipher must be true for iOS', { podfileProperties: {} }],
    ['aps-environment', { entitlements: { 'aps-environment': 'development' } }],
    ['NSCameraUsageDescription', { infoPlist: { NSCameraUsageDescription: 'Takes photos' } }],
    ['UIBackgroundModes', { infoPlist: { UIBackgroundModes: ['fetch'] } }],
    ['cleartext', { infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } } }],
    ['expo-dev-client', { libraryNames: ['expo-dev-client'] }],
  ])('reports "%s"', (expectedText, overrides) => {
    const errors = listConfigErrors({ ...validConfig, ...overrides });

    expect(errors).toEqual([expect.stringContaining(expectedText)]);
  });

  it.each([
    ['android:allowBackup', 'true'],
    ['android:allowBackup', undefined],
    ['android:supportsRtl', 'true'],
    ['android:usesCleartextTraffic', 'true'],
    ['android:dataExtractionRules', undefined],
  ])('rejects %s=%s', (name, value) => {
    const androidApplicationAttributes = { ...validAttributes, [name]: value };

    const errors = listConfigErrors({ ...validConfig, androidApplicationAttributes });

    expect(errors).toEqual([expect.stringContaining(name)]);
  });
});

describe('readAndroidPermissions', () => {
  const permission = 'android.permission.READ_MEDIA_IMAGES';
  const sourceDir = join(
    import.meta.dirname,
    '../../../../node_modules/expo-screen-capture/android',
  );
  const libraries = [{ name: 'expo-screen-capture', sourceDir }];

  it('finds a permission that only a library declares', async () => {
    expect(await readAndroidPermissions({ manifest: {} }, libraries)).toContain(permission);
  });

  it('omits a permission that the app blocks', async () => {
    const blockedElement = { $: { 'android:name': permission, 'tools:node': 'remove' } };
    const appManifest = { manifest: { 'uses-permission': [blockedElement] } };

    expect(await readAndroidPermissions(appManifest, libraries)).not.toContain(permission);
  });
});

describe('parseServerUrl', () => {
  it.each([
    ['https://api.example.com', 'https://api.example.com'],
    ['https://example.com:8443/journal/', 'https://example.com:8443/journal'],
  ])('accepts %s', (value, expectedUrl) => {
    expect(parseServerUrl(value)).toBe(expectedUrl);
  });

  it.each([
    undefined,
    'api.example.com',
    'http://api.example.com',
    'https://user:password@api.example.com',
    'https://api.example.com/?key=1',
  ])('rejects %s', (value) => {
    expect(() => parseServerUrl(value)).toThrow('SERVER_URL must be an https:// address');
  });
});
