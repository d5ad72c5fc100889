import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { announceStatus } from '../../documents/announcements.js';
import { buildDocumentAudit } from '../../documents/audit.js';
import { requireDocument } from '../../documents/loadDocument.js';
import { storeOriginal } from '../../documents/storeOriginal.js';
import { CommandError } from '../../domain/CommandError.js';
import { isAlreadySigned } from '../../domain/documents/records.js';
import { MAX_SIGNED_PAGE_COUNT } from '../../domain/limits.js';
import { idSchema } from '../../domain/schemas.js';

export default {
    schema: z.object({
        documentId: idSchema,
        urls: z.array(z.string().max(2048)).min(1).max(MAX_SIGNED_PAGE_COUNT),
        allowReplace: z.boolean().nullish(),
    }),
    listPrefetchKeys: ({ documentId }) => [['documents', documentId]],
    execute: async (context, { documentId, urls, allowReplace }) => {
        const document = await requireDocument(context, documentId);
        if (isAlreadySigned(document) && !allowReplace) {
            throw new CommandError('already_signed', `document ${documentId} is signed and allowReplace is not set`);
        }
        const signedUrl = await storeOriginal(context.db, documentId, urls);
        const signedAt = new Date(context.now);
        const isReplacement = Boolean(document.signedUrl) && document.signedUrl !== signedUrl;
        context.writes.update(`documents/${documentId}`, {
            status: 'signed',
            announcedStatus: 'signed',
            signedUrl,
            signedAt,
            ...(isReplacement && {
                previousOriginals: FieldValue.arrayUnion({ url: document.signedUrl, replacedAt: signedAt }),
            }),
        });
        if (document.status !== 'signed') {
            await announceStatus(context, { ...document, status: 'signed' });
        }
        return {
            audit: buildDocumentAudit(document, {
                previousStatus: document.status,
                fileCount: urls.length,
                isReplacement,
            }),
        };
    },
};
