// The company's time clock: it writes device entries as the company backend would.
import { maxBy } from 'es-toolkit/array';
import { createReader } from '../../functions/database/reader.js';
import { HOUR_MS } from '../../functions/domain/time.js';

/** An older open entry is a forgotten clock-out, which a manager closes. */
const MAX_OPEN_ENTRY_AGE_MS = 14 * HOUR_MS;

const findOpenEntry = async (db, employeeId, now) => {
    const query = db
        .collection('timesheetEntries')
        .where('employeeId', '==', employeeId)
        .where('clockIn', '>', new Date(now - MAX_OPEN_ENTRY_AGE_MS));
    const entries = await createReader(db).list(query);
    return maxBy(
        entries.filter(({ clockIn, clockOut }) => !clockOut && clockIn <= now),
        ({ clockIn }) => clockIn,
    );
};

/** @type {(db: object, shift: {employeeId: string, locationId: string}, now: number) => Promise<boolean>} False if already clocked in. */
export const recordClockIn = async (db, { employeeId, locationId }, now) => {
    if (await findOpenEntry(db, employeeId, now)) {
        return false;
    }
    await db.collection('timesheetEntries').add({ employeeId, locationId, clockIn: new Date(now), source: 'device' });
    return true;
};

/** @type {(db: object, shift: {employeeId: string}, now: number) => Promise<boolean>} False if not clocked in. */
export const recordClockOut = async (db, { employeeId }, now) => {
    const entry = await findOpenEntry(db, employeeId, now);
    if (entry) {
        await db.doc(`timesheetEntries/${entry.id}`).update({ clockOut: new Date(now) });
    }
    return Boolean(entry);
};
