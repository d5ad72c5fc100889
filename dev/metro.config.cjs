const { mergeConfig } = require('@react-native/metro-config');
const express = require('express');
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

// A debug build and the React Native CLI use a server only if it answers this request. `metro serve` does not.
const sendPackagerStatus = (_request, response) =>
    response.set('X-React-Native-Project-Root', encodeURI(baseConfig.projectRoot)).send('packager-status:running');

module.exports = mergeConfig(baseConfig, {
    resolver: { platforms: ['ios', 'android', 'web'], resolveRequest },
    server: {
        enhanceMiddleware: (middleware, server) =>
            express()
                .get('/status', sendPackagerStatus)
                .use(createPreviewMiddleware(baseConfig.server.enhanceMiddleware(middleware, server))),
    },
});
