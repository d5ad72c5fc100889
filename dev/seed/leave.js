import { range } from 'es-toolkit/math';
import { buildLeaveAudit } from '../../functions/decisions/leaveRequests.js';
import { calculateCharge, countLeaveDays, isShiftDuringLeave } from '../../functions/domain/leave.js';
import { resolvePolicy } from '../../functions/domain/policy.js';
import { addDaysToDate, getLocalDate, getWeekStart, HOUR_MS } from '../../functions/domain/time.js';
import { POLICIES, SITES } from './company.js';
import { addPastDecision } from './pastDecision.js';

const ENTITLED_DAY_COUNT = 20;
const OVER_BALANCE_EMPLOYEE_ID = 'dorcol-0';

/** `dayOffset` counts from this week's Monday. */
const REQUESTS = [
    { employeeId: 'dorcol-3', type: 'annual', dayOffset: 17, dateCount: 5, status: 'approved' },
    { employeeId: 'vracar-2', type: 'annual', dayOffset: 14, dateCount: 12, status: 'approved' },
    { employeeId: 'novi-sad-5', type: 'sick', dayOffset: 2, dateCount: 6, status: 'approved' },
    { employeeId: 'sofia-4', type: 'annual', dayOffset: 10, dateCount: 2, status: 'approved' },
    {
        employeeId: 'dorcol-1',
        type: 'unpaid',
        dayOffset: 21,
        dateCount: 3,
        status: 'rejected',
        decisionComment: 'Too many people are away that week.',
    },
    {
        employeeId: 'dorcol-7',
        type: 'annual',
        dayOffset: 5,
        dateCount: 4,
        status: 'pending',
        comment: 'My sister’s wedding',
    },
    { employeeId: 'podgorica-1', type: 'unpaid', dayOffset: 23, dateCount: 2, status: 'pending' },
    { employeeId: 'marko-employee', type: 'annual', dayOffset: 35, dateCount: 10, status: 'pending' },
];

const listUnitIds = (records, unitId) =>
    unitId ? [unitId, ...listUnitIds(records, records[`orgUnits/${unitId}`].parentId)] : [];

const getEmployeePolicy = (records, employeeId) =>
    resolvePolicy(
        listUnitIds(records, records[`employees/${employeeId}`].homeUnitId),
        Object.entries(POLICIES).map(([id, policy]) => ({ id, ...policy })),
    );

const addBalances = (records, today) => {
    const [year, month] = today.split('-').map(Number);
    const employeeIds = Object.keys(records)
        .filter((path) => path.startsWith('employees/'))
        .map((path) => path.split('/')[1]);
    employeeIds.forEach((employeeId, index) => {
        const usedByYear = {
            [year - 1]: ENTITLED_DAY_COUNT - (index % 3),
            [year]: index % Math.min(month, 8),
            ...(month >= 11 && { [year + 1]: 0 }),
        };
        for (const [balanceYear, used] of Object.entries(usedByYear)) {
            records[`leaveBalances/${employeeId}_${balanceYear}`] = {
                employeeId,
                year: Number(balanceYear),
                entitled: ENTITLED_DAY_COUNT,
                used,
            };
        }
    });
};

const applyApproval = (records, request, policy) => {
    request.daysByYear = calculateCharge(request, policy);
    for (const [year, dayCount] of Object.entries(request.daysByYear)) {
        records[`leaveBalances/${request.employeeId}_${year}`].used += dayCount;
    }
    for (const [path, shift] of Object.entries(records)) {
        const isOwnShift = path.startsWith('shifts/') && shift.employeeId === request.employeeId;
        if (
            isOwnShift &&
            isShiftDuringLeave(
                { start: Number(shift.start), end: Number(shift.end) },
                request,
                records[`locations/${shift.locationId}`].timezone,
            )
        ) {
            Object.assign(shift, { employeeId: null, isOpen: true });
        }
    }
};

/** Adds a request for five working days of one year, against a balance with three days left. */
const addOverBalanceRequest = (records, weekStart) => {
    const employeeId = OVER_BALANCE_EMPLOYEE_ID;
    const policy = getEmployeePolicy(records, employeeId);
    const dates = range(2, 8)
        .map((weekOffset) => ({
            start: addDaysToDate(weekStart, weekOffset * 7),
            end: addDaysToDate(weekStart, weekOffset * 7 + 4),
        }))
        .find((week) => Object.values(countLeaveDays(week, policy).daysByYear).includes(5));
    records[`leaveBalances/${employeeId}_${dates.start.slice(0, 4)}`].used = ENTITLED_DAY_COUNT - 3;
    records['leaveRequests/leave-over-balance'] = {
        employeeId,
        type: 'annual',
        ...dates,
        days: 5,
        status: 'pending',
        submittedBy: employeeId,
    };
};

/** @type {(records: Record<string, object>, now: number) => void} Adds balances and leave requests. */
export const addLeave = (records, now) => {
    const today = getLocalDate(now, SITES[0].timezone);
    const weekStart = getWeekStart(today);
    addBalances(records, today);
    addOverBalanceRequest(records, weekStart);
    REQUESTS.forEach(({ dayOffset, dateCount, ...fields }, index) => {
        const id = `leave-${index}`;
        const policy = getEmployeePolicy(records, fields.employeeId);
        const dates = {
            start: addDaysToDate(weekStart, dayOffset),
            end: addDaysToDate(weekStart, dayOffset + dateCount - 1),
        };
        const request = {
            ...fields,
            ...dates,
            days: countLeaveDays(dates, policy).days,
            submittedBy: fields.employeeId,
        };
        if (request.status !== 'pending') {
            const audit = buildLeaveAudit({ ...request, id }, { decision: request.status });
            Object.assign(
                request,
                addPastDecision(records, 'decideLeaveRequest', audit, now - (index + 1) * 17 * HOUR_MS),
            );
        }
        if (request.status === 'approved') {
            applyApproval(records, request, policy);
        }
        records[`leaveRequests/${id}`] = request;
    });
};
