const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../metro.config.cjs');
const createPreviewMiddleware = require('./preview/middleware.cjs');

const WEB_RENDERER_MODULES = {
    'react-native': 'react-native-web',
    'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};
const WEB_RESOLVER_OPTIONS = {
    preferNativePlatform: false,
    // The ES module build of zustand uses `import.meta`, which a Metro bundle cannot contain.
    isESMImport: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
};

const resolveRequest = (context, moduleName, platform) =>
    platform === 'web'
        ? context.resolveRequest(
              { ...context, ...WEB_RESOLVER_OPTIONS },
              WEB_RENDERER_MODULES[moduleName] ?? moduleName,
              platform,
          )
        : baseConfig.resolver.resolveRequest(context, moduleName, platform);

module.exports = mergeConfig(baseConfig, {
    resolver: { platforms: ['ios', 'android', 'web'], resolveRequest },
    server: {
        enhanceMiddleware: (middleware, server) =>
            createPreviewMiddleware(baseConfig.server.enhanceMiddleware(middleware, server)),
    },
});
