import { getPhotoPath, handoverSchema, itemSchema } from '@smena/functions/domain/equipment';
import { getServices } from '../context/appServices';
import { executeCommand } from './command.service';
import { submitCommand } from './request.service';

/** @typedef {import('./listener.service').QuerySpec} QuerySpec */

const HANDOVERS = { collection: 'handovers', orderBy: [['at', 'desc']], schema: handoverSchema };

const listIds = (photos) => photos.map(({ id }) => id);

export const HANDOVER_COMMANDS = { issue: 'issueEquipment', return: 'returnEquipment' };

export const SCOPED_ITEMS_QUERY = { collection: 'equipmentItems', isScoped: true, schema: itemSchema };
export const SHARED_ITEMS_QUERY = { collection: 'equipmentItems', where: [['unitPath', '==', []]], schema: itemSchema };

/** @type {(itemId: string) => QuerySpec} */
export const getItemQuery = (itemId) => ({ collection: 'equipmentItems', id: itemId, schema: itemSchema });

/** @type {(employeeId: string) => QuerySpec} */
export const getHeldItemsQuery = (employeeId) => ({
    ...SCOPED_ITEMS_QUERY,
    where: [
        ['holderId', '==', employeeId],
        ['status', '==', 'issued'],
    ],
});

/** @type {(itemId: string) => QuerySpec} */
export const getItemHandoversQuery = (itemId) => ({ ...HANDOVERS, isScoped: true, where: [['itemId', '==', itemId]] });

/** @type {(employeeId: string) => QuerySpec} */
export const getEmployeeHandoversQuery = (employeeId) => ({ ...HANDOVERS, where: [['employeeId', '==', employeeId]] });

/** @type {(item: {name: string, serial: string, unitId: string}) => Promise<{itemId: string}>} */
export const createItem = (item) => submitCommand('createEquipmentItem', item);

/** @type {(itemId: string) => Promise<object>} */
export const retireItem = (itemId) => submitCommand('retireEquipmentItem', { itemId });

/** @type {(kind: 'issue' | 'return', fields: object, photos: {id: string}[]) => Promise<{handoverId: string}>} */
export const recordHandover = (kind, fields, photos) =>
    submitCommand(HANDOVER_COMMANDS[kind], { ...fields, photoIds: listIds(photos) });

/** @type {(photos: {id: string}[]) => Promise<{handoverId: ?string}>} The handover that was recorded with `photos`. */
export const findHandover = (photos) => executeCommand('findHandover', { photoIds: listIds(photos) });

/** @type {(handoverId: string, photo: object, onProgress: (fraction: number) => void) => Promise<void>} Idempotent. */
export const uploadHandoverPhoto = async (handoverId, photo, onProgress) => {
    const url = await getServices().mediaStore.upload(photo, getPhotoPath(handoverId, photo.id), onProgress);
    // The photo's id is the `requestId`, so a repeat after a restart adds no second audit event.
    await executeCommand('attachHandoverPhoto', { handoverId, photoId: photo.id, url }, photo.id);
};
