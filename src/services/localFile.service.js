import { CommandError } from '@smena/functions/domain/CommandError';
import { assertFileSize, buildFileName, detectContentType, FILE_HEADER_BYTES } from '@smena/functions/domain/media';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

/**
 * @typedef {{id: string, name: string, contentType: string, byteCount: number}} LocalFile `name` is relative to the
 *     app's storage, whose absolute path changes when iOS updates the app.
 * @typedef {{byteCount?: ?number, saveAs: (name: string) => Promise<void>}} FileSource A photo, picked file or download.
 *
 * @typedef {object} FileSystem
 * @property {(directory: string) => Promise<string[]>} list The names of its files; empty for a missing directory.
 * @property {(name: string) => Promise<number>} getSize
 * @property {(name: string) => Promise<string>} getSha256 In hexadecimal.
 * @property {(name: string) => Promise<string>} getUri For an Image or the PDF view.
 * @property {(name: string, start: number, end: number) => Promise<string>} readBase64
 * @property {(name: string, data: string) => Promise<void>} appendBase64 Creates a missing file.
 * @property {(url: string, name: string) => Promise<void>} download
 * @property {(name: string, newName: string) => Promise<void>} move
 * @property {(name: string) => Promise<void>} remove Removes a file or directory if it exists.
 */

/** Emptied when a session starts and when it ends. */
export const TEMPORARY_DIRECTORY = 'temporary';

export const localFileSchema = z.object({
    id: z.string(),
    name: z.string(),
    contentType: z.string(),
    byteCount: z.int(),
});

/**
 * Saves `source` in `directory` if its content is a PDF, JPEG or PNG within the size limit.
 *
 * @type {(fileSystem: FileSystem, source: FileSource, directory: string) => Promise<LocalFile>}
 */
export const createLocalFile = async (fileSystem, source, directory) => {
    const id = createUuid();
    const partialName = `${TEMPORARY_DIRECTORY}/${id}.partial`;
    if (source.byteCount) {
        assertFileSize(source.byteCount);
    }
    try {
        await source.saveAs(partialName);
        const byteCount = await fileSystem.getSize(partialName);
        assertFileSize(byteCount);
        const contentType = detectContentType(
            await fileSystem.readBase64(partialName, 0, Math.min(byteCount, FILE_HEADER_BYTES)),
        );
        const name = `${directory}/${buildFileName(id, contentType)}`;
        await fileSystem.move(partialName, name);
        return { id, name, contentType, byteCount };
    } catch (error) {
        await fileSystem.remove(partialName);
        throw error.reason ? error : new CommandError('storage_failed', error.message);
    }
};
