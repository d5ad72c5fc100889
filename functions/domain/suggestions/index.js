import { minBy } from 'es-toolkit/array';
import { Budget } from './Budget.js';
import { ChainRepair } from './ChainRepair.js';
import { listComponents } from './components.js';
import { ExactSearch } from './exact/ExactSearch.js';
import { Incumbent } from './Incumbent.js';
import { compileModel, hasUniformDuration } from './model.js';
import { searchNeighbourhoods } from './neighbourhoods.js';
import { restartPriceSearch, runInitialPriceSearch } from './priceSearchRuns.js';
import { createRandom } from './random.js';
import { RosterPool } from './RosterPool.js';

const DEFAULT_TIME_LIMIT_MS = 950;
/** A pivot takes time quadratic in the group count, so larger components are searched by neighbourhoods only. */
const MAX_EXACT_GROUP_COUNT = 500;
/** Relative shares of the budget. */
const [COMPONENT_SHARE, NEIGHBOURHOOD_SHARE, RESTART_SHARE] = [6, 4.5, 2];
/** With one shift length the relaxation is nearly integral, so the exact search gets most of the budget. */
const UNIFORM_COMPONENT_SHARE = 60;
/** The run has stalled after this many iterations without an improvement. */
const STALL_ITERATIONS_PER_GROUP = 50;

/**
 * @typedef {object} SearchContext What the searches of one run share.
 * @property {ReturnType<typeof compileModel>} model
 * @property {Budget} budget
 * @property {Incumbent} incumbent
 * @property {RosterPool} pool
 * @property {ChainRepair} repair
 * @property {() => number} getRandom
 * @property {Set<number>} fillableIndexes The employees whose component has no proof of its unfilled count yet.
 * @property {Set<number>} unsolvedIndexes The employees whose component has no proof of optimality yet.
 */

/** One exact search for each set of employees who share no slot with the others. */
const listComponentSearches = (context) => {
    const { employees, demands } = context.model;
    const groupLists = employees.map(({ groupIndexes }) => groupIndexes);
    return listComponents(groupLists, demands.length)
        .map((employeeIndexes) => new ExactSearch(context, employeeIndexes, { isComponent: true }))
        .filter(({ submodel }) => submodel.demands.length <= MAX_EXACT_GROUP_COUNT)
        .map((search) => search.optimize());
};

/** Interleaves the searches until the incumbent is optimal, the run stalls or the budget ends. */
const improveIncumbent = (context, componentSearches) => {
    const { model, budget, incumbent, unsolvedIndexes } = context;
    const componentShare = hasUniformDuration(model.groups) ? UNIFORM_COMPONENT_SHARE : COMPONENT_SHARE;
    const tasks = [
        ...componentSearches.map((search) => ({ search, share: componentShare, usage: 0 })),
        { search: searchNeighbourhoods(context), share: NEIGHBOURHOOD_SHARE, usage: 0 },
        { search: restartPriceSearch(context), share: RESTART_SHARE, usage: 0 },
    ];
    const stallCount = STALL_ITERATIONS_PER_GROUP * model.demands.length;
    let stallIteration = budget.iterationCount + stallCount;
    while (unsolvedIndexes.size > 0 && budget.iterationCount < stallIteration && budget.progress < 1) {
        const [{ progress }, { improvementCount }] = [budget, incumbent];
        const task = minBy(tasks, ({ usage }) => usage);
        task.usage += budget.advanceSearch(task.search, 1) ? Infinity : (budget.progress - progress) / task.share;
        if (incumbent.improvementCount > improvementCount) {
            stallIteration = budget.iterationCount + stallCount;
        }
    }
};

/**
 * Fills as many of `problem.slots` as it can without breaking a hard constraint, and then minimises the penalty.
 * docs/suggestions.md defines the problem and the objective.
 *
 * @param {{minRestMinutes: number, slots: object[], employees: object[], affinities: object[]}} problem
 * @param {{seed?: number, timeLimitMs?: number, maxIterationCount?: number}} [options] `maxIterationCount` replaces
 *     the time limit and makes the result reproducible.
 * @returns {{slotId: string, employeeId: string}[]}
 */
export const suggestAssignments = (
    problem,
    { seed = 1, timeLimitMs = DEFAULT_TIME_LIMIT_MS, maxIterationCount } = {},
) => {
    const deadline = performance.now() + timeLimitMs;
    const model = compileModel(problem);
    const budget = new Budget(Math.max(deadline - performance.now(), timeLimitMs / 2), maxIterationCount);
    const [incumbent, pool, repair] = [new Incumbent(model), new RosterPool(model), new ChainRepair(model, budget)];
    const context = {
        model,
        budget,
        incumbent,
        pool,
        repair,
        getRandom: createRandom(seed),
        fillableIndexes: new Set(model.employees.keys()),
        unsolvedIndexes: new Set(model.employees.keys()),
    };
    // A week that is too large for the initial search is too large for an exact one.
    improveIncumbent(context, runInitialPriceSearch(context) ? listComponentSearches(context) : []);
    // A merge can free someone for a slot that is still unfilled.
    let isImproving = true;
    while (isImproving) {
        isImproving = incumbent.mergeRosters(repair.repairRosters(incumbent.rosters, pool.prices));
    }
    return incumbent.buildAssignments();
};
