const LIBRARY_PATH_PATTERN = /node_modules/;

const APP_CONFIG = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};

// A browser runs current JavaScript and has no worklet runtime, so libraries
// need only their types, JSX and imports transformed. This shortens the
// preview's first build, and the app's own code still compiles as for a phone.
const BROWSER_LIBRARY_CONFIG = {
  parserOpts: { attachComment: false },
  presets: ['@babel/preset-typescript'],
  plugins: [
    ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
    '@babel/plugin-transform-export-namespace-from',
    [
      '@babel/plugin-transform-modules-commonjs',
      { allowTopLevelThis: true, strictMode: false },
    ],
  ],
};

module.exports = api => {
  if (!api.caller(caller => caller?.platform === 'web')) {
    return APP_CONFIG;
  }
  return {
    overrides: [
      { exclude: LIBRARY_PATH_PATTERN, ...APP_CONFIG },
      { include: LIBRARY_PATH_PATTERN, ...BROWSER_LIBRARY_CONFIG },
    ],
  };
};
