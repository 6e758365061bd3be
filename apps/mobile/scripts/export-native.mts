import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { readNativeConfig } from './read-native-config';
import { listBundleErrors, listConfigErrors, type NativeBundle } from './release-checks';

const OUTPUT_DIRECTORY = 'artifacts/native';
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')) as Content;
}

function readBundle(platform: Platform): NativeBundle {
  const bundlePath = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  return {
    platform,
    sizeBytes: statSync(join(OUTPUT_DIRECTORY, bundlePath)).size,
    sourcePaths: readOutputJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
  };
}

function exitOnErrors(errors: string[]): void {
  if (errors.length === 0) return;
  console.error(errors.join('\n'));
  process.exit(1);
}

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
// The app config requires an address, but only a native build embeds it.
process.env.SERVER_URL ??= 'https://server.invalid';

const nativeConfig = await readNativeConfig();
console.log(`Android permissions: ${nativeConfig.androidPermissions.join(', ')}`);
exitOnErrors(listConfigErrors(nativeConfig));

const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
if (spawnSync('expo', exportArguments, { stdio: 'inherit' }).status !== 0) process.exit(1);

const bundles = PLATFORMS.map(readBundle);
for (const { platform, sizeBytes } of bundles)
  console.log(`${platform} bundle: ${(sizeBytes / 1_000_000).toFixed(2)} MB`);
exitOnErrors(bundles.flatMap(listBundleErrors));
console.log('The bundles and the native configuration passed every check.');
