import { mapValues } from 'es-toolkit/object';
import { addDayCounts, leaveBalanceSchema, projectBalances } from '../domain/leave.js';

const getBalanceId = (employeeId, year) => `${employeeId}_${year}`;

const loadBalance = async (reader, employeeId, year) => {
    const record = await reader.get('leaveBalances', getBalanceId(employeeId, year));
    return record && leaveBalanceSchema.parse({ ...record, year });
};

/**
 * Adds `charge` to each year's `used`, and returns the balances as `projectBalances` does.
 *
 * @type {(context: object, employeeId: string, charge: import('../domain/leave.js').DaysByYear) => Promise<object[]>}
 */
export const chargeBalances = async ({ reader, writes }, employeeId, charge) => {
    const balances = await Promise.all(Object.keys(charge).map((year) => loadBalance(reader, employeeId, year)));
    const projections = projectBalances(balances.filter(Boolean), charge);
    for (const { year, used, remainingAfter, isMissing } of projections) {
        writes.set(
            `leaveBalances/${getBalanceId(employeeId, year)}`,
            {
                employeeId,
                year,
                ...(isMissing && { entitled: 0 }),
                used: addDayCounts(used, charge[year]),
                remaining: remainingAfter,
            },
            { merge: true },
        );
    }
    return projections;
};

/** @type {(request: object) => import('../domain/leave.js').DaysByYear} The charge that undoes an unrefunded approval. */
export const getRefund = ({ daysByYear, refundedAt }) =>
    refundedAt ? {} : mapValues(daysByYear, (dayCount) => -dayCount);
