import { buffer } from 'node:stream/consumers';
import { Semaphore } from 'es-toolkit/promise';
import { createReader } from '../database/reader.js';
import { deriveId } from '../database/unitOfWork.js';
import { CommandError } from '../domain/CommandError.js';
import { assertOriginalFiles } from '../domain/documents/signedOriginal.js';
import { getMediaPath, getMediaUrl, PDF_TYPE } from '../domain/media.js';
import { buildFileRecords, requireFile, retainFile, streamFile } from '../media/storage.js';

/** Combining holds every page in memory, so an instance cannot do it at its full request concurrency. */
const combiningSemaphore = new Semaphore(2);

const requireUpload = async (reader, documentId, url) => {
    const path = getMediaPath(url);
    const file = path?.startsWith(`documents/${documentId}/`) && (await requireFile(reader, path));
    if (!file?.uploadedBy) {
        throw new CommandError('invalid_input', `urls: ${url} is not an upload of document ${documentId}`, {
            field: 'urls',
        });
    }
    return file;
};

const storeCombinedImages = async (db, documentId, files) => {
    const { combineImages } = await import('../pdf/combineImages.js');
    const images = await Promise.all(
        files.map(async (file) => ({ ...file, content: await buffer(streamFile(db, file)) })),
    );
    const { createdAt } = files[0];
    const path = `documents/${documentId}/${deriveId(createdAt, ...files.map(({ sha256 }) => sha256))}`;
    for (const [recordPath, record] of buildFileRecords(
        path,
        await combineImages(images, createdAt),
        PDF_TYPE,
        createdAt,
    )) {
        await db.doc(recordPath).set(record);
    }
    return getMediaUrl(path);
};

/**
 * Makes one permanent PDF of a document's uploads and returns its URL. A file can exceed the size limit of a
 * transaction, so this runs outside the command's and is idempotent.
 *
 * @type {(db: FirebaseFirestore.Firestore, documentId: string, urls: string[]) => Promise<string>}
 */
export const storeOriginal = async (db, documentId, urls) => {
    const reader = createReader(db);
    const files = await Promise.all(urls.map((url) => requireUpload(reader, documentId, url)));
    assertOriginalFiles(files);
    if (files[0].contentType !== PDF_TYPE) {
        await combiningSemaphore.acquire();
        return storeCombinedImages(db, documentId, files).finally(() => combiningSemaphore.release());
    }
    await retainFile(db, files[0]);
    return urls[0];
};
