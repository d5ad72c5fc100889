const COMMONJS_TRANSFORM = [
    'babel-jest',
    { configFile: false, compact: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
];

const NODE_PROJECT = {
    testEnvironment: 'node',
    transform: { '\\.js$': COMMONJS_TRANSFORM },
    transformIgnorePatterns: ['node_modules/(?!(jose|p-wait-for|p-timeout)/)'],
    setupFilesAfterEnv: ['./test/support/propertySetup.js'],
};

module.exports = {
    // The emulator runs triggers one at a time, so a test can wait behind every other test's events.
    testTimeout: 360_000,
    projects: [
        { ...NODE_PROJECT, displayName: 'domain', roots: ['test/domain'] },
        {
            ...NODE_PROJECT,
            displayName: 'backend',
            roots: ['test/functions', 'test/rules'],
            setupFilesAfterEnv: [...NODE_PROJECT.setupFilesAfterEnv, './test/support/backendSetup.js'],
        },
        {
            displayName: 'app',
            preset: '@react-native/jest-preset',
            testMatch: ['<rootDir>/test/app/**/*.test.js'],
            resolver: 'react-native-reanimated/jest/resolver',
            setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/app/nativeModules.js'],
            moduleNameMapper: { '/global\\.css$': '<rootDir>/test/support/app/nativeStyles.js' },
            transform: { 'node_modules/(@?firebase|re2js)/.+\\.m?js$': COMMONJS_TRANSFORM },
            transformIgnorePatterns: [
                'node_modules/(?!(react-native|@react-native|@react-navigation|@rnmapbox|@?firebase|exifreader|nativewind|re2js|uuid))',
            ],
        },
    ],
};
