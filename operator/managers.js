import { uniq } from 'es-toolkit/array';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { runUnitOfWork } from '../functions/database/unitOfWork.js';
import { CommandError } from '../functions/domain/CommandError.js';
import { MAX_MANAGER_UNIT_COUNT } from '../functions/domain/limits.js';
import { employeeSchema, orgUnitSchema } from '../functions/domain/records.js';
import { idSchema } from '../functions/domain/schemas.js';
import { requireRecord } from '../functions/scope/access.js';
import { deriveFromEmployee } from '../functions/scope/derivedFields.js';

// Limits of Firebase Authentication.
const MAX_UID_LENGTH = 128;
const MAX_CLAIMS_BYTES = 1000;

const unitIdsSchema = z
    .string()
    .transform((text) => uniq(text.split(',').map((unitId) => unitId.trim())).filter(Boolean))
    .pipe(z.array(idSchema).min(1).max(MAX_MANAGER_UNIT_COUNT))
    .refine(
        (unitIds) => Buffer.byteLength(JSON.stringify({ unitIds })) <= MAX_CLAIMS_BYTES,
        `must fit in the ${MAX_CLAIMS_BYTES} bytes of a token's claims`,
    );

const assertLoginIsFree = async ({ db, reader }, managerId, loginEmail) => {
    const managers = await reader.list(db.collection('managers').where('loginEmail', '==', loginEmail));
    const holder = managers.find(({ id, active }) => id !== managerId && active !== false);
    if (holder) {
        throw new CommandError('invalid_input', `login ${loginEmail} is linked to active manager ${holder.id}`);
    }
};

export const linkManager = {
    usage: '--manager <id> --employee <id> --login <address> --units <id,...>',
    schema: z.strictObject({
        manager: idSchema.max(MAX_UID_LENGTH),
        employee: idSchema,
        login: z
            .string()
            .trim()
            .toLowerCase()
            .pipe(z.email({ pattern: z.regexes.html5Email })),
        units: unitIdsSchema,
    }),
    execute: (db, { manager: managerId, employee: employeeId, login: loginEmail, units: unitIds }) =>
        runUnitOfWork(db, async ({ reader, writes }) => {
            const [stored, employee] = await Promise.all([
                reader.get('managers', managerId),
                requireRecord(reader, 'employees', employeeId, employeeSchema),
                ...unitIds.map((unitId) => requireRecord(reader, 'orgUnits', unitId, orgUnitSchema)),
            ]);
            if (!employee.active) {
                throw new CommandError('invalid_input', `employee ${employeeId} is inactive`);
            }
            await assertLoginIsFree({ db, reader }, managerId, loginEmail);
            writes.set(
                `managers/${managerId}`,
                {
                    employeeId,
                    loginEmail,
                    unitIds,
                    active: true,
                    ...(await deriveFromEmployee(reader, { employeeId })),
                    // The account that was bound holds sessions under this manager's id.
                    ...(stored?.subjects && { subjects: FieldValue.delete(), sessionsRevokedAt: new Date() }),
                },
                { merge: true },
            );
            return `Manager ${managerId} signs in as ${loginEmail} and manages ${unitIds.join(', ')}.`;
        }),
};

export const revokeManager = {
    usage: '--manager <id>',
    schema: z.strictObject({ manager: idSchema }),
    execute: (db, { manager: managerId }) =>
        runUnitOfWork(db, async ({ reader, writes }) => {
            const { active } = await requireRecord(reader, 'managers', managerId, z.looseObject({}));
            if (active !== false) {
                writes.update(`managers/${managerId}`, { active: false, sessionsRevokedAt: new Date() });
            }
            return `Manager ${managerId} has no access.`;
        }),
};
