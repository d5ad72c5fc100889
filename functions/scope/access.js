// Scope decisions. They follow the current unit, location and employee records, never a stored `unitPath`.
import { CommandError } from '../domain/CommandError.js';
import { policySchema, resolvePolicy } from '../domain/policy.js';
import { employeeSchema, isInScope, locationSchema, parseRecords } from '../domain/records.js';

/**
 * Walks from `unitId` to the root.
 *
 * @param {object} reader
 * @param {string} unitId
 * @param {string[]} [expectedPath] Units to prefetch in one request.
 * @returns {Promise<string[] | null>} Nearest first; null when a unit is missing or the chain is cyclic.
 */
export const getUnitPath = async (reader, unitId, expectedPath) => {
    if (Array.isArray(expectedPath)) {
        await Promise.all(expectedPath.map((id) => reader.get('orgUnits', id)));
    }
    const unitPath = [];
    let currentId = unitId;
    do {
        const unit = await reader.get('orgUnits', currentId);
        if (!unit || unitPath.includes(currentId)) {
            return null;
        }
        unitPath.push(currentId);
        currentId = unit.parentId;
    } while (currentId);
    return unitPath;
};

/** @type {(reader: object, employeeId: string) => Promise<string[] | null>} */
export const getEmployeeUnitPath = async (reader, employeeId) => {
    const employee = await reader.get('employees', employeeId);
    return getUnitPath(reader, employee?.homeUnitId, employee?.unitPath);
};

/** @type {(reader: object, locationId: string) => Promise<string[] | null>} */
export const getLocationUnitPath = async (reader, locationId) => {
    const location = await reader.get('locations', locationId);
    return getUnitPath(reader, location?.unitId, location?.unitPath);
};

/** @type {(reader: object, unitPath: string[]) => Promise<object>} */
export const getPolicy = async (reader, unitPath) =>
    resolvePolicy(unitPath, parseRecords(policySchema, await reader.getMany('policies', unitPath)));

/**
 * Refuses with `not_found` when the record is missing or does not match `schema`.
 *
 * @type {(reader: object, collection: string, id: string, schema: import('zod').ZodType) => Promise<object>}
 */
export const requireRecord = async (reader, collection, id, schema) => {
    const record = await reader.get(collection, id);
    const { data, error } = schema.safeParse(record);
    if (error) {
        const problem = record ? `has an invalid ${error.issues[0].path.join('.')}` : 'does not exist';
        throw new CommandError('not_found', `${collection}/${id} ${problem}`, { collection, id });
    }
    return data;
};

/** @type {(manager: {id: string, unitIds: string[]}, unitPath: ?string[], collection: string, id: string) => void} */
export const assertInScope = (manager, unitPath, collection, id) => {
    if (!isInScope(unitPath, manager.unitIds)) {
        throw new CommandError('out_of_scope', `${collection}/${id} is outside the scope of manager ${manager.id}`, {
            collection,
            id,
        });
    }
};

const createScopedLoader =
    (collection, schema, getPath) =>
    async ({ reader, manager }, id) => {
        const record = await requireRecord(reader, collection, id, schema);
        const unitPath = await getPath(reader, id);
        assertInScope(manager, unitPath, collection, id);
        return { ...record, unitPath };
    };

/** @type {(context: object, employeeId: string) => Promise<object>} In the caller's scope, with a current `unitPath`. */
export const requireEmployee = createScopedLoader('employees', employeeSchema, getEmployeeUnitPath);

/** @type {(context: object, locationId: string) => Promise<object>} In the caller's scope, with a current `unitPath`. */
export const requireLocation = createScopedLoader('locations', locationSchema, getLocationUnitPath);
