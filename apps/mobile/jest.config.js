const expoPreset = require('jest-expo/jest-preset');

// Dependencies that ship only ES modules, beyond those that jest-expo already transforms.
const ES_MODULE_PACKAGES = [
  'arktype',
  'arkregex',
  '@ark',
  'tinybase',
  'moti',
  'lucide-react-native',
  '@shopify/flash-list',
  'p-limit',
  'yocto-queue',
  'uuid',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/integration/'],
    // The storage queue starts each operation from a microtask.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    resolver: 'react-native-worklets/jest/resolver',
    // The sources that Metro bundles. Babel finds no worklets in this library's CommonJS build.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file loads the whole app, which is slow with a cold transform cache.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
