const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@open-draft',
  'd3-[^/]+',
  'internmap',
  'rettime',
  'until-async',
  'uuid',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/CanvasKitEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    '\\.mjs$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    '<rootDir>/../core/test/seedPropertyTests.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};
