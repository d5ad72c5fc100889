import { z } from 'zod';
import { scopedRecordSchema } from '../records.js';
import { dateSchema, idSchema, withDefault } from '../schemas.js';
import { countDaysBetween } from '../time.js';

export const DOCUMENT_STATUSES = ['draft', 'issued', 'awaiting_signature', 'signed', 'archived'];

const CONTRACT_NOTICE_DAYS = 30;

export const documentSchema = scopedRecordSchema.extend({
    employeeId: idSchema,
    employeeName: withDefault(z.string(), ''),
    title: z.string(),
    status: z.enum(DOCUMENT_STATUSES),
    copyUrl: withDefault(z.string()),
    signedUrl: withDefault(z.string()),
    signedAt: z.number().nullable().catch(null),
    createdAt: z.number().nullable().catch(null),
    previousOriginals: z.array(z.object({ url: z.string(), replacedAt: z.number() })).catch([]),
});

export const contractSchema = z.object({
    id: z.string(),
    employeeId: idSchema,
    type: z.string(),
    start: dateSchema,
    end: withDefault(dateSchema),
    fileUrl: withDefault(z.string()),
});

/** @type {(record: {status: string, signedUrl: ?string}) => boolean} True when a new original needs confirmation. */
export const isAlreadySigned = ({ status, signedUrl }) => status === 'signed' || Boolean(signedUrl);

/** @type {(contract: {start: string, end: ?string}, today: string) => 'ended' | 'ending' | 'upcoming' | 'active'} */
export const getContractState = ({ start, end }, today) => {
    if (end && end < today) {
        return 'ended';
    }
    if (end && countDaysBetween(today, end) <= CONTRACT_NOTICE_DAYS) {
        return 'ending';
    }
    return start > today ? 'upcoming' : 'active';
};
