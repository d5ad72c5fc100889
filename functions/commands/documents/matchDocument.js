import { z } from 'zod';
import { CommandError } from '../../domain/CommandError.js';
import { isInScope } from '../../domain/records.js';
import { getEmployeeUnitPath } from '../../scope/access.js';

/** Below the 1,500 bytes that Firestore indexes. */
const MAX_QR_CODE_BYTES = 1400;
const MAX_CANDIDATE_COUNT = 20;

export default {
    schema: z.object({ qrCode: z.string().trim() }),
    isRecorded: false,
    execute: async ({ db, reader, manager }, { qrCode }) => {
        const query = db.collection('documents').where('qrCode', '==', qrCode).limit(MAX_CANDIDATE_COUNT);
        const isQueryable = qrCode !== '' && Buffer.byteLength(qrCode) <= MAX_QR_CODE_BYTES;
        for (const { id, employeeId } of isQueryable ? await reader.list(query) : []) {
            if (isInScope(await getEmployeeUnitPath(reader, employeeId), manager.unitIds)) {
                return { result: { documentId: id } };
            }
        }
        throw new CommandError('unknown_document', `qrCode matches no document in the scope of manager ${manager.id}`);
    },
};
