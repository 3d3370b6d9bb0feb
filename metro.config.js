const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName);
  const escapedPath = directoryPath.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[\\\\/])`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The server is a separate package with its own node_modules.
    blockList: [defaultConfig.resolver.blockList, createDirectoryPattern('server')].flat(),
  },
});
