// Jest runs CommonJS, so paths in node_modules that start with these patterns are transformed like the project's own files.
const ES_MODULE_PATH_PATTERNS = [
  '@firebase/firestore/dist/.*\\.rn\\.',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'exifreader',
  'jose',
  'p-limit',
  'react-error-boundary',
  'react-native',
  'stemmer',
  'uuid',
  'yocto-queue',
];

const sharedConfig = {
  // Without roots, Jest crawls node_modules at every start.
  roots: ['__tests__', 'dev', 'functions', 'src', 'test'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PATH_PATTERNS.join('|')}))`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['\\.(ui|emulator)\\.test\\.js$'],
      setupFiles: ['<rootDir>/test/setup/node.js'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['<rootDir>/__tests__/**/*.ui.test.js'],
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/test/setup/testing-library.js'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/setup/ui.js',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'emulator',
      testMatch: ['<rootDir>/__tests__/**/*.emulator.test.js'],
      setupFiles: ['<rootDir>/test/setup/node.js'],
    },
  ],
};
