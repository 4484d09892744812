const { getDefaultConfig } = require('expo/metro-config');

/** Returns the settings that the release entry and the dev entry share. */
function createBaseConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  config.transformer.getTransformOptions = async () => ({
    transform: {
      // A module is evaluated at first use, so launch runs only the first screen. This covers
      // named imports: a default or namespace import is evaluated with its importer.
      inlineRequires: true,
      // Babel's module transform, React Native's default, emits less code per module than Expo's.
      experimentalImportSupport: false,
    },
  });

  // Metro does not need to crawl or watch the server's packages, dev data or test output.
  config.resolver.blockList = [
    ...config.resolver.blockList,
    /[\\/](server[\\/]node_modules|\.data|e2e[\\/]\.output)[\\/]/,
  ];

  return config;
}

module.exports = { createBaseConfig };
