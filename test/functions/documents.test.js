import { randomUUID } from 'node:crypto';
import QRCode from 'qrcode';
import { db, listRecords, readRecord, runCommand, waitUntil } from '../support/backend.js';
import { createCompany } from '../support/company.js';
import {
    buildFileContent,
    connectMedia,
    createDocument,
    createTemplate,
    drawPhoto,
    getSha256,
    inspectPdf,
} from '../support/files.js';

const A4_SIZE = [595, 842];

let company;
let manager;

beforeEach(async () => {
    company = await createCompany();
    manager = company.managers.local;
});

const generatePages = async (template, fieldValues) => {
    const payload = { templateId: template.id, employeeId: company.employees.ana.id, fieldValues, date: '2027-01-07' };
    const { documentId } = await runCommand(manager, 'generateDocument', payload);
    const document = await readRecord(`documents/${documentId}`);
    return { document, pages: inspectPdf(await connectMedia(manager).download(document.copyUrl)) };
};

const uploadFile = (document, content) =>
    connectMedia(manager).upload(content, `documents/${document.id}/${randomUUID()}`);

const attachUrls = (document, urls, allowReplace) =>
    runCommand(manager, 'attachSignedOriginal', { documentId: document.id, urls, allowReplace });

const listNotifications = ({ id }) => listRecords(`managers/${id}/notifications`);

test.each([
    ['Ђорђе', 'Ћирић'],
    ['Śekloća', 'Źagar'],
])(
    'a three-page document for %s %s has every letter, values as typed and the QR code on each page',
    async (firstName, lastName) => {
        await db.doc(`employees/${company.employees.ana.id}`).update({ firstName, lastName });
        const note = '{{firstName}} <b>& $& -> 3x4';
        const alphabet = 'čćđšžśź ђјљњћџ ъщюяйь ёыэ';
        const paragraphs = Array(14).fill(`${alphabet} `.repeat(12));
        const template = await createTemplate({
            fields: ['note'],
            body: ['For {{ firstName }} {{lastName}}: {{note}}', ...paragraphs].join('\n\n'),
        });
        const { document, pages } = await generatePages(template, { note });

        expect(document).toMatchObject({ status: 'awaiting_signature', title: template.name, templateId: template.id });
        expect(document.qrCode).toMatch(/[0-9A-F]{32}/);
        expect(pages.map(({ size, qrCode }) => [size, qrCode])).toEqual(Array(3).fill([A4_SIZE, document.qrCode]));
        expect(pages[0].text).toContain(`For ${firstName} ${lastName}: ${note}`);
        expect(pages[0].text).toContain('7 January 2027');
        pages.forEach(({ text }, index) => {
            expect(text).toContain(alphabet);
            expect(text).toContain(`${index + 1} / 3`);
        });
        expect(pages[2].text).toContain(
            `For the employer Marko Ilić Employee ${firstName} ${lastName} Signature and date`,
        );
        expect(await listRecords('employeePushes', { targetId: document.id })).toMatchObject([
            { type: 'document', employeeId: company.employees.ana.id },
        ]);
    },
);

test('a template without a body prints its fields, in the manager’s language', async () => {
    await db.doc(`managers/${manager.id}`).update({ locale: 'bg' });
    const { pages } = await generatePages(await createTemplate({ fields: ['first_name', 'shirtSize'] }), {
        shirtSize: 'XL',
    });
    expect(pages).toHaveLength(1);
    expect(pages[0].text).toContain('Име Ana Shirt size XL За работодателя');
});

test('generateDocument refuses a missing or unprintable value and an employee out of scope, and a retry makes one document', async () => {
    const { ana, georgi } = company.employees;
    const template = await createTemplate({ fields: ['toString'] });
    const payload = { templateId: template.id, employeeId: ana.id, fieldValues: { toString: 'value' } };
    for (const fieldValues of [{}, { toString: '王伟' }]) {
        await expect(runCommand(manager, 'generateDocument', { ...payload, fieldValues })).rejects.toMatchObject({
            reason: 'invalid_input',
            field: 'fieldValues.toString',
        });
    }
    await expect(runCommand(manager, 'generateDocument', { ...payload, employeeId: georgi.id })).rejects.toMatchObject({
        reason: 'out_of_scope',
    });
    const requestId = randomUUID();
    const result = await runCommand(manager, 'generateDocument', payload, requestId);
    expect(await runCommand(manager, 'generateDocument', payload, requestId)).toEqual(result);
    expect(await listRecords('documents', { templateId: template.id })).toHaveLength(1);
});

test('matchDocument does not tell an unknown code from one that is out of scope', async () => {
    const { ana, georgi } = company.employees;
    const [own, foreign] = [await createDocument(ana), await createDocument(georgi)];
    expect(await runCommand(manager, 'matchDocument', { qrCode: ` ${own.qrCode}\n` })).toEqual({ documentId: own.id });
    for (const qrCode of [foreign.qrCode, 'a/b', '', 'x'.repeat(3000)]) {
        await expect(runCommand(manager, 'matchDocument', { qrCode })).rejects.toMatchObject({
            reason: 'unknown_document',
        });
    }
});

