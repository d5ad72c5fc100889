import { randomUUID } from 'node:crypto';
import { createFakeMediaStore } from '../../dev/standIns/files/fakeMediaStore.js';
import { MAX_FILE_BYTES } from '../../functions/domain/limits.js';
import { CHUNK_BYTES, getMediaUrl } from '../../functions/domain/media.js';
import { getFileRecordPath } from '../../functions/media/storage.js';
import { callFunction, db, listRecords, runCommand } from '../support/backend.js';
import { createCompany } from '../support/company.js';
import {
    buildFileContent,
    connectMedia,
    createDocument,
    createMediaClient,
    drawPhoto,
    getSha256,
} from '../support/files.js';

let company;
let documentId;

const createPath = () => `documents/${documentId}/${randomUUID()}`;

const listChunks = (path) => listRecords(`${getFileRecordPath(path)}/mediaChunks`);

const listExpiries = async (path) =>
    [...(await listRecords('mediaFiles', { path })), ...(await listChunks(path))].map(({ expiresAt }) => expiresAt);

beforeAll(async () => {
    company = await createCompany();
    documentId = (await createDocument(company.employees.georgi)).id;
});

describe.each([
    ['real', () => connectMedia(company.managers.regional)],
    ['fake', () => createMediaClient(createFakeMediaStore)],
])('the %s MediaStore', (_name, connect) => {
    test.each([
        ['JPEG', drawPhoto('A')],
        ['PNG', drawPhoto('A', 0, 'image/png')],
        ['PDF of exactly one chunk', buildFileContent(CHUNK_BYTES)],
        ['PDF of two chunks and a byte', buildFileContent(2 * CHUNK_BYTES + 1)],
    ])('returns a %s byte for byte and reports progress', async (_format, content) => {
        const media = connect();
        const fractions = [];
        const url = await media.upload(content, createPath(), (fraction) => fractions.push(fraction));
        expect(getSha256(await media.download(url))).toBe(getSha256(content));
        expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
        expect(fractions).toEqual([...fractions].sort());
    });

    test('accepts a repeated upload and never overwrites a file', async () => {
        const [media, path, content] = [connect(), createPath(), buildFileContent(100)];
        const url = await media.upload(content, path);
        expect(await media.upload(content, path)).toBe(url);
        await expect(media.upload(buildFileContent(100), path)).rejects.toMatchObject({ reason: 'file_exists' });
        expect(getSha256(await media.download(url))).toBe(getSha256(content));
    });

    test.each([
        ['unsupported_file_type', Buffer.from('PK\x03\x04 %PDF-1.7')],
        ['empty_file', Buffer.alloc(0)],
        ['file_too_large', buildFileContent(MAX_FILE_BYTES + 1)],
    ])('refuses with %s and stores nothing', async (reason, content) => {
        const [media, path] = [connect(), createPath()];
        await expect(media.upload(content, path)).rejects.toMatchObject({ reason });
        await expect(media.download(getMediaUrl(path))).rejects.toMatchObject({ reason: 'file_missing' });
    });
});

test('an interrupted upload is invisible, resumes without duplicates, and expires until it is attached', async () => {
    const { regional } = company.managers;
    const [path, content] = [createPath(), buildFileContent(4 * CHUNK_BYTES)];
    const interruptedMedia = connectMedia(regional, ({ chunkIndex }, send) =>
        chunkIndex === 3 ? Promise.reject(new Error('connection lost')) : send(),
    );
    await expect(interruptedMedia.upload(content, path)).rejects.toThrow('connection lost');
    const attachFile = () => runCommand(regional, 'attachSignedOriginal', { documentId, urls: [getMediaUrl(path)] });
    await expect(interruptedMedia.download(getMediaUrl(path))).rejects.toMatchObject({ reason: 'file_missing' });
    await expect(attachFile()).rejects.toMatchObject({ reason: 'file_missing' });
    expect(await listExpiries(path)).toEqual(Array(3).fill(expect.any(Number)));

    const sentIndexes = [];
    await connectMedia(regional, ({ chunkIndex }, send) => sentIndexes.push(chunkIndex) && send()).upload(
        content,
        path,
    );
    expect(sentIndexes).toEqual([0, 3]);
    expect(await listExpiries(path)).toEqual(Array(5).fill(expect.any(Number)));
    await attachFile();
    expect(await listExpiries(path)).toEqual(Array(5).fill(undefined));
    expect(getSha256(await connectMedia(regional).download(getMediaUrl(path)))).toBe(getSha256(content));
});

test('an expired upload that has lost a chunk is restored by a retry', async () => {
    const [media, path, content] = [
        connectMedia(company.managers.regional),
        createPath(),
        buildFileContent(CHUNK_BYTES + 1),
    ];
    await media.upload(content, path);
    await db.doc(getFileRecordPath(path)).update({ expiresAt: new Date(1000) });
    await db.doc(`${getFileRecordPath(path)}/mediaChunks/${(await listChunks(path))[0].id}`).delete();
    expect(getSha256(await media.download(await media.upload(content, path)))).toBe(getSha256(content));
});

test('uploadMedia refuses a malformed or corrupted chunk, and a clean retry succeeds', async () => {
    const { regional } = company.managers;
    const [path, content] = [createPath(), buildFileContent(99)];
    const request = {
        path,
        byteCount: 99,
        sha256: getSha256(content),
        chunkIndex: 0,
        data: content.toString('base64'),
    };
    for (const [changes, reason] of [
        [{ data: buildFileContent(99).toString('base64') }, 'checksum_mismatch'],
        [{ data: 'not base64' }, 'invalid_input'],
        [{ byteCount: 100 }, 'invalid_input'],
        [{ byteCount: MAX_FILE_BYTES + 1 }, 'file_too_large'],
        [{ chunkIndex: 1 }, 'invalid_input'],
        [{ path: `employees/${company.employees.ana.id}/photo` }, 'invalid_input'],
        [{ path: 'documents/missing/file' }, 'not_found'],
    ]) {
        await expect(callFunction('uploadMedia', { ...request, ...changes }, regional)).rejects.toMatchObject({
            reason,
        });
    }
    expect(await callFunction('uploadMedia', request, regional)).toEqual({ url: getMediaUrl(path) });
});

test('a file follows the current scope of the record that owns it', async () => {
    const { managers, employees, orgUnits } = company;
    const { id } = await createDocument(employees.luka);
    const [media, content] = [connectMedia(managers.local), buildFileContent(100)];
    const url = await media.upload(content, `documents/${id}/first`);
    await db.doc(`employees/${employees.luka.id}`).update({ homeUnitId: orgUnits.south.id });
    for (const [client, reason] of [
        [media, 'out_of_scope'],
        [connectMedia(undefined), 'session_expired'],
    ]) {
        await expect(client.download(url)).rejects.toMatchObject({ reason });
        await expect(client.upload(content, `documents/${id}/second`)).rejects.toMatchObject({ reason });
    }
    expect(getSha256(await connectMedia(managers.regional).download(url))).toBe(getSha256(content));
});

test.each(['http://files.zrno.example/a.pdf', 'file:///a.pdf', 'a.pdf'])('get refuses the URL %s', async (url) => {
    await expect(connectMedia(company.managers.regional).download(url)).rejects.toMatchObject({
        reason: 'unsupported_url',
    });
});
