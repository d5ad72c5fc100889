import { ChainRepair } from './ChainRepair.js';
import { Incumbent } from './Incumbent.js';
import { compileModel } from './model.js';
import { PriceSearch } from './PriceSearch.js';

const DEFAULT_TIME_LIMIT_MS = 950;
const MAX_WEIGHT_DECAY = 0.98;
/** A large week gets few iterations, so weights also fall by this natural logarithm over the whole budget. */
const BUDGET_LOG_DECAY = 7;
/** Repairs start once prices have settled: after this many iterations, or this share of the budget. */
const SETTLING_ITERATION_COUNT = 150;
const SETTLING_PROGRESS = 0.8;
/** Iterations between two repairs, per pass that the last one made over the groups. It bounds their share of the time. */
const ITERATIONS_PER_REPAIR_PASS = 8;
/** A search has stalled after this many iterations without an improvement: a base, and more for each group. */
const [STALL_BASE_COUNT, STALL_COUNT_PER_GROUP] = [200, 10];
/** Successive searches price more or less finely. The run ends when each setting has stalled in a row. */
const MIN_WEIGHTS = [12, 4, 30, 2, 80];

/** Progress runs from 0 to 1. A timed budget keeps `reservedMs` free for a last repair. */
const createBudget = (timeLimitMs, maxIterationCount) => ({
    startedAt: performance.now(),
    iterationCount: 0,
    reservedMs: 0,
    get progress() {
        return maxIterationCount
            ? this.iterationCount / maxIterationCount
            : (performance.now() - this.startedAt + this.reservedMs) / timeLimitMs;
    },
});

/** Runs one search until it stalls or the budget ends, and returns whether it improved `incumbent`. */
const runSearch = (search, repair, incumbent, budget) => {
    const stallCount = STALL_BASE_COUNT + STALL_COUNT_PER_GROUP * search.shortages.length;
    let { progress } = budget;
    let repairIteration = SETTLING_ITERATION_COUNT - budget.iterationCount;
    let improvementIteration = 0;
    for (let iteration = 1; iteration - improvementIteration <= stallCount; iteration += 1) {
        const previousProgress = progress;
        budget.iterationCount += 1;
        progress = budget.progress;
        search.runIteration(Math.min(MAX_WEIGHT_DECAY, Math.exp(BUDGET_LOG_DECAY * (previousProgress - progress))));
        const hasJustSettled = previousProgress < SETTLING_PROGRESS && progress >= SETTLING_PROGRESS;
        if (iteration >= repairIteration || hasJustSettled || progress >= 1) {
            const repairStartedAt = performance.now();
            const isImproved = incumbent.mergeRosters(repair.repairRosters(search, search.multipliers));
            budget.reservedMs = performance.now() - repairStartedAt;
            improvementIteration = isImproved ? iteration : improvementIteration;
            repairIteration =
                iteration + (ITERATIONS_PER_REPAIR_PASS * repair.expansionCount) / search.shortages.length;
            if (budget.progress >= 1) {
                break;
            }
        }
    }
    // A merge can free someone for a slot that is still unfilled.
    let isImproving = true;
    while (isImproving) {
        isImproving = incumbent.mergeRosters(repair.repairRosters(incumbent, search.multipliers));
    }
    return improvementIteration > 0;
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
    const [repair, incumbent] = [new ChainRepair(model), new Incumbent(model)];
    const budget = createBudget(Math.max(deadline - performance.now(), timeLimitMs / 2), maxIterationCount);
    let searchIndex = 0;
    let stalledCount = 0;
    do {
        const search = new PriceSearch(model, {
            seed: seed + searchIndex,
            minWeight: MIN_WEIGHTS[searchIndex % MIN_WEIGHTS.length],
        });
        stalledCount = runSearch(search, repair, incumbent, budget) ? 0 : stalledCount + 1;
        searchIndex += 1;
    } while (stalledCount < MIN_WEIGHTS.length && budget.progress < 1);
    return incumbent.buildAssignments();
};
