import ReactNativeBlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import { TEMPORARY_DIRECTORY } from '../../services/localFile.service';

/** @type {(name: string) => string} */
export const getPath = (name) =>
    `${name.startsWith(TEMPORARY_DIRECTORY) ? RNFS.CachesDirectoryPath : RNFS.DocumentDirectoryPath}/smena/${name}`;

/** @type {(name: string) => Promise<string>} Creates the directory of `name` and returns the file's path. */
export const preparePath = async (name) => {
    const path = getPath(name);
    await RNFS.mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
    return path;
};

/** @type {(sourcePath: string, name: string) => Promise<void>} */
export const moveIntoStorage = async (sourcePath, name) => RNFS.moveFile(sourcePath, await preparePath(name));

const remove = async (name) => {
    if (await RNFS.exists(getPath(name))) {
        await RNFS.unlink(getPath(name));
    }
};

/** @type {import('../../services/localFile.service').FileSystem} */
export const fileSystem = {
    list: async (directory) =>
        (await RNFS.exists(getPath(directory)))
            ? (await RNFS.readdir(getPath(directory))).map((fileName) => `${directory}/${fileName}`)
            : [],
    getSize: async (name) => Number((await RNFS.stat(getPath(name))).size),
    getSha256: (name) => RNFS.hash(getPath(name), 'sha256'),
    getUri: async (name) => `file://${encodeURI(getPath(name))}`,
    // RNFS.read declares its iOS offsets as `NSInteger *`, which the New Architecture cannot pass.
    readBase64: async (name, start, end) => {
        const sliceName = `${TEMPORARY_DIRECTORY}/${createUuid()}.slice`;
        try {
            await ReactNativeBlobUtil.fs.slice(getPath(name), await preparePath(sliceName), start, end);
            return await RNFS.readFile(getPath(sliceName), 'base64');
        } finally {
            await remove(sliceName);
        }
    },
    appendBase64: async (name, data) => RNFS.appendFile(await preparePath(name), data, 'base64'),
    download: async (url, name) => {
        const toFile = await preparePath(name);
        const { statusCode } = await new Promise((resolve, reject) => {
            // After a lost connection that iOS could resume, RNFS calls `resumable` and never settles its promise.
            const resumable = () => reject(new Error('download was interrupted'));
            RNFS.downloadFile({ fromUrl: url, toFile, cacheable: false, resumable }).promise.then(resolve, reject);
        });
        if (statusCode !== 200) {
            throw new Error(`download failed with status ${statusCode}`);
        }
    },
    move: (name, newName) => moveIntoStorage(getPath(name), newName),
    remove,
};
