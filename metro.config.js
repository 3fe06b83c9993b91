const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches every path under `directoryName` in the project root. */
function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this setting, and Metro's cache key ignores the environment.
  cacheVersion: `MYNAH_API_URL=${process.env.MYNAH_API_URL ?? ''}`,
  resolver: { blockList: ['server', 'build'].map(createDirectoryPattern) },
});
