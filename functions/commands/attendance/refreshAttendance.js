import { z } from 'zod';
import { synchronizeAttendance } from '../../attendance/synchronize.js';

export default {
    isRecorded: false,
    schema: z.object({}),
    execute: async ({ db, manager, now }) => {
        await synchronizeAttendance(db, { now, filter: ['unitPath', 'array-contains-any', manager.unitIds] });
        return {};
    },
};
