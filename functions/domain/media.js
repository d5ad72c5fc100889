// A stored file has the path `<owner collection>/<owner id>/<name>` and the URL `media://<path>`.
import { CommandError } from './CommandError.js';
import { MAX_FILE_BYTES, MAX_SIGNED_PAGE_COUNT } from './limits.js';

export const CHUNK_BYTES = 384 * 1024;
export const FILE_HEADER_BYTES = 48;
export const PDF_TYPE = 'application/pdf';

const URL_PREFIX = 'media://';
const PATH_PATTERN = /^(contracts|documents|handovers)\/([^/]{1,256})\/([\w-]{1,64})$/;

const FILE_FORMATS = {
    // Some scanners write a byte order mark or blank lines before the PDF header.
    [PDF_TYPE]: { extension: 'pdf', signature: /^(\xef\xbb\xbf)?\s*%PDF-/ },
    'image/jpeg': { extension: 'jpg', signature: /^\xff\xd8\xff/ },
    'image/png': { extension: 'png', signature: /^\x89PNG\r\n/ },
};

const HEIC_SIGNATURE = /^[^]{4}ftyp(heic|heix|mif1)/;

const decodeHeader = (base64) => atob(base64.slice(0, (FILE_HEADER_BYTES / 3) * 4));

/** @type {(path: string) => ?{collection: string, ownerId: string, name: string}} */
export const parseMediaPath = (path) => {
    const match = PATH_PATTERN.exec(path);
    return match && { collection: match[1], ownerId: match[2], name: match[3] };
};

/** @type {(path: string) => string} */
export const getMediaUrl = (path) => `${URL_PREFIX}${path}`;

/** @type {(url: string) => ?string} Null unless `url` names a stored file. */
export const getMediaPath = (url) => {
    const path = url.slice(URL_PREFIX.length);
    return url.startsWith(URL_PREFIX) && parseMediaPath(path) ? path : null;
};

/** @type {(byteCount: number) => number} */
export const countChunks = (byteCount) => Math.ceil(byteCount / CHUNK_BYTES);

/** @type {(byteCount: number, chunkIndex: number) => {start: number, end: number}} Half-open byte offsets. */
export const getChunkRange = (byteCount, chunkIndex) => ({
    start: chunkIndex * CHUNK_BYTES,
    end: Math.min(byteCount, (chunkIndex + 1) * CHUNK_BYTES),
});

/** @type {(byteCount: number) => void} Refuses an empty or oversized file. */
export const assertFileSize = (byteCount) => {
    if (byteCount === 0) {
        throw new CommandError('empty_file', 'byteCount is 0');
    }
    if (byteCount > MAX_FILE_BYTES) {
        throw new CommandError('file_too_large', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}`, {
            megabytes: Math.ceil((byteCount / 2 ** 20) * 10) / 10,
            limitMegabytes: MAX_FILE_BYTES / 2 ** 20,
        });
    }
};

/** @type {(base64: string) => string} The content type of a file that starts with `base64`; refuses other formats. */
export const detectContentType = (base64) => {
    const header = decodeHeader(base64);
    const contentType = Object.keys(FILE_FORMATS).find((type) => FILE_FORMATS[type].signature.test(header));
    if (!contentType) {
        throw new CommandError('unsupported_file_type', 'the content is not a PDF, JPEG or PNG');
    }
    return contentType;
};

/**
 * True for a HEIC photo, which is not a stored format, and for a JPEG too large to be one page of the longest original.
 *
 * @type {(base64: string, byteCount: number) => boolean}
 */
export const requiresConversion = (base64, byteCount) => {
    const header = decodeHeader(base64);
    const isJpeg = FILE_FORMATS['image/jpeg'].signature.test(header);
    return isJpeg ? byteCount > MAX_FILE_BYTES / MAX_SIGNED_PAGE_COUNT : HEIC_SIGNATURE.test(header);
};

/** @type {(size: {width: number, height: number}, maxSidePixels: number) => {width: number, height: number}} Never enlarges. */
export const fitImageSize = ({ width, height }, maxSidePixels) => {
    const scale = Math.min(1, maxSidePixels / Math.max(width, height));
    const scaleSide = (pixels) => Math.max(1, Math.round(pixels * scale));
    return { width: scaleSide(width), height: scaleSide(height) };
};

/** @type {(contentType: string) => void} */
export const assertImageType = (contentType) => {
    if (contentType === PDF_TYPE) {
        throw new CommandError('image_required', `contentType ${contentType} is not an image type`);
    }
};

/** @type {(title: string, contentType: string) => string} A file name that is one path segment on every platform. */
export const buildFileName = (title, contentType) => {
    const characters = [...title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim()];
    return `${characters.slice(0, 60).join('').trim() || 'Smena'}.${FILE_FORMATS[contentType].extension}`;
};
