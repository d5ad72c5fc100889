// Builds the iOS and Android release bundles, checks their sources, and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermescPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc');
const outputDirectory = 'build/release';

mkdirSync(outputDirectory, { recursive: true });
for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    execFileSync(
        'node_modules/.bin/react-native',
        [
            'bundle',
            `--platform=${platform}`,
            '--dev=false',
            '--minify=false',
            '--entry-file=index.js',
            `--bundle-output=${bundlePath}`,
            `--sourcemap-output=${bundlePath}.map`,
        ],
        { stdio: 'inherit' },
    );
    const developmentSources = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.filter((source) =>
        /^(dev|test|bench)[\\/]/.test(path.relative('.', source)),
    );
    if (developmentSources.length > 0) {
        throw new Error(`the ${platform} release bundle contains ${developmentSources.join(', ')}`);
    }
    // Loading a Metro config empties NativeWind's generated file, and Metro bundles an empty one without an error.
    if (!/injectData\)\(\{.*"bg-surface"/.test(readFileSync(bundlePath, 'utf8'))) {
        throw new Error(`the ${platform} release bundle contains no compiled styles`);
    }
    execFileSync(hermescPath, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath], { stdio: 'inherit' });
    console.log(`Compiled ${bundlePath}.hbc`);
}
