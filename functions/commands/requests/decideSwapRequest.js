import { compact, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { buildSwapMessage } from '../../decisions/messages.js';
import { requireSwap } from '../../decisions/swaps.js';
import { assertUndecided, buildDecision } from '../../domain/decisions.js';
import { decisionSchema, idSchema } from '../../domain/schemas.js';
import { assertNoShiftProblem } from '../../domain/shiftRequests.js';
import { pushToEmployee } from '../../notifications/notify.js';
import { commitAssignments } from '../../schedules/assignments.js';

export default {
    schema: z.object({ swapRequestId: idSchema, decision: decisionSchema }),
    listPrefetchKeys: ({ swapRequestId }) => [['swapRequests', swapRequestId]],
    execute: async (context, { swapRequestId, decision }) => {
        const { swap, problem, assignments } = await requireSwap(context, swapRequestId);
        assertUndecided(swap);
        const employeeIds = uniq(compact([swap.fromEmployeeId, swap.toEmployeeId]));
        if (decision === 'approved') {
            assertNoShiftProblem(swap.fromShiftId, problem);
            await commitAssignments(context, assignments, employeeIds);
        }
        context.writes.update(`swapRequests/${swapRequestId}`, {
            // The trigger may not have recorded the original holders yet.
            ...pick(swap, ['fromEmployeeId', 'toShiftEmployeeId']),
            ...buildDecision(context, decision),
        });
        const message = await buildSwapMessage(swap, decision, context.reader);
        employeeIds.forEach((employeeId) => pushToEmployee(context, employeeId, message));
        return {
            audit: {
                targetType: 'swapRequest',
                targetId: swapRequestId,
                ...(swap.fromLocationId === swap.toLocationId
                    ? { locationId: swap.fromLocationId }
                    : { unitId: swap.unitPath[0] }),
                employeeIds,
                scheduleIds: uniq(compact([swap.fromShift?.scheduleId, swap.toShift?.scheduleId])),
                summary: { ...message.params, decision },
            },
        };
    },
};
