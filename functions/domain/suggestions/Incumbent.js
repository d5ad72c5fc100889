import { countMinutes, getLoadPenalty } from './model.js';

/** Exceeds any difference in penalty, so that filling a slot always comes first. */
const FILLED_SLOT_VALUE = 1e9;
const NO_GROUP = -1;

const getRosterCost = (employee, roster) =>
    roster.reduce(
        (sum, option) => sum + employee.affinityCosts[option] - FILLED_SLOT_VALUE,
        getLoadPenalty(countMinutes(employee, roster), employee.targetMinutes),
    );

/** The best feasible solution so far. */
export class Incumbent {
    /** @param {ReturnType<import('./model.js').compileModel>} model */
    constructor({ groups, employees }) {
        this.groups = groups;
        this.employees = employees;
        this.rosters = employees.map(() => []);
        this.parents = new Int32Array(groups.length);
    }

    findRoot(group) {
        const { parents } = this;
        let root = group;
        while (parents[root] !== root) {
            parents[root] = parents[parents[root]];
            root = parents[root];
        }
        return root;
    }

    /** Unites `root` with each group that is in `roster` and not in `otherRoster`, and returns the resulting root. */
    uniteDifference(root, { groupIndexes }, roster, otherRoster) {
        let unitedRoot = root;
        for (const option of roster) {
            if (!otherRoster.includes(option)) {
                const groupRoot = this.findRoot(groupIndexes[option]);
                unitedRoot = unitedRoot === NO_GROUP ? groupRoot : unitedRoot;
                this.parents[groupRoot] = unitedRoot;
            }
        }
        return unitedRoot;
    }

    /**
     * Takes what is better from another feasible solution. The rosters that differ fall into components that
     * exchange slots only among themselves, so each component is accepted on its own.
     *
     * @type {(otherRosters: number[][]) => boolean} Whether the solution improved.
     */
    mergeRosters(otherRosters) {
        const differences = [];
        this.parents.forEach((_, group) => (this.parents[group] = group));
        this.employees.forEach((employee, index) => {
            const ownRoster = this.rosters[index];
            const roster = otherRosters[index];
            const root = this.uniteDifference(
                this.uniteDifference(NO_GROUP, employee, roster, ownRoster),
                employee,
                ownRoster,
                roster,
            );
            if (root !== NO_GROUP) {
                differences.push({
                    index,
                    roster,
                    root,
                    costChange: getRosterCost(employee, roster) - getRosterCost(employee, ownRoster),
                });
            }
        });
        const costChanges = new Float64Array(this.groups.length);
        differences.forEach(({ root, costChange }) => (costChanges[this.findRoot(root)] += costChange));
        differences
            .filter(({ root }) => costChanges[this.findRoot(root)] <= 0)
            .forEach(({ index, roster }) => (this.rosters[index] = roster));
        return costChanges.some((costChange) => costChange < 0);
    }

    /** The unfilled slot count of each group. */
    get shortages() {
        const shortages = Int32Array.from(this.groups, ({ slotIds }) => slotIds.length);
        this.employees.forEach(({ groupIndexes }, index) =>
            this.rosters[index].forEach((option) => (shortages[groupIndexes[option]] -= 1)),
        );
        return shortages;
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
