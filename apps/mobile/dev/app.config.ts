import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'CBT Journal (dev)',
  slug: 'cbt-self-help-journal-dev',
  scheme: 'cbtjournal',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
