import { parseTime } from '@smena/functions/domain/time';
import { z } from 'zod';

/** Parses a typed time of day to `HH:mm`. */
export const timeTextSchema = z.string().transform(parseTime).pipe(z.string('common.validation.time'));
