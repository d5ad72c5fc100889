import { createCallable } from '../callables/callable.js';
import { authenticateManager } from '../callables/session.js';
import { createReader } from '../database/reader.js';
import { downloadMedia } from './downloadMedia.js';
import { uploadMedia } from './uploadMedia.js';

const createMediaCallable = (db, handleRequest) =>
    createCallable({ memory: '512MiB', concurrency: 20, timeoutSeconds: 120 }, async ({ auth, data }) => {
        const reader = createReader(db);
        const now = Date.now();
        return handleRequest({ db, reader, now, manager: await authenticateManager(reader, auth, now) }, data);
    });

export default ({ db }) => ({
    uploadMedia: createMediaCallable(db, uploadMedia),
    downloadMedia: createMediaCallable(db, downloadMedia),
});
