import { contractSchema, documentSchema } from '@smena/functions/domain/documents/records';
import { templateSchema } from '@smena/functions/domain/documents/templates';
import { sumBy } from 'es-toolkit/math';
import { getServices } from '../context/appServices';
import { executeCommand } from './command.service';
import { submitCommand } from './request.service';

/** @typedef {import('./listener.service').QuerySpec} QuerySpec */

const DOCUMENTS = { collection: 'documents', schema: documentSchema };
const NEWEST_FIRST = [['createdAt', 'desc']];

const listStatusFilters = (status) => (status ? [['status', '==', status]] : []);

export const TEMPLATES_QUERY = { collection: 'documentTemplates', orderBy: [['name']], schema: templateSchema };

/** @type {(documentId: string) => QuerySpec} */
export const getDocumentQuery = (documentId) => ({ ...DOCUMENTS, id: documentId });

/** @type {(status: ?string) => QuerySpec} */
export const getDocumentsQuery = (status) => ({
    ...DOCUMENTS,
    isScoped: true,
    where: listStatusFilters(status),
    orderBy: NEWEST_FIRST,
});

/** @type {(status: ?string, terms: string[]) => QuerySpec} Unordered, since an order would need an index per term. */
export const getDocumentSearchQuery = (status, terms) => ({
    ...DOCUMENTS,
    isScoped: true,
    where: [...listStatusFilters(status), ...terms.map((term) => [`searchTerms.${term}`, '==', true])],
});

/** @type {(employeeId: string) => QuerySpec} */
export const getEmployeeDocumentsQuery = (employeeId) => ({
    ...DOCUMENTS,
    where: [['employeeId', '==', employeeId]],
    orderBy: NEWEST_FIRST,
});

/** @type {(employeeId: string) => QuerySpec} */
export const getContractsQuery = (employeeId) => ({
    collection: 'contracts',
    where: [['employeeId', '==', employeeId]],
    schema: contractSchema,
});

/** @type {(payload: {templateId: string, employeeId: string, fieldValues: object, date: string}) => Promise<{documentId: string}>} */
export const generateDocument = (payload) => submitCommand('generateDocument', payload, { createsRecord: true });

/** @type {(documentId: string, status: string) => Promise<object>} */
export const updateDocumentStatus = (documentId, status) =>
    submitCommand('updateDocumentStatus', { documentId, status });

/** @type {(qrCode: string) => Promise<{documentId: string}>} */
export const matchDocument = (qrCode) => executeCommand('matchDocument', { qrCode });

/** @type {(documentId: string, files: object[], onProgress: (fraction: number) => void) => Promise<string[]>} Their URLs. */
export const uploadOriginalFiles = async (documentId, files, onProgress) => {
    const countBytes = (fileCount) => sumBy(files.slice(0, fileCount), ({ byteCount }) => byteCount);
    const urls = [];
    for (const [index, file] of files.entries()) {
        const reportProgress = (fraction) =>
            onProgress((countBytes(index) + fraction * file.byteCount) / countBytes(files.length));
        urls.push(await getServices().mediaStore.upload(file, `documents/${documentId}/${file.id}`, reportProgress));
    }
    return urls;
};

/** @type {(documentId: string, urls: string[], allowReplace: boolean) => Promise<object>} */
export const attachSignedOriginal = (documentId, urls, allowReplace) =>
    submitCommand('attachSignedOriginal', { documentId, urls, allowReplace });
