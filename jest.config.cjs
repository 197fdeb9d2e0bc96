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

// Like Metro's inline requires, this loads a library's module at its first use.
const LAZY_IMPORTS = { lazy: { patterns: ['.*'] } };

function createSwcTransform(parser, moduleOptions = {}) {
  return [
    '@swc/jest',
    {
      jsc: { parser, transform: { react: { runtime: 'automatic' } } },
      module: moduleOptions,
    },
  ];
}

const JAVASCRIPT = { syntax: 'ecmascript', jsx: true };
const TYPESCRIPT = { syntax: 'typescript' };
const FLOW = {
  syntax: 'flow',
  jsx: true,
  all: true,
  components: true,
  enums: true,
};

// With an empty cache, Babel takes minutes for what SWC transforms in seconds,
// so it gets only the paths that need it.
const BABEL_PATH_PATTERNS = [
  // These directories contain worklets, which need the Babel plugin.
  '/src/(canvas|components/photos)/',
  '(?<!functions)/src/common/',
  // Tests call jest.spyOn on these modules, and SWC's exports are not configurable.
  '/functions/src/create-functions',
  '/react-native/.*/AppRegistry',
  // It declares a variable named `module`, which only Babel renames.
  '/react-native-get-random-values/',
];

// The first matching pattern applies.
const TRANSFORMS = {
  'node_modules/.*\\.tsx?$': createSwcTransform(TYPESCRIPT, LAZY_IMPORTS),
  [`(${BABEL_PATH_PATTERNS.join('|')}).*\\.js$`]: 'babel-jest',
  'node_modules/@?react-native.*\\.js$': createSwcTransform(FLOW, LAZY_IMPORTS),
  'node_modules/.*\\.m?js$': createSwcTransform(JAVASCRIPT, LAZY_IMPORTS),
  '\\.js$': createSwcTransform(JAVASCRIPT),
};

const sharedConfig = {
  // Without roots, Jest crawls node_modules at every start.
  roots: ['__tests__', 'dev', 'functions', 'src', 'test'],
  transform: TRANSFORMS,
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
