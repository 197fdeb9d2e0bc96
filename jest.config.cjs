// Jest runs CommonJS, so these packages are transformed like the project's own files.
const ES_MODULE_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify',
  'jose',
  'p-limit',
  'react-error-boundary',
  'react-native',
  'stemmer',
  'uuid',
  'yocto-queue',
];

const sharedConfig = {
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!.*(${ES_MODULE_PACKAGES.join('|')}))`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['\\.(ui|emulator)\\.test\\.js$'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['<rootDir>/__tests__/**/*.ui.test.js'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'emulator',
      testMatch: ['<rootDir>/__tests__/**/*.emulator.test.js'],
    },
  ],
};
