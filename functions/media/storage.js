// A file is the record `mediaFiles/{id}` and its `mediaChunks`. The record is written last, so a partial upload is
// never a file. Content is immutable, and an upload carries `expiresAt` until a command attaches it.
import { createHash } from 'node:crypto';
import { range } from 'es-toolkit/math';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { deriveId } from '../database/unitOfWork.js';
import { CommandError } from '../domain/CommandError.js';
import { countChunks, getChunkRange } from '../domain/media.js';

/** @typedef {{path: string, sha256: string, byteCount: number}} FileKey */

/** @type {(path: string) => string} */
export const getFileRecordPath = (path) => `mediaFiles/${deriveId(path)}`;

/** @type {(file: FileKey, chunkIndex: number) => string} Different content at one path never shares a chunk. */
export const getChunkRecordPath = ({ path, sha256, byteCount }, chunkIndex) =>
    `${getFileRecordPath(path)}/mediaChunks/${deriveId(sha256, byteCount, chunkIndex)}`;

/** @type {(file: FileKey) => string[]} */
export const listChunkRecordPaths = (file) =>
    range(countChunks(file.byteCount)).map((chunkIndex) => getChunkRecordPath(file, chunkIndex));

const createMissingFileError = (path) => new CommandError('file_missing', `file ${path} does not exist`);

/** @type {(reader: object, path: string) => Promise<?object>} */
export const findFile = (reader, path) => reader.get('mediaFiles', deriveId(path));

/** @type {(reader: object, path: string) => Promise<object>} */
export const requireFile = async (reader, path) => {
    const file = await findFile(reader, path);
    if (!file) {
        throw createMissingFileError(path);
    }
    return file;
};

/** @type {(db: object, file: FileKey, chunkIndex: number) => Promise<Buffer>} */
export const readChunk = async (db, file, chunkIndex) => {
    const snapshot = await db.doc(getChunkRecordPath(file, chunkIndex)).get();
    if (!snapshot.exists) {
        throw createMissingFileError(file.path);
    }
    return snapshot.get('data');
};

/** @type {(db: object, file: FileKey) => AsyncIterable<Buffer>} */
export async function* streamFile(db, file) {
    for (const chunkIndex of range(countChunks(file.byteCount))) {
        yield await readChunk(db, file, chunkIndex);
    }
}

/** @type {(db: object, recordPath: string, record: object) => Promise<boolean>} False when the record existed. */
export const createIfAbsent = async (db, recordPath, record) => {
    try {
        await db.doc(recordPath).create(record);
        return true;
    } catch (error) {
        if (error.code === GrpcStatus.ALREADY_EXISTS) {
            return false;
        }
        throw error;
    }
};

/** @type {(db: object, file: FileKey) => Promise<void>} Clears the expiry. A large file exceeds one commit's size limit. */
export const retainFile = async (db, file) => {
    const recordPaths = [...listChunkRecordPaths(file), getFileRecordPath(file.path)];
    try {
        await Promise.all(recordPaths.map((path) => db.doc(path).update({ expiresAt: FieldValue.delete() })));
    } catch (error) {
        throw error.code === GrpcStatus.NOT_FOUND ? createMissingFileError(file.path) : error;
    }
};

/** @type {(path: string, content: Buffer, contentType: string, now: number) => [string, object][]} A permanent file's records, in writing order. */
export const buildFileRecords = (path, content, contentType, now) => {
    const file = { path, sha256: createHash('sha256').update(content).digest('hex'), byteCount: content.length };
    return [
        ...listChunkRecordPaths(file).map((recordPath, chunkIndex) => {
            const { start, end } = getChunkRange(file.byteCount, chunkIndex);
            return [recordPath, { data: content.subarray(start, end) }];
        }),
        [getFileRecordPath(path), { ...file, contentType, createdAt: new Date(now) }],
    ];
};
