import { isEqual } from 'es-toolkit/predicate';
import { deriveId, runUnitOfWork } from '../database/unitOfWork.js';
import { documentSchema } from '../domain/documents/records.js';
import { buildSearchTerms } from '../domain/documents/searchTerms.js';
import { announceStatus } from './announcements.js';

const findOutdatedFields = (record, now) => {
    const document = documentSchema.safeParse(record).data;
    if (!document?.unitPath.length) {
        return null;
    }
    const searchTerms = buildSearchTerms(document);
    const fields = {
        ...(record.createdAt === undefined && { createdAt: new Date(now) }),
        ...(!isEqual(record.searchTerms, searchTerms) && { searchTerms }),
        ...(record.announcedStatus !== record.status && { announcedStatus: record.status }),
    };
    return Object.keys(fields).length > 0 ? fields : null;
};

/**
 * Adds the fields that lists need to a document that was written outside Smena, and announces its status.
 *
 * @type {(change: {db: object, id: string, before: ?object, after: ?object, now: number}) => Promise<void>}
 */
export const synchronizeDocument = async ({ db, id, after, now }) => {
    if (!findOutdatedFields(after, now)) {
        return;
    }
    await runUnitOfWork(db, async (unitOfWork) => {
        const record = await unitOfWork.reader.get('documents', id);
        const fields = findOutdatedFields(record, now);
        if (!fields) {
            return;
        }
        unitOfWork.writes.update(`documents/${id}`, fields);
        const isImportedAsSigned = !record.announcedStatus && record.status === 'signed';
        if (fields.announcedStatus && !isImportedAsSigned) {
            const eventId = deriveId('documents', id, record.status, now);
            await announceStatus({ ...unitOfWork, now, eventId }, documentSchema.parse(record));
        }
    });
};
