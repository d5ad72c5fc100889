import { getServices } from '../context/appServices';
import { createLocalFile, TEMPORARY_DIRECTORY } from './localFile.service';

/** @typedef {import('./localFile.service').LocalFile} LocalFile */

const downloadsByUrl = new Map();

/** @type {(source: import('./localFile.service').FileSource, directory: string) => Promise<LocalFile>} */
export const importFile = (source, directory) => createLocalFile(getServices().fileSystem, source, directory);

/** @type {(directory: string) => Promise<string[]>} */
export const listFileNames = (directory) => getServices().fileSystem.list(directory);

/** @type {(file: {name: string}) => Promise<void>} */
export const deleteFile = ({ name }) =>
    getServices()
        .fileSystem.remove(name)
        .catch((error) => console.warn(`${name} was not removed`, error.message));

/** @type {(url: string, onProgress?: (fraction: number) => void) => Promise<LocalFile>} Reuses this session's copy. */
export const downloadFile = async (url, onProgress) => {
    if (!downloadsByUrl.has(url)) {
        downloadsByUrl.set(url, await getServices().mediaStore.get(url, onProgress));
    }
    return downloadsByUrl.get(url);
};

/** @type {(url: string) => void} For a copy that is unreadable, as after the system purged the cache directory. */
export const evictDownload = (url) => {
    downloadsByUrl.delete(url);
};

/** @type {() => void} */
export const clearTemporaryFiles = () => {
    downloadsByUrl.clear();
    deleteFile({ name: TEMPORARY_DIRECTORY });
};
