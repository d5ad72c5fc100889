const DEV_IMPORTS = { group: ['**/dev/**', '**/test/**'], message: 'Shipped code must not import dev/ or test/.' };
const FIREBASE_IMPORTS = { group: ['firebase', 'firebase/*'], message: 'Import Firebase in src/services/ only.' };
const NATIVE_IMPORTS = {
    group: [
        '@react-native-community/datetimepicker',
        '@react-native-documents/*',
        '@rnmapbox/*',
        'react-native-app-auth',
        'react-native-blob-util',
        'react-native-config',
        'react-native-fs',
        'react-native-keychain',
        'react-native-localize',
        'react-native-nitro-*',
        'react-native-notify-kit',
        'react-native-pdf',
        'react-native-vision-camera*',
    ],
    message: 'Import native-only libraries in src/adapters/ only.',
};
const IMPURE_IMPORTS = {
    group: ['react*', 'firebase*', 'node:*'],
    message: 'Domain code runs in the app and on the server, and does no I/O.',
};
const REPLACED_COMPONENTS = {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'A native dialog stays above the lock screen. Use BottomSheet, Overlay or requestConfirmation.',
};

const UNSUPPORTED_COMPONENTS = {
    name: 'react-native',
    importNames: ['SafeAreaView', 'SectionList'],
    message:
        'SafeAreaView does nothing on Android, and NativeWind does not style SectionList. Use ScreenLayout or GroupedList.',
};
const BROWSER_ONLY_SYNTAX = [
    {
        selector: 'JSXOpeningElement > JSXIdentifier.name[name=/^[a-z]/]',
        message: 'An HTML element has no native view.',
    },
    {
        selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
        message: 'NativeWind drops a style function on a phone. Use an active: class.',
    },
    {
        selector:
            'CallExpression > MemberExpression.callee > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
        message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
    },
];

const restrictImports = (patterns, paths = []) => ({ 'no-restricted-imports': ['error', { patterns, paths }] });

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/', 'vendor/', '!.eslintrc.cjs'],
    env: { es2022: true },
    parserOptions: { ecmaVersion: 'latest' },
    globals: { performance: 'readonly' },
    rules: {
        curly: 'error',
        'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
    overrides: [
        {
            files: ['*.cjs', 'bench/**', 'dev/**', 'functions/**', 'operator/**', 'scripts/**', 'test/**'],
            env: { node: true },
        },
        { files: ['bench/**', 'dev/**', 'scripts/**', 'test/e2e/**'], env: { browser: true } },
        {
            files: ['index.js', 'functions/**', 'operator/**', 'src/adapters/**'],
            rules: restrictImports([DEV_IMPORTS]),
        },
        {
            files: ['src/**'],
            excludedFiles: ['src/adapters/**'],
            rules: restrictImports(
                [DEV_IMPORTS, FIREBASE_IMPORTS, NATIVE_IMPORTS],
                [REPLACED_COMPONENTS, UNSUPPORTED_COMPONENTS],
            ),
        },
        { files: ['src/services/**'], rules: restrictImports([DEV_IMPORTS, NATIVE_IMPORTS]) },
        { files: ['functions/domain/**'], rules: restrictImports([DEV_IMPORTS, IMPURE_IMPORTS]) },
        {
            // This code runs on Hermes, which lacks these APIs.
            files: ['src/**', 'functions/domain/**'],
            rules: {
                'no-restricted-globals': [
                    'error',
                    'Buffer',
                    'TextDecoder',
                    'crypto',
                    'document',
                    'localStorage',
                    'navigator',
                    'structuredClone',
                    'window',
                ],
                'no-restricted-properties': [
                    'error',
                    ...['toSorted', 'groupBy'].map((property) => ({ property })),
                    ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
                        object: 'Intl',
                        property,
                    })),
                ],
                'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX],
                'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
                'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
            },
        },
    ],
};
