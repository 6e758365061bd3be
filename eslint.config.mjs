import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = [
  '**/test/**',
  '**/e2e/**',
  '**/engine-test/**',
  '**/{vitest,playwright}.config.*',
];
const MOBILE_SOURCE = './apps/mobile/src';

// Each layer maps to the layers that it must not import.
const forbiddenLayers = {
  app: ['adapters'],
  features: ['adapters', 'app'],
  components: ['adapters', 'app', 'features'],
  ui: ['adapters', 'app', 'features', 'components', 'storage'],
  storage: ['adapters', 'app', 'features', 'components', 'ui'],
  services: ['adapters', 'app', 'features', 'components', 'ui', 'storage'],
  adapters: ['app', 'features', 'components'],
};

const importZones = [
  ...Object.entries(forbiddenLayers).map(([layer, sources]) => ({
    target: `${MOBILE_SOURCE}/${layer}`,
    from: sources.map((source) => `${MOBILE_SOURCE}/${source}`),
  })),
  ...['./apps/mobile', './apps/server', './packages/core'].map((workspace) => ({
    target: [`${workspace}/src`, `${workspace}/index.ts`],
    from: ['dev', 'test', 'e2e', 'benchmark', 'evaluation'].map((name) => `${workspace}/${name}`),
  })),
];

const phoneImportRestrictions = {
  paths: [
    { name: 'date-fns', message: 'Import date-fns/<function>: the barrel adds 0.2 MB.' },
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB.',
    },
    { name: 'moti', message: 'Import moti/author: the barrel loads framer-motion.' },
  ],
};

const designSystemRestriction = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Alert', 'Switch'],
  allowTypeImports: true,
  message: 'Use the equivalent in src/ui.',
};

function mergeRules(configs) {
  return Object.assign({}, ...configs.map((config) => config.rules));
}

export default defineConfig([
  globalIgnores(['**/artifacts/', '**/.expo/', '**/android/', '**/ios/']),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // The type checker covers these rules, which parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    plugins: typescriptConfigs.base.plugins,
    languageOptions: typescriptConfigs.base.languageOptions,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...mergeRules(typescriptConfigs.recommendedTypeChecked),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', phoneImportRestrictions],
      'no-restricted-globals': ['error', '__DEV__', 'Temporal', 'window', 'document', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...[
          ['Intl', 'PluralRules'],
          ['Intl', 'RelativeTimeFormat'],
          ['Intl', 'ListFormat'],
          ['Intl', 'Segmenter'],
          ['Array', 'fromAsync'],
        ].map(([object, property]) => ({ object, property, message: 'Hermes lacks it.' })),
        { property: 'toSorted', message: 'Not every Hermes release has it.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{app,features,components}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...phoneImportRestrictions.paths, designSystemRestriction] },
      ],
    },
  },
]);
