import { CommandError } from '@smena/functions/domain/CommandError';
import { assertFileSize, countChunks, getChunkRange, getMediaPath } from '@smena/functions/domain/media';
import { createLocalFile, TEMPORARY_DIRECTORY } from './localFile.service.js';

/** @typedef {import('./localFile.service').LocalFile} LocalFile */
/**
 * @typedef {object} MediaStore `onProgress` receives the transferred fraction.
 * @property {(file: LocalFile, path: string, onProgress?: (fraction: number) => void) => Promise<string>} upload
 *     Returns the file's URL. A repeated call resumes the upload, and other content for a used path is refused.
 * @property {(url: string, onProgress?: (fraction: number) => void) => Promise<LocalFile>} get Returns a temporary copy.
 */

const CHUNK_TIMEOUT_MS = 120_000;

/**
 * Creates the MediaStore that sends files in chunks through the media callables.
 *
 * @type {(dependencies: {fileSystem: import('./localFile.service').FileSystem, callFunction: Function}) => MediaStore}
 */
export const createMediaStore = ({ fileSystem, callFunction }) => {
    const upload = async ({ name, byteCount }, path, onProgress) => {
        assertFileSize(byteCount);
        const sha256 = await fileSystem.getSha256(name);
        let response = { nextChunkIndex: 0 };
        while (!response.url) {
            const chunkIndex = response.nextChunkIndex;
            const { start, end } = getChunkRange(byteCount, chunkIndex);
            onProgress?.(start / byteCount);
            const data = await fileSystem.readBase64(name, start, end);
            response = await callFunction(
                'uploadMedia',
                { path, byteCount, sha256, chunkIndex, data },
                CHUNK_TIMEOUT_MS,
            );
        }
        onProgress?.(1);
        return response.url;
    };

    const downloadChunks = async (path, name, onProgress) => {
        let chunkCount = 1;
        for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
            const { byteCount, data } = await callFunction('downloadMedia', { path, chunkIndex }, CHUNK_TIMEOUT_MS);
            await fileSystem.appendBase64(name, data);
            chunkCount = countChunks(byteCount);
            onProgress?.((chunkIndex + 1) / chunkCount);
        }
    };

    const downloadExternalFile = async (url, name) => {
        if (!/^https:\/\//i.test(url)) {
            throw new CommandError('unsupported_url', 'url is neither a media URL nor an https URL');
        }
        await fileSystem.download(url, name).catch((error) => {
            throw new CommandError('download_failed', error.message);
        });
    };

    const get = (url, onProgress) => {
        const path = getMediaPath(url);
        const saveAs = (name) => (path ? downloadChunks(path, name, onProgress) : downloadExternalFile(url, name));
        return createLocalFile(fileSystem, { saveAs }, TEMPORARY_DIRECTORY);
    };

    return { upload, get };
};
