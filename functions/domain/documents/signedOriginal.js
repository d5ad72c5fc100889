import { sumBy } from 'es-toolkit/math';
import { CommandError } from '../CommandError.js';
import { MAX_SIGNED_PAGE_COUNT } from '../limits.js';
import { assertFileSize, PDF_TYPE } from '../media.js';

/**
 * Refuses `files` unless they are one PDF, or images that fit in one file.
 *
 * @type {(files: {contentType: string, byteCount: number}[]) => void}
 */
export const assertOriginalFiles = (files) => {
    if (files.length > 1 && files.some(({ contentType }) => contentType === PDF_TYPE)) {
        throw new CommandError('mixed_files', 'a PDF cannot be combined with other files');
    }
    if (files.length > MAX_SIGNED_PAGE_COUNT) {
        throw new CommandError('too_many_files', `file count ${files.length} exceeds ${MAX_SIGNED_PAGE_COUNT}`, {
            limit: MAX_SIGNED_PAGE_COUNT,
        });
    }
    assertFileSize(sumBy(files, ({ byteCount }) => byteCount));
};
