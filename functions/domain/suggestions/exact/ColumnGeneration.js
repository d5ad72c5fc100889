import { DualSimplex } from './DualSimplex.js';
import { getRosterPenalty, listGroups } from '../model.js';
import { RosterOptimizer } from '../RosterOptimizer.js';

/** Each column costs up to this much less than its roster, at random, so that ties cannot make the simplex cycle. */
const COST_PERTURBATION = 1e-3;
const MIN_REDUCED_COST = 1e-4;
/** The relaxation counts as solved when its bound is this close to the objective. */
const BOUND_TOLERANCE = 0.5;
/** The simplex runs this far past the cutoff, so that a few new columns do not bring the bound back under it. */
const CUTOFF_MARGIN = 20;
/** The least step of the level in `solve` grows with the employee count, up to this many employees. */
const [LEVEL_STEP_PER_EMPLOYEE, MAX_STEP_EMPLOYEE_COUNT] = [2, 70];

/**
 * The linear relaxation in which each employee works a mix of whole rosters and exactly `unfilledCount` slots stay
 * empty. Each employee is a set of the simplex, and the unfilled slots are one more.
 */
export class ColumnGeneration {
    /**
     * @param {import('../model.js').Model} model
     * @param {{unfilledCount: number, prices: Float64Array, rosterLists: number[][][], getRandom: () => number}} start
     */
    constructor({ demands, employees }, { unfilledCount, prices, rosterLists, getRandom }) {
        const totals = employees.map(() => 1);
        this.getRandom = getRandom;
        this.optimizers = employees.map((employee) => new RosterOptimizer(employee));
        this.sets = rosterLists.map((rosters, index) =>
            rosters.map((roster) => this.createRosterColumn(index, roster)),
        );
        if (unfilledCount > 0) {
            this.sets.push([...demands.keys()].map((group) => this.createColumn(employees.length, [], [group], 0)));
            totals.push(unfilledCount);
        }
        this.simplex = new DualSimplex(demands, totals, prices);
    }

    createColumn(setIndex, roster, rows, cost) {
        const perturbedCost = cost - COST_PERTURBATION * this.getRandom();
        return { setIndex, roster, rows, cost: perturbedCost, netCost: -Infinity, rate: NaN };
    }

    createRosterColumn(index, roster) {
        const { employee } = this.optimizers[index];
        return this.createColumn(index, roster, listGroups(employee, roster), getRosterPenalty(employee, roster));
    }

    /**
     * Returns a lower bound on the penalty. Unless it exceeds the cutoff, the simplex then holds the optimum.
     * Between two pricing rounds the objective may rise only one step above the best bound: further on, the prices
     * would fit the few known columns and swing widely.
     *
     * @type {(knownBound: number, getCutoff: () => number) => Generator<void, number>}
     */
    *solve(knownBound, getCutoff) {
        const { simplex } = this;
        const minStep = LEVEL_STEP_PER_EMPLOYEE * Math.min(this.optimizers.length, MAX_STEP_EMPLOYEE_COUNT);
        for (let [bestBound, step] = [knownBound, minStep]; ;) {
            const cutoff = getCutoff();
            const level = Math.min(cutoff + CUTOFF_MARGIN, bestBound + step);
            yield* simplex.solve(this.sets, level);
            const bound = simplex.objective + this.addColumns();
            if (bound > cutoff || (simplex.objective < level && simplex.objective - bound <= BOUND_TOLERANCE)) {
                return bound;
            }
            step = bound > bestBound + step / 2 ? 2 * step : Math.max(minStep, bound < bestBound ? step / 2 : step);
            bestBound = Math.max(bestBound, bound);
            yield;
        }
    }

    /** Adds each employee's cheapest roster if its reduced cost is negative, and returns the sum of these costs. */
    addColumns() {
        const { prices, keys } = this.simplex;
        let reducedCostSum = 0;
        this.optimizers.forEach((optimizer, index) => {
            if (optimizer.findCheaperRoster(prices, keys[index].netCost - MIN_REDUCED_COST)) {
                reducedCostSum += optimizer.bestCost - keys[index].netCost;
                this.sets[index].push(this.createRosterColumn(index, optimizer.roster));
            }
        });
        return reducedCostSum;
    }

    /** A copy of `sets` without the rosters whose reduced cost exceeds `maxReducedCost`. */
    selectSets(maxReducedCost) {
        return this.sets.map((columns, index) => {
            const maxNetCost = this.simplex.keys[index].netCost + maxReducedCost;
            return index < this.optimizers.length ? columns.filter(({ netCost }) => netCost <= maxNetCost) : columns;
        });
    }
}
