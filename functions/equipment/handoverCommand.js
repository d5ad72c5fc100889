import { mapValues } from 'es-toolkit/object';
import { FieldValue } from 'firebase-admin/firestore';
import { CommandError } from '../domain/CommandError.js';
import {
    findHandoverRefusal,
    findItemBySerial,
    HANDOVER_FIELD_SCHEMAS,
    itemSchema,
    photoIdsSchema,
} from '../domain/equipment.js';
import { getFullName, parseRecords } from '../domain/records.js';
import { requireEmployee } from '../scope/access.js';
import { deriveItemFields } from '../scope/equipmentDerivations.js';
import { buildHandoverAudit } from './audit.js';
import { isItemInScope, listItemsBySerial } from './loadEquipment.js';

// An item that another manager issued from the caller's stock counts too, so that the refusal says what happened.
const isItemKnown = async (context, item) =>
    (await isItemInScope(context, item)) ||
    (item.status === 'issued' && isItemInScope(context, { unitId: item.unitId }));

const requireItemBySerial = async (context, serial) => {
    const items = parseRecords(itemSchema, await listItemsBySerial(context, serial));
    const details = { collection: 'equipmentItems', field: 'serial' };
    if (items.length === 0) {
        throw new CommandError('not_found', `no item has serial ${serial}`, details);
    }
    const knownFlags = await Promise.all(items.map((item) => isItemKnown(context, item)));
    const item = findItemBySerial(
        items.filter((_, index) => knownFlags[index]),
        serial,
    );
    if (!item) {
        throw new CommandError(
            'out_of_scope',
            `serial ${serial} is outside the scope of manager ${context.manager.id}`,
            details,
        );
    }
    return item;
};

/** @type {(kind: 'issue' | 'return') => import('../commands/executeCommand.js').Command} */
export const createHandoverCommand = (kind) => ({
    schema: HANDOVER_FIELD_SCHEMAS[kind].extend({ photoIds: photoIdsSchema }),
    listPrefetchKeys: ({ employeeId }) => [['employees', employeeId]],
    execute: async (context, { serial, employeeId, photoIds, condition = null }) => {
        const { reader, writes, manager, now, eventId: handoverId } = context;
        const employee = await requireEmployee(context, employeeId);
        const item = await requireItemBySerial(context, serial);
        const reason = findHandoverRefusal(kind, item, employeeId);
        if (reason) {
            throw new CommandError(reason, `cannot ${kind} ${item.status} item ${item.id} for employee ${employeeId}`);
        }
        if (kind === 'issue' && !employee.active) {
            throw new CommandError('invalid_input', `employeeId ${employeeId} is inactive`, { field: 'employeeId' });
        }

        const custody =
            kind === 'issue' ? { status: 'issued', holderId: employeeId } : { status: 'available', holderId: null };
        const itemFields = { ...custody, ...(await deriveItemFields(reader, { ...item, ...custody })) };
        writes.update(
            `equipmentItems/${item.id}`,
            mapValues(itemFields, (value) => value ?? FieldValue.delete()),
        );
        const handover = {
            kind,
            itemId: item.id,
            itemName: item.name,
            employeeId,
            employeeName: getFullName(employee),
            unitPath: employee.unitPath,
            at: new Date(now),
            photoIds,
            photoUrls: [],
            condition,
            recordedBy: manager.id,
        };
        writes.create(`handovers/${handoverId}`, handover);
        return {
            result: { handoverId },
            audit: buildHandoverAudit(
                { ...handover, id: handoverId },
                { serial: item.serial, photoCount: photoIds.length, condition },
            ),
        };
    },
});
