const NODE_PROJECT = {
    testEnvironment: 'node',
    transform: {
        '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
    },
    transformIgnorePatterns: ['node_modules/(?!(jose|p-wait-for|p-timeout)/)'],
    setupFilesAfterEnv: ['./test/support/propertySetup.js'],
};

module.exports = {
    // A contended transaction on the emulator can take several seconds.
    testTimeout: 90_000,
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
            resolver: './test/support/appResolver.cjs',
            setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/appSetup.js'],
            transformIgnorePatterns: [
                'node_modules/(?!(react-native|@react-native|@react-navigation|@rnmapbox|nativewind|uuid))',
            ],
        },
    ],
};
