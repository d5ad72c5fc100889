import { range } from 'es-toolkit/math';
import { z } from 'zod';
import { parseRecords, shiftSchema } from '../../domain/records.js';
import { idSchema } from '../../domain/schemas.js';
import { summarizeHistory } from '../../domain/suggestions/history.js';
import { addDaysToDate, getLocalDate, getLocalTime, toInstant } from '../../domain/time.js';
import { requireLocation, requireRecord } from '../../scope/access.js';

const HISTORY_WEEK_COUNT = 6;
const MIN_WEEK_COUNT = 2;

/** Lists who often had a published shift of the same location, weekday, local times and role. */
export default {
    isRecorded: false,
    schema: z.object({ shiftId: idSchema }),
    execute: async (context, { shiftId }) => {
        const { db, reader } = context;
        const shift = await requireRecord(reader, 'shifts', shiftId, shiftSchema);
        const { id: locationId, timezone } = await requireLocation(context, shift.locationId);
        const query = db.collection('shifts').where('locationId', '==', locationId).where('isPublished', '==', true);
        const listEarlierShifts = async (weekOffset) => {
            const date = addDaysToDate(getLocalDate(shift.start, timezone), -7 * weekOffset);
            const start = new Date(toInstant(date, getLocalTime(shift.start, timezone), timezone));
            return parseRecords(shiftSchema, await reader.list(query.where('start', '==', start)));
        };
        const shiftsByWeek = await Promise.all(range(1, HISTORY_WEEK_COUNT + 1).map(listEarlierShifts));
        const employeeIds = [...summarizeHistory(shiftsByWeek, timezone).getWeekCounts(shift)]
            .filter(([, weekCount]) => weekCount >= MIN_WEEK_COUNT)
            .map(([employeeId]) => employeeId);
        return { result: { employeeIds } };
    },
};
