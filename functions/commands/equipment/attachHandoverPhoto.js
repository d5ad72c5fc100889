import { z } from 'zod';
import { createReader } from '../../database/reader.js';
import { CommandError } from '../../domain/CommandError.js';
import { getPhotoPath, photoIdSchema } from '../../domain/equipment.js';
import { getMediaUrl } from '../../domain/media.js';
import { idSchema } from '../../domain/schemas.js';
import { buildHandoverAudit } from '../../equipment/audit.js';
import { requirePhotoHandover } from '../../equipment/loadEquipment.js';
import { requireFile, retainFile } from '../../media/storage.js';

export default {
    schema: z.object({ handoverId: idSchema, photoId: photoIdSchema, url: z.string() }),
    listPrefetchKeys: ({ handoverId }) => [['handovers', handoverId]],
    execute: async (context, { handoverId, photoId, url }) => {
        const { db, writes } = context;
        const handover = await requirePhotoHandover(context, handoverId, photoId);
        const getPhotoUrl = (id) => getMediaUrl(getPhotoPath(handoverId, id));
        if (url !== getPhotoUrl(photoId)) {
            throw new CommandError('invalid_input', `url must be ${getPhotoUrl(photoId)}`, { field: 'url' });
        }
        // `retainFile` writes outside the transaction, which must therefore hold no lock on the file.
        await retainFile(db, await requireFile(createReader(db), getPhotoPath(handoverId, photoId)));
        const attachedUrls = [...handover.photoUrls, url];
        writes.update(`handovers/${handoverId}`, {
            photoUrls: handover.photoIds.map(getPhotoUrl).filter((photoUrl) => attachedUrls.includes(photoUrl)),
        });
        const summary = { photoNumber: handover.photoIds.indexOf(photoId) + 1, photoCount: handover.photoIds.length };
        return { audit: buildHandoverAudit(handover, summary) };
    },
};
