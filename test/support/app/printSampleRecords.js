// Prints the sample company's decoded records by path, as JSON. It uses no database.
import { cloneDeepWith, mapValues } from 'es-toolkit/object';
import { addAttendance } from '../../../dev/seed/attendance.js';
import { addDecisions } from '../../../dev/seed/decisions.js';
import { addDocuments } from '../../../dev/seed/documents.js';
import { addOrganization } from '../../../dev/seed/organization.js';
import { addSchedules } from '../../../dev/seed/schedules.js';
import { DERIVATIONS } from '../../../functions/scope/derivations.js';

const seededRecords = {};
const now = Date.now();
for (const addRecords of [addOrganization, addSchedules, addDecisions, addAttendance, addDocuments]) {
    await addRecords(seededRecords, now);
}
const records = mapValues(seededRecords, (record, path) => ({
    ...cloneDeepWith(record, (value) => (value instanceof Date ? value.getTime() : undefined)),
    id: path.split('/').at(-1),
}));
const reader = { get: async (collection, id) => records[`${collection}/${id}`] ?? null };
for (const [path, record] of Object.entries(records)) {
    Object.assign(record, await DERIVATIONS[path.slice(0, path.lastIndexOf('/'))]?.derive(reader, record));
}
console.log(JSON.stringify(records, (_key, value) => (value?.type === 'Buffer' ? undefined : value)));
