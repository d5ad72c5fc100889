import { buildBonusAudit } from '../../functions/decisions/bonuses.js';
import { HOUR_MS } from '../../functions/domain/time.js';
import { addPastDecision } from './pastDecision.js';

const BONUSES = [
    ['dorcol-0', '100', 'EUR', 'Covered three night shifts', 'pending'],
    ['dorcol-6', '50', 'EUR', 'Trained two new cooks', 'pending'],
    ['dorcol-2', '25', 'EUR', 'Stocktake', 'pending'],
    ['dorcol-8', '6000', 'RSD', 'Holiday shift', 'pending'],
    ['vracar-1', '12000', 'RSD', 'Referral', 'pending'],
    ['dorcol-1', '8000', 'RSD', 'Best sales of the month', 'approved'],
    ['sofia-0', '75.50', 'EUR', 'Обучение на нови колеги', 'approved'],
    ['dorcol-3', '200', 'EUR', 'Overtime, already paid', 'rejected'],
    ['dorcol-0', '40', 'EUR', 'Latte art workshop', 'approved'],
];

/** @type {(records: Record<string, object>, now: number) => void} */
export const addBonuses = (records, now) =>
    BONUSES.forEach(([employeeId, amount, currency, reason, status], index) => {
        const id = `bonus-${index}`;
        const bonus = { employeeId, amount, currency, reason, status, requestedBy: 'payroll' };
        if (status !== 'pending') {
            const decidedAt = now - index * 19 * HOUR_MS;
            const audit = buildBonusAudit({ ...bonus, id }, { decision: status });
            Object.assign(bonus, addPastDecision(records, 'decideBonuses', audit, decidedAt), {
                recordedAt: new Date(decidedAt),
            });
        }
        records[`bonuses/${id}`] = bonus;
    });
