import { CommandError } from '../../../functions/domain/CommandError.js';
import { assertFileSize, detectContentType, getMediaUrl } from '../../../functions/domain/media.js';
import { createLocalFile, TEMPORARY_DIRECTORY } from '../../../src/services/localFile.service.js';

/**
 * Creates a MediaStore that keeps its files in memory and checks no scope.
 *
 * @type {(fileSystem: object) => import('../../../src/services/mediaStore.service.js').MediaStore}
 */
export const createFakeMediaStore = (fileSystem) => {
    const base64ByUrl = new Map();
    return {
        upload: async ({ name, byteCount }, path, onProgress) => {
            assertFileSize(byteCount);
            onProgress?.(0);
            const url = getMediaUrl(path);
            const base64 = await fileSystem.readBase64(name, 0, byteCount);
            detectContentType(base64);
            if ((base64ByUrl.get(url) ?? base64) !== base64) {
                throw new CommandError('file_exists', `path ${path} already has other content`);
            }
            base64ByUrl.set(url, base64);
            onProgress?.(1);
            return url;
        },
        get: async (url, onProgress) => {
            if (!base64ByUrl.has(url)) {
                throw new CommandError('file_missing', `file ${url} does not exist`);
            }
            const saveAs = (name) => fileSystem.appendBase64(name, base64ByUrl.get(url));
            const file = await createLocalFile(fileSystem, { saveAs }, TEMPORARY_DIRECTORY);
            onProgress?.(1);
            return file;
        },
    };
};
