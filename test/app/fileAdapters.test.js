// The native file libraries are replaced with stand-ins on Node's file system, written from their sources.
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { fileDialogs } from '../../src/adapters/files/fileDialogs';
import { fileSystem, getPath } from '../../src/adapters/files/fileSystem';
import { createLocalFile, TEMPORARY_DIRECTORY } from '../../src/services/localFile.service';
import { pickFileSources } from '../../src/services/pickedFile.service';

jest.mock('react-native-fs', () => {
    const { existsSync, mkdtempSync, promises: fs } = require('node:fs');
    const createDirectory = () => mkdtempSync(`${require('node:os').tmpdir()}/smena device `);
    return {
        CachesDirectoryPath: createDirectory(),
        DocumentDirectoryPath: createDirectory(),
        copyFile: fs.copyFile,
        readFile: fs.readFile,
        stat: fs.stat,
        exists: async (path) => existsSync(path),
        hash: async (path, algorithm) => require('node:crypto').hash(algorithm, await fs.readFile(path)),
        mkdir: (path) => fs.mkdir(path, { recursive: true }),
        moveFile: (path, newPath) => fs.rename(path.replace('file://', ''), newPath),
        unlink: (path) => fs.rm(path, { recursive: true }),
    };
});
jest.mock('react-native-blob-util', () => {
    const { readFile, writeFile } = require('node:fs/promises');
    return {
        android: { actionViewIntent: jest.fn() },
        fs: {
            slice: async (path, slicePath, start, end) =>
                writeFile(slicePath, (await readFile(path)).subarray(start, end)),
        },
    };
});
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error) => 'code' in error,
    types: { allFiles: 'public.item' },
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    saveDocuments: jest.fn(),
}));

const JPEG_HEADER = Buffer.from('ffd8ff', 'hex');
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic');

const pickContent = async (content, convertImage) => {
    const path = `${RNFS.CachesDirectoryPath}/picked`;
    writeFileSync(path, content);
    pick.mockResolvedValue([{ uri: 'content://picked', size: null }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: pathToFileURL(path).href }]);
    const [source] = await pickFileSources({ fileDialogs, fileSystem, convertImage });
    return createLocalFile(fileSystem, source, 'photos');
};

afterAll(() =>
    [RNFS.CachesDirectoryPath, RNFS.DocumentDirectoryPath].forEach((path) => rmSync(path, { recursive: true })),
);

test('a picked file outlives the temporary directory, is read in ranges, and is saved under its title', async () => {
    const content = Buffer.concat([Buffer.from('%PDF-'), randomBytes(500)]);
    const file = await pickContent(content);
    await fileSystem.remove(TEMPORARY_DIRECTORY);
    expect(await fileSystem.getSha256(file.name)).toBe(createHash('sha256').update(content).digest('hex'));
    expect(await fileSystem.readBase64(file.name, 100, 200)).toBe(content.subarray(100, 200).toString('base64'));

    saveDocuments.mockResolvedValue([{ error: null }]);
    expect(await fileDialogs.saveFile(file, 'Анекс 1.pdf')).toBe(true);
    const savedPath = fileURLToPath(saveDocuments.mock.lastCall[0].sourceUris[0]);
    expect(savedPath).toMatch(/\/Анекс 1\.pdf$/);
    expect(readFileSync(savedPath).equals(content)).toBe(true);
});

test.each([
    ['a HEIC photo', HEIC_HEADER, 1000, JPEG_HEADER.length],
    ['a JPEG over 1 MiB', JPEG_HEADER, 2 ** 20 + 1, JPEG_HEADER.length],
    ['a JPEG of 1 MiB', JPEG_HEADER, 2 ** 20, 2 ** 20],
    ['a large PNG', Buffer.from('89504e470d0a', 'hex'), 2 ** 21, 2 ** 21],
    ['a large PDF', Buffer.from('%PDF-'), 2 ** 21, 2 ** 21],
])('only a HEIC photo or a large JPEG is converted: %s', async (_title, header, byteCount, expectedByteCount) => {
    const convertImage = async (name) => writeFileSync(getPath(name), JPEG_HEADER);
    expect((await pickContent(Buffer.concat([header], byteCount), convertImage)).byteCount).toBe(expectedByteCount);
});

test.each([
    ['ios', () => fileURLToPath(Share.share.mock.lastCall[0].url)],
    ['android', () => ReactNativeBlobUtil.android.actionViewIntent.mock.lastCall[0]],
])('on %s a file is shared as a temporary copy under its title', async (platform, getSharedPath) => {
    const file = await pickContent('%PDF-shared');
    const property = jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await fileDialogs.shareFile(file, 'Анекс 1.pdf').finally(property.restore);
    expect(getSharedPath().startsWith(getPath(TEMPORARY_DIRECTORY))).toBe(true);
    expect(getSharedPath()).toMatch(/\/Анекс 1\.pdf$/);
    expect(readFileSync(getSharedPath(), 'utf8')).toBe('%PDF-shared');
});

test('a refused file leaves nothing behind, and a cancelled picker is not an error', async () => {
    await fileSystem.remove(TEMPORARY_DIRECTORY);
    await expect(pickContent('plain text')).rejects.toMatchObject({ reason: 'unsupported_file_type' });
    await expect(pickContent(HEIC_HEADER, () => Promise.reject(new Error('decoding failed')))).rejects.toMatchObject({
        reason: 'file_unreadable',
    });
    expect(
        readdirSync(RNFS.CachesDirectoryPath, { recursive: true, withFileTypes: true }).filter((entry) =>
            entry.isFile(),
        ),
    ).toEqual([]);
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await fileDialogs.pickFiles()).toEqual([]);
});
