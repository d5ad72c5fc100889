import { addAttendance } from './attendance.js';
import { addDecisions } from './decisions.js';
import { addDocuments } from './documents.js';
import { addOrganization } from './organization.js';
import { addSchedules } from './schedules.js';
import { writeRecords } from './writeRecords.js';

/** @type {(now: number) => Promise<void>} Writes the sample company, dated relative to `now`. */
export const seedCompany = async (now) => {
    const recordsByPath = {};
    for (const addRecords of [addOrganization, addSchedules, addDecisions, addAttendance, addDocuments]) {
        await addRecords(recordsByPath, now);
    }
    await writeRecords(recordsByPath);
};
