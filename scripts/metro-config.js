const { getDefaultConfig } = require('expo/metro-config');

/** Expo's configuration, with two more kinds of asset: the engine's files, and SQLite for the browser. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('bin', 'wasm');
  return config;
};
