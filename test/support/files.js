import { execFileSync } from 'node:child_process';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { createBlobFileSystem } from '../../dev/standIns/files/blobFileSystem.js';
import { createMediaStore } from '../../src/services/mediaStore.service.js';
import { callFunction } from './backend.js';
import { writeRecords } from './company.js';

export { drawPhoto } from '../../dev/seed/files.js';

export const getSha256 = (content) => createHash('sha256').update(content).digest('hex');

/** @type {(byteCount: number, header?: string) => Buffer} Random bytes after the signature of a file format. */
export const buildFileContent = (byteCount, header = '%PDF-1.7\n') =>
    Buffer.concat([Buffer.from(header, 'latin1'), randomBytes(byteCount - header.length)]);

/** @type {(pdf: Buffer) => {size: number[], text: string, qrCode?: string, png: Buffer}[]} Renders each page and decodes its QR code. */
export const inspectPdf = (pdf) =>
    JSON.parse(
        execFileSync(process.execPath, ['test/support/printPdfPages.js'], { input: pdf, maxBuffer: 2 ** 28 }),
    ).map((page) => ({ ...page, png: Buffer.from(page.png, 'base64') }));

/** Adapts the MediaStore that `createStore(fileSystem)` returns, so that it takes and returns Buffers. */
export const createMediaClient = (createStore) => {
    const fileSystem = createBlobFileSystem();
    const store = createStore(fileSystem);
    return {
        upload: async (content, path, onProgress) => {
            const name = randomUUID();
            await fileSystem.writeBlob(name, new Blob([content]));
            return store.upload({ name, byteCount: content.length }, path, onProgress);
        },
        download: async (url, onProgress) =>
            Buffer.from(await (await fileSystem.readBlob((await store.get(url, onProgress)).name)).arrayBuffer()),
    };
};

/** A client of the real MediaStore. `intercept(request, send)` can observe or fail each call. */
export const connectMedia = (manager, intercept = (_request, send) => send()) =>
    createMediaClient((fileSystem) =>
        createMediaStore({
            fileSystem,
            callFunction: (name, request) => intercept(request, () => callFunction(name, request, manager)),
        }),
    );

const createRecord = async (collection, record) => {
    const id = randomUUID();
    await writeRecords({ [`${collection}/${id}`]: record });
    return { id, ...record };
};

/** Writes a document with only the fields that the company backend must supply. */
export const createDocument = (employee, fields) =>
    createRecord('documents', {
        employeeId: employee.id,
        title: 'Annex',
        status: 'awaiting_signature',
        qrCode: randomUUID(),
        copyUrl: 'https://files.zrno.example/annex.pdf',
        ...fields,
    });

/** Every manager sees every template, so the name is unique. */
export const createTemplate = (fields) =>
    createRecord('documentTemplates', { name: `Letter ${randomUUID().slice(0, 8)}`, fields: [], ...fields });

export const createSerial = () => `TB-${randomUUID().slice(0, 8).toUpperCase()}`;

/** Writes an item in the stock of `unit`, or in shared stock when `unit` is null. */
export const createItem = (unit, fields) =>
    createRecord('equipmentItems', {
        name: 'Order tablet',
        serial: createSerial(),
        status: 'available',
        unitId: unit?.id ?? null,
        ...fields,
    });
