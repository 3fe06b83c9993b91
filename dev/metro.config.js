const { mergeConfig } = require('@react-native/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');
const phoneConfig = require('../metro.config');

const { addPreviewRoutes } = requireTypeScript(
  './previewServer/routes.ts',
  __filename,
);

module.exports = mergeConfig(phoneConfig, {
  // The preview reads the server address from its page, so no transform depends on it.
  cacheVersion: 'preview',
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: { enhanceMiddleware: addPreviewRoutes },
});
