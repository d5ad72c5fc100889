// Each test gets a company of its own, so tests share one emulator and run in parallel.
import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit/object';
import { buildScheduleRecords } from '../../dev/seed/schedules.js';
import { writeRecords } from '../../dev/seed/writeRecords.js';
import { COMPANY_DOMAIN } from '../../dev/settings.js';
import { getScheduleId } from '../../functions/domain/schedule/week.js';
import { addDaysToDate, getLocalDate, getWeekStart, toInterval } from '../../functions/domain/time.js';

export { writeRecords };

export const TIME_ZONE = 'Europe/Belgrade';

/** @type {(weekOffset: number) => string} The Monday `weekOffset` weeks from the current one. */
export const getRelativeWeekStart = (weekOffset) =>
    addDaysToDate(getWeekStart(getLocalDate(Date.now(), TIME_ZONE)), weekOffset * 7);

/**
 * Builds a region with two units, `north` (Dorćol) and `south` (Vračar). The `regional` manager has the region and
 * the `local` manager has `north`. `createId(name)` returns an id that is unique to the company.
 */
export const buildCompany = () => {
    const prefix = randomUUID().slice(0, 8);
    const createId = (name) => `${prefix}-${name}`;
    const addIds = (records) => mapValues(records, (record, name) => ({ id: createId(name), ...record }));
    const buildLocation = (name, unit, lat) => ({
        name,
        address: `${name} 1, Beograd`,
        lat,
        lng: 20.46,
        unitId: createId(unit),
        timezone: TIME_ZONE,
    });
    const buildEmployee = (firstName, lastName, unit, manager) => ({
        firstName,
        lastName,
        phone: '+381 64 555 000',
        email: `${prefix}@${COMPANY_DOMAIN}`,
        homeUnitId: createId(unit),
        managerId: manager ? createId(manager) : null,
        active: true,
    });
    const buildManager = (employee, unit) => ({
        employeeId: createId(employee),
        unitIds: [createId(unit)],
        loginEmail: `${createId(employee)}@${COMPANY_DOMAIN}`,
        locale: 'en',
        theme: 'system',
    });
    const collections = mapValues(
        {
            orgUnits: {
                region: { name: 'Beograd' },
                north: { name: 'Dorćol', parentId: createId('region') },
                south: { name: 'Vračar', parentId: createId('region') },
            },
            locations: {
                north: buildLocation('Dorćol', 'north', 44.82),
                south: buildLocation('Vračar', 'south', 44.8),
            },
            employees: {
                jelena: buildEmployee('Jelena', 'Nikolić', 'region'),
                marko: buildEmployee('Marko', 'Ilić', 'north', 'regional'),
                ana: buildEmployee('Ana', 'Jović', 'north', 'local'),
                luka: buildEmployee('Luka', 'Petrović', 'north', 'local'),
                djordje: buildEmployee('Đorđe', 'Marković', 'north', 'local'),
                georgi: buildEmployee('Георги', 'Иванов', 'south', 'regional'),
            },
            managers: { regional: buildManager('jelena', 'region'), local: buildManager('marko', 'north') },
        },
        addIds,
    );
    const recordsByPath = Object.fromEntries(
        Object.entries(collections).flatMap(([collection, records]) =>
            Object.values(records).map(({ id, ...record }) => [`${collection}/${id}`, record]),
        ),
    );
    return { ...collections, createId, recordsByPath };
};

/** Writes the company of `buildCompany`. */
export const createCompany = async () => {
    const company = buildCompany();
    await writeRecords(company.recordsByPath);
    return company;
};

/** @type {(date: string, times: string, employee?: {id: string}, fields?: object) => object} `times` is like `06:00-14:00`. */
export const buildShift = (date, times, employee, fields) => ({
    id: randomUUID(),
    ...toInterval(date, ...times.split('-'), TIME_ZONE),
    role: 'Barista',
    employeeId: employee?.id ?? null,
    ...fields,
});

/** Writes a schedule at version 1 and returns `{scheduleId, locationId, weekStart, version}`. */
export const createSchedule = async (location, weekStart, shifts, { isPublished = false } = {}) => {
    await writeRecords(buildScheduleRecords({ locationId: location.id, weekStart, isPublished, shifts }));
    return { scheduleId: getScheduleId(location.id, weekStart), locationId: location.id, weekStart, version: 1 };
};

/** Writes a leave request as the company backend would, and returns its id. */
export const createLeave = async (employee, start, end, fields) => {
    const id = randomUUID();
    await writeRecords({
        [`leaveRequests/${id}`]: {
            employeeId: employee.id,
            type: 'annual',
            start,
            end,
            days: 1,
            status: 'approved',
            submittedBy: employee.id,
            ...fields,
        },
    });
    return id;
};
