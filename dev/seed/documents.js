import { buildSearchTerms } from '../../functions/domain/documents/searchTerms.js';
import {
    fillTemplate,
    getKnownValue,
    listTemplateFields,
    templateSchema,
} from '../../functions/domain/documents/templates.js';
import { formatDate } from '../../functions/domain/formatting.js';
import { PDF_TYPE } from '../../functions/domain/media.js';
import { getFullName } from '../../functions/domain/records.js';
import { DAY_MS, getLocalDate } from '../../functions/domain/time.js';
import { renderDocument } from '../../functions/pdf/renderDocument.js';
import { addEquipment } from './equipment.js';
import { addFile } from './files.js';
import { TEMPLATES } from './templates.js';

const FIELD_VALUES = {
    startDate: '1 March 2024',
    purpose: 'a bank loan application',
    'Datum primene': 'prvog dana narednog meseca.',
    'Osnovna zarada': '98.000 RSD',
    Тема: 'Работа с кафемашина',
    items: 'Two shirts and an apron',
    size: 'M',
};

/** `[templateId, employeeId, status, age in days]` */
const DOCUMENTS = [
    ['employment-confirmation', 'dorcol-0', 'awaiting_signature', 1],
    ['contract-annex', 'dorcol-6', 'awaiting_signature', 3],
    ['safety-briefing', 'sofia-1', 'awaiting_signature', 4],
    ['contract-annex', 'vracar-3', 'draft', 6],
    ['employment-confirmation', 'podgorica-0', 'issued', 9],
    ['uniform-receipt', 'dorcol-1', 'signed', 16],
    ['contract-annex', 'dorcol-0', 'signed', 70],
    ['uniform-receipt', 'dorcol-former', 'archived', 210],
];

/** `[type, start, end]` in days from today. Employees take these histories in turn. */
const CONTRACT_HISTORIES = [
    [
        ['Fixed-term contract', -1100, -736],
        ['Permanent contract', -735],
    ],
    [['Fixed-term contract', -346, 18]],
    [['Permanent contract', -500]],
    [['Fixed-term contract', -150, 214]],
];

const CONTRACT_BODY = [
    'Zrno employs {{fullName}} as {{role}} at {{unitName}} from {{date}}, {{term}}.',
    'Work is organised in shifts according to the published weekly schedule. Pay, leave and notice periods follow the company’s rulebook.',
].join('\n\n');

const renderTemplate = (records, templateRecord, { employeeId, date, qrCode, fieldValues }) => {
    const template = templateSchema.parse({ id: qrCode, ...templateRecord });
    const employee = records[`employees/${employeeId}`];
    const unitName = records[`orgUnits/${employee.homeUnitId}`].name;
    const context = { employee, unitName, managerName: 'Jelena Nikolić', date, locale: template.locale ?? 'en' };
    const valuesByField = new Map(
        listTemplateFields(template).map((field) => [field, fieldValues[field] ?? getKnownValue(field, context)]),
    );
    return renderDocument({
        ...context,
        ...fillTemplate(template, valuesByField, context.locale),
        title: template.name,
        employeeName: getFullName(employee),
        qrCode,
    });
};

const addDocument = async (records, [templateId, employeeId, status, ageDays], now) => {
    const id = `${templateId}-${employeeId}`;
    const createdAt = now - ageDays * DAY_MS;
    const qrCode = `SAMPLE-${id.toUpperCase()}`;
    const title = TEMPLATES[templateId].name;
    const pdf = await renderTemplate(records, TEMPLATES[templateId], {
        employeeId,
        date: getLocalDate(createdAt, 'UTC'),
        qrCode,
        fieldValues: FIELD_VALUES,
    });
    records[`documents/${id}`] = {
        employeeId,
        templateId,
        title,
        status,
        qrCode,
        announcedStatus: status,
        createdAt: new Date(createdAt),
        searchTerms: buildSearchTerms({ title, employeeName: getFullName(records[`employees/${employeeId}`]) }),
        copyUrl: addFile(records, `documents/${id}/copy`, pdf, PDF_TYPE),
        ...(['signed', 'archived'].includes(status) && {
            signedUrl: addFile(records, `documents/${id}/original`, pdf, PDF_TYPE),
            signedAt: new Date(createdAt + DAY_MS),
        }),
    };
};

const addContract = async (records, id, employeeId, [type, ...dayOffsets], now) => {
    const [start, end = null] = dayOffsets.map((dayOffset) => getLocalDate(now + dayOffset * DAY_MS, 'UTC'));
    records[`contracts/${id}`] = { employeeId, type, start, end };
    // Rendering a file for every site would slow the start of the local stack.
    if (records[`employees/${employeeId}`].homeUnitId === 'dorcol') {
        const term = end ? `until ${formatDate(end, 'dayMonthYearLong', 'en')}` : 'for an indefinite period';
        const pdf = await renderTemplate(
            records,
            { name: type, body: CONTRACT_BODY },
            { employeeId, date: start, qrCode: id, fieldValues: { term } },
        );
        records[`contracts/${id}`].fileUrl = addFile(records, `contracts/${id}/file`, pdf, PDF_TYPE);
    }
};

/** @type {(records: Record<string, object>, now: number) => Promise<void>} Adds templates, documents, contracts and equipment. */
export const addDocuments = async (records, now) => {
    Object.entries(TEMPLATES).forEach(([id, template]) => (records[`documentTemplates/${id}`] = template));
    for (const entry of DOCUMENTS) {
        await addDocument(records, entry, now);
    }
    const employeeIds = Object.keys(records)
        .filter((path) => path.startsWith('employees/') && records[path].active)
        .map((path) => path.split('/')[1]);
    for (const [employeeIndex, employeeId] of employeeIds.entries()) {
        for (const [contractIndex, entry] of CONTRACT_HISTORIES[employeeIndex % CONTRACT_HISTORIES.length].entries()) {
            await addContract(records, `${employeeId}-contract-${contractIndex}`, employeeId, entry, now);
        }
    }
    addEquipment(records, now);
};
