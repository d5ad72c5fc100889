import { announceArrival, handleLeaveWithdrawal, recordBonusOutcome } from '../decisions/externalChanges.js';
import {
    buildApplicationMessage,
    buildBonusMessage,
    buildLeaveMessage,
    buildSwapMessage,
} from '../decisions/messages.js';
import { bonusSchema } from '../domain/bonuses.js';
import { leaveRequestSchema } from '../domain/leave.js';
import { shiftApplicationSchema, swapRequestSchema } from '../domain/shiftRequests.js';
import { createRecordTrigger } from './recordTrigger.js';

const resolvedApplicationSchema = shiftApplicationSchema.refine(({ shift }) => shift);
const resolvedSwapSchema = swapRequestSchema.refine(({ fromShift }) => fromShift);

export default ({ db }) => ({
    onLeaveRequestWritten: createRecordTrigger(db, 'leaveRequests', async (change) => {
        await announceArrival(change, leaveRequestSchema, buildLeaveMessage);
        await handleLeaveWithdrawal(change);
    }),
    onLeaveBalanceWritten: createRecordTrigger(db, 'leaveBalances'),
    onBonusWritten: createRecordTrigger(db, 'bonuses', async (change) => {
        await announceArrival(change, bonusSchema, buildBonusMessage);
        await recordBonusOutcome(change);
    }),
    onShiftApplicationWritten: createRecordTrigger(db, 'shiftApplications', (change) =>
        announceArrival(change, resolvedApplicationSchema, buildApplicationMessage),
    ),
    onSwapRequestWritten: createRecordTrigger(db, 'swapRequests', (change) =>
        announceArrival(change, resolvedSwapSchema, buildSwapMessage),
    ),
});
