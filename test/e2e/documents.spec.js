import { readFileSync } from 'node:fs';
import { addFile } from '../../dev/seed/files.js';
import { buildSearchTerms } from '../../functions/domain/documents/searchTerms.js';
import { MAX_FILE_BYTES } from '../../functions/domain/limits.js';
import { addDaysToDate, getLocalDate } from '../../functions/domain/time.js';
import { renderDocument } from '../../functions/pdf/renderDocument.js';
import { listRecords, readRecord } from '../support/backend.js';
import { getButton, openShortcut, pressButton, setAppInBackground, setOffline } from '../support/browser.js';
import { writeRecords } from '../support/company.js';
import {
    buildFileContent,
    connectMedia,
    createDocument,
    createTemplate,
    drawPhoto,
    inspectPdf,
} from '../support/files.js';
import {
    chooseFiles,
    chooseOption,
    denyCamera,
    getCameraInput,
    showQrCode,
    showToCamera,
    takePhotos,
} from '../support/filesPage.js';
import { buildPhonePhoto } from '../support/phonePhoto.js';
import { expect, test } from './fixtures.js';

const renderPdf = (title) =>
    renderDocument({
        title,
        body: '',
        rows: [],
        unitName: '',
        employeeName: '',
        managerName: '',
        date: '2027-01-07',
        locale: 'en',
        qrCode: title,
    });

const getPdfPage = (page, pattern) => page.getByRole('img', { name: new RegExp(`^PDF page ${pattern}`) });

test('a generated document is scanned from its printed page, photographed, and viewable as signed', async ({
    company,
    openApp,
}) => {
    const { managers, employees } = company;
    const template = await createTemplate({
        fields: ['fullName', 'purpose'],
        body: '{{fullName}} asks for {{purpose}}.',
    });
    const foreignDocument = await createDocument(employees.georgi);
    const page = await openApp(managers.local);
    await openShortcut(page, 'Documents');
    await expect(page.getByText('No documents yet')).toBeVisible();
    await pressButton(page, 'Generate from template');
    await chooseOption(page, 'Template', template.name);
    await chooseOption(page, 'Employee', 'Ana');
    await expect(page.getByLabel('Full name')).toHaveValue('Ana Jović');
    await pressButton(page, 'Generate PDF');
    await expect(page.getByText('This is required')).toBeVisible();
    await page.getByLabel('Purpose').fill('a visa');
    await chooseOption(page, 'Employee', 'Đorđe');
    await pressButton(page, 'Generate PDF');
    await pressButton(page, /^Copy for signing/);
    await expect(getPdfPage(page, '1 .*Đorđe Marković asks for a visa')).toBeVisible();
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to device')]);
    const [printedPage] = inspectPdf(readFileSync(await download.path()));
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await pressButton(page, 'Scan QR');
    await showQrCode(page, foreignDocument.qrCode);
    await expect(page.getByText('Unknown document')).toBeVisible();
    await setAppInBackground(page, true);
    await expect(getCameraInput(page)).toBeDisabled();
    await setAppInBackground(page, false);
    await showToCamera(page, printedPage.png);
    await takePhotos(page, [printedPage.png, drawPhoto('Page 2')]);
    await pressButton(page, 'Upload');
    await pressButton(page, /^Signed original/);
    await expect(getPdfPage(page, '\\d')).toHaveCount(2);
    const [record] = await listRecords('documents', { templateId: template.id });
    expect(record.status).toBe('signed');
    expect(inspectPdf(await connectMedia(managers.local).download(record.signedUrl))[0].qrCode).toBe(record.qrCode);
});

test('with the camera denied a file is picked, a failed upload is retried, and a replacement asks first', async ({
    company,
    openApp,
}) => {
    const record = await createDocument(company.employees.ana);
    const page = await openApp(company.managers.local);
    await denyCamera(page);
    await openShortcut(page, 'Documents');
    await pressButton(page, 'Scan QR');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await pressButton(page, 'Find the document');
    await pressButton(page, /^Annex/);
    await pressButton(page, 'Attach original');
    await chooseFiles(page, { 'notes.pdf': Buffer.from('plain text') });
    await expect(page.getByText('This file is not a PDF, JPEG or PNG.')).toBeVisible();
    await chooseFiles(page, { 'large.pdf': buildFileContent(MAX_FILE_BYTES + 1) });
    await expect(page.getByText('Too large: 20.1 MB. The limit is 20 MB.')).toBeVisible();
    await chooseFiles(page, { 'scan.txt': await renderPdf('First scan') });
    const interceptedUpload = new Promise((resolve) => page.route('**/uploadMedia', resolve, { times: 1 }));
    await pressButton(page, 'Upload');
    await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
    await (await interceptedUpload).abort();
    await expect(page.getByText('It is safe to try again.')).toBeVisible();
    await pressButton(page, 'Upload');

    await pressButton(page, 'Replace original');
    await chooseFiles(page, { 'scan.pdf': await renderPdf('Second scan') });
    await pressButton(page, 'Upload');
    await pressButton(page.getByRole('dialog', { name: 'Replace the signed original?' }), 'Cancel');
    expect((await readRecord(`documents/${record.id}`)).previousOriginals).toBeUndefined();
    await pressButton(page, 'Upload');
    await pressButton(page, 'Replace');
    await pressButton(page, /^Earlier original/);
    await expect(getPdfPage(page, '1 .*First scan')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, /^Signed original/);
    await expect(getPdfPage(page, '1 .*Second scan')).toBeVisible();
});

