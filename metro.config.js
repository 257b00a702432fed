const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

// Everything in server/ except src/domain/, which the app imports.
const serverPattern = new RegExp(
  `${createDirectoryPattern('server').source}(?!src$|src[\\\\/]domain)`,
);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Metro neither watches these directories nor lets a phone bundle import from them.
    blockList: [
      defaultConfig.resolver.blockList,
      ['dev', 'e2e', '.cache'].map(createDirectoryPattern),
      serverPattern,
    ].flat(),
  },
});
