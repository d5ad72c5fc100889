import { sumBy } from 'es-toolkit/math';
import { listComponents } from './components.js';
import { getRosterPenalty, listGroups, subtractRoster } from './model.js';

/** Exceeds any difference in penalty, so that filling a slot always comes first. */
const FILLED_SLOT_VALUE = 1e9;

const getRosterCost = (employee, roster) => getRosterPenalty(employee, roster) - FILLED_SLOT_VALUE * roster.length;

/** The best feasible solution so far. */
export class Incumbent {
    improvementCount = 0;

    /** @param {ReturnType<import('./model.js').compileModel>} model */
    constructor({ groups, employees }) {
        this.groups = groups;
        this.employees = employees;
        this.rosters = employees.map(() => []);
    }

    /**
     * Takes what is better from another feasible solution. The rosters that differ fall into components that
     * exchange slots only among themselves, so each component is accepted on its own.
     *
     * @type {(otherRosters: number[][]) => boolean} Whether the solution improved.
     */
    mergeRosters(otherRosters) {
        const { employees, rosters } = this;
        const changedGroups = employees.map((employee, index) =>
            rosters[index] === otherRosters[index]
                ? []
                : listGroups(employee, [
                      ...subtractRoster(rosters[index], otherRosters[index]),
                      ...subtractRoster(otherRosters[index], rosters[index]),
                  ]),
        );
        const getCostChange = (index) =>
            getRosterCost(employees[index], otherRosters[index]) - getRosterCost(employees[index], rosters[index]);
        let isImproved = false;
        for (const employeeIndexes of listComponents(changedGroups, this.groups.length)) {
            const costChange = sumBy(employeeIndexes, getCostChange);
            if (costChange <= 0) {
                employeeIndexes.forEach((index) => (rosters[index] = otherRosters[index]));
            }
            isImproved ||= costChange < 0;
        }
        this.improvementCount += Number(isImproved);
        return isImproved;
    }

    /** @type {() => {slotId: string, employeeId: string}[]} */
    buildAssignments() {
        const freeSlotIds = this.groups.map(({ slotIds }) => [...slotIds]);
        return this.employees.flatMap(({ id, groupIndexes }, index) =>
            this.rosters[index].map((option) => ({
                slotId: freeSlotIds[groupIndexes[option]].shift(),
                employeeId: id,
            })),
        );
    }
}
