import { z } from 'zod';
import { parseInput } from '../callables/callable.js';
import { CommandError } from '../domain/CommandError.js';
import { countChunks } from '../domain/media.js';
import { assertCanRead, mediaPathSchema } from './access.js';
import { readChunk, requireFile } from './storage.js';

const requestSchema = z.object({ path: mediaPathSchema, chunkIndex: z.int().min(0) });

/** @type {(context: object, input: *) => Promise<{contentType: string, byteCount: number, data: string}>} One chunk. */
export const downloadMedia = async (context, input) => {
    const { path, chunkIndex } = parseInput(requestSchema, input);
    await assertCanRead(context, path);
    const file = await requireFile(context.reader, path);
    if (chunkIndex >= countChunks(file.byteCount)) {
        throw new CommandError('invalid_input', `chunkIndex ${chunkIndex} is past the end of ${path}`, {
            field: 'chunkIndex',
        });
    }
    const data = await readChunk(context.db, file, chunkIndex);
    return { contentType: file.contentType, byteCount: file.byteCount, data: data.toString('base64') };
};
