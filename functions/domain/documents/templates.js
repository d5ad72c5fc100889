import { uniq, uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { z } from 'zod';
import { formatDate, LOCALES } from '../formatting.js';
import messages from '../messages/documents.js';
import { getFullName } from '../records.js';
import { transliterate } from '../search.js';
import { withDefault } from '../schemas.js';

/** @typedef {{employee: object, unitName: string, managerName: string, date: string, locale: string}} TemplateContext */

const PLACEHOLDER_PATTERN = /{{([^{}]+)}}/g;

/** The embedded font has no emoji, and no letters of other scripts than these. */
const UNPRINTABLE_PATTERN =
    /\p{Emoji_Presentation}|[^\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Common}\p{sc=Inherited}]/u;

const KNOWN_FIELDS = {
    firstName: ({ employee }) => employee.firstName,
    lastName: ({ employee }) => employee.lastName,
    fullName: ({ employee }) => getFullName(employee),
    email: ({ employee }) => employee.email,
    phone: ({ employee }) => employee.phone,
    role: ({ employee }) => employee.roles.join(', '),
    unitName: ({ unitName }) => unitName,
    managerName: ({ managerName }) => managerName,
    date: ({ date, locale }) => formatDate(date, 'dayMonthYearLong', locale),
};

const KNOWN_FIELDS_BY_ALIAS = new Map([
    ...Object.keys(KNOWN_FIELDS).map((field) => [field.toLowerCase(), field]),
    ...Object.entries({ employeename: 'fullName', position: 'role', unit: 'unitName', today: 'date' }),
]);

export const templateSchema = z.object({
    id: z.string(),
    name: z.string(),
    fields: withDefault(z.array(z.string().trim()), []),
    body: withDefault(z.string(), ''),
    locale: z.enum(LOCALES).nullable().catch(null),
});

/** @type {(text: string) => boolean} */
export const isPrintableText = (text) => !UNPRINTABLE_PATTERN.test(text);

const getFieldKey = (field) => transliterate(field).replace(/[ _]/g, '');

/** A placeholder can differ from its field in letter case, separators, diacritics and script. An exact match wins. */
const findField = (fields, placeholder) =>
    fields.find((field) => field === placeholder) ??
    fields.find((field) => getFieldKey(field) === getFieldKey(placeholder));

const findKnownField = (field) => KNOWN_FIELDS_BY_ALIAS.get(getFieldKey(field));

const listPlaceholders = (body) => [...body.matchAll(PLACEHOLDER_PATTERN)].map((match) => match[1].trim());

/** @type {(template: {fields: string[], body: string}) => string[]} The declared fields, then other placeholders. */
export const listTemplateFields = ({ fields, body }) => {
    const undeclaredFields = uniqBy(listPlaceholders(body), getFieldKey).filter(
        (placeholder) => !findField(fields, placeholder),
    );
    return uniq([...fields, ...undeclaredFields]).filter(Boolean);
};

/** @type {(field: string) => boolean} True when the field's value comes from Smena's records. */
export const isKnownField = (field) => Boolean(findKnownField(field));

/** @type {(field: string, context: TemplateContext) => string} Empty when the records have no value. */
export const getKnownValue = (field, context) => KNOWN_FIELDS[findKnownField(field)]?.(context) ?? '';

/** @type {(field: string, locale: string) => string} `startDate` and `start_date` become `Start date`. */
export const getFieldLabel = (field, locale) =>
    messages[locale].labels[findKnownField(field)] ??
    upperFirst(
        field
            .replace(/_/g, ' ')
            .replace(/([a-z])([A-Z])(?=[a-z])/g, (_, last, first) => `${last} ${first.toLowerCase()}`),
    );

/**
 * Substitutes in one pass, so a value is never read as a placeholder. `rows` has the fields that the body omits.
 *
 * @type {(template: object, valuesByField: Map<string, string>, locale: string) => {body: string, rows: {label: string, value: string}[]}}
 */
export const fillTemplate = (template, valuesByField, locale) => {
    const fields = listTemplateFields(template);
    const fieldsByPlaceholder = new Map(
        uniq(listPlaceholders(template.body)).map((placeholder) => [placeholder, findField(fields, placeholder)]),
    );
    const bodyFields = new Set(fieldsByPlaceholder.values());
    return {
        body: template.body.replace(
            PLACEHOLDER_PATTERN,
            (match, placeholder) => valuesByField.get(fieldsByPlaceholder.get(placeholder.trim())) ?? match,
        ),
        rows: fields
            .filter((field) => !bodyFields.has(field))
            .map((field) => ({ label: getFieldLabel(field, locale), value: valuesByField.get(field) })),
    };
};
