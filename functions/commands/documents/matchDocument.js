import { z } from 'zod';
import { CommandError } from '../../domain/CommandError.js';
import { isInScope } from '../../domain/records.js';
import { getEmployeeUnitPath } from '../../scope/access.js';

/** The capacity of the largest QR code. */
const MAX_QR_CODE_LENGTH = 7089;
const MAX_CANDIDATE_COUNT = 20;

export default {
    schema: z.object({ qrCode: z.string().trim().max(MAX_QR_CODE_LENGTH) }),
    isRecorded: false,
    execute: async ({ db, reader, manager }, { qrCode }) => {
        const query = db.collection('documents').where('qrCode', '==', qrCode).limit(MAX_CANDIDATE_COUNT);
        for (const { id, employeeId } of qrCode ? await reader.list(query) : []) {
            if (isInScope(await getEmployeeUnitPath(reader, employeeId), manager.unitIds)) {
                return { result: { documentId: id } };
            }
        }
        throw new CommandError('unknown_document', `qrCode matches no document in the scope of manager ${manager.id}`);
    },
};
