import { z } from 'zod';
import { assertValidAmount, buildBonusAudit } from '../../decisions/bonuses.js';
import { buildBonusMessage } from '../../decisions/messages.js';
import { bonusSchema } from '../../domain/bonuses.js';
import { CommandError } from '../../domain/CommandError.js';
import { assertNotOwnRequest, assertUndecided, buildDecision } from '../../domain/decisions.js';
import { MAX_BONUS_DECISION_COUNT } from '../../domain/limits.js';
import { getFullName } from '../../domain/records.js';
import { decisionSchema, idSchema } from '../../domain/schemas.js';
import { pushToEmployee } from '../../notifications/notify.js';
import { requireEmployee, requireRecord } from '../../scope/access.js';

const requireDecidableBonus = async (context, bonusId, decision) => {
    const bonus = await requireRecord(context.reader, 'bonuses', bonusId, bonusSchema);
    const employee = await requireEmployee(context, bonus.employeeId);
    assertUndecided(bonus);
    assertNotOwnRequest(bonus, context.manager);
    if (decision === 'approved') {
        assertValidAmount(bonus);
    }
    return { ...bonus, employeeName: getFullName(employee) };
};

/** Refuses with the reason of the first bonus that cannot be decided, and lists them all in `details.refusals`. */
const requireDecidableBonuses = async (context, bonusIds, decision) => {
    const outcomes = await Promise.allSettled(bonusIds.map((id) => requireDecidableBonus(context, id, decision)));
    const refusals = outcomes.flatMap(({ reason: error }, index) => {
        if (error && !(error instanceof CommandError)) {
            throw error;
        }
        return error ? [{ bonusId: bonusIds[index], reason: error.reason, details: error.details }] : [];
    });
    if (refusals.length > 0) {
        const [{ bonusId, reason, details }] = refusals;
        throw new CommandError(reason, `bonus ${bonusId} cannot be decided: ${reason}`, {
            ...details,
            bonusId,
            refusals,
        });
    }
    return outcomes.map(({ value }) => value);
};

export default {
    schema: z.object({
        bonusIds: z.array(z.unknown()).min(1).max(MAX_BONUS_DECISION_COUNT).pipe(z.array(idSchema)),
        decision: decisionSchema,
    }),
    listPrefetchKeys: ({ bonusIds }) => bonusIds.map((id) => ['bonuses', id]),
    execute: async (context, { bonusIds, decision }) => {
        const bonuses = await requireDecidableBonuses(context, [...new Set(bonusIds)], decision);
        const fields = { ...buildDecision(context, decision), recordedAt: new Date(context.now) };
        for (const bonus of bonuses) {
            context.writes.update(`bonuses/${bonus.id}`, fields);
            if (decision === 'approved') {
                pushToEmployee(context, bonus.employeeId, buildBonusMessage(bonus, decision));
            }
        }
        return { audit: bonuses.map((bonus) => buildBonusAudit(bonus, { decision })) };
    },
};
