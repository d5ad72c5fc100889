import { z } from 'zod';
import { decisionFields } from './decisions.js';
import { amountSchema, currencySchema, storedAmountSchema } from './money.js';
import { scopedRecordSchema } from './records.js';
import { commentSchema, idSchema, withDefault } from './schemas.js';

export const bonusInputSchema = z.object({
    employeeId: idSchema,
    amount: amountSchema,
    currency: currencySchema,
    reason: commentSchema.min(1),
});

export const bonusSchema = scopedRecordSchema.extend({
    ...decisionFields,
    employeeId: idSchema,
    employeeName: withDefault(z.string(), ''),
    amount: storedAmountSchema,
    currency: z.string().trim().toUpperCase(),
    reason: z.string().catch(''),
    status: z.enum(['pending', 'approved', 'rejected']),
    requestedByName: withDefault(z.string()),
});
