import { addDaysToDate } from '../../functions/domain/time.js';
import { callFunction, listRecords } from '../support/backend.js';
import { buildShift, createCompany, createSchedule, getRelativeWeekStart } from '../support/company.js';

test('suggestShifts learns from published weeks, respects scope and unsaved operations, and writes nothing', async () => {
    const { locations, employees, managers } = await createCompany();
    const monday = getRelativeWeekStart(2);
    for (const [weekOffset, employee, isPublished] of [
        [-1, employees.luka, false],
        [-2, employees.georgi, true],
        [-3, employees.georgi, true],
        [-4, employees.ana, true],
    ]) {
        const weekStart = addDaysToDate(monday, weekOffset * 7);
        await createSchedule(locations.north, weekStart, [buildShift(weekStart, '06:00-14:00', employee)], {
            isPublished,
        });
    }
    const shift = buildShift(monday, '06:00-14:00');
    const schedule = await createSchedule(locations.north, monday, [shift]);

    expect(await callFunction('suggestShifts', schedule, managers.regional)).toEqual({
        suggestions: [
            {
                shiftId: shift.id,
                employeeId: employees.georgi.id,
                reasons: [
                    { type: 'usual_shift', weekCount: 2, historyWeekCount: 3 },
                    { type: 'weekly_hours', weekMinutes: 480, weeklyHours: 40 },
                ],
            },
        ],
        unfilled: [],
    });
    expect((await callFunction('suggestShifts', schedule, managers.local)).suggestions).toMatchObject([
        { employeeId: employees.ana.id },
    ]);
    const operations = [{ type: 'update', shiftId: shift.id, changes: { isOpen: true } }];
    expect(await callFunction('suggestShifts', { ...schedule, operations }, managers.local)).toEqual({
        suggestions: [],
        unfilled: [],
    });
    await expect(
        callFunction('suggestShifts', { ...schedule, locationId: locations.south.id }, managers.local),
    ).rejects.toMatchObject({ reason: 'out_of_scope' });
    await expect(callFunction('suggestShifts', schedule)).rejects.toMatchObject({ reason: 'session_expired' });
    expect(await listRecords('shifts', { scheduleId: schedule.scheduleId })).toMatchObject([
        { employeeId: null, isOpen: false },
    ]);
});
