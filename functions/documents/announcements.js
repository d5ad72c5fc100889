import { notifyManagers, pushToEmployee } from '../notifications/notify.js';

/**
 * Announces the status that `document` has just entered. The caller stores it as `announcedStatus`, by which the
 * trigger recognises a change that the company backend made.
 *
 * @type {(context: import('../notifications/notify.js').EventContext, document: object) => Promise<void>}
 */
export const announceStatus = async (context, document) => {
    const { id, title, status, employeeId, employeeName } = document;
    const message = { type: 'document', targetType: 'document', targetId: id, params: { title, employeeName } };
    if (status === 'awaiting_signature') {
        pushToEmployee(context, employeeId, { ...message, messageKey: 'documents.awaitingSignature' });
    } else if (status === 'signed') {
        await notifyManagers(context, document, { ...message, messageKey: 'documents.signed' });
    }
};
