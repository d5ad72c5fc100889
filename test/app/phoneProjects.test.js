// Checks that android/ and ios/ agree with the JavaScript and with the installed libraries.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@smena/functions/domain/formatting';
import { difference, uniq } from 'es-toolkit/array';
import { REDIRECT_URLS } from '../../src/config/parseAppConfig';

const readText = (path) => readFileSync(path, 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, value]) => value);

const { project, dependencies } = JSON.parse(
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']),
);
const libraries = Object.values(dependencies);
const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/Smena/Info.plist');
const xcodeProject = readText('ios/Smena.xcodeproj/project.pbxproj');

test('autolinking finds both projects, and every native library supports both', () => {
    expect(project).toMatchObject({
        android: { packageName: 'app.smena' },
        ios: { xcodeProject: { name: expect.stringMatching(/^Smena\./) } },
    });
    expect(libraries.filter(({ platforms }) => !platforms.android || !platforms.ios)).toEqual([]);
});

test('the manifests of the app and its libraries add up to the permissions that it uses', () => {
    const libraryManifests = libraries
        .map(({ platforms }) => `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`)
        .filter(existsSync)
        .map(readText);
    const declaredNames = listMatches(
        [manifest, ...libraryManifests].join(),
        /<uses-permission[^>]*permission\.(\w+)"/g,
    );
    const removedNames = listMatches(manifest, /permission\.(\w+)" tools:node="remove"/g);
    expect(difference(uniq(declaredNames), removedNames).sort()).toEqual([
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
        'WAKE_LOCK',
    ]);
});

test('every iOS permission has a text in every language', () => {
    const stringsPaths = listMatches(xcodeProject, /path = "?(Smena\/[\w-]+\.lproj\/InfoPlist\.strings)/g);
    expect(stringsPaths.map((path) => listMatches(readText(`ios/${path}`), /^"(\w+)" = "[^"]+";$/gm))).toEqual(
        LOCALES.map(() => listMatches(infoPlist, /<key>(\w+UsageDescription)</g)),
    );
});

test.each(Object.values(REDIRECT_URLS))('both projects register the scheme of %s', (redirectUrl) => {
    const [scheme] = redirectUrl.split(':');
    expect(readText('android/app/build.gradle')).toContain(`["appAuthRedirectScheme"] = "${scheme}"`);
    expect(listMatches(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.+)</g)).toEqual([scheme]);
});

test.each(readdirSync('src/assets/fonts'))('iOS bundles and registers %s', (fileName) => {
    expect(xcodeProject).toContain(`${fileName} in Resources */,`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
});
