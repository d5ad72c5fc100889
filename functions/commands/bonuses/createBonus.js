import { deriveId } from '../../database/unitOfWork.js';
import { assertValidAmount, buildBonusAudit } from '../../decisions/bonuses.js';
import { announceRequest, buildBonusMessage } from '../../decisions/messages.js';
import { bonusInputSchema } from '../../domain/bonuses.js';
import { getFullName } from '../../domain/records.js';
import { requireEmployee } from '../../scope/access.js';

export default {
    schema: bonusInputSchema,
    listPrefetchKeys: ({ employeeId }) => [['employees', employeeId]],
    execute: async (context, payload) => {
        assertValidAmount(payload);
        const employee = await requireEmployee(context, payload.employeeId);
        const fields = {
            ...payload,
            employeeName: getFullName(employee),
            unitPath: employee.unitPath,
            status: 'pending',
            requestedBy: context.manager.id,
            requestedByName: context.manager.employeeName,
        };
        const bonus = { ...fields, id: deriveId(context.eventId, 'bonus') };
        context.writes.create(`bonuses/${bonus.id}`, fields);
        await announceRequest(context, bonus, buildBonusMessage(bonus, 'requested'));
        return { result: { bonusId: bonus.id }, audit: buildBonusAudit(bonus) };
    },
};
