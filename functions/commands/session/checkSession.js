import { z } from 'zod';

/** The pipeline refuses an ended session with `session_expired`, which is all that this command reports. */
export default { isRecorded: false, schema: z.object({}), execute: async () => ({}) };
