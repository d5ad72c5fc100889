import { range } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { addAttendance } from '../../dev/seed/attendance.js';
import { addOrganization } from '../../dev/seed/organization.js';
import { addSchedules, buildScheduleRecords } from '../../dev/seed/schedules.js';
import { createWorkforce } from '../../dev/simulator/workforce.js';
import { createReader } from '../../functions/database/reader.js';
import { evaluateAttendance } from '../../functions/domain/attendance/lateness.js';
import { DEFAULT_POLICY } from '../../functions/domain/policy.js';
import { HOUR_MS } from '../../functions/domain/time.js';
import { runWithEmptyDatabase } from '../support/attendance.js';
import { buildShift, TIME_ZONE } from '../support/company.js';

const START_TIMES = [
    ...range(12).map((index) => Date.parse('2027-01-04T00:05+01:00') + index * 14 * HOUR_MS),
    ...['2027-01-01T00:01+01:00', '2027-03-28T03:05+02:00', '2027-10-31T02:10+01:00'].map(Date.parse),
];

const decodeDates = (record) => mapValues(record, (value) => (value instanceof Date ? value.getTime() : value));

test('the sample company has someone late at whatever hour it is started', () => {
    const getSeededStatus = (now) => {
        const records = {};
        [addOrganization, addSchedules, addAttendance].forEach((addRecords) => addRecords(records, now));
        const shift = records['shifts/late-dorcol'];
        const listHolderRecords = (collection) =>
            Object.entries(records)
                .filter(([path, { employeeId }]) => path.startsWith(collection) && employeeId === shift.employeeId)
                .map(([, record]) => decodeDates(record));
        const holderRecords = {
            shifts: listHolderRecords('shifts/'),
            entries: listHolderRecords('timesheetEntries/'),
            leaveRequests: [],
        };
        return [
            records[`schedules/${shift.scheduleId}`].status,
            evaluateAttendance(decodeDates(shift), holderRecords, { policy: DEFAULT_POLICY, timeZone: TIME_ZONE, now })
                .status,
        ];
    };
    expect(START_TIMES.map(getSeededStatus)).toEqual(START_TIMES.map(() => ['published', 'late']));
});

test('the sample staff clock in and out for seeded shifts, and not for one added later', () =>
    runWithEmptyDatabase(async (db) => {
        const [seededShift, addedShift] = ['ana', 'luka'].map((id) => buildShift('2021-01-11', '06:00-14:00', { id }));
        const records = buildScheduleRecords({
            locationId: 'dorcol',
            weekStart: '2021-01-11',
            isPublished: true,
            shifts: [seededShift, addedShift],
        });
        const writeShift = ({ id }) => db.doc(`shifts/${id}`).set(records[`shifts/${id}`]);
        await writeShift(seededShift);
        const recordClockEvents = await createWorkforce(db, seededShift.start - HOUR_MS);
        await writeShift(addedShift);
        await recordClockEvents(seededShift.start + HOUR_MS);
        await recordClockEvents(seededShift.end + HOUR_MS);
        expect(await createReader(db).list(db.collection('timesheetEntries'))).toMatchObject([
            { employeeId: 'ana', source: 'device', clockOut: expect.any(Number) },
        ]);
    }));
