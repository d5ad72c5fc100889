import { bytesToHex } from '@noble/hashes/utils';
import { fromByteArray, toByteArray } from 'base64-js';

/**
 * Creates a FileSystem for the browser or Node, with `readBlob` and `writeBlob` added.
 *
 * @param {Map<string, Blob>} [blobsByName] Its methods may be asynchronous.
 */
export const createBlobFileSystem = (blobsByName = new Map()) => {
    const urisByName = new Map();
    const writeBlob = async (name, blob) => {
        await blobsByName.set(name, blob);
    };
    const readBlob = async (name) => {
        const blob = await blobsByName.get(name);
        if (!blob) {
            throw new Error(`file ${name} does not exist`);
        }
        return blob;
    };
    const list = async (name) => [...(await blobsByName.keys())].filter((other) => `${other}/`.startsWith(`${name}/`));
    const remove = async (name) => {
        for (const key of await list(name)) {
            await blobsByName.delete(key);
            URL.revokeObjectURL(urisByName.get(key));
            urisByName.delete(key);
        }
    };
    return {
        readBlob,
        writeBlob,
        list,
        remove,
        getSize: async (name) => (await readBlob(name)).size,
        getSha256: async (name) =>
            bytesToHex(
                new Uint8Array(await crypto.subtle.digest('SHA-256', await (await readBlob(name)).arrayBuffer())),
            ),
        getUri: async (name) => {
            const blob = await readBlob(name);
            urisByName.set(name, urisByName.get(name) ?? URL.createObjectURL(blob));
            return urisByName.get(name);
        },
        readBase64: async (name, start, end) =>
            fromByteArray(new Uint8Array(await (await readBlob(name)).slice(start, end).arrayBuffer())),
        appendBase64: async (name, data) =>
            writeBlob(name, new Blob([(await blobsByName.get(name)) ?? '', toByteArray(data)])),
        download: async (url, name) => {
            const response = await fetch(url);
            if (!response.ok) {
                throw new Error(`download failed with status ${response.status}`);
            }
            await writeBlob(name, await response.blob());
        },
        move: async (name, newName) => {
            await writeBlob(newName, await readBlob(name));
            await remove(name);
        },
    };
};
