import { randomBytes } from 'node:crypto';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { announceStatus } from '../../documents/announcements.js';
import { buildDocumentAudit } from '../../documents/audit.js';
import { CommandError } from '../../domain/CommandError.js';
import { buildSearchTerms } from '../../domain/documents/searchTerms.js';
import {
    fillTemplate,
    getKnownValue,
    isPrintableText,
    listTemplateFields,
    templateSchema,
} from '../../domain/documents/templates.js';
import { DEFAULT_LOCALE, LOCALES } from '../../domain/formatting.js';
import { getMediaUrl, PDF_TYPE } from '../../domain/media.js';
import { getFullName } from '../../domain/records.js';
import { commentSchema, dateSchema, idSchema, withDefault } from '../../domain/schemas.js';
import { getLocalDate } from '../../domain/time.js';
import { buildFileRecords } from '../../media/storage.js';
import { requireEmployee, requireRecord } from '../../scope/access.js';

/** About 70 pages. It keeps the PDF small enough to commit with its record. */
const MAX_TEXT_LENGTH = 200_000;

/** 128 random bits, in the characters of the QR code's compact alphanumeric mode. */
const createQrCode = () => `SMENA-${randomBytes(16).toString('hex').toUpperCase()}`;

const resolveFieldValues = (template, fieldValues, templateContext) =>
    new Map(
        listTemplateFields(template).map((field) => {
            const value =
                (Object.hasOwn(fieldValues, field) && fieldValues[field]) || getKnownValue(field, templateContext);
            if (!value) {
                throw new CommandError('invalid_input', `fieldValues.${field} is required by template ${template.id}`, {
                    field: `fieldValues.${field}`,
                });
            }
            return [field, value];
        }),
    );

const buildContent = async ({ reader, manager, now }, template, employee, payload) => {
    const templateContext = {
        employee,
        unitName: (await reader.get('orgUnits', employee.homeUnitId)).name ?? '',
        managerName: manager.employeeName,
        date: payload.date ?? getLocalDate(now, 'UTC'),
        locale: [template.locale, manager.locale].find((locale) => LOCALES.includes(locale)) ?? DEFAULT_LOCALE,
    };
    const valuesByField = resolveFieldValues(template, payload.fieldValues, templateContext);
    const { body, rows } = fillTemplate(template, valuesByField, templateContext.locale);
    const textLength = body.length + sumBy(rows, ({ value }) => value.length);
    if (textLength > MAX_TEXT_LENGTH) {
        throw new CommandError('limit_exceeded', `text length ${textLength} exceeds ${MAX_TEXT_LENGTH}`, {
            field: 'templateId',
            limit: MAX_TEXT_LENGTH,
        });
    }
    return { ...templateContext, body, rows, title: template.name, employeeName: getFullName(employee) };
};

export default {
    schema: z.object({
        templateId: idSchema,
        employeeId: idSchema,
        fieldValues: withDefault(
            z.record(z.string(), commentSchema.refine(isPrintableText, 'has a character that the embedded font lacks')),
            {},
        ),
        date: dateSchema.nullish(),
    }),
    execute: async (context, payload) => {
        const { reader, writes, manager, now, eventId: documentId } = context;
        const employee = await requireEmployee(context, payload.employeeId);
        const template = await requireRecord(reader, 'documentTemplates', payload.templateId, templateSchema);
        const content = { ...(await buildContent(context, template, employee, payload)), qrCode: createQrCode() };
        const { renderDocument } = await import('../../pdf/renderDocument.js');
        const copyPath = `documents/${documentId}/copy`;
        buildFileRecords(copyPath, await renderDocument(content), PDF_TYPE, now).forEach((entry) =>
            writes.create(...entry),
        );

        const record = {
            employeeId: employee.id,
            employeeName: content.employeeName,
            unitPath: employee.unitPath,
            templateId: template.id,
            title: content.title,
            status: 'awaiting_signature',
            announcedStatus: 'awaiting_signature',
            qrCode: content.qrCode,
            copyUrl: getMediaUrl(copyPath),
            searchTerms: buildSearchTerms(content),
            createdBy: manager.id,
            createdAt: new Date(now),
        };
        writes.create(`documents/${documentId}`, record);
        const document = { ...record, id: documentId };
        await announceStatus(context, document);
        return { result: { documentId }, audit: buildDocumentAudit(document) };
    },
};
