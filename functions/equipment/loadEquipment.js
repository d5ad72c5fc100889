import { uniq } from 'es-toolkit/array';
import { Filter } from 'firebase-admin/firestore';
import { CommandError } from '../domain/CommandError.js';
import { getSerialKey, handoverSchema } from '../domain/equipment.js';
import { isInScope } from '../domain/records.js';
import { requireEmployee, requireRecord } from '../scope/access.js';
import { getItemUnitPath } from '../scope/equipmentDerivations.js';

/**
 * Lists the company's items with `serial`. The filter on `serial` finds an item that the company backend has just
 * written, before the trigger adds its `serialKey`.
 *
 * @type {(context: object, serial: string) => Promise<object[]>}
 */
export const listItemsBySerial = async ({ db, reader }, serial) => {
    const serialKey = getSerialKey(serial);
    const filter = Filter.or(
        Filter.where('serialKey', '==', serialKey),
        Filter.where('serial', 'in', uniq([serial, serialKey, serialKey.toLowerCase()])),
    );
    const records = await reader.list(db.collection('equipmentItems').where(filter));
    return records.filter((record) => getSerialKey(String(record.serial)) === serialKey);
};

/** @type {(context: object, item: {holderId?: string, unitId?: string}) => Promise<boolean>} */
export const isItemInScope = async ({ reader, manager }, item) => {
    const unitPath = await getItemUnitPath(reader, item);
    return unitPath?.length === 0 || isInScope(unitPath, manager.unitIds);
};

/**
 * Loads the handover that expects `photoId`. The manager who recorded it can deliver its photos even after the
 * employee has left their scope.
 *
 * @type {(context: object, handoverId: string, photoId: string) => Promise<object>}
 */
export const requirePhotoHandover = async (context, handoverId, photoId) => {
    const handover = await requireRecord(context.reader, 'handovers', handoverId, handoverSchema);
    if (handover.recordedBy !== context.manager.id) {
        await requireEmployee(context, handover.employeeId);
    }
    if (!handover.photoIds.includes(photoId)) {
        throw new CommandError('invalid_input', `photoId ${photoId} is not a photo of handover ${handoverId}`, {
            field: 'photoId',
        });
    }
    return handover;
};
