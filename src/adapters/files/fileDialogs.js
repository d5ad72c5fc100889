import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { CommandError } from '@smena/functions/domain/CommandError';
import { Platform, Share } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import { TEMPORARY_DIRECTORY } from '../../services/localFile.service';
import { fileSystem, getPath, moveIntoStorage, preparePath } from './fileSystem';

const ignoreCancellation = (error) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
    }
    throw error;
};

const importPickedFile = async (uri, name) => {
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: createUuid() }], destination: 'cachesDirectory' });
    if (copy.status === 'error') {
        throw new CommandError('file_unreadable', copy.copyError);
    }
    await moveIntoStorage(decodeURI(copy.localUri), name);
};

// Other apps take the file name from the path.
const createNamedCopy = async (file, fileName) => {
    const name = `${TEMPORARY_DIRECTORY}/${createUuid()}/${fileName}`;
    await RNFS.copyFile(getPath(file.name), await preparePath(name));
    return name;
};

export const fileDialogs = {
    /** @type {() => Promise<import('../../services/localFile.service').FileSource[]>} Any type, since the content decides. */
    pickFiles: async () => {
        const results = await pick({ type: [types.allFiles], allowMultiSelection: true }).catch(ignoreCancellation);
        return results.map(({ uri, size }) => ({ byteCount: size, saveAs: (name) => importPickedFile(uri, name) }));
    },

    /** @type {(file: object, fileName: string) => Promise<boolean>} False when cancelled. */
    saveFile: async (file, fileName) => {
        const sourceUris = [await fileSystem.getUri(await createNamedCopy(file, fileName))];
        const [result] = await saveDocuments({ sourceUris, fileName, mimeType: file.contentType, copy: true }).catch(
            ignoreCancellation,
        );
        if (result?.error) {
            throw new CommandError('storage_failed', result.error);
        }
        return Boolean(result);
    },

    /** @type {(file: object, fileName: string) => Promise<void>} The share sheet on iOS, an app chooser on Android. */
    shareFile: async (file, fileName) => {
        const name = await createNamedCopy(file, fileName);
        await (Platform.OS === 'ios'
            ? Share.share({ url: await fileSystem.getUri(name) })
            : ReactNativeBlobUtil.android.actionViewIntent(getPath(name), file.contentType, fileName));
    },
};
