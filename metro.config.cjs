const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// The development and test commands write to these directories while Metro watches the project.
const GENERATED_DIRECTORIES = /\/(\.dev-data|test-results)\//;

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, GENERATED_DIRECTORIES].flat(),
  },
});
