const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inline requires a module is evaluated at first use, so launch runs only the first screen.
// This covers named imports: a default or namespace import is evaluated with its importer.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro does not need to crawl or watch the server's packages, dev data or test output.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](server[\\/]node_modules|\.data|e2e[\\/]\.output)[\\/]/,
];

module.exports = config;