test('picked phone photos of 24 MiB in all become an upright original of six pages', async ({ company, openApp }) => {
    const record = await createDocument(company.employees.ana);
    const photo = buildPhonePhoto({ width: 4000, height: 3000, orientation: 6, byteCount: 4 * 2 ** 20 });
    const page = await openApp(company.managers.local);
    await openShortcut(page, 'Documents');
    await pressButton(page, /^Annex/);
    await pressButton(page, 'Attach original');
    await chooseFiles(page, Object.fromEntries([1, 2, 3, 4, 5, 6].map((number) => [`IMG_${number}.jpg`, photo])));
    await expect(page.getByText(/6\sof\s20/)).toBeVisible();
    await pressButton(page, 'Upload');
    await expect(getButton(page, 'Replace original')).toBeVisible();

    const { signedUrl } = await readRecord(`documents/${record.id}`);
    const pages = inspectPdf(await connectMedia(company.managers.local).download(signedUrl));
    expect(pages.map(({ size: [width, height] }) => height > width)).toEqual(Array(6).fill(true));
});

test('search reaches past the loaded page, a status change is reversible, and offline is read-only', async ({
    company,
    openApp,
}) => {
    const buildRecord = (employee, title, createdAt) => ({
        employeeId: employee.id,
        title,
        createdAt,
        status: 'issued',
        announcedStatus: 'issued',
        searchTerms: buildSearchTerms({ title, employeeName: `${employee.firstName} ${employee.lastName}` }),
    });
    const records = [
        buildRecord(company.employees.djordje, 'Aneks', new Date(2020, 0)),
        ...Array(30).fill(buildRecord(company.employees.ana, 'Receipt', new Date())),
    ];
    await writeRecords(
        Object.fromEntries(records.map((record, index) => [`documents/${company.createId(index)}`, record])),
    );
    const page = await openApp(company.managers.local);
    await openShortcut(page, 'Documents');
    await page.getByRole('searchbox').fill('ђорђе анек');
    await expect(getButton(page, /^Receipt/)).toHaveCount(0);
    await pressButton(page, /^Aneks Đorđe/);
    const changeStatus = async (name) => {
        await pressButton(page, 'Change status');
        await page.getByRole('radio', { name }).click();
        await expect(page.getByText(`Status changed to “${name}”`)).toBeVisible();
        await pressButton(page, 'Back');
    };
    await changeStatus('Archived');
    await pressButton(page, 'Clear search');
    await page.getByRole('tab', { name: 'Archived' }).click();
    await pressButton(page, /^Aneks .*Archived/);
    await changeStatus('Issued');
    await expect(page.getByText('No documents with this status')).toBeVisible();

    await setOffline(page, true);
    await page.getByRole('tab', { name: 'All' }).click();
    await getButton(page, /^Receipt/)
        .first()
        .click();
    await expect(getButton(page, 'Change status')).toBeDisabled();
    await expect(getButton(page, 'Attach original')).toBeDisabled();
});

test('a profile marks a contract that ends soon, and opens stored and linked contracts', async ({
    company,
    openApp,
}) => {
    const { ana } = company.employees;
    const today = getLocalDate(Date.now(), 'UTC');
    const [endingId, endedId] = ['ending', 'ended'].map(company.createId);
    const linkedUrl = 'https://files.zrno.example/contract';
    const records = {};
    const fileUrl = addFile(
        records,
        `contracts/${endingId}/file`,
        await renderPdf('Stored contract'),
        'application/pdf',
    );
    await writeRecords({
        ...records,
        [`contracts/${endingId}`]: {
            employeeId: ana.id,
            type: 'Fixed term',
            start: '2021-01-01',
            end: addDaysToDate(today, 12),
            fileUrl,
        },
        [`contracts/${endedId}`]: {
            employeeId: ana.id,
            type: 'Internship',
            start: '2020-01-01',
            end: '2020-12-31',
            fileUrl: linkedUrl,
        },
    });
    await createDocument(ana);
    const page = await openApp(company.managers.local);
    await page.route(linkedUrl, async (route) => route.fulfill({ body: await renderPdf('Linked contract') }));
    await openShortcut(page, 'Team');
    await pressButton(page, /^Ana Jović/);
    await page.getByRole('tab', { name: 'Contracts' }).click();
    await pressButton(page, /^Fixed term .*Ends in 1\d days/);
    await expect(getPdfPage(page, '1 .*Stored contract')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, /^Internship .*Ended/);
    await expect(getPdfPage(page, '1 .*Linked contract')).toBeVisible();
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Documents' }).click();
    await expect(getButton(page, /^Annex .*Awaiting signature/)).toBeVisible();
});