test('a status change is audited, can be reversed, and needs the document in scope', async () => {
    const { id: documentId } = await createDocument(company.employees.ana, { status: 'issued' });
    await runCommand(manager, 'updateDocumentStatus', { documentId, status: 'archived' });
    await runCommand(manager, 'updateDocumentStatus', { documentId, status: 'issued' });
    expect((await readRecord(`documents/${documentId}`)).status).toBe('issued');
    const events = await listRecords('auditEvents', { targetId: documentId });
    expect(events.map(({ summary }) => `${summary.previousStatus} to ${summary.status}`).sort()).toEqual([
        'archived to issued',
        'issued to archived',
    ]);
    const foreign = await createDocument(company.employees.georgi);
    await expect(
        runCommand(manager, 'updateDocumentStatus', { documentId: foreign.id, status: 'signed' }),
    ).rejects.toMatchObject({ reason: 'out_of_scope' });
});

test('photos become one PDF in order, and a replacement needs consent and keeps the earlier original', async () => {
    const document = await createDocument(company.employees.ana);
    const urls = [];
    for (const content of [
        await QRCode.toBuffer('first', { scale: 12 }),
        drawPhoto('A'),
        await QRCode.toBuffer('third', { scale: 12 }),
    ]) {
        urls.push(await uploadFile(document, content));
    }
    await attachUrls(document, urls);
    const { status, signedUrl } = await readRecord(`documents/${document.id}`);
    expect(status).toBe('signed');

    const replacement = buildFileContent(1000);
    const replacementUrl = await uploadFile(document, replacement);
    await expect(attachUrls(document, [replacementUrl])).rejects.toMatchObject({ reason: 'already_signed' });
    await attachUrls(document, [replacementUrl], true);
    expect(await readRecord(`documents/${document.id}`)).toMatchObject({
        signedUrl: replacementUrl,
        previousOriginals: [{ url: signedUrl }],
    });
    const media = connectMedia(manager);
    expect(getSha256(await media.download(replacementUrl))).toBe(getSha256(replacement));
    expect(inspectPdf(await media.download(signedUrl)).map(({ qrCode }) => qrCode)).toEqual([
        'first',
        undefined,
        'third',
    ]);
    expect(await listNotifications(manager)).toEqual([]);
});

test('attachSignedOriginal names the cause of a refusal and leaves the document unchanged', async () => {
    const [document, other] = [
        await createDocument(company.employees.ana),
        await createDocument(company.employees.luka),
    ];
    const photoUrl = await uploadFile(document, drawPhoto('A'));
    const truncatedPng = drawPhoto('A', 0, 'image/png').subarray(0, 500);
    for (const [urls, expectedRefusal] of [
        [[await uploadFile(other, drawPhoto('B'))], { reason: 'invalid_input', field: 'urls' }],
        [[document.copyUrl], { reason: 'invalid_input', field: 'urls' }],
        [[photoUrl, await uploadFile(document, buildFileContent(100))], { reason: 'mixed_files' }],
        [[photoUrl, await uploadFile(document, truncatedPng)], { reason: 'corrupt_image', pageNumber: 2 }],
        [[await uploadFile(document, drawPhoto('A').subarray(0, 20))], { reason: 'corrupt_image', pageNumber: 1 }],
        [Array(21).fill(photoUrl), { reason: 'limit_exceeded' }],
    ]) {
        await expect(attachUrls(document, urls)).rejects.toMatchObject(expectedRefusal);
    }
    expect((await readRecord(`documents/${document.id}`)).status).toBe('awaiting_signature');
});

test('a document signed by another manager notifies the responsible one', async () => {
    const document = await createDocument(company.employees.ana);
    const urls = [await uploadFile(document, drawPhoto('A'))];
    await runCommand(company.managers.regional, 'attachSignedOriginal', { documentId: document.id, urls });
    expect(await listNotifications(manager)).toMatchObject([
        { type: 'document', targetId: document.id, body: 'Ana Jović: Annex' },
    ]);
});

test('a document from the company backend becomes listable and searchable, and each status is announced once', async () => {
    const { djordje } = company.employees;
    const reference = await db
        .collection('documents')
        .add({ employeeId: djordje.id, title: 'Aneks', status: 'awaiting_signature' });
    await waitUntil(async () => (await readRecord(reference.path)).createdAt);
    expect((await readRecord(reference.path)).searchTerms).toMatchObject({ dorde: true, anek: true });
    await reference.update({ status: 'signed' });
    await waitUntil(async () => (await listNotifications(manager)).length > 0);
    const pushes = await listRecords('employeePushes', { targetId: reference.id });
    expect(pushes.map(({ employeeId }) => employeeId).sort()).toEqual([djordje.id, manager.employeeId]);
});
