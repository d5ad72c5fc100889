import { z } from 'zod';
import { CommandError } from '../../domain/CommandError.js';
import { employeeChangesSchema } from '../../domain/employeeChanges.js';
import { getFullName, managerSchema, orgUnitSchema } from '../../domain/records.js';
import { idSchema } from '../../domain/schemas.js';
import { assertInScope, getEmployeeUnitPath, getUnitPath, requireEmployee, requireRecord } from '../../scope/access.js';
import { getEmployeeName } from '../../scope/derivedFields.js';

const assertNoCycle = async (reader, employeeId, newManager) => {
    // The company backend may have stored a cycle elsewhere in the chain.
    const visitedIds = new Set();
    let superior = newManager;
    while (superior && !visitedIds.has(superior.id)) {
        if (superior.employeeId === employeeId) {
            throw new CommandError(
                'manager_cycle',
                `manager ${newManager.id} is, or reports to, employee ${employeeId}`,
            );
        }
        visitedIds.add(superior.id);
        superior = await reader.get('managers', (await reader.get('employees', superior.employeeId))?.managerId);
    }
};

const assertAssignableManager = async ({ reader, manager: caller }, employeeId, managerId) => {
    const newManager = await requireRecord(reader, 'managers', managerId, managerSchema);
    if (managerId !== caller.id) {
        assertInScope(caller, await getEmployeeUnitPath(reader, newManager.employeeId), 'managers', managerId);
    }
    if (!newManager.active) {
        throw new CommandError('invalid_input', `manager ${managerId} is inactive`, { field: 'changes.managerId' });
    }
    await assertNoCycle(reader, employeeId, newManager);
};

const requireUnitPath = async ({ reader, manager }, unitId) => {
    const unit = await requireRecord(reader, 'orgUnits', unitId, orgUnitSchema);
    const unitPath = await getUnitPath(reader, unitId, unit.unitPath);
    assertInScope(manager, unitPath, 'orgUnits', unitId);
    return unitPath;
};

/** An audit event shows names in place of ids. */
const describeValue = async (reader, field, value) => {
    if (field === 'managerId') {
        return getEmployeeName(reader, (await reader.get('managers', value))?.employeeId);
    }
    return field === 'homeUnitId' ? (await reader.get('orgUnits', value)).name : value;
};

const describeChanges = (reader, employee, changes) =>
    Promise.all(
        Object.entries(changes).map(async ([field, value]) => ({
            field,
            before: await describeValue(reader, field, employee[field]),
            after: await describeValue(reader, field, value),
        })),
    );

export default {
    schema: z.object({ employeeId: idSchema, changes: employeeChangesSchema }),
    execute: async (context, { employeeId, changes }) => {
        const employee = await requireEmployee(context, employeeId);
        if (changes.managerId) {
            await assertAssignableManager(context, employeeId, changes.managerId);
        }
        const unitPath = changes.homeUnitId ? await requireUnitPath(context, changes.homeUnitId) : employee.unitPath;
        // The employee's trigger moves their other records, as it does for a move by the company backend.
        context.writes.update(`employees/${employeeId}`, { ...changes, unitPath });
        return {
            audit: {
                targetType: 'employee',
                targetId: employeeId,
                employeeId,
                employeeIds: [employeeId],
                summary: {
                    employeeName: getFullName(employee),
                    changes: await describeChanges(context.reader, employee, changes),
                },
            },
        };
    },
};
