import { createHash } from 'node:crypto';
import { z } from 'zod';
import { parseInput } from '../callables/callable.js';
import { CommandError } from '../domain/CommandError.js';
import {
    assertFileSize,
    assertImageType,
    CHUNK_BYTES,
    countChunks,
    detectContentType,
    getChunkRange,
    getMediaUrl,
    parseMediaPath,
} from '../domain/media.js';
import { decodeSnapshot } from '../domain/records.js';
import { DAY_MS } from '../domain/time.js';
import { assertCanUpload, mediaPathSchema } from './access.js';
import {
    createIfAbsent,
    findFile,
    getChunkRecordPath,
    getFileRecordPath,
    listChunkRecordPaths,
    streamFile,
} from './storage.js';

const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;

const requestSchema = z.object({
    path: mediaPathSchema,
    byteCount: z.int().min(0),
    sha256: z.hash('sha256').toLowerCase(),
    chunkIndex: z.int().min(0),
    data: z
        .string()
        .max((CHUNK_BYTES / 3) * 4)
        .pipe(z.base64()),
});

const decodeChunk = (file, chunkIndex, base64) => {
    const data = Buffer.from(base64, 'base64');
    const { start, end } = getChunkRange(file.byteCount, chunkIndex);
    if (data.length === 0 || data.length !== end - start) {
        const message = `data: ${data.length} bytes are not chunk ${chunkIndex} of byteCount ${file.byteCount}`;
        throw new CommandError('invalid_input', message, { field: 'data' });
    }
    if (chunkIndex > 0) {
        return { data };
    }
    const contentType = detectContentType(base64);
    if (parseMediaPath(file.path).collection === 'handovers') {
        assertImageType(contentType);
    }
    return { data, contentType };
};

const assertSameContent = (storedFile, { path, sha256 }) => {
    if (storedFile.sha256 !== sha256) {
        throw new CommandError('file_exists', `path ${path} already has other content`);
    }
};

const verifyChecksum = async (db, file) => {
    const hash = createHash('sha256');
    for await (const data of streamFile(db, file)) {
        hash.update(data);
    }
    if (hash.digest('hex') !== file.sha256) {
        await Promise.all(listChunkRecordPaths(file).map((path) => db.doc(path).delete()));
        throw new CommandError('checksum_mismatch', `the content of ${file.path} does not match sha256 ${file.sha256}`);
    }
};

const completeUpload = async ({ db, manager, now }, file) => {
    const references = listChunkRecordPaths(file).map((path) => db.doc(path));
    const chunks = (await db.getAll(...references, { fieldMask: ['contentType', 'expiresAt'] })).map(decodeSnapshot);
    if (chunks.includes(null)) {
        return { nextChunkIndex: chunks.indexOf(null) };
    }
    await verifyChecksum(db, file);
    await createIfAbsent(db, getFileRecordPath(file.path), {
        ...file,
        contentType: chunks[0].contentType,
        uploadedBy: manager.id,
        createdAt: new Date(now),
        expiresAt: new Date(Math.min(...chunks.map(({ expiresAt = now }) => expiresAt))),
    });
    // A concurrent upload of other content can have created the record first.
    assertSameContent((await db.doc(getFileRecordPath(file.path)).get()).data(), file);
    return { url: getMediaUrl(file.path) };
};

/**
 * Stores one chunk, and returns the index of the next chunk that it needs or the URL of the complete file.
 *
 * @type {(context: object, input: *) => Promise<{nextChunkIndex: number} | {url: string}>}
 */
export const uploadMedia = async (context, input) => {
    const { db, reader, now } = context;
    const { chunkIndex, data, ...file } = parseInput(requestSchema, input);
    assertFileSize(file.byteCount);
    const [storedFile] = await Promise.all([findFile(reader, file.path), assertCanUpload(context, file.path)]);
    if (storedFile) {
        assertSameContent(storedFile, file);
        // An expired file can have lost chunks, so it is uploaded again.
        if (!storedFile.expiresAt || storedFile.expiresAt > now) {
            return { url: getMediaUrl(file.path) };
        }
    }
    const isNewChunk = await createIfAbsent(db, getChunkRecordPath(file, chunkIndex), {
        ...decodeChunk(file, chunkIndex, data),
        expiresAt: new Date(now + UNATTACHED_LIFETIME_MS),
    });
    const nextChunkIndex = chunkIndex + 1;
    return isNewChunk && nextChunkIndex < countChunks(file.byteCount)
        ? { nextChunkIndex }
        : completeUpload(context, file);
};
