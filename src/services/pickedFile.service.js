import { CommandError } from '@smena/functions/domain/CommandError';
import { assertFileSize, FILE_HEADER_BYTES, requiresConversion } from '@smena/functions/domain/media';

/** 1920 pixels resolve the print on an A4 page. */
export const PHOTO_FORMAT = { maxSidePixels: 1920, quality: 0.75 };

/**
 * @typedef {(name: string, format: typeof PHOTO_FORMAT) => Promise<void>} ConvertImage Replaces a file with an upright
 *     JPEG that has no metadata.
 */

/**
 * Lets the manager pick files. A HEIC photo or a large JPEG is saved in the camera's format, and any other file as it is.
 *
 * @type {(services: {fileDialogs: object, fileSystem: object, convertImage: ConvertImage}) => Promise<import('./localFile.service').FileSource[]>}
 */
export const pickFileSources = async ({ fileDialogs, fileSystem, convertImage }) =>
    (await fileDialogs.pickFiles()).map((source) => ({
        ...source,
        saveAs: async (name) => {
            await source.saveAs(name);
            const byteCount = await fileSystem.getSize(name);
            assertFileSize(byteCount);
            const header = await fileSystem.readBase64(name, 0, Math.min(byteCount, FILE_HEADER_BYTES));
            if (requiresConversion(header, byteCount)) {
                await convertImage(name, PHOTO_FORMAT).catch((error) => {
                    throw new CommandError('file_unreadable', error.message);
                });
            }
        },
    }));
