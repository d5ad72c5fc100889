import { decideLeaveRequest } from '../../services/leave.service';
import { requestConfirmation } from '../../stores/overlay.store';

/** @type {(t: Function, projection: {year: number, remainingAfter: number, isMissing: boolean}) => string} */
export const describeOverBalance = (t, { year, remainingAfter, isMissing }) => {
    const text = t('leave.balance.over', { count: -remainingAfter, year, remainingAfter });
    return isMissing ? `${t('leave.balance.missing', { year })} ${text}` : text;
};

/** @type {(t: Function, payload: object) => Promise<void>} Asks for confirmation if the server finds it over the balance. */
export const submitLeaveDecision = async (t, payload) => {
    try {
        await decideLeaveRequest(payload);
    } catch (error) {
        if (error.reason !== 'over_balance') {
            throw error;
        }
        const isConfirmed = await requestConfirmation({
            title: t('leave.balance.question'),
            message: error.details.balances.map((balance) => describeOverBalance(t, balance)).join('\n'),
            confirmLabel: t('leave.balance.confirm'),
        });
        if (isConfirmed) {
            await decideLeaveRequest({ ...payload, allowOverBalance: true });
        }
    }
};
