import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

import { version } from '../package.json';
import { addLaunchShortcutHandlers } from './add-launch-shortcut-handlers';
import { darkPalette, lightPalette, panicGradient } from '../src/ui/palettes';

/** What differs between the release app and the development build. */
interface AppVariant {
  name: string;
  slug: string;
  scheme: string;
  applicationId: string;
  /** Relative to the Expo project. */
  assetDirectory: string;
  allowsLocalHttp: boolean;
}

// Expo's template and libraries declare these for features that the app does not use.
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const FACE_ID_PURPOSE = 'Face ID unlocks your journal, so that only you can read it.';

function listPlugins({ assetDirectory, allowsLocalHttp }: AppVariant): ExpoConfig['plugins'] {
  const buildProperties = {
    android: { usesCleartextTraffic: allowsLocalHttp },
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ios: { enableSceneSupport: true },
  };
  const splashScreen = {
    imageWidth: 176,
    image: `${assetDirectory}/splash-light.png`,
    backgroundColor: lightPalette.background,
    dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: darkPalette.background },
  };
  const androidIcons = {
    shortcut_panic_help: {
      foregroundImage: `${assetDirectory}/shortcut-panic-help.png`,
      backgroundColor: panicGradient[1],
    },
    shortcut_new_entry: {
      foregroundImage: `${assetDirectory}/shortcut-new-entry.png`,
      backgroundColor: panicGradient[1],
    },
  };
  return [
    ['expo-build-properties', buildProperties],
    'expo-iap',
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
    [
      'expo-notifications',
      { icon: `${assetDirectory}/notification-icon.png`, color: lightPalette.primary },
    ],
    ['expo-quick-actions', { androidIcons }],
    ['expo-router', { sitemap: false }],
    // Its extraction rules keep files out of device-to-device transfer, which ignores allowBackup.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: FACE_ID_PURPOSE }],
    ['expo-splash-screen', splashScreen],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
  ];
}

/** expo-notifications always adds the push entitlement, but the reminder is a local notification. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** The app is in English. In a right-to-left locale, Android would mirror its sliders and layout. */
function disableRightToLeftLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

export function createAppConfig(variant: AppVariant): ExpoConfig {
  const { name, slug, scheme, applicationId, assetDirectory, allowsLocalHttp } = variant;
  const config: ExpoConfig = {
    name,
    slug,
    scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: lightPalette.primary,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsLocalHttp,
        },
      },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      // With predictive back, the gesture can close the app before BackHandler receives it.
      predictiveBackGestureEnabled: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
      },
    },
    plugins: listPlugins(variant),
  };
  return addLaunchShortcutHandlers(disableRightToLeftLayout(removePushEntitlement(config)));
}
