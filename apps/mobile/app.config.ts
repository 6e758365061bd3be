// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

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

export default config;
