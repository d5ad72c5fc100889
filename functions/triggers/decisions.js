import { createRecordTrigger } from './recordTrigger.js';

export default ({ db }) => ({
    onLeaveRequestWritten: createRecordTrigger(db, 'leaveRequests'),
    onBonusWritten: createRecordTrigger(db, 'bonuses'),
    onShiftApplicationWritten: createRecordTrigger(db, 'shiftApplications'),
    onSwapRequestWritten: createRecordTrigger(db, 'swapRequests'),
});
