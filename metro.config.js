const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const settings = require('./appSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Or the cache would keep building an earlier server address into the app.
  cacheVersion: JSON.stringify(settings),
});
