import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { listRecords, readRecord, runCommand } from '../backend.js';
import { openShortcut, pressButton } from '../browser.js';
import { createDocument, createItem, createSerial, createTemplate, drawPhoto } from '../files.js';
import { chooseFiles, chooseOption } from '../filesPage.js';
import { createConfirmStep, createOpenStep, expectAnaSelected, expectImageCount, getTextInput } from './steps.js';

const openDocument = createOpenStep('Documents', /^Annex/);

const DOCUMENT_CHANGE = {
    createRecords: async ({ employees }) => ({ documentId: (await createDocument(employees.ana)).id }),
    readState: async ({ documentId }) => {
        const { status, signedUrl, previousOriginals = [] } = await readRecord(`documents/${documentId}`);
        return { status, hasOriginal: Boolean(signedUrl), previousOriginals };
    },
};

const createStockItem = async ({ orgUnits }) => ({ item: await createItem(orgUnits.north, { name: 'Label printer' }) });

const listHandovers = ({ item, managers }) =>
    listRecords('handovers', { itemId: item.id, recordedBy: managers.regional.id });

const fillHandover = async (page, { item }) => {
    await getTextInput(page, 'Serial number').fill(item.serial);
    await chooseFiles(page, { 'photo.jpg': drawPhoto('Printer') });
};

const HANDOVER = {
    expectFilled: async (page, { item }) => {
        await expect(getTextInput(page, 'Serial number')).toHaveValue(item.serial);
        await expectImageCount(page, /^Photo \d/, 1);
    },
    readState: async (records) => ({
        status: (await readRecord(`equipmentItems/${records.item.id}`)).status,
        photoCounts: (await listHandovers(records)).map(({ photoUrls }) => photoUrls.length),
    }),
};

const ISSUE = {
    ...HANDOVER,
    createRecords: createStockItem,
    openScreen: createOpenStep('Equipment', 'Issue'),
    fillForm: async (page, records) => {
        await chooseOption(page, 'Employee', 'Ana');
        await fillHandover(page, records);
    },
    draftRowName: /^Unfinished equipment issue/,
    submitName: 'Confirm issue',
};

/** @type {Record<string, import('./index.js').Flow>} */
export const FILE_FLOWS = {
    generateDocument: {
        command: 'generateDocument',
        title: 'New document',
        createRecords: async () => ({ template: await createTemplate({ fields: ['fullName', 'purpose'] }) }),
        openScreen: createOpenStep('Documents', 'Generate from template'),
        fillForm: async (page, { template }) => {
            await chooseOption(page, 'Template', template.name);
            await chooseOption(page, 'Employee', 'Ana');
        },
        texts: { 'Full name': 'Ana M. Jović', Purpose: 'a visa' },
        expectFilled: expectAnaSelected,
        submitName: 'Generate PDF',
        readState: ({ template }) => listRecords('documents', { templateId: template.id }),
        expectedState: [{ status: 'awaiting_signature', copyUrl: expect.any(String) }],
    },
    changeDocumentStatus: {
        ...DOCUMENT_CHANGE,
        command: 'updateDocumentStatus',
        title: 'Document status change',
        openScreen: openDocument,
        submitName: 'Change status',
        confirmSubmission: (page) => page.getByRole('radio', { name: 'Archived' }).click(),
        expectedState: { status: 'archived' },
    },
    attachSignedOriginal: {
        ...DOCUMENT_CHANGE,
        command: 'attachSignedOriginal',
        title: 'Signed original',
        openScreen: async (page) => {
            await openDocument(page);
            await pressButton(page, 'Attach original');
        },
        fillForm: (page) => chooseFiles(page, { 'first.jpg': drawPhoto('Page 1'), 'second.jpg': drawPhoto('Page 2') }),
        expectFilled: (page) => expectImageCount(page, /^Page \d/, 2),
        submitName: 'Upload',
        expectedState: { status: 'signed', hasOriginal: true, previousOriginals: [] },
    },
    addItem: {
        command: 'createEquipmentItem',
        title: 'New equipment item',
        createRecords: () => ({ serial: createSerial() }),
        openScreen: (page) => openShortcut(page, 'Equipment'),
        openForm: (page) => page.getByRole('button', { name: 'Add item' }).first().click(),
        fillForm: (page, { serial }) => getTextInput(page, 'Serial number').fill(serial),
        texts: { Name: 'Scale' },
        submitName: 'Add',
        readState: ({ serial }) => listRecords('equipmentItems', { serial }),
        expectedState: [{ name: 'Scale', status: 'available' }],
    },
    retireItem: {
        command: 'retireEquipmentItem',
        title: 'Equipment retirement',
        createRecords: createStockItem,
        openScreen: createOpenStep('Equipment', /^Label printer/),
        submitName: 'Retire',
        confirmSubmission: createConfirmStep('Retire'),
        readState: HANDOVER.readState,
        expectedState: { status: 'retired' },
    },
    issueItem: {
        ...ISSUE,
        command: 'issueEquipment',
        title: 'Equipment issue',
        expectedState: { status: 'issued', photoCounts: [1] },
    },
    returnItem: {
        ...HANDOVER,
        command: 'returnEquipment',
        title: 'Equipment return',
        createRecords: async (company) => {
            const { item } = await createStockItem(company);
            await runCommand(company.managers.local, 'issueEquipment', {
                serial: item.serial,
                employeeId: company.employees.ana.id,
                photoIds: [randomUUID()],
            });
            return { item };
        },
        openScreen: createOpenStep('Equipment', 'Return'),
        fillForm: fillHandover,
        texts: { Condition: 'Cracked lid' },
        draftRowName: /^Unfinished equipment return/,
        submitName: 'Confirm return',
        expectedState: { status: 'available', photoCounts: [1] },
    },
    uploadHandoverPhoto: {
        ...ISSUE,
        command: 'attachHandoverPhoto',
        queueRowName: /^1 photo is not uploaded yet/,
        readState: async (records) => (await listHandovers(records)).flatMap(({ photoUrls }) => photoUrls),
        expectedState: [expect.any(String)],
    },
};
