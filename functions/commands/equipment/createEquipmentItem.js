import { CommandError } from '../../domain/CommandError.js';
import { getSerialKey, newItemSchema } from '../../domain/equipment.js';
import { orgUnitSchema } from '../../domain/records.js';
import { buildItemAudit } from '../../equipment/audit.js';
import { listItemsBySerial } from '../../equipment/loadEquipment.js';
import { assertInScope, getUnitPath, requireRecord } from '../../scope/access.js';

export default {
    schema: newItemSchema,
    listPrefetchKeys: ({ unitId }) => [['orgUnits', unitId]],
    execute: async (context, item) => {
        const { reader, writes, manager, eventId: itemId } = context;
        const unit = await requireRecord(reader, 'orgUnits', item.unitId, orgUnitSchema);
        const unitPath = await getUnitPath(reader, unit.id, unit.unitPath);
        assertInScope(manager, unitPath, 'orgUnits', unit.id);
        if ((await listItemsBySerial(context, item.serial)).length > 0) {
            throw new CommandError('duplicate_serial', `an item with serial ${item.serial} exists`, {
                field: 'serial',
            });
        }
        writes.create(`equipmentItems/${itemId}`, {
            ...item,
            status: 'available',
            serialKey: getSerialKey(item.serial),
            unitPath,
        });
        return { result: { itemId }, audit: buildItemAudit({ ...item, id: itemId }) };
    },
};
