import { onSchedule } from 'firebase-functions/v2/scheduler';
import { runMinuteJob } from '../attendance/minuteJob.js';
import { handleEntryChange } from '../attendance/synchronize.js';
import { runWithFailureLog } from '../logging/logFailure.js';
import { createRecordTrigger } from './recordTrigger.js';

export default (dependencies) => ({
    onTimesheetEntryWritten: createRecordTrigger(dependencies.db, 'timesheetEntries', handleEntryChange),
    runMinuteJob: onSchedule({ schedule: '* * * * *', timeoutSeconds: 180 }, ({ scheduleTime }) =>
        runWithFailureLog('minute job failed', { scheduleTime }, () => runMinuteJob(dependencies)),
    ),
});
