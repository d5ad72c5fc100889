// Fails a release build whose .env would stop the app at launch. Usage: node scripts/checkAppConfig.js <ios|android>
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseAppConfig } from '../src/config/parseAppConfig.js';

try {
    // react-native-config reads the file that ENVFILE names.
    parseAppConfig(parseEnv(readFileSync(process.env.ENVFILE || '.env', 'utf8')), process.argv[2]);
} catch (error) {
    // Xcode lists a line with this prefix as a build error.
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
}
