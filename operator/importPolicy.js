import { intersection } from 'es-toolkit/array';
import { z } from 'zod';
import { createReader } from '../functions/database/reader.js';
import { currencySchema } from '../functions/domain/money.js';
import { policySchema } from '../functions/domain/policy.js';
import { orgUnitSchema } from '../functions/domain/records.js';
import { dateSchema, idSchema } from '../functions/domain/schemas.js';
import { getIsoWeekday } from '../functions/domain/time.js';
import { getPolicy, getUnitPath, requireRecord } from '../functions/scope/access.js';
import { readJsonFile } from './readJsonFile.js';

const policyFileSchema = z
    .strictObject({
        ...policySchema.omit({ id: true }).shape,
        currency: currencySchema.nullish(),
        workingWeekendDates: z
            .array(dateSchema.refine((date) => getIsoWeekday(date) > 5, 'must be a Saturday or a Sunday'))
            .nullish(),
    })
    .refine(
        ({ holidayDates, workingWeekendDates }) =>
            intersection(holidayDates ?? [], workingWeekendDates ?? []).length === 0,
        'holidayDates and workingWeekendDates must have no date in common',
    );

const listUnitIdsWithoutHolidays = async (db, year) => {
    const reader = createReader(db);
    const units = await reader.list(db.collection('orgUnits'));
    const policies = await Promise.all(
        units.map(async ({ id }) => getPolicy(reader, (await getUnitPath(reader, id)) ?? [])),
    );
    return units
        .filter((_, index) => !policies[index].holidayDates.some((date) => date.startsWith(year)))
        .map(({ id }) => id);
};

export const importPolicy = {
    usage: '--unit <id> --file <path>',
    schema: z.strictObject({ unit: idSchema, file: z.string() }),
    execute: async (db, { unit: unitId, file: filePath }) => {
        const policy = readJsonFile(filePath, policyFileSchema);
        await requireRecord(createReader(db), 'orgUnits', unitId, orgUnitSchema);
        await db.doc(`policies/${unitId}`).set(policy);
        const year = String(new Date().getFullYear());
        const uncoveredIds = await listUnitIdsWithoutHolidays(db, year);
        const warning = `Warning: these units have no holidays in ${year}, so every weekday counts as leave: ${uncoveredIds.join(', ')}.`;
        return [`Unit ${unitId} has the policy of ${filePath}.`, ...(uncoveredIds.length > 0 ? [warning] : [])].join(
            '\n',
        );
    },
};
