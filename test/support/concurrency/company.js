import { range } from 'es-toolkit/math';
import { buildScheduleRecords } from '../../../dev/seed/schedules.js';
import { listDates } from '../../../functions/domain/time.js';
import { buildCompany, buildShift, getRelativeWeekStart } from '../company.js';

const ENTITLED_DAY_COUNT = 20;
export const SHIFT_TIMES = ['06:00-14:00', '10:00-18:00', '14:00-22:00'];

const MANAGER_COUNT = 10;
const WORKER_COUNT = 12;

/** Ten managers share twelve workers and two locations, each with a published week and a draft. */
export const buildSharedCompany = () => {
    const { recordsByPath, orgUnits, locations, createId } = buildCompany();
    const dates = listDates(getRelativeWeekStart(2), 14);
    const addEmployee = (name) => {
        recordsByPath[`employees/${createId(name)}`] = { firstName: name, homeUnitId: orgUnits.region.id };
        return createId(name);
    };
    const managers = range(MANAGER_COUNT).map((index) => {
        const id = addEmployee(`manager${index}`);
        recordsByPath[`managers/${id}`] = { employeeId: id, unitIds: [orgUnits.region.id] };
        return { id, unitIds: [orgUnits.region.id] };
    });
    const workerIds = range(WORKER_COUNT).map((index) => addEmployee(`worker${index}`));
    for (const employeeId of workerIds) {
        for (const year of new Set(listDates(dates[0], 21).map((date) => Number(date.slice(0, 4))))) {
            recordsByPath[`leaveBalances/${employeeId}_${year}`] = {
                employeeId,
                year,
                entitled: ENTITLED_DAY_COUNT,
                used: 0,
            };
        }
    }
    Object.values(locations).forEach(({ id: locationId }, locationIndex) => {
        for (const weekStart of [dates[0], dates[7]]) {
            const shifts = listDates(weekStart, 6).flatMap((date, dayIndex) => [
                buildShift(date, SHIFT_TIMES[0], { id: workerIds[dayIndex * 2 + locationIndex] }),
                buildShift(date, SHIFT_TIMES[1], null, { isOpen: true }),
            ]);
            Object.assign(
                recordsByPath,
                buildScheduleRecords({ locationId, weekStart, shifts, isPublished: weekStart === dates[0] }),
            );
        }
    });
    return { recordsByPath, unitId: orgUnits.region.id, managers, workerIds, dates };
};
