import { bonusSchema } from '@smena/functions/domain/bonuses';
import { executeDecision } from './decision.service';
import { submitCommand } from './request.service';

/** @typedef {import('./listener.service').QuerySpec} QuerySpec */

const BONUSES = { collection: 'bonuses', schema: bonusSchema };
const BONUS_HISTORY = { ...BONUSES, orderBy: [['recordedAt', 'desc']] };

export const PENDING_BONUSES_QUERY = { ...BONUSES, isScoped: true, where: [['status', '==', 'pending']] };

/** @type {(id: string) => QuerySpec} */
export const getBonusQuery = (id) => ({ ...BONUSES, id });

/** @type {(status: 'approved' | 'rejected') => QuerySpec} */
export const getDecidedBonusesQuery = (status) => ({
    ...BONUS_HISTORY,
    isScoped: true,
    where: [['status', '==', status]],
});

/** @type {(employeeId: string) => QuerySpec} */
export const getBonusHistoryQuery = (employeeId) => ({ ...BONUS_HISTORY, where: [['employeeId', '==', employeeId]] });

/** @type {(bonus: {employeeId: string, amount: string, currency: string, reason: string}) => Promise<{bonusId: string}>} */
export const createBonus = (bonus) => submitCommand('createBonus', bonus, { createsRecord: true });

/** @type {(bonusIds: string[], decision: string) => Promise<object>} */
export const decideBonuses = (bonusIds, decision) => executeDecision('decideBonuses', { bonusIds, decision }, bonusIds);
