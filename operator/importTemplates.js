import { z } from 'zod';
import { runUnitOfWork } from '../functions/database/unitOfWork.js';
import { templateSchema } from '../functions/domain/documents/templates.js';
import { LOCALES } from '../functions/domain/formatting.js';
import { idSchema, lineSchema, withDefault } from '../functions/domain/schemas.js';
import { readJsonFile } from './readJsonFile.js';

const hasBalancedPlaceholders = (body) => body.split('{{').length === body.split('}}').length;

const normalizeLocale = (tag) => LOCALES.find((locale) => locale.toLowerCase() === tag.toLowerCase()) ?? tag;

const templatesFileSchema = z.record(
    idSchema,
    z.strictObject({
        name: lineSchema,
        fields: templateSchema.shape.fields,
        body: templateSchema.shape.body.refine(hasBalancedPlaceholders, 'must close every {{ with }}'),
        locale: withDefault(lineSchema.overwrite(normalizeLocale).pipe(z.enum(LOCALES))),
    }),
);

export const importTemplates = {
    usage: '--file <path>',
    schema: z.strictObject({ file: z.string() }),
    execute: async (db, { file: filePath }) => {
        const entries = Object.entries(readJsonFile(filePath, templatesFileSchema));
        await runUnitOfWork(db, async ({ writes }) =>
            entries.forEach(([id, template]) => writes.set(`documentTemplates/${id}`, template)),
        );
        return `Templates imported: ${entries.length}.`;
    },
};
