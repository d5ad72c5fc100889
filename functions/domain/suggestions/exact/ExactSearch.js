import { sum, sumBy } from 'es-toolkit/math';
import { BranchAndPrice } from './BranchAndPrice.js';
import { ChainRepair } from '../ChainRepair.js';
import { ColumnGeneration } from './ColumnGeneration.js';
import { getMaxPenalty, getRosterPenalty } from '../model.js';
import { Submodel } from './Submodel.js';

/** Filling a slot comes first. That search may never end, so after this it takes turns with the one for the penalty. */
const EXCLUSIVE_ITERATIONS_PER_GROUP = 6;
const MAX_POOL_REDUCED_COST = 20;

/** Reassigns some employees optimally. No other employee may take one of their free slots until it ends. */
export class ExactSearch {
    isTruncated = false;

    /**
     * @param {import('../index.js').SearchContext} context
     * @param {number[]} employeeIndexes
     * @param {{isComponent: boolean}} settings Whether nobody else can take their slots. Only then do the prices and
     *     proofs hold for the whole model, and go into `context`.
     */
    constructor(context, employeeIndexes, { isComponent }) {
        this.context = context;
        this.employeeIndexes = employeeIndexes;
        this.isComponent = isComponent;
        this.submodel = new Submodel(context.model, context.incumbent.rosters, employeeIndexes);
        this.repair = new ChainRepair(this.submodel, context.budget);
        this.slotCount = sum(this.submodel.demands);
    }

    /** @type {() => Generator} Ends when the incumbent is optimal for these employees. */
    *optimize() {
        const exclusiveCount = this.isComponent ? EXCLUSIVE_ITERATIONS_PER_GROUP * this.submodel.demands.length : 0;
        for (let unfilledCount = Infinity; this.countUnfilled() < unfilledCount;) {
            unfilledCount = this.countUnfilled();
            let searches = [this.fillOneMoreSlot(unfilledCount), this.minimizePenalty(unfilledCount)];
            for (let iteration = 0; searches.length > 0 && this.countUnfilled() === unfilledCount; iteration += 1) {
                const activeCount = iteration < exclusiveCount ? 1 : searches.length;
                searches = searches.filter((search, index) => index >= activeCount || !search.next().done);
                yield;
            }
        }
        this.recordProof(this.context.unsolvedIndexes);
    }

    *fillOneMoreSlot(unfilledCount) {
        if (unfilledCount > 0 && this.context.fillableIndexes.has(this.employeeIndexes[0])) {
            yield* this.minimizePenalty(unfilledCount - 1);
            if (this.countUnfilled() === unfilledCount) {
                this.recordProof(this.context.fillableIndexes);
            }
        }
    }

    /** Searches the solutions that leave exactly `unfilledCount` slots empty. */
    *minimizePenalty(unfilledCount) {
        const { submodel } = this;
        const { incumbent, pool, getRandom } = this.context;
        const relaxation = new ColumnGeneration(submodel, {
            unfilledCount,
            getRandom,
            prices: new Float64Array(submodel.parentGroups.map((group) => pool.prices[group])),
            rosterLists: this.employeeIndexes.map((parentIndex, index) =>
                submodel.restrictRosters(index, [incumbent.rosters[parentIndex], ...pool.rosterLists[parentIndex]]),
            ),
        });
        const tree = new BranchAndPrice(relaxation, {
            getPenaltyLimit: () => this.getPenaltyLimit(unfilledCount),
            onRosters: (rosters) => this.mergeRosters(this.repair.repairRosters(rosters, relaxation.simplex.prices)),
        });
        const bound = yield* relaxation.solve(-Infinity, tree.getCutoff);
        if (bound <= tree.getCutoff()) {
            if (this.isComponent) {
                this.updatePool(relaxation);
            }
            yield* tree.searchNode(bound);
        }
        this.isTruncated ||= relaxation.optimizers.some(({ isTruncated }) => isTruncated);
    }

    countUnfilled() {
        return this.slotCount - sumBy(this.employeeIndexes, (index) => this.context.incumbent.rosters[index].length);
    }

    /** The penalty under which a solution with `unfilledCount` empty slots beats the incumbent. */
    getPenaltyLimit(unfilledCount) {
        const { model, incumbent } = this.context;
        return unfilledCount < this.countUnfilled()
            ? sumBy(this.submodel.employees, getMaxPenalty)
            : sumBy(this.employeeIndexes, (index) =>
                  getRosterPenalty(model.employees[index], incumbent.rosters[index]),
              );
    }

    mergeRosters(rosters) {
        const allRosters = [...this.context.incumbent.rosters];
        this.employeeIndexes.forEach((parentIndex, index) => {
            allRosters[parentIndex] = this.submodel.expandRoster(index, rosters[index]);
        });
        this.context.incumbent.mergeRosters(allRosters);
    }

    updatePool(relaxation) {
        const { prices, rosterLists } = this.context.pool;
        const sets = relaxation.selectSets(MAX_POOL_REDUCED_COST);
        this.submodel.parentGroups.forEach((group, index) => (prices[group] = relaxation.simplex.prices[index]));
        this.employeeIndexes.forEach((parentIndex, index) => {
            rosterLists[parentIndex] = sets[index].map(({ roster }) => this.submodel.expandRoster(index, roster));
        });
    }

    recordProof(openIndexes) {
        if (this.isComponent && !this.isTruncated) {
            this.employeeIndexes.forEach((index) => openIndexes.delete(index));
        }
    }
}
