import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit/array';
import { buildCreation, encodeOperations } from '../../functions/domain/schedule/operations.js';
import { addDaysToDate } from '../../functions/domain/time.js';
import { buildCompany, buildShift, getRelativeWeekStart } from './company.js';

/** Builds a company whose location is five units deep, and the `operations` that fill its empty week. */
export const buildLargeSave = (shiftCount, shiftsPerEmployee) => {
    const { recordsByPath, orgUnits, locations, managers, createId } = buildCompany();
    const ancestorIds = ['country', 'division', 'company'].map(createId);
    recordsByPath[`orgUnits/${orgUnits.region.id}`].parentId = ancestorIds[0];
    ancestorIds.forEach(
        (id, index) => (recordsByPath[`orgUnits/${id}`] = { name: id, parentId: ancestorIds[index + 1] ?? null }),
    );
    const scheduleKey = { locationId: locations.north.id, weekStart: getRelativeWeekStart(8) };
    const shifts = chunk(Array(shiftCount).fill(), shiftsPerEmployee).flatMap((slots) => {
        const id = randomUUID();
        recordsByPath[`employees/${id}`] = {
            firstName: 'Десислава',
            lastName: 'Димитрова',
            homeUnitId: orgUnits.north.id,
        };
        return slots.map((_, dayOffset) =>
            buildShift(addDaysToDate(scheduleKey.weekStart, dayOffset), '08:00-16:00', { id }),
        );
    });
    return {
        recordsByPath,
        manager: managers.local,
        scheduleKey,
        operations: encodeOperations(shifts.map(buildCreation)),
    };
};
