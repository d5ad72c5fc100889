import { resolvePolicy } from '../../functions/domain/policy.js';

test('resolvePolicy takes each field from the nearest unit that sets it', () => {
    const policies = [
        { id: 'country', minRestMinutes: 720, currency: 'RSD', latenessGraceMinutes: 10 },
        { id: 'cafe', latenessGraceMinutes: 0, currency: null },
        { id: 'elsewhere', absenceThresholdMinutes: 1 },
    ];
    expect(resolvePolicy(['cafe', 'city', 'country'], policies)).toEqual({
        minRestMinutes: 720,
        currency: 'RSD',
        latenessGraceMinutes: 0,
        absenceThresholdMinutes: 120,
        holidayDates: [],
        workingWeekendDates: [],
    });
});
