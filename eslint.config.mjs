import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

const DEVICE_LIBRARIES = [
  '@mhpdev/react-native-speech',
  '@nozbe/watermelondb/adapters/sqlite',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-create-thumbnail',
  'react-native-keychain',
  'react-native-nitro-image',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
];

const IMPORTS = {
  standIns: {
    regex: '(^|/)(dev|test)/',
    message: 'Production source must not import dev/ or test/.',
  },
  app: {
    regex: '^(@cricket|(\\.\\./)*\\.\\.)/app(/|$)',
    message: 'Imports run app → core ← server.',
  },
  server: {
    regex: '^(@cricket|(\\.\\./)*\\.\\.)/server(/|$)',
    message: 'Imports run app → core ← server.',
  },
  node: { regex: '^node:', message: 'This code runs on Hermes, which has no Node modules.' },
  react: { regex: '^react', message: 'core is pure TypeScript.' },
  device: { group: DEVICE_LIBRARIES, message: 'Only src/adapters imports device libraries.' },
  adapters: { regex: '^\\..*/adapters/', message: 'Use an interface of src/services.' },
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['app/android', 'app/ios', 'build', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['core/dev/**'], [IMPORTS.app, IMPORTS.server, IMPORTS.node, IMPORTS.react]),
  restrictImports(
    ['core/src/**'],
    [IMPORTS.standIns, IMPORTS.app, IMPORTS.server, IMPORTS.node, IMPORTS.react],
  ),
  restrictImports(['server/dev/**'], [IMPORTS.app]),
  restrictImports(['server/src/**'], [IMPORTS.standIns, IMPORTS.app]),
  restrictImports(['app/dev/**/*.{ts,tsx}'], [IMPORTS.server, IMPORTS.node]),
  restrictImports(
    ['app/src/**'],
    [IMPORTS.standIns, IMPORTS.server, IMPORTS.node, IMPORTS.device, IMPORTS.adapters],
  ),
  restrictImports(
    ['app/index.js', 'app/src/adapters/**'],
    [IMPORTS.standIns, IMPORTS.server, IMPORTS.node],
  ),
  {
    files: ['core/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'core has no clock: take the time as a parameter.',
        },
        { object: 'Math', property: 'random', message: 'Take a random source as a parameter.' },
      ],
    },
  },
);
