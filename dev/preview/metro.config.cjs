const os = require('node:os');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const express = require('express');
const phoneConfig = require('../../metro.config.cjs');

const WEB_RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/asset-registry', 'react-native-web/asset-registry'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/asset-registry',
  ],
]);

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    WEB_RENDERER_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
}

function serveDirectory(directory) {
  return express.static(path.join(phoneConfig.projectRoot, directory));
}

function enhanceMiddleware(metroMiddleware) {
  return express()
    .use(serveDirectory('dev/preview/public'))
    .use(serveDirectory('node_modules/zxing-wasm/dist/reader'))
    .use('/canvaskit', serveDirectory('node_modules/canvaskit-wasm/bin/full'))
    .use(
      '/fonts',
      serveDirectory('fonts'),
      serveDirectory(
        'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      ),
    )
    .use(metroMiddleware);
}

module.exports = mergeConfig(phoneConfig, {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: os.availableParallelism(),
  resolver: { platforms: ['web'], resolveRequest },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: { enhanceMiddleware },
});
