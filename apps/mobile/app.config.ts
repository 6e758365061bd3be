// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withRunOnce } from 'expo/config-plugins';

import { createAppConfig } from './config/create-app-config';
import { parseServerUrl } from './config/parse-server-url';

const config: ExpoConfig = {
  ...createAppConfig({
    name: 'CBT Journal',
    slug: 'cbt-self-help-journal',
    scheme: 'cbtjournal',
    applicationId: 'app.cbtjournal',
    assetDirectory: './assets',
    allowsLocalHttp: false,
  }),
  extra: {
    serverUrl: parseServerUrl(process.env.SERVER_URL),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

// Expo applies expo-dev-client's plugin wherever the package is installed, which would add a URL
// scheme and a local-network permission to the release. An empty plugin takes its one run.
export default withRunOnce(config, {
  name: 'expo-dev-client',
  plugin: (unchangedConfig) => unchangedConfig,
});
