import { z } from 'zod';
import { CommandError } from '../../domain/CommandError.js';
import { itemSchema } from '../../domain/equipment.js';
import { idSchema } from '../../domain/schemas.js';
import { buildItemAudit } from '../../equipment/audit.js';
import { assertInScope, requireRecord } from '../../scope/access.js';
import { getItemUnitPath } from '../../scope/equipmentDerivations.js';

export default {
    schema: z.object({ itemId: idSchema }),
    listPrefetchKeys: ({ itemId }) => [['equipmentItems', itemId]],
    execute: async ({ reader, writes, manager }, { itemId }) => {
        const item = await requireRecord(reader, 'equipmentItems', itemId, itemSchema);
        const unitPath = await getItemUnitPath(reader, item);
        if (unitPath?.length !== 0) {
            assertInScope(manager, unitPath, 'equipmentItems', itemId);
        }
        if (item.status === 'issued') {
            throw new CommandError('already_issued', `item ${itemId} is issued and cannot be retired`);
        }
        writes.update(`equipmentItems/${itemId}`, { status: 'retired' });
        return { audit: buildItemAudit(item) };
    },
};
