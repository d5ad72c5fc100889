import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getLocalDate, getWeekStart, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { createSchedule, TIME_ZONE, writeRecords } from './company.js';

/** @type {(start: number, employee: {id: string}, fields?: object) => object} An eight-hour shift. */
export const buildShiftAt = (start, employee, fields) => ({
    id: randomUUID(),
    start,
    end: start + 8 * HOUR_MS,
    role: 'Barista',
    employeeId: employee.id,
    ...fields,
});

/** Writes `shifts` into the week of the first one, published unless `options` says otherwise. */
export const createShifts = (location, shifts, options = { isPublished: true }) =>
    createSchedule(location, getWeekStart(getLocalDate(shifts[0].start, TIME_ZONE)), shifts, options);

/** Writes, for each of `employees`, a shift that started `minuteCount` minutes ago, and returns the shifts. */
export const createStartedShifts = async (location, minuteCount, employees, options) => {
    const start = Date.now() - minuteCount * MINUTE_MS;
    const shifts = employees.map((employee) => buildShiftAt(start, employee));
    await createShifts(location, shifts, options);
    return shifts;
};

/** Writes a timesheet entry as the company backend would, and returns its id. */
export const createDeviceEntry = async (employee, location, clockIn, clockOut) => {
    const id = randomUUID();
    await writeRecords({
        [`timesheetEntries/${id}`]: {
            employeeId: employee.id,
            locationId: location.id,
            clockIn: new Date(clockIn),
            ...(clockOut && { clockOut: new Date(clockOut) }),
            source: 'device',
        },
    });
    return id;
};

/** Runs `work` on an empty database with no triggers, where a company-wide job meets no other test's records. */
export const runWithEmptyDatabase = async (work) => {
    const projectId = `demo-${randomUUID().slice(0, 8)}`;
    const app = initializeApp({ projectId }, projectId);
    const db = getFirestore(app);
    try {
        await work(db);
    } finally {
        await db.terminate();
        await deleteApp(app);
    }
};
