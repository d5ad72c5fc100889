import { z } from 'zod';
import { requireSwap } from '../../decisions/swaps.js';
import { idSchema } from '../../domain/schemas.js';
import { planAssignments } from '../../schedules/assignments.js';
import { findEditConflicts } from '../../schedules/check.js';

export default {
    isRecorded: false,
    schema: z.object({ swapRequestId: idSchema }),
    execute: async (context, { swapRequestId }) => {
        const { swap, problem, assignments } = await requireSwap(context, swapRequestId);
        const edits = await planAssignments(context, assignments);
        const conflicts = (await Promise.all(edits.map((edit) => findEditConflicts(context, edit, edits)))).flat();
        return { result: { problem, conflicts, fromShift: swap.fromShift, toShift: swap.toShift } };
    },
};
