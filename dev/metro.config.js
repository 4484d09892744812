const path = require('node:path');
const { createBaseConfig } = require('../metro.base.config');

const appRoot = path.dirname(__dirname);
const config = createBaseConfig(__dirname);

config.watchFolders = [appRoot];
config.resolver.nodeModulesPaths = [path.join(appRoot, 'node_modules')];

module.exports = config;
