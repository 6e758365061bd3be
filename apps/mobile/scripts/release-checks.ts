export interface NativeBundle {
  platform: string;
  sizeBytes: number;
  /** The paths of its modules, from the repository root. */
  sourcePaths: string[];
}

/** What a native build would be configured with. */
export interface NativeConfig {
  /** The app's permissions and its libraries', without those that the app config blocks. */
  androidPermissions: string[];
  androidApplicationAttributes: Record<string, string | undefined>;
  gradleProperties: Record<string, string | undefined>;
  podfileProperties: Record<string, string | undefined>;
  infoPlist: Record<string, unknown> & { NSAppTransportSecurity?: Record<string, unknown> };
  entitlements: Record<string, unknown>;
  libraryNames: string[];
}

const MAX_BUNDLE_BYTES = 5_500_000;
const DEV_SOURCE_PATTERN = /^\/(apps|packages)\/[^/]+\/(dev|test|e2e|benchmark|evaluation)\//;
const SQLCIPHER_PROPERTY = 'expo.sqlite.useSQLCipher';

const DISABLED_ANDROID_ATTRIBUTES = [
  'android:allowBackup',
  'android:supportsRtl',
  'android:usesCleartextTraffic',
];

const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  // expo-screen-capture crashes at launch on Android 14 without it.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  // Schedules the reminder again after the phone restarts.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

export function listBundleErrors({ platform, sizeBytes, sourcePaths }: NativeBundle): string[] {
  const errors = sourcePaths
    .filter((path) => DEV_SOURCE_PATTERN.test(path))
    .map((path) => `The ${platform} bundle contains ${path}`);
  // Guards the check above against a change in the format of the paths.
  if (!sourcePaths.includes('/apps/mobile/index.ts'))
    errors.push(`The ${platform} bundle lacks /apps/mobile/index.ts`);
  if (sizeBytes > MAX_BUNDLE_BYTES)
    errors.push(`The ${platform} bundle has ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  return errors;
}

function listAndroidErrors(config: NativeConfig): string[] {
  const attributes = config.androidApplicationAttributes;
  const errors = config.androidPermissions
    .filter((permission) => !ALLOWED_ANDROID_PERMISSIONS.includes(permission))
    .map((permission) => `Android permission ${permission} is not needed`);
  for (const attributeName of DISABLED_ANDROID_ATTRIBUTES) {
    if (attributes[attributeName] !== 'false') errors.push(`${attributeName} must be false`);
  }
  if (!attributes['android:dataExtractionRules'])
    errors.push('android:dataExtractionRules must be set, or device transfer copies the database');
  if (config.gradleProperties[SQLCIPHER_PROPERTY] !== 'true')
    errors.push(`${SQLCIPHER_PROPERTY} must be true for Android`);
  return errors;
}

function listIosErrors({ infoPlist, entitlements, podfileProperties }: NativeConfig): string[] {
  const errors = [
    ...Object.keys(entitlements).map((key) => `iOS entitlement ${key} is not needed`),
    ...Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes')
      .filter((key) => key !== 'NSFaceIDUsageDescription')
      .map((key) => `iOS permission ${key} is not needed`),
    ...Object.entries(infoPlist.NSAppTransportSecurity ?? {})
      .filter(([, value]) => value !== false)
      .map(([key]) => `NSAppTransportSecurity.${key} allows cleartext traffic`),
  ];
  if (podfileProperties[SQLCIPHER_PROPERTY] !== 'true')
    errors.push(`${SQLCIPHER_PROPERTY} must be true for iOS`);
  return errors;
}

export function listConfigErrors(config: NativeConfig): string[] {
  const libraryErrors = config.libraryNames
    .filter((name) => name.startsWith('expo-dev-'))
    .map((name) => `${name} must not be linked into a release`);
  return [...listAndroidErrors(config), ...listIosErrors(config), ...libraryErrors];
}
