import { sortBy } from 'es-toolkit/array';
import { createReader } from '../../functions/database/reader.js';
import { HOUR_MS } from '../../functions/domain/time.js';
import { planClockTimes } from '../seed/attendance.js';
import { recordClockIn, recordClockOut } from './timeClock.js';

/**
 * Lets the sample company's staff keep clocking in and out for the seeded shifts. Nobody clocks in for a shift that
 * was added or moved afterwards, so such a shift shows how lateness is detected.
 *
 * @type {(db: object, seededAt: number) => Promise<(now: number) => Promise<void>>} A function that records what is due.
 */
export const createWorkforce = async (db, seededAt) => {
    const seededShifts = await createReader(db).list(
        db.collection('shifts').where('end', '>', new Date(seededAt - HOUR_MS)),
    );
    const events = seededShifts.flatMap((shift) => {
        const { clockIn, clockOut } = planClockTimes(shift);
        return [
            { shift, instant: clockIn, recordEvent: recordClockIn },
            { shift, instant: clockOut, recordEvent: recordClockOut },
        ];
    });
    const queue = sortBy(
        events.filter(({ instant }) => instant > seededAt),
        ['instant'],
    );
    return async (now) => {
        while (queue[0]?.instant <= now) {
            const { shift, instant, recordEvent } = queue.shift();
            const currentShift = await createReader(db).get('shifts', shift.id);
            if (currentShift?.isPublished && currentShift.employeeId && currentShift.start === shift.start) {
                await recordEvent(db, currentShift, instant);
            }
        }
    };
};
