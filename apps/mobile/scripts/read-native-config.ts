import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { NativeConfig } from './release-checks';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface Introspection {
  _internal: {
    modResults: {
      android: { manifest: Manifest; gradleProperties: AndroidConfig.Properties.PropertiesItem[] };
      ios: Pick<NativeConfig, 'infoPlist' | 'entitlements' | 'podfileProperties'>;
    };
  };
}

interface AndroidLibrary {
  name: string;
  sourceDir: string;
}

function runJsonCommand<Output>(command: string, commandArguments: string[]): Output {
  const output = execFileSync(command, [...commandArguments, '--json'], { encoding: 'utf8' });
  return JSON.parse(output) as Output;
}

function runAutolinking<Output>(subcommand: string): Output {
  return runJsonCommand('expo-modules-autolinking', [subcommand, '--platform', 'android']);
}

function listAndroidLibraries(): AndroidLibrary[] {
  const { modules } = runAutolinking<{ modules: { projects: AndroidLibrary[] }[] }>('resolve');
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      sourceDir: platforms.android.sourceDir,
    })),
  ];
}

/** Merges permissions as Gradle does. Introspection alone omits those that libraries declare. */
export async function readAndroidPermissions(
  appManifest: Manifest,
  libraries: AndroidLibrary[],
): Promise<string[]> {
  const libraryManifests = await Promise.all(
    libraries
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  );
  const elements = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

/** Evaluates the config plugins of the project in the working directory. It needs no native SDK. */
export async function readNativeConfig(): Promise<NativeConfig> {
  const introspection = runJsonCommand<Introspection>('expo', ['config', '--type', 'introspect']);
  const { android, ios } = introspection._internal.modResults;
  const libraries = listAndroidLibraries();
  const gradleProperties = android.gradleProperties.filter((item) => item.type === 'property');
  return {
    ...ios,
    androidPermissions: await readAndroidPermissions(android.manifest, libraries),
    androidApplicationAttributes: AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest)
      .$,
    gradleProperties: Object.fromEntries(gradleProperties.map(({ key, value }) => [key, value])),
    libraryNames: libraries.map(({ name }) => name),
  };
}
