import { difference } from 'es-toolkit/array';
import { parseInput } from '../callables/callable.js';
import { authenticateManager } from '../callables/session.js';
import { createReader } from '../database/reader.js';
import { employeeSchema, isInScope, parseRecords, shiftSchema } from '../domain/records.js';
import { applyChanges, listEmployeeIds } from '../domain/schedule/changes.js';
import { createCheckContext } from '../domain/schedule/conflicts.js';
import { operationsSchema } from '../domain/schedule/operations.js';
import { withDefault } from '../domain/schemas.js';
import { summarizeHistory } from '../domain/suggestions/history.js';
import { suggestWeek } from '../domain/suggestions/suggestWeek.js';
import { loadCheckInput } from '../schedules/check.js';
import { listScheduleShifts, requireSchedule, scheduleKeySchema } from '../schedules/loadSchedule.js';
import { planScheduleEdit } from '../schedules/writePath.js';
import { getUnitPath } from '../scope/access.js';

const HISTORY_WEEK_COUNT = 8;

const requestSchema = scheduleKeySchema.extend({ operations: withDefault(operationsSchema, []) });
const pastShiftSchema = shiftSchema.pick({ employeeId: true, start: true, end: true, role: true });

const loadPastWeeks = async ({ db, reader }, { location, week }) => {
    const schedules = await reader.list(
        db
            .collection('schedules')
            .where('locationId', '==', location.id)
            .where('status', '==', 'published')
            .where('weekStart', '<', week.weekStart)
            .orderBy('weekStart', 'desc')
            .limit(HISTORY_WEEK_COUNT),
    );
    const shiftsQuery = db.collection('shifts').select(...Object.keys(pastShiftSchema.shape));
    return Promise.all(
        schedules.map(async ({ id }) =>
            parseRecords(pastShiftSchema, await reader.list(shiftsQuery.where('scheduleId', '==', id))),
        ),
    );
};

/** The active people of the location's unit and sub-units, and those in the caller's scope who are on `recentShifts`. */
const loadCandidates = async ({ db, reader, manager }, location, recentShifts) => {
    const unitRecords = await reader.list(
        db.collection('employees').where('unitPath', 'array-contains', location.unitId),
    );
    const visitorIds = difference(
        listEmployeeIds(recentShifts),
        unitRecords.map(({ id }) => id),
    );
    const employees = parseRecords(employeeSchema, [
        ...unitRecords,
        ...(await reader.getMany('employees', visitorIds)),
    ]);
    const unitPaths = await Promise.all(employees.map(({ homeUnitId }) => getUnitPath(reader, homeUnitId)));
    return employees.filter(({ active }, index) => active && isInScope(unitPaths[index], manager.unitIds));
};

/**
 * Suggests people for the empty slots of one week, with the caller's unsaved `operations` applied. It writes nothing.
 *
 * @type {(db: FirebaseFirestore.Firestore, request: {auth: ?object, data: *}) => Promise<ReturnType<typeof suggestWeek>>}
 */
export const suggestShifts = async (db, { auth, data }) => {
    const [reader, now] = [createReader(db), Date.now()];
    const context = { db, reader, now, manager: await authenticateManager(reader, auth, now) };
    const { operations, ...scheduleKey } = parseInput(requestSchema, data);
    const schedule = await requireSchedule(context, scheduleKey);
    const [storedShifts, { changes }, pastWeeks] = await Promise.all([
        listScheduleShifts(context, schedule),
        planScheduleEdit(context, schedule, operations),
        loadPastWeeks(context, schedule),
    ]);
    const candidates = await loadCandidates(context, schedule.location, pastWeeks.flat());
    const checkInput = await loadCheckInput(
        context,
        schedule,
        candidates.map(({ id }) => id),
    );
    return suggestWeek({
        shifts: applyChanges(storedShifts, changes),
        candidates,
        context: createCheckContext(checkInput),
        history: summarizeHistory(pastWeeks, schedule.week.timeZone),
        now,
    });
};
