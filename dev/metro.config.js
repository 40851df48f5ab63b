const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

// The preview swaps the renderer and nothing else: stand-ins are handed in by its entry point.
module.exports = mergeConfig(phoneConfig, {
  reporter: {
    update: event => event.error && console.error(event.error.message),
  },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
