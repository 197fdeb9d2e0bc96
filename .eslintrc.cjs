const fs = require('node:fs');
const path = require('node:path');

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

// Each layer of src/ and the layers that it may import.
const LAYER_DEPENDENCIES = {
  navigation: ['features', 'components', 'canvas', 'common', 'store'],
  features: ['components', 'canvas', 'common', 'store', 'sync'],
  components: ['canvas', 'common', 'store', 'sync'],
  canvas: ['common'],
  common: [],
  jobs: ['store', 'sync'],
  store: ['sync'],
  sync: [],
  services: [],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(
  ([layer, dependencies]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...dependencies].map(name => `./${name}`),
  }),
);

const featureZones = featureNames.map(name => ({
  target: `./src/features/${name}`,
  from: './src/features',
  except: [`./${name}`],
  message: 'A feature navigates to another feature and does not import it.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

// React Native converts aria-* props in JavaScript, and these components skip that step.
const UNSUPPORTED_ARIA_PROPS = [
  {
    propName: 'aria-label',
    disallowedFor: ['ActivityIndicator', 'ScrollView', 'Switch'],
    message: 'Phones ignore aria-label here. Use accessibilityLabel.',
  },
  {
    propName: 'aria-live',
    disallowedFor: ['Text'],
    message: 'Phones ignore aria-live here. Use accessibilityLiveRegion.',
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2024: true },
  parserOptions: { ecmaVersion: 'latest' },
  globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: ['!.*.cjs', '/build/', '/coverage/', '/test-results/'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': { alias: [['#domain', './functions/domain']] },
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react/forbid-component-props': [
      'error',
      { forbid: UNSUPPORTED_ARIA_PROPS },
    ],
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[@a-z]'] }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          ...featureZones,
          { target: './src/App.js', from: './src/services' },
          { target: './functions', from: './src' },
          {
            target: ['./src', './functions', './index.js'],
            from: ['./dev', './test'],
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['index.js', 'src/**', 'functions/domain/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: HERMES_MESSAGE },
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: [
        '*.cjs',
        '__tests__/**',
        'bench/**',
        'dev/**',
        'e2e/**',
        'functions/index.js',
        'functions/src/**',
        'playwright.config.js',
        'scripts/**',
        'test/**',
      ],
      env: { node: true },
    },
    {
      files: [
        'bench/screens/**',
        'dev/preview/**',
        'dev/stand-ins/**',
        'e2e/**',
      ],
      env: { browser: true },
      globals: { previewDevice: 'readonly' },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
