import { pick } from 'es-toolkit/object';
import { CommandError } from '../domain/CommandError.js';
import { findAmountProblem } from '../domain/money.js';

/** @type {(money: import('../domain/money.js').Money) => void} */
export const assertValidAmount = (money) => {
    const problem = findAmountProblem(money);
    if (problem) {
        throw new CommandError('invalid_input', `amount ${money.amount} ${money.currency} is invalid: ${problem}`, {
            field: 'amount',
            problem,
        });
    }
};

/** @type {(bonus: object, details?: object) => import('../commands/executeCommand.js').Audit} */
export const buildBonusAudit = (bonus, details) => ({
    targetType: 'bonus',
    targetId: bonus.id,
    employeeId: bonus.employeeId,
    employeeIds: [bonus.employeeId],
    summary: { ...pick(bonus, ['amount', 'currency']), ...details },
});
