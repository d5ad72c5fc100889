import { z } from 'zod';
import { photoIdsSchema } from '../../domain/equipment.js';

/** Tells a device that lost the response to an issue or return whether the caller's handover was recorded. */
export default {
    schema: z.object({ photoIds: photoIdsSchema }),
    isRecorded: false,
    execute: async ({ db, reader, manager }, { photoIds }) => {
        const [handover] = await reader.list(
            db.collection('handovers').where('recordedBy', '==', manager.id).where('photoIds', '==', photoIds).limit(1),
        );
        return { result: { handoverId: handover?.id ?? null } };
    },
};
