import { hasUniformDuration } from './model.js';
import { PriceSearch } from './PriceSearch.js';

const [UNIFORM_ITERATION_COUNT, BASE_ITERATION_COUNT, ITERATIONS_PER_GROUP] = [200, 350, 2];
/** The initial run ends at this share of the budget at the latest. */
const INITIAL_BUDGET_SHARE = 0.9;
const [INITIAL_WEIGHT, INITIAL_MIN_WEIGHT] = [1000, 9];
const WEIGHT_DECAY = 0.98;
/** A large week gets few iterations, so weights also fall by this natural logarithm over the initial run. */
const RUN_LOG_DECAY = 7.5;
/** From this share of the initial run on, prices have settled enough for the pool. */
const SETTLED_PHASE = 0.5;
/** Iterations between two repairs, per pass that the last one made over the groups. It bounds their time share. */
const ITERATIONS_PER_REPAIR_PASS = 8;
const [INITIAL_REPAIR_ITERATION, RESTART_REPAIR_ITERATION] = [150, 50];
const [RESTART_ITERATION_COUNT, RESTART_WEIGHT] = [300, 60];
/** Successive restarts price more or less finely. */
const RESTART_MIN_WEIGHTS = [12, 4, 30, 2, 80];

/** Prices settle quickly when all shifts have one length, because the hour limits are then only shift counts. */
const countInitialIterations = ({ groups }) =>
    hasUniformDuration(groups) ? UNIFORM_ITERATION_COUNT : BASE_ITERATION_COUNT + ITERATIONS_PER_GROUP * groups.length;

/** Repairs the state of `search` into the incumbent, and returns the number of iterations until the next repair. */
const mergeSearch = ({ incumbent, repair }, { rosters, multipliers }) => {
    incumbent.mergeRosters(repair.repairRosters(rosters, multipliers));
    return (ITERATIONS_PER_REPAIR_PASS * repair.expansionCount) / multipliers.length;
};

/**
 * Finds the first incumbent and fills the pool.
 *
 * @type {(context: import('./index.js').SearchContext) => boolean} Whether the budget allowed all its iterations.
 */
export const runInitialPriceSearch = (context) => {
    const { model, budget, pool, getRandom } = context;
    const search = new PriceSearch(model, { prices: pool.prices, weight: INITIAL_WEIGHT, getRandom });
    const iterationCount = countInitialIterations(model);
    let [phase, repairIteration] = [0, INITIAL_REPAIR_ITERATION];
    for (let iteration = 1; phase < 1; iteration += 1) {
        const previousPhase = phase;
        budget.iterationCount += 1;
        phase = Math.max(budget.progress / INITIAL_BUDGET_SHARE, iteration / iterationCount);
        search.runIteration(
            Math.min(WEIGHT_DECAY, Math.exp(RUN_LOG_DECAY * (previousPhase - phase))),
            INITIAL_MIN_WEIGHT,
        );
        if (phase > SETTLED_PHASE) {
            pool.recordIteration(search);
        }
        if (iteration >= repairIteration || phase >= 1) {
            repairIteration = iteration + mergeSearch(context, search);
        }
    }
    return budget.progress < INITIAL_BUDGET_SHARE;
};

/** @type {(context: import('./index.js').SearchContext) => Generator} Restarts from the pool's prices, without end. */
export function* restartPriceSearch(context) {
    const { model, pool, getRandom } = context;
    for (let restartIndex = 0; ; restartIndex += 1) {
        const search = new PriceSearch(model, { prices: pool.prices, weight: RESTART_WEIGHT, getRandom });
        let repairIteration = RESTART_REPAIR_ITERATION;
        for (let iteration = 1; iteration <= RESTART_ITERATION_COUNT; iteration += 1) {
            search.runIteration(WEIGHT_DECAY, RESTART_MIN_WEIGHTS[restartIndex % RESTART_MIN_WEIGHTS.length]);
            if (iteration >= repairIteration) {
                repairIteration = Math.min(RESTART_ITERATION_COUNT, iteration + mergeSearch(context, search));
            }
            yield;
        }
    }
}
