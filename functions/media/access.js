import { z } from 'zod';
import { CommandError } from '../domain/CommandError.js';
import { parseMediaPath } from '../domain/media.js';
import { idSchema } from '../domain/schemas.js';
import { requirePhotoHandover } from '../equipment/loadEquipment.js';
import { requireEmployee, requireRecord } from '../scope/access.js';

const ownerSchema = z.object({ employeeId: idSchema });

export const mediaPathSchema = z.string().refine(parseMediaPath, 'must be <collection>/<ownerId>/<name>');

/** @type {(context: object, path: string) => Promise<void>} A file has the scope of the record that owns it. */
export const assertCanRead = async (context, path) => {
    const { collection, ownerId } = parseMediaPath(path);
    const { employeeId } = await requireRecord(context.reader, collection, ownerId, ownerSchema);
    await requireEmployee(context, employeeId);
};

/** @type {(context: object, path: string) => Promise<void>} */
export const assertCanUpload = async (context, path) => {
    const { collection, ownerId, name } = parseMediaPath(path);
    if (collection === 'contracts') {
        throw new CommandError('invalid_input', 'path: contracts do not accept uploads', { field: 'path' });
    }
    await (collection === 'handovers' ? requirePhotoHandover(context, ownerId, name) : assertCanRead(context, path));
};
