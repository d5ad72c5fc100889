// Temporary files are kept in memory, and the others in Cache Storage, which survives a reload.
import { TEMPORARY_DIRECTORY } from '../../../src/services/localFile.service';
import { createBlobFileSystem } from './blobFileSystem';

const temporaryBlobs = new Map();

const isTemporary = (name) => name.startsWith(TEMPORARY_DIRECTORY);

const openCache = () => caches.open('device-files');

export const fileSystem = createBlobFileSystem({
    get: async (name) =>
        isTemporary(name) ? temporaryBlobs.get(name) : (await (await openCache()).match(`/${name}`))?.blob(),
    set: async (name, blob) =>
        isTemporary(name) ? temporaryBlobs.set(name, blob) : (await openCache()).put(`/${name}`, new Response(blob)),
    delete: async (name) => (isTemporary(name) ? temporaryBlobs.delete(name) : (await openCache()).delete(`/${name}`)),
    keys: async () => [
        ...temporaryBlobs.keys(),
        ...(await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    ],
});

/** @type {(blob: Blob) => import('../../../src/services/localFile.service').FileSource} */
export const createFileSource = (blob) => ({
    byteCount: blob.size,
    saveAs: (name) => fileSystem.writeBlob(name, blob),
});
