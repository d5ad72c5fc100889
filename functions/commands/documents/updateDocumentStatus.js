import { z } from 'zod';
import { announceStatus } from '../../documents/announcements.js';
import { buildDocumentAudit } from '../../documents/audit.js';
import { requireDocument } from '../../documents/loadDocument.js';
import { DOCUMENT_STATUSES } from '../../domain/documents/records.js';
import { idSchema } from '../../domain/schemas.js';

export default {
    schema: z.object({ documentId: idSchema, status: z.enum(DOCUMENT_STATUSES) }),
    listPrefetchKeys: ({ documentId }) => [['documents', documentId]],
    execute: async (context, { documentId, status }) => {
        const document = await requireDocument(context, documentId);
        if (status !== document.status) {
            context.writes.update(`documents/${documentId}`, { status, announcedStatus: status });
            await announceStatus(context, { ...document, status });
        }
        return { audit: buildDocumentAudit(document, { previousStatus: document.status, status }) };
    },
};
