// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../config/create-app-config';

const config: ExpoConfig = {
  ...createAppConfig({
    name: 'CBT Journal (dev)',
    slug: 'cbt-self-help-journal-dev',
    scheme: 'cbtjournal-dev',
    applicationId: 'app.cbtjournal.dev',
    assetDirectory: '../assets',
    allowsLocalHttp: true,
  }),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
